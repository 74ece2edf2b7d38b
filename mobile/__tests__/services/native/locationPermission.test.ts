import './mockLibraries';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { createLocationService } from '../../../src/services/native/location';
import { setPlatform } from './platforms';

describe('on android', () => {
  const FINE = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
  const buildStatuses = (fine, coarse = fine) => ({ [FINE]: fine, [COARSE]: coarse });

  beforeEach(() => setPlatform('android'));

  test('requests fine and coarse location together', async () => {
    await createLocationService().requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('resolves fine=%s and coarse=%s as %s', async (fine, coarse, expectedPermission) => {
    requestMultiple.mockResolvedValueOnce(buildStatuses(fine, coarse));

    expect(await createLocationService().requestPermission()).toBe(expectedPermission);
  });

  test.each([
    ['denied', 'blocked'],
    ['granted', 'granted'],
  ])('after a blocked request, reports a check of %s as %s', async (status, expectedPermission) => {
    const location = createLocationService();
    requestMultiple.mockResolvedValueOnce(buildStatuses('blocked'));
    await location.requestPermission();
    checkMultiple.mockResolvedValueOnce(buildStatuses(status));

    expect(await location.checkPermission()).toBe(expectedPermission);
  });
});

describe('on ios', () => {
  beforeEach(() => setPlatform('ios'));

  test('requests when-in-use access only', async () => {
    await createLocationService().requestPermission();

    expect(request.mock.calls).toEqual([['ios.permission.LOCATION_WHEN_IN_USE']]);
  });

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('resolves access with %s accuracy as %s', async (accuracy, expectedPermission) => {
    checkLocationAccuracy.mockResolvedValueOnce(accuracy);

    expect(await createLocationService().checkPermission()).toBe(expectedPermission);
  });

  test('shows no prompt when it checks a permission that was never requested', async () => {
    check.mockResolvedValueOnce('denied');

    expect(await createLocationService().checkPermission()).toBe('denied');
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  test.each([
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'disabled'],
  ])('resolves a refusal with authorization=%s as %s', async (authorization, expected) => {
    check.mockResolvedValueOnce('blocked');
    Geolocation.requestAuthorization.mockResolvedValueOnce(authorization);

    expect(await createLocationService().checkPermission()).toBe(expected);
  });
});
