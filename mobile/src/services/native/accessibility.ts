import { AccessibilityInfo, Dimensions, PixelRatio, type HostInstance } from 'react-native';
import type { AccessibilityService } from '../device';

export const accessibility: AccessibilityService = {
  watchSettings(onChange) {
    let isWatching = true;

    async function reportSettings() {
      const [isScreenReaderEnabled, isReduceMotionEnabled] = await Promise.all([
        AccessibilityInfo.isScreenReaderEnabled(),
        AccessibilityInfo.isReduceMotionEnabled(),
      ]);
      if (isWatching) {
        const fontScale = PixelRatio.getFontScale();
        onChange({ isScreenReaderEnabled, isReduceMotionEnabled, fontScale });
      }
    }

    const subscriptions = [
      AccessibilityInfo.addEventListener('screenReaderChanged', reportSettings),
      AccessibilityInfo.addEventListener('reduceMotionChanged', reportSettings),
      Dimensions.addEventListener('change', reportSettings),
    ];
    void reportSettings();

    return () => {
      isWatching = false;
      subscriptions.forEach(subscription => subscription.remove());
    };
  },

  // Without queue=true, VoiceOver drops an announcement that coincides with a focus change.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  focusView: view => AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus'),
};
