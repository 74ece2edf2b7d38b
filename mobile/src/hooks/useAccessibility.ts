import type { AccessibilitySettings } from '../services/device';
import { selectAccessibility } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

export function useAccessibility(): AccessibilitySettings {
  return useAppSelector(selectAccessibility);
}
