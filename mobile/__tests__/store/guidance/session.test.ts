import { GeoApiError } from '../../../src/services/GeoApi';
import { sessionStarted, sessionStopped } from '../../../src/store/guidance/actions';
import {
  selectActiveRoute,
  selectDeviation,
  selectNavSession,
} from '../../../src/store/guidance/selectors';
import { cameraPaused, selectSession } from '../../../src/store/guidance/sessionSlice';
import { settingsChanged } from '../../../src/store/settingsSlice';
import { buildCornerRoute, locate } from '../../guidance/support';
import { buildFix, buildPlace, buildRoute } from '../../support/builders';
import { launchSession, launchStore } from './support';

jest.useFakeTimers();

// prettier-ignore
const detourRoute = buildCornerRoute([[50, 112], [50, 200], [200, 200], [200, 300]], { id: 'detour' });

/** Sends three fixes 50 m east of the first step; no time passes after the last. */
async function leaveRoute({ sendFix }) {
  await sendFix([50, 100]);
  await sendFix([50, 106]);
  await sendFix([50, 112], { waitMs: 0 });
}

function delayReply({ geoApi }, route, delayMs) {
  geoApi.planRoutes.mockImplementation(
    () => new Promise(resolve => setTimeout(() => resolve([route]), delayMs)),
  );
}

describe('NavSession', () => {
  test('is idle before Start', async () => {
    const { select } = await launchStore();

    expect(select(selectNavSession)).toMatchObject({ state: 'idle', routeId: null });
  });

  test('reports the step, the last fix and the remaining distance', async () => {
    const { sendFix, select } = await launchSession();

    await sendFix([80, 300]);

    expect(select(selectNavSession)).toEqual({
      state: 'navigating',
      routeId: 'route-1',
      currentStep: 1,
      lastFix: expect.objectContaining(locate([80, 300])),
      remainingM: 120,
      cameraPausedUntil: null,
    });
  });

  test('a gesture pauses the camera until now + 10 s', async () => {
    const { store, select } = await launchSession();

    store.dispatch(cameraPaused());

    expect(select(selectNavSession)).toMatchObject({
      state: 'paused_camera',
      cameraPausedUntil: Date.now() + 10_000,
    });
  });

  test('a second trip is still navigating after a return from the background', async () => {
    const { services, store, sendFix, select } = await launchSession();
    await sendFix([200, 300]);
    store.dispatch(sessionStopped());
    // prettier-ignore
    store.dispatch(sessionStarted(buildCornerRoute([[200, 300], [200, 600]])));
    await sendFix([200, 306]);

    services.events.foreground.emit(false);
    services.events.foreground.emit(true);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(select(selectNavSession).state).toBe('navigating');
  });

  test('keeping the screen awake is requested again on return from the background', async () => {
    const { services } = await launchSession();

    services.events.foreground.emit(false);
    services.events.foreground.emit(true);

    expect(services.system.setKeepAwake.mock.calls).toEqual([[true], [false], [true]]);
  });

  test('the screen stays awake from Start until arrival', async () => {
    const { services, sendFix } = await launchSession();

    await sendFix([200, 300]);

    expect(services.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('stopping just inside the arrival radius', () => {
  test('arrives when the last fix comes within the interval', async () => {
    const { sendFix, select } = await launchSession();

    await sendFix([170, 300], { waitMs: 500 });
    await sendFix([181, 300]);

    expect(select(selectNavSession).state).toBe('arrived');
  });

  test('arrives when the last move is under 5 m', async () => {
    const { sendFix, select } = await launchSession();

    await sendFix([178, 300]);
    await sendFix([181, 300]);

    expect(select(selectNavSession).state).toBe('arrived');
  });

  test("arrives when the platform's distance filter hides the last move", async () => {
    const { services, sendFix, select } = await launchSession();
    services.location.getPreciseFix.mockImplementation(async () => buildFix(locate([181, 300])));

    await sendFix([178, 300], { waitMs: 5000 });

    expect(select(selectNavSession).state).toBe('arrived');
  });
});

describe('rerouting', () => {
  test("requests the same mode and destination, with the course and the user's preferences", async () => {
    const app = await launchSession(buildRoute({ mode: 'bike' }));
    app.store.dispatch(settingsChanged({ avoidStairs: true, preferLit: true }));

    await leaveRoute(app);

    expect(app.services.geoApi.planRoutes.mock.calls).toEqual([
      [
        {
          mode: 'bike',
          from: locate([50, 112]),
          to: locate([200, 300]),
          headingDeg: 0,
          avoidStairs: true,
          preferLit: true,
        },
      ],
    ]);
  });

  test("keeps the user's destination on the new route", async () => {
    const app = await launchSession();
    const serverRoute = { ...detourRoute, destination: buildPlace({ name: 'Mill Street 4' }) };
    app.services.geoApi.planRoutes.mockResolvedValue([serverRoute]);

    await leaveRoute(app);

    expect(app.select(selectActiveRoute)).toMatchObject({
      id: 'detour',
      destination: { name: 'Café Linden' },
    });
  });

  test('continues in the background', async () => {
    const app = await launchSession();
    app.services.geoApi.planRoutes.mockResolvedValue([detourRoute]);
    app.services.events.foreground.emit(false);

    await leaveRoute(app);

    expect(app.select(selectActiveRoute).id).toBe('detour');
  });

  test('ignores an offline state in the background, where it may be out of date', async () => {
    const app = await launchSession();
    app.services.geoApi.planRoutes.mockResolvedValue([detourRoute]);
    app.services.events.connection.emit(false);
    app.services.events.foreground.emit(false);

    await leaveRoute(app);

    expect(app.select(selectActiveRoute).id).toBe('detour');
  });

  test('matches a car 83 m along a route whose reply took 6 s at 50 km/h', async () => {
    const app = await launchSession(buildRoute({ mode: 'car' }));
    const speedMps = 50 / 3.6;
    // prettier-ignore
    delayReply(app.services, buildCornerRoute([[50, 112], [500, 112]], { speedMps }), 6001);
    await leaveRoute(app);

    await jest.advanceTimersByTimeAsync(2000);
    for (const elapsedSec of [2, 4, 6]) {
      await app.sendFix([50 + speedMps * elapsedSec, 112], { waitMs: elapsedSec < 6 ? 2000 : 1 });
    }

    expect(app.select(selectSession).progress.estimate.offsetM).toBeCloseTo(83, -0.5);
  });

  test.each([
    ['no_connection', () => Promise.reject(new GeoApiError('no_connection'))],
    ['refused', () => Promise.reject(new GeoApiError('unavailable'))],
    ['refused', () => Promise.resolve([])],
  ])('a failure (%s) leaves navigation on the loaded route', async (expected, planRoutes) => {
    const app = await launchSession();
    app.services.geoApi.planRoutes.mockImplementation(planRoutes);

    await leaveRoute(app);

    expect(app.select(selectDeviation)).toBe(expected);
    expect(app.select(selectNavSession)).toMatchObject({ state: 'navigating', routeId: 'route-1' });
  });

  test('a failed request is repeated after 20 s without a new fix', async () => {
    const app = await launchSession();
    const { planRoutes } = app.services.geoApi;
    planRoutes.mockRejectedValue(new GeoApiError('rate_limited'));
    await leaveRoute(app);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(planRoutes).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(planRoutes).toHaveBeenCalledTimes(2);
  });

  test('leaving the new route at once waits for the 20 s limit', async () => {
    const app = await launchSession();
    app.services.geoApi.planRoutes.mockResolvedValue([detourRoute]);
    await leaveRoute(app);

    await app.walk([100, 50], [100, 32]);

    expect(app.select(selectNavSession).state).toBe('rerouting');
    expect(app.services.geoApi.planRoutes).toHaveBeenCalledTimes(1);
  });

  test('a reroute succeeds once the connection is back', async () => {
    const app = await launchSession();
    app.services.geoApi.planRoutes.mockResolvedValue([detourRoute]);
    app.services.events.connection.emit(false);
    await leaveRoute(app);

    app.services.events.connection.emit(true);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(app.select(selectActiveRoute).id).toBe('detour');
  });

  test.each([
    ['rejoining the route', ({ sendFix }) => sendFix([0, 120])],
    ['arrival', ({ sendFix }) => sendFix([200, 300])],
    [
      'Stop and a new Start',
      ({ store }) => [sessionStopped(), sessionStarted(buildRoute())].forEach(store.dispatch),
    ],
  ])('a reply after %s is discarded', async (_event, interrupt) => {
    const app = await launchSession();
    delayReply(app.services, detourRoute, 6000);
    await leaveRoute(app);

    await interrupt(app);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.select(selectActiveRoute).id).toBe('route-1');
    expect(app.services.geoApi.planRoutes).toHaveBeenCalledTimes(1);
  });

  test('waits until a user who started away from the route has reached it', async () => {
    const app = await launchSession(buildRoute(), { isJoiningRoute: true });

    await app.walk([-200, 0], [0, 0]);
    expect(app.services.geoApi.planRoutes).not.toHaveBeenCalled();
    await leaveRoute(app);
    expect(app.services.geoApi.planRoutes).toHaveBeenCalledTimes(1);
  });
});
