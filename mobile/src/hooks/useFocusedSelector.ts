import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';

/** A covered screen keeps its previous value, so that fixes during navigation do not render it. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
