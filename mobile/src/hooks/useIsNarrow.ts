import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAccessibility } from './useAccessibility';

/** Screen width, divided by the font scale, that fits a bottom bar's full content on one line. */
const MIN_WIDE_WIDTH_PT = 370;

export function useIsNarrow(): boolean {
  const { fontScale } = useAccessibility();
  const { width } = useSafeAreaFrame();
  return width / fontScale < MIN_WIDE_WIDTH_PT;
}
