import { LARGE_FONT_SCALE } from '../styles/tokens';
import { useAccessibility } from './useAccessibility';

export function useIsLargeText(): boolean {
  return useAccessibility().fontScale >= LARGE_FONT_SCALE;
}
