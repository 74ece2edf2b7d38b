import { selectIsForeground } from '../../store/deviceSlice';
import { selectSession } from '../../store/guidance/sessionSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/types';

/**
 * Selects like useAppSelector, but keeps the last value in the background, where nothing is drawn,
 * and after the session stops, while the screen animates away.
 */
export function useGuidanceSelector<Value>(
  selectValue: (state: RootState) => Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Value {
  const store = useAppStore();
  return useAppSelector(selectValue, (previous, next) => {
    const state = store.getState();
    return !selectIsForeground(state) || !selectSession(state) || isEqual(previous, next);
  });
}
