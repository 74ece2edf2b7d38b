import {
  sessionRerouted,
  sessionStarted,
  sessionStopped,
} from '../../../src/store/guidance/actions';
import { selectIsNavigating } from '../../../src/store/guidance/selectors';
import { resumeDiscarded, selectResumeOffer } from '../../../src/store/resume/resumeSlice';
import { selectToast } from '../../../src/store/toastSlice';
import { buildRoute } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { launchSession, launchStore } from '../guidance/support';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const KEY = 'northstep.resume';
const MINUTE_MS = 60_000;
const TWO_HOURS_MS = 120 * MINUTE_MS;

async function readRecord({ services }) {
  await jest.advanceTimersByTimeAsync(0);
  return services.storedValues.has(KEY) ? JSON.parse(services.storedValues.get(KEY)).data : null;
}

/** Ends the process of `app` without notice, and launches a new one after `elapsedMs`. */
async function killAndRelaunch(app, elapsedMs = 0) {
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + elapsedMs);
  return launchStore(createTestServices({ storedValues: app.services.storedValues }));
}

describe('the record', () => {
  test('holds only the route and its time', async () => {
    const app = await launchSession();
    const startedAtMs = Date.now();

    await app.sendFix([0, 100]);

    expect(await readRecord(app)).toEqual({ route: buildRoute(), guidedAtMs: startedAtMs });
  });

  test('holds the new route after a reroute', async () => {
    const app = await launchSession();

    app.store.dispatch(sessionRerouted(buildRoute({ id: 'route-2' })));

    expect((await readRecord(app)).route.id).toBe('route-2');
  });

  test('is written once a minute, not on each fix', async () => {
    const { services, walk } = await launchSession();

    await walk([0, 0], [0, 200]);

    // The walk takes 140 s.
    expect(services.keyValueStorage.setItem).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['Stop', ({ store }) => store.dispatch(sessionStopped())],
    ['arrival', ({ sendFix }) => sendFix([195, 300])],
  ])('is deleted on %s', async (_name, endSession) => {
    const app = await launchSession();

    await endSession(app);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(await readRecord(app)).toBeNull();
  });

  test('is written a minute after a failed write, which does not disturb guidance', async () => {
    const app = await launchStore();
    app.services.keyValueStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    app.store.dispatch(sessionStarted(buildRoute()));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect((await readRecord(app)).route).toEqual(buildRoute());
    expect(app.select(selectToast)).toBeNull();
  });
});

describe('the offer', () => {
  test('appears 1 ms before 2 hours have passed, without starting a session', async () => {
    const app = await killAndRelaunch(await launchSession(), TWO_HOURS_MS - 1);

    expect(app.select(selectResumeOffer).route).toEqual(buildRoute());
    expect(app.select(selectIsNavigating)).toBe(false);
  });

  test('counts from the last guidance, not from Start', async () => {
    const firstApp = await launchSession();
    await jest.advanceTimersByTimeAsync(90 * MINUTE_MS);

    const app = await killAndRelaunch(firstApp, 90 * MINUTE_MS);

    expect(app.select(selectResumeOffer)).not.toBeNull();
  });

  test.each([
    ['2 hours have passed', TWO_HOURS_MS],
    ['the clock was set back by a day', -12 * TWO_HOURS_MS],
  ])('is deleted at launch when %s', async (_description, elapsedMs) => {
    const app = await killAndRelaunch(await launchSession(), elapsedMs);

    expect(app.select(selectResumeOffer)).toBeNull();
    expect(await readRecord(app)).toBeNull();
  });

  test('is deleted when it expires on screen', async () => {
    const app = await killAndRelaunch(await launchSession(), TWO_HOURS_MS - MINUTE_MS);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.select(selectResumeOffer)).toBeNull();
    expect(await readRecord(app)).toBeNull();
  });

  test('is deleted on return when it expired while the app was suspended', async () => {
    const app = await killAndRelaunch(await launchSession());

    app.services.events.foreground.emit(false);
    jest.setSystemTime(Date.now() + TWO_HOURS_MS);
    app.services.events.foreground.emit(true);

    expect(await readRecord(app)).toBeNull();
  });

  test('is deleted on dismissal', async () => {
    const app = await killAndRelaunch(await launchSession());

    app.store.dispatch(resumeDiscarded());

    expect(await readRecord(app)).toBeNull();
  });

  test('is replaced by another trip, whose record its expiry does not delete', async () => {
    const app = await killAndRelaunch(await launchSession(), TWO_HOURS_MS - 1000);

    app.store.dispatch(sessionStarted(buildRoute({ id: 'route-2' })));
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.select(selectResumeOffer)).toBeNull();
    expect((await readRecord(app)).route.id).toBe('route-2');
  });

  test('is absent when the record is invalid', async () => {
    const data = { route: { id: 'route-1' }, guidedAtMs: Date.now() };
    const storedValues = new Map([[KEY, JSON.stringify({ version: 1, data })]]);

    const app = await launchStore(createTestServices({ storedValues }));

    expect(app.select(selectResumeOffer)).toBeNull();
  });

  test('is absent when the read fails', async () => {
    const services = createTestServices();
    services.keyValueStorage.getItem.mockRejectedValue(new Error('I/O error'));

    const app = await launchStore(services);

    expect(app.select(selectResumeOffer)).toBeNull();
  });
});
