import { NAVIGATION_PROFILE } from '../../../src/guidance/fixFilter';
import { sessionStarted, sessionStopped } from '../../../src/store/guidance/actions';
import { selectIsNavigating } from '../../../src/store/guidance/selectors';
import { settingsChanged } from '../../../src/store/settingsSlice';
import { selectToast } from '../../../src/store/toastSlice';
import { buildRoute } from '../../support/builders';
import { launchSession, launchStore } from '../guidance/support';
import { getArguments } from './support';

jest.useFakeTimers();

const TURN_TEXT = 'Turn right onto Mill Street';

test('browsing starts no background service', async () => {
  const { services, sendFix } = await launchStore();

  await sendFix([0, 0]);
  services.events.foreground.emit(false);

  expect(services.background.start).not.toHaveBeenCalled();
  expect(services.background.updateNotification).not.toHaveBeenCalled();
});

test('Start starts the service with the first instruction', async () => {
  const { services } = await launchSession();

  expect(getArguments(services.background.start)).toEqual([
    { title: 'Go 300 m', text: 'Walk north on Harbour Road' },
  ]);
});

test('the notification updates only when its text changes', async () => {
  const { services, sendFix } = await launchSession();

  for (const northM of [97, 103, 108, 114]) {
    await sendFix([0, northM], { waitMs: 4000 });
  }

  expect(getArguments(services.background.updateNotification)).toEqual([
    { title: '200 m', text: TURN_TEXT },
    { title: '190 m', text: TURN_TEXT },
  ]);
});

test('the notification follows a change of units', async () => {
  const { services, store, sendFix } = await launchSession();
  await sendFix([0, 241]);

  store.dispatch(settingsChanged({ units: 'imperial' }));

  expect(services.background.updateNotification).toHaveBeenLastCalledWith({
    title: '200 ft',
    text: TURN_TEXT,
  });
});

test('the screen going off keeps the location watch and the service', async () => {
  const { services } = await launchSession();

  services.events.foreground.emit(false);

  expect(services.location.watchPosition.mock.lastCall[0]).toBe(NAVIGATION_PROFILE);
  expect(services.events.fix.listeners.size).toBe(1);
  expect(services.background.stop).not.toHaveBeenCalled();
});

test.each([
  ['Stop', ({ store }) => store.dispatch(sessionStopped())],
  ['arrival', ({ sendFix }) => sendFix([195, 300])],
])('%s in the background releases the service, watches and timers', async (_name, endSession) => {
  jest.clearAllTimers();
  const app = await launchSession();
  const { background, events } = app.services;
  events.foreground.emit(false);

  await endSession(app);
  await jest.advanceTimersByTimeAsync(1000);

  expect(background.stop).toHaveBeenCalledTimes(1);
  expect(background.updateNotification).not.toHaveBeenCalled();
  expect(events.fix.listeners.size + events.heading.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('the arrival cue starts before the service stops', async () => {
  const { services, sendFix } = await launchSession();

  await sendFix([195, 300]);

  expect(services.speech.speak.mock.invocationCallOrder[0]).toBeLessThan(
    services.background.stop.mock.invocationCallOrder[0],
  );
});

test('a service that fails to start shows a warning, and navigation continues', async () => {
  const { services, store, select } = await launchStore();
  services.background.start.mockRejectedValue(new Error('startForeground not allowed'));

  store.dispatch(sessionStarted(buildRoute()));
  await jest.advanceTimersByTimeAsync(0);

  expect(select(selectToast).message).toMatch(/^Keep Northstep open/);
  expect(select(selectIsNavigating)).toBe(true);
});
