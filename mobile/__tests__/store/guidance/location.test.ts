import { LocationError } from '../../../src/services/location';
import { sessionStarted, sessionStopped } from '../../../src/store/guidance/actions';
import {
  selectBearingDeg,
  selectLastFix,
  selectLocationStatus,
} from '../../../src/store/guidance/locationSlice';
import {
  requestPreciseFix,
  shareCurrentLocation,
} from '../../../src/store/guidance/locationThunks';
import { selectToast } from '../../../src/store/toastSlice';
import { locate } from '../../guidance/support';
import { buildRoute } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { launchSession, launchStore } from './support';

jest.useFakeTimers({ now: Date.UTC(2026, 5) });

const getLastProfile = ({ location }) => location.watchPosition.mock.lastCall[0];

function createServicesWithPermission(permission) {
  const services = createTestServices();
  services.location.checkPermission.mockResolvedValue(permission);
  services.location.requestPermission.mockResolvedValue(permission);
  return services;
}

describe('profiles', () => {
  test('browsing uses balanced accuracy, 25 m and 10 s', async () => {
    const { services } = await launchStore();

    expect(getLastProfile(services)).toEqual({
      accuracy: 'balanced',
      distanceFilterM: 25,
      minIntervalMs: 10_000,
    });
  });

  test('navigation uses high accuracy, 5 m and 2 s', async () => {
    const { services } = await launchSession();

    expect(getLastProfile(services)).toEqual({
      accuracy: 'high',
      distanceFilterM: 5,
      minIntervalMs: 2000,
    });
  });

  test('a watch ends before the next one starts', async () => {
    const { services, store } = await launchStore();
    const startWatch = services.location.watchPosition.getMockImplementation();
    const activeCounts = [];
    services.location.watchPosition.mockImplementation((...parameters) => {
      activeCounts.push(services.events.fix.listeners.size);
      return startWatch(...parameters);
    });

    store.dispatch(sessionStarted(buildRoute()));
    store.dispatch(sessionStopped());

    expect(activeCounts).toEqual([0, 0]);
  });

  test('browsing stops tracking in the background', async () => {
    const { services } = await launchStore();

    services.events.foreground.emit(false);

    expect(services.events.fix.listeners.size).toBe(0);
  });

  test('navigation keeps its watch in the background', async () => {
    const { services } = await launchSession();
    services.location.watchPosition.mockClear();

    services.events.foreground.emit(false);

    expect(services.events.fix.listeners.size).toBe(1);
    expect(services.location.watchPosition).not.toHaveBeenCalled();
  });

  test('arrival in the background ends tracking', async () => {
    const { services, sendFix } = await launchSession();
    services.events.foreground.emit(false);

    await sendFix([200, 300]);

    expect(services.events.fix.listeners.size).toBe(0);
  });
});

describe.each([
  ['browsing', launchStore, 25, 10_000],
  ['navigation', launchSession, 5, 2000],
])('the %s filter', (_name, launch, distanceM, intervalMs) => {
  test(`drops a move under ${distanceM} m`, async () => {
    const { sendFix, select } = await launch();

    await sendFix([0, 0], { waitMs: intervalMs });
    await sendFix([0, distanceM - 0.1], { waitMs: intervalMs });

    expect(select(selectLastFix)).toMatchObject(locate([0, 0]));
  });

  test(`holds a fix back for ${intervalMs} ms`, async () => {
    const { sendFix, select } = await launch();

    await sendFix([0, 0], { waitMs: 0 });
    await sendFix([0, 50], { waitMs: intervalMs - 1 });

    expect(select(selectLastFix)).toMatchObject(locate([0, 0]));
  });

  test("delivers the last held fix at the interval's end", async () => {
    const { sendFix, select } = await launch();

    await sendFix([0, 0], { waitMs: 0 });
    await sendFix([0, 50], { waitMs: 0 });
    await sendFix([0, distanceM + 0.1], { waitMs: intervalMs });

    expect(select(selectLastFix)).toMatchObject(locate([0, distanceM + 0.1]));
  });

  test('passes a stationary fix whose accuracy has recovered', async () => {
    const { sendFix, select } = await launch();

    await sendFix([0, 0], { accuracyM: 80, waitMs: intervalMs });
    await sendFix([0, 0], { accuracyM: 50 });

    expect(select(selectLastFix).accuracyM).toBe(50);
  });
});

describe('bearing', () => {
  test('the compass is off while browsing', async () => {
    const { services } = await launchStore();

    expect(services.compass.watchHeading).not.toHaveBeenCalled();
  });

  test('the compass runs only in the foreground', async () => {
    const { services } = await launchSession();

    const watchCounts = [false, true].map(isForeground => {
      services.events.foreground.emit(isForeground);
      return services.events.heading.listeners.size;
    });

    expect(watchCounts).toEqual([0, 1]);
  });

  test('the compass heading is corrected to true north and wins over the course', async () => {
    const { services, walk, select } = await launchSession();
    await walk([0, 0], [0, 20]);

    services.events.heading.emit(90);

    // The declination at the test position is about 2.6° east.
    expect(select(selectBearingDeg)).toBeCloseTo(92.6, 0);
  });

  test('a slow turn redraws once it adds up to 15°', async () => {
    const { services, select } = await launchSession();

    const bearingsDeg = [0, 6, 12, 18].map(headingDeg => {
      services.events.heading.emit(headingDeg);
      return select(selectBearingDeg);
    });

    expect(new Set(bearingsDeg).size).toBe(2);
  });

  test('without a compass the course is used', async () => {
    const { walk, select } = await launchSession();

    await walk([0, 0], [12, 0]);

    expect(select(selectBearingDeg)).toBeCloseTo(90, 1);
  });
});

describe('permission', () => {
  test('is requested at launch when it was never given', async () => {
    const services = createTestServices();
    services.location.checkPermission.mockResolvedValue('denied');

    const { select } = await launchStore(services);

    expect(select(selectLocationStatus)).toBe('granted');
  });

  test.each(['denied', 'blocked'])('%s starts no watch', async permission => {
    const { services } = await launchStore(createServicesWithPermission(permission));

    expect(services.location.watchPosition).not.toHaveBeenCalled();
  });

  test('granted later in the system settings starts tracking on return', async () => {
    const { services, sendFix, select } = await launchStore(
      createServicesWithPermission('blocked'),
    );
    services.events.foreground.emit(false);
    services.location.checkPermission.mockResolvedValue('granted');

    services.events.foreground.emit(true);
    await jest.advanceTimersByTimeAsync(0);
    await sendFix([0, 0]);

    expect(select(selectLastFix)).not.toBeNull();
  });

  test('location that is switched off counts as on again with the next fix', async () => {
    const { services, sendFix, select } = await launchStore();

    services.events.locationError.emit(new LocationError('disabled'));
    const statusWhileOff = select(selectLocationStatus);
    await sendFix([0, 0]);

    expect([statusWhileOff, select(selectLocationStatus)]).toEqual(['disabled', 'granted']);
  });
});

describe('requestPreciseFix', () => {
  test.each([
    [120_000, expect.objectContaining(locate([0, 0]))],
    [120_001, null],
  ])('falls back on a tracked fix only while it is recent (%i ms)', async (ageMs, expected) => {
    const { services, store, sendFix } = await launchStore();
    services.location.getPreciseFix.mockRejectedValue(new LocationError('unavailable'));
    await sendFix([0, 0], { waitMs: ageMs });

    expect(await store.dispatch(requestPreciseFix())).toEqual(expected);
  });
});

describe('shareCurrentLocation', () => {
  test('shares the precise fix with a map link', async () => {
    const { services, store } = await launchStore();

    await store.dispatch(shareCurrentLocation());

    expect(services.share.shareText).toHaveBeenCalledWith(
      'My location\n52.09000, 5.11000\nhttps://www.google.com/maps/search/?api=1&query=52.09000,5.11000',
    );
  });

  test('offers the settings without permission', async () => {
    const { store, select } = await launchStore(createServicesWithPermission('blocked'));

    await store.dispatch(shareCurrentLocation());

    expect(select(selectToast)).toMatchObject({ kind: 'error', action: 'open_settings' });
  });

  test('reports a share sheet that fails', async () => {
    const { services, store, select } = await launchStore();
    services.share.shareText.mockRejectedValue(new Error('no activity'));

    await store.dispatch(shareCurrentLocation());

    expect(select(selectToast).message).toMatch(/Couldn’t share/);
  });
});
