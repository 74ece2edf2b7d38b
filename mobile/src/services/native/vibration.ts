import { Platform, Vibration } from 'react-native';
import type { VibrationPattern, VibrationService } from '../cues';

/**
 * Alternating pause and pulse durations. `notice` is one pulse in two parts, because Android may
 * class an effect of up to three segments as touch feedback, which users can switch off.
 */
const ANDROID_PATTERNS_MS: Record<VibrationPattern, number[]> = {
  notice: [0, 150, 0, 150],
  left: [0, 300, 250, 300],
  right: [0, 150, 150, 150, 150, 150],
  off_route: [0, 700, 200, 700, 200, 700],
  arrival: [0, 150, 150, 150, 150, 900],
};

/** Delays between the starts of pulses. iOS fixes a pulse at about 400 ms. */
const IOS_PATTERNS_MS: Record<VibrationPattern, number[]> = {
  notice: [0],
  left: [0, 700],
  right: [0, 700, 700],
  off_route: [0, 500, 500, 500, 500],
  arrival: [0, 500, 1200, 500],
};

/** Uses the vibration motor, because iOS plays no haptic feedback while the screen is off. */
export const vibration: VibrationService = {
  vibrate(pattern) {
    const patternsMs = Platform.OS === 'android' ? ANDROID_PATTERNS_MS : IOS_PATTERNS_MS;
    // On iOS, React Native ignores a pattern while another one runs.
    Vibration.cancel();
    Vibration.vibrate(patternsMs[pattern]);
  },
};
