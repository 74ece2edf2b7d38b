import { LocationError } from '../../../src/services/location';
import {
  instructionRepeatRequested,
  sessionStarted,
  sessionStopped,
} from '../../../src/store/guidance/actions';
import { selectActiveRoute } from '../../../src/store/guidance/selectors';
import { settingsChanged } from '../../../src/store/settingsSlice';
import { selectToast } from '../../../src/store/toastSlice';
import { buildNamedRoute } from '../../guidance/cues/support';
import { locate } from '../../guidance/support';
import { buildFix, buildRoute } from '../../support/builders';
import { launchSession, launchStore } from '../guidance/support';
import { getArguments, SCREEN_READER_SETTINGS } from './support';

jest.useFakeTimers();

const OPENING = 'Walk 300 meters north on Harbour Road.';
const PREVIEW = 'In 200 meters, turn right onto Mill Street.';
const TURN = 'Turn right onto Mill Street.';

describe('channels', () => {
  /** Cues the turn of buildRoute() and returns what each service received. */
  async function cueTurn({
    settings = {},
    hasVoice = true,
    hasScreenReader = false,
    isForeground = true,
  }) {
    const { services, store, sendFix } = await launchSession();
    store.dispatch(settingsChanged(settings));
    services.speech.speak.mockResolvedValue(hasVoice);
    services.events.foreground.emit(isForeground);
    if (hasScreenReader) {
      services.events.accessibility.emit(SCREEN_READER_SETTINGS);
    }
    await sendFix([0, 290]);
    return {
      spoken: getArguments(services.speech.speak),
      announced: getArguments(services.accessibility.announce),
      vibrations: getArguments(services.vibration.vibrate),
    };
  }

  test('a turn is spoken and vibrates by default', async () => {
    expect(await cueTurn({})).toEqual({ spoken: [TURN], announced: [], vibrations: ['right'] });
  });

  test('with speech off, a turn only vibrates', async () => {
    const output = await cueTurn({ settings: { isSpeechEnabled: false } });

    expect(output).toEqual({ spoken: [], announced: [], vibrations: ['right'] });
  });

  test('with vibration off, a turn is only spoken', async () => {
    const output = await cueTurn({ settings: { isVibrationEnabled: false } });

    expect(output).toEqual({ spoken: [TURN], announced: [], vibrations: [] });
  });

  test('with both off, a turn gives no output', async () => {
    const settings = { isSpeechEnabled: false, isVibrationEnabled: false };

    expect(await cueTurn({ settings })).toEqual({ spoken: [], announced: [], vibrations: [] });
  });

  test.each([true, false])(
    'without an offline voice, a turn vibrates once when isVibrationEnabled=%s',
    async isVibrationEnabled => {
      const { vibrations } = await cueTurn({ settings: { isVibrationEnabled }, hasVoice: false });

      expect(vibrations).toEqual(['right']);
    },
  );

  test.each([true, false])(
    'a screen reader announces a turn once, without speech, when isSpeechEnabled=%s',
    async isSpeechEnabled => {
      const output = await cueTurn({ settings: { isSpeechEnabled }, hasScreenReader: true });

      expect(output).toMatchObject({ spoken: [], announced: [TURN] });
    },
  );

  test('speech replaces the screen reader while the screen is off', async () => {
    const output = await cueTurn({ hasScreenReader: true, isForeground: false });

    expect(output).toMatchObject({ spoken: [TURN], announced: [] });
  });

  test('the screen reader is tried while the screen is off and no voice is installed', async () => {
    const output = await cueTurn({ hasScreenReader: true, isForeground: false, hasVoice: false });

    expect(output.announced).toEqual([TURN]);
  });
});

describe('interruption', () => {
  test('muting stops the current utterance', async () => {
    const { services, store, sendFix } = await launchSession();
    await sendFix([0, 100]);
    expect(services.speech.stop).not.toHaveBeenCalled();

    store.dispatch(settingsChanged({ isSpeechEnabled: false }));

    expect(services.speech.stop).toHaveBeenCalledTimes(1);
  });

  test('Stop stops the current utterance', async () => {
    const { services, store } = await launchSession();

    store.dispatch(sessionStopped());

    expect(services.speech.stop).toHaveBeenCalledTimes(1);
  });

  test('a turn interrupts the current utterance before it is spoken', async () => {
    const { services, sendFix } = await launchSession();
    const { speak, stop } = services.speech;

    await sendFix([0, 290]);

    expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
  });

  test('the arrival cue is not interrupted', async () => {
    const { services, sendFix } = await launchSession();

    await sendFix([195, 300]);

    expect(services.speech.speak).toHaveBeenCalledTimes(1);
    expect(services.speech.stop).not.toHaveBeenCalled();
  });
});

describe('sessions', () => {
  test('speaks in the selected units', async () => {
    const { services, store, sendFix } = await launchSession();
    store.dispatch(settingsChanged({ units: 'imperial' }));

    await sendFix([0, 241]);

    expect(services.speech.speak).toHaveBeenCalledWith('In 200 feet, turn right onto Mill Street.');
  });

  test('opens once when the position watch delivers a fix during Start', async () => {
    const { services, store } = await launchStore();
    services.location.watchPosition.mockImplementation((_profile, onFix) => {
      onFix(buildFix());
      return () => {};
    });

    store.dispatch(sessionStarted(buildRoute()));

    expect(getArguments(services.speech.speak)).toEqual([OPENING]);
  });

  test('a second trip on the same route is cued again', async () => {
    const route = buildRoute();
    const { services, store, sendFix } = await launchSession(route);
    await sendFix([0, 0]);

    store.dispatch(sessionStopped());
    store.dispatch(sessionStarted(route));

    expect(getArguments(services.speech.speak)).toEqual([OPENING, OPENING]);
  });

  test('leads a distant user to the start, without an off-route vibration', async () => {
    const { services, store, sendFix, walk } = await launchStore();
    await sendFix([0, -150]);

    store.dispatch(sessionStarted(buildRoute(), { isJoiningRoute: true }));
    await walk([0, -150], [0, 0]);

    expect(getArguments(services.speech.speak)).toEqual([
      "Go to the start, Harbour Road 1. It's 150 meters north.",
      `You're on the route. ${OPENING}`,
    ]);
    expect(getArguments(services.vibration.vibrate)).toEqual(['notice']);
  });
});

describe('off route', () => {
  test('offline, walking 200 m from the route gives a notice and no turn cues', async () => {
    const route = buildRoute();
    const { services, select, sendFix, walk } = await launchSession(route);
    services.events.connection.emit(false);
    await sendFix([0, 100]);

    await walk([-6, 100], [-200, 100], [-200, 400]);

    expect(getArguments(services.speech.speak)).toEqual([
      PREVIEW,
      'Off route. Rerouting.',
      'No connection. The route is 50 meters east.',
    ]);
    expect(getArguments(services.vibration.vibrate)).toEqual(['off_route']);
    expect(select(selectActiveRoute)).toBe(route);
  });

  test('rejoining the route repeats the instruction', async () => {
    const { services, walk } = await launchSession();
    services.events.connection.emit(false);

    await walk([0, 100], [-80, 100], [0, 100]);

    expect(services.speech.speak).toHaveBeenLastCalledWith(`Back on the route. ${PREVIEW}`);
  });

  test('a reroute in the background cues the new route', async () => {
    const { services, walk } = await launchSession();
    // prettier-ignore
    const newRoute = buildNamedRoute([[-54, 100], [-54, 300], [200, 300]], [
      ['depart', 'Walk north on Dock Lane'],
      ['right', 'Turn right onto Mill Street'],
      ['arrive', 'Your destination is ahead'],
    ]);
    services.geoApi.planRoutes.mockResolvedValue([newRoute]);
    services.events.foreground.emit(false);

    await walk([0, 100], [-60, 100]);

    expect(getArguments(services.speech.speak).slice(1)).toEqual([
      'Off route. Rerouting.',
      'New route. Walk 200 meters north on Dock Lane.',
    ]);
  });
});

describe('screen reader', () => {
  // prettier-ignore
  const STRAIGHT_ROUTE = buildNamedRoute([[0, 0], [0, 500], [200, 500]], [
    ['depart', 'Walk north on Harbour Road'],
    ['right', 'Turn right'],
    ['arrive', 'Your destination is ahead'],
  ]);

  test('a 500 m straight gives a distance update every 100 m', async () => {
    const { services, walk } = await launchSession(STRAIGHT_ROUTE);
    services.events.accessibility.emit(SCREEN_READER_SETTINGS);

    await walk([0, 0], [0, 500]);

    expect(getArguments(services.accessibility.announce)).toEqual([
      'Walk 500 meters north on Harbour Road.',
      'In 490 meters, turn right.',
      'In 390 meters, turn right.',
      'In 290 meters, turn right.',
      'In 180 meters, turn right.',
      'In 50 meters, turn right.',
      'Turn right.',
    ]);
  });

  test('a 500 m straight gives no distance updates without one', async () => {
    const { services, walk } = await launchSession(STRAIGHT_ROUTE);

    await walk([0, 100], [0, 400]);

    expect(getArguments(services.speech.speak)).toEqual(['In 400 meters, turn right.']);
  });
});

describe('banner tap', () => {
  test('uses the direction of travel on a phone without a compass', async () => {
    const { services, store, walk } = await launchSession();
    await walk([0, 88], [0, 100]);

    store.dispatch(instructionRepeatRequested());

    expect(services.speech.speak).toHaveBeenLastCalledWith(
      `${PREVIEW} The route continues at 12 o'clock.`,
    );
  });

  test('shows its text as a toast while speech is muted', async () => {
    const { services, store, select } = await launchSession();
    store.dispatch(settingsChanged({ isSpeechEnabled: false }));
    services.events.fix.emit(buildFix(locate([0, 100])));

    store.dispatch(instructionRepeatRequested());
    await jest.advanceTimersByTimeAsync(0);

    expect(select(selectToast).message).toBe(`${PREVIEW} The route continues north.`);
    expect(services.speech.speak).not.toHaveBeenCalled();
  });
});

describe('location that is switched off', () => {
  test('is cued once during navigation', async () => {
    const { services, sendFix } = await launchSession();
    await sendFix([0, 100]);

    services.events.locationError.emit(new LocationError('disabled'));
    services.events.locationError.emit(new LocationError('disabled'));

    expect(getArguments(services.speech.speak)).toEqual([
      PREVIEW,
      'Location is unavailable. Guidance is paused.',
    ]);
  });

  test('is not cued while browsing', async () => {
    const { services } = await launchStore();

    services.events.locationError.emit(new LocationError('disabled'));

    expect(services.speech.speak).not.toHaveBeenCalled();
  });
});
