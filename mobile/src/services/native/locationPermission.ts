import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission } from '../location';

const FINE = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
const COARSE = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
const WHEN_IN_USE = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

function resolveAndroidPermission(
  statuses: Record<typeof FINE | typeof COARSE, PermissionStatus>,
): LocationPermission {
  if (statuses[FINE] === 'granted') {
    return 'granted';
  }
  if (statuses[COARSE] === 'granted') {
    return 'approximate';
  }
  return statuses[FINE] === 'denied' ? 'denied' : 'blocked';
}

async function resolveIosPermission(status: PermissionStatus): Promise<LocationPermission> {
  if (status === 'granted') {
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  }
  if (status === 'denied') {
    return 'denied';
  }
  // iOS also reports `blocked` while Location Services are off. This call shows no prompt then.
  const authorization = await Geolocation.requestAuthorization('whenInUse');
  return authorization === 'disabled' ? 'disabled' : 'blocked';
}

export async function readLocationPermission(): Promise<LocationPermission> {
  return Platform.OS === 'android'
    ? resolveAndroidPermission(await checkMultiple([FINE, COARSE]))
    : resolveIosPermission(await check(WHEN_IN_USE));
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  // Android 12 ignores a request for fine location that does not include coarse location.
  return Platform.OS === 'android'
    ? resolveAndroidPermission(await requestMultiple([FINE, COARSE]))
    : resolveIosPermission(await request(WHEN_IN_USE));
}
