import type { Cue } from '../../guidance/cues/Cue';
import { selectAccessibility, selectIsForeground } from '../deviceSlice';
import { selectSettings } from '../settingsSlice';
import type { AppThunk } from '../types';

/** Sends the text through at most one channel. Resolves false when neither could take it. */
export function deliverCue(cue: Cue): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { accessibility, speech, vibration }) => {
    const { isSpeechEnabled, isVibrationEnabled } = selectSettings(getState());
    const { isScreenReaderEnabled } = selectAccessibility(getState());
    const vibrate = () => cue.vibration && vibration.vibrate(cue.vibration);

    if (isVibrationEnabled) {
      vibrate();
    }
    // Screen readers drop the announcements of an app in the background, so speech takes over there.
    const isScreenReaderActive = isScreenReaderEnabled && selectIsForeground(getState());
    if (isSpeechEnabled && !isScreenReaderActive) {
      if (cue.isUrgent) {
        speech.stop();
      }
      if (await speech.speak(cue.text)) {
        return true;
      }
      // The user asked for cues and the phone has no offline voice.
      if (!isVibrationEnabled) {
        vibrate();
      }
    }
    if (isScreenReaderEnabled) {
      accessibility.announce(cue.text);
    }
    return isScreenReaderEnabled;
  };
}
