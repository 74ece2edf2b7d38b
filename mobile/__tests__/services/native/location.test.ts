import './mockLibraries';
import Geolocation from 'react-native-geolocation-service';
import { createLocationService } from '../../../src/services/native/location';
import { describeEachPlatform, setPlatform } from './platforms';

const BROWSING = { accuracy: 'balanced', distanceFilterM: 25, minIntervalMs: 10_000 };
const NAVIGATION = { accuracy: 'high', distanceFilterM: 5, minIntervalMs: 2000 };

const onFix = jest.fn();
const onError = jest.fn();
const watchPosition = (profile = NAVIGATION) =>
  createLocationService().watchPosition(profile, onFix, onError);
const buildPosition = coords => ({
  coords: { latitude: 60.17, longitude: 24.95, accuracy: 8, heading: 90, ...coords },
  timestamp: 1000.4,
});
const emitPosition = coords => Geolocation.watchPosition.mock.lastCall[0](buildPosition(coords));
const EXPECTED_FIX = { lat: 60.17, lon: 24.95, accuracyM: 8, headingDeg: 90, ts: 1000 };

describeEachPlatform(os => {
  test.each([
    [BROWSING, { android: 'balanced', ios: 'hundredMeters' }, 25, 10_000],
    [NAVIGATION, { android: 'high', ios: 'best' }, 5, 2000],
  ])('watches with every option of %j', (profile, accuracy, distanceFilter, interval) => {
    watchPosition(profile);

    expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
      accuracy,
      distanceFilter,
      interval,
      fastestInterval: interval,
      showLocationDialog: false,
      forceRequestLocation: true,
      showsBackgroundLocationIndicator: true,
    });
  });

  test('converts a position to a fix', () => {
    watchPosition();

    emitPosition();

    expect(onFix).toHaveBeenCalledWith(EXPECTED_FIX);
  });

  test('drops a position with a negative accuracy', () => {
    watchPosition();

    emitPosition({ accuracy: -1 });

    expect(onFix).not.toHaveBeenCalled();
  });

  test('clears its watch once, however often it is unsubscribed', () => {
    Geolocation.watchPosition.mockReturnValueOnce(0);
    const unsubscribe = watchPosition();

    unsubscribe();
    unsubscribe();

    expect(Geolocation.clearWatch.mock.calls).toEqual([[0]]);
  });

  test('requests a recent precise fix with a timeout', async () => {
    Geolocation.getCurrentPosition.mockImplementation(resolve => resolve(buildPosition()));

    expect(await createLocationService().getPreciseFix()).toEqual(EXPECTED_FIX);
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
      accuracy: { android: 'high', ios: 'nearestTenMeters' },
      timeout: os === 'ios' ? 4000 : 10_000,
      maximumAge: 2000,
      showLocationDialog: false,
      forceRequestLocation: true,
    });
  });

  test('rejects a precise fix that timed out as unavailable', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_resolve, reject) => reject({ code: 3 }));

    await expect(createLocationService().getPreciseFix()).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });
});

test.each([
  ['android', 0, null],
  ['ios', -1, null],
  ['ios', 0, 0],
])('on %s, reports a course of %d as %p', (os, heading, expectedHeadingDeg) => {
  setPlatform(os);
  watchPosition();

  emitPosition({ heading });

  expect(onFix.mock.lastCall[0].headingDeg).toBe(expectedHeadingDeg);
});

test.each([
  ['android', 1, 'Location permission not granted.', 'permission'],
  ['android', 2, 'No location provider available.', 'disabled'],
  ['android', 5, 'Location settings are not satisfied.', 'unavailable'],
  ['ios', 1, 'Location permission denied', 'permission'],
  ['ios', 2, 'Location service is turned off', 'disabled'],
  ['ios', 2, 'Unable to retrieve location due to a network failure', 'unavailable'],
])('on %s, reports error %d "%s" as %s', (os, code, message, expectedReason) => {
  setPlatform(os);
  watchPosition();

  Geolocation.watchPosition.mock.lastCall[1]({ code, message });

  expect(onError.mock.lastCall[0].reason).toBe(expectedReason);
});

describe('a precise fix on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('accepts an accuracy of 100 m when 10 m is out of reach, as indoors', async () => {
    Geolocation.getCurrentPosition.mockImplementation((resolve, reject, { accuracy }) =>
      accuracy.ios === 'hundredMeters'
        ? resolve(buildPosition({ accuracy: 65 }))
        : reject({ code: 3 }),
    );

    expect(await createLocationService().getPreciseFix()).toMatchObject({ accuracyM: 65 });
  });

  test('is not requested again without permission', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_resolve, reject) => reject({ code: 1 }));

    await createLocationService()
      .getPreciseFix()
      .catch(() => {});

    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
  });
});
