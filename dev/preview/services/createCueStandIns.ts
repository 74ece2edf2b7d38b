import type { AppServices } from '@northstep/mobile/src/services/AppServices';
import type { CallLog } from '../callLog';

/** Cues are recorded for the panel and never played: a browser's voices may use the network. */
export function createCueStandIns(
  calls: CallLog,
): Pick<AppServices, 'speech' | 'vibration' | 'background'> {
  return {
    speech: {
      async speak(text) {
        calls.record('spokenCues', text);
        return true;
      },
      stop() {},
    },
    vibration: { vibrate: pattern => calls.record('vibrations', pattern) },
    background: {
      start: async notification => calls.record('notifications', notification),
      updateNotification: async notification => calls.record('notifications', notification),
      stop: async () => calls.record('notifications', null),
    },
  };
}
