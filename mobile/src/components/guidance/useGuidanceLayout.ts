import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAccessibility } from '../../hooks/useAccessibility';
import { LARGE_FONT_SCALE } from '../../styles/tokens';

/** Screen width, over the font scale, that fits the distance and the arrival time on one line. */
const MIN_WIDE_WIDTH_PT = 370;

/**
 * The banner and the bottom bar share the screen with the map. With `isLargeText` they use smaller
 * type styles, which the font scale still renders larger than the default ones.
 */
export function useGuidanceLayout() {
  const { fontScale } = useAccessibility();
  const { width } = useSafeAreaFrame();
  return {
    isLargeText: fontScale >= LARGE_FONT_SCALE,
    isNarrow: width / fontScale < MIN_WIDE_WIDTH_PT,
  };
}
