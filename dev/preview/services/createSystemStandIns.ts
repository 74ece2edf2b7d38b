import type { AppServices } from '@northstep/mobile/src/services/AppServices';
import type { CallLog } from '../callLog';
import type { Device } from '../device';

export function createSystemStandIns(
  device: Device,
  calls: CallLog,
): Pick<AppServices, 'lifecycle' | 'network' | 'accessibility' | 'system'> {
  // Chromium applies text-size-adjust to font size and line height, under mobile emulation only.
  device.watch('fontScale', fontScale =>
    document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`),
  );
  window.addEventListener('offline', () => device.update({ isOffline: true }));
  window.addEventListener('online', () => device.update({ isOffline: false }));

  return {
    lifecycle: {
      watchForeground: onChange =>
        device.watch('isInBackground', isInBackground => onChange(!isInBackground)),
      watchBackButton(onBack) {
        const handleKeyDown = ({ key }: KeyboardEvent) => key === 'Escape' && onBack();
        window.addEventListener('keydown', handleKeyDown);
        return () => window.removeEventListener('keydown', handleKeyDown);
      },
      hideLaunchScreen: () => document.getElementById('launch-screen')?.remove(),
    },
    network: {
      watchConnection: onChange => device.watch('isOffline', isOffline => onChange(!isOffline)),
    },
    accessibility: {
      watchSettings(onChange) {
        function reportSettings() {
          const { isScreenReaderEnabled, isReduceMotionEnabled, fontScale } = device.getState();
          onChange({ isScreenReaderEnabled, isReduceMotionEnabled, fontScale });
        }
        reportSettings();
        return device.subscribe(reportSettings);
      },
      announce: message => calls.record('announcements', message),
      focusView(view) {
        // Only a screen reader moves its focus on the phone; the keyboard focus stays in its field.
        if (device.getState().isScreenReaderEnabled) {
          const element = view as HTMLElement;
          element.setAttribute('tabindex', String(element.tabIndex));
          element.focus({ preventScroll: true });
        }
      },
    },
    system: {
      openAppSettings: async () => calls.record('openedSettings', 'app'),
      openLocationSettings: async () => calls.record('openedSettings', 'location'),
      setColorScheme(theme) {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
      setKeepAwake: isEnabled => calls.record('keepAwakeChanges', isEnabled),
    },
  };
}
