import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTwoTurnRoute, TWO_TURN_CORNERS } from '../../guidance/cues/support';
import { sampleOffsets, type Offset } from '../../guidance/support';
import { getArguments, SCREEN_READER_SETTINGS } from '../../store/cues/support';
import { advanceTime, emitEvent } from '../../support/renderApp';
import { getBannerLabel, sendFix, startNavigation } from './support';

jest.useFakeTimers();

/** Sends a fix every 6 m at 1.5 m/s. */
async function walkAtNormalSpeed(services, corners: Offset[]) {
  for (const offset of sampleOffsets(corners)) {
    await sendFix(services, offset);
    await advanceTime(2000);
  }
}

async function startAndLockPhone() {
  const { services } = await startNavigation(buildTwoTurnRoute());
  await emitEvent(services.events.foreground, false);
  return services;
}

test('a walk in the background gives the exact cue sequence and no map call', async () => {
  const services = await startAndLockPhone();
  const { View, Line, Marker, handle } = services.map;
  const mapFunctions = [View, Line, Marker, handle.moveCamera, handle.takeSnapshot];
  mapFunctions.forEach(mapFunction => mapFunction.mockClear());
  // The opening cue was spoken at Start.
  const cues = getArguments(services.speech.speak);
  services.vibration.vibrate.mockImplementation(pattern => cues.push(`vibrate ${pattern}`));
  services.speech.speak.mockImplementation(async text => cues.push(text) > 0);

  await walkAtNormalSpeed(services, TWO_TURN_CORNERS);

  expect(cues).toEqual([
    'Walk 300 meters north on Harbour Road.',
    'In 290 meters, turn right onto Mill Street.',
    'In 50 meters, turn right onto Mill Street.',
    'vibrate right',
    'Turn right onto Mill Street.',
    'In 170 meters, turn left onto Weir Lane.',
    'In 50 meters, turn left onto Weir Lane.',
    'vibrate left',
    'Turn left onto Weir Lane.',
    'Your destination is in 170 meters, on your left.',
    'Your destination is in 50 meters, on your left.',
    'vibrate arrival',
    'You have arrived. Café Linden is on your left.',
  ]);
  expect(mapFunctions.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('with the phone locked across two turns, both are cued and the step is right on unlock', async () => {
  const services = await startAndLockPhone();

  await walkAtNormalSpeed(services, [[0, 240], ...TWO_TURN_CORNERS.slice(1, 3), [180, 360]]);
  await emitEvent(services.events.foreground, true);

  expect(getArguments(services.vibration.vibrate)).toEqual(['right', 'left']);
  expect(getBannerLabel()).toBe('120 m, Café Linden is on your left');
});

test('each new step on the banner is announced to the screen reader', async () => {
  const { services } = await startNavigation(buildTwoTurnRoute());
  await emitEvent(services.events.accessibility, SCREEN_READER_SETTINGS);
  await walkAtNormalSpeed(services, [[0, 288], TWO_TURN_CORNERS[1]]);

  await walkAtNormalSpeed(services, [[6, 300]]);

  expect(getBannerLabel()).toBe('170 m, Turn left onto Weir Lane');
  expect(getArguments(services.accessibility.announce)).toEqual([
    'Turn right onto Mill Street.',
    'In 170 meters, turn left onto Weir Lane.',
  ]);
});

test("tapping the banner repeats the instruction with the route's clock direction", async () => {
  const { services } = await startNavigation();
  await emitEvent(services.events.accessibility, SCREEN_READER_SETTINGS);
  await sendFix(services, [0, 100]);
  act(() => services.events.heading.emit(90));
  services.accessibility.announce.mockClear();

  fireEvent.press(screen.getByTestId('guidance-banner'));
  await advanceTime();

  expect(getArguments(services.accessibility.announce)).toEqual([
    "In 200 meters, turn right onto Mill Street. The route continues at 9 o'clock.",
  ]);
});
