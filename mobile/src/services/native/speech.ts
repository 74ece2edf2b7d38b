import Speech, { type VoiceOptions } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { SpeechService } from '../cues';

const PREFERRED_LANGUAGE = 'en-US';
/** The normal rate. The library's default of 0.5 is half speed on Android. */
const ANDROID_SPEECH_RATE = 1;

/** Returns null when the phone has no offline English voice. */
async function selectVoiceOptions(): Promise<VoiceOptions | null> {
  if (Platform.OS === 'ios') {
    // Every iOS voice runs on the phone. The language selects the user's own English voice.
    return { language: PREFERRED_LANGUAGE };
  }
  // The library is patched to list only installed offline voices.
  const voices = await Speech.getAvailableVoices('en');
  const voice = voices.find(({ language }) => language === PREFERRED_LANGUAGE) ?? voices[0];
  return voice
    ? { voice: voice.identifier, language: voice.language, rate: ANDROID_SPEECH_RATE }
    : null;
}

export function createSpeechService(): SpeechService {
  let stopCount = 0;

  return {
    async speak(text) {
      const initialStopCount = stopCount;
      try {
        const voiceOptions = await selectVoiceOptions();
        // The engine can take seconds to start, and `stop` also cancels text that waits for it.
        if (voiceOptions && stopCount === initialStopCount) {
          await Speech.speak(text, { ...voiceOptions, ducking: true });
        }
        return voiceOptions !== null;
      } catch {
        // Android rejects when no speech engine is installed.
        return false;
      }
    },

    stop() {
      stopCount += 1;
      // Without a speech engine there is nothing to stop.
      Speech.stop().catch(() => {});
    },
  };
}
