import './mockLibraries';
import Speech from '@mhpdev/react-native-speech';
import { createSpeechService } from '../../../src/services/native/speech';
import { describeEachPlatform, setPlatform } from './platforms';

const BRITISH_VOICE = { identifier: 'en-gb-local', language: 'en-GB' };
const AMERICAN_VOICE = { identifier: 'en-us-local', language: 'en-US' };

beforeEach(() => Speech.getAvailableVoices.mockResolvedValue([BRITISH_VOICE, AMERICAN_VOICE]));

describe('on android', () => {
  beforeEach(() => setPlatform('android'));

  test('speaks with an explicit offline voice at the normal rate, ducking other audio', async () => {
    expect(await createSpeechService().speak('Turn left')).toBe(true);
    expect(Speech.speak).toHaveBeenCalledWith('Turn left', {
      voice: 'en-us-local',
      language: 'en-US',
      rate: 1,
      ducking: true,
    });
  });

  test('falls back to another English voice', async () => {
    Speech.getAvailableVoices.mockResolvedValue([BRITISH_VOICE]);

    await createSpeechService().speak('Turn left');

    expect(Speech.speak.mock.lastCall[1].voice).toBe('en-gb-local');
  });

  test('resolves false and stays silent without an offline voice', async () => {
    Speech.getAvailableVoices.mockResolvedValue([]);

    expect(await createSpeechService().speak('Turn left')).toBe(false);
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('resolves false without a speech engine', async () => {
    Speech.getAvailableVoices.mockRejectedValue(new Error('Failed to initialize TTS engine'));

    expect(await createSpeechService().speak('Turn left')).toBe(false);
  });
});

test('on ios, speaks with the default English voice, ducking other audio', async () => {
  setPlatform('ios');

  expect(await createSpeechService().speak('Turn left')).toBe(true);
  expect(Speech.speak).toHaveBeenCalledWith('Turn left', { language: 'en-US', ducking: true });
});

describeEachPlatform(() => {
  test('stops the current utterance', () => {
    createSpeechService().stop();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  test('cancels text that was waiting for a voice, but not later text', async () => {
    const speech = createSpeechService();

    const cancelledSpeech = speech.speak('Turn left');
    speech.stop();
    await Promise.all([cancelledSpeech, speech.speak('Turn right')]);

    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Turn right']);
  });
});
