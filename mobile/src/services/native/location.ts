import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type AccuracyIOS,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import { LocationError, type Fix, type LocationService } from '../location';
import { readLocationPermission, requestLocationPermission } from './locationPermission';

const PRECISE_FIX_TIMEOUT_MS = 10_000;
const PRECISE_FIX_MAX_AGE_MS = 2000;
/** The part of PRECISE_FIX_TIMEOUT_MS that iOS may spend on reaching an accuracy of 10 m. */
const IOS_REFINEMENT_TIMEOUT_MS = 4000;

const PLATFORM_ACCURACIES = {
  balanced: { android: 'balanced', ios: 'hundredMeters' },
  high: { android: 'high', ios: 'best' },
} as const;

/** Android uses the providers that are on and opens no dialog. The app has its own notice. */
const PROVIDER_OPTIONS = { showLocationDialog: false, forceRequestLocation: true };

/** The only difference between iOS's "switched off" and a transient failure, in LocationProvider.swift. */
const IOS_DISABLED_MESSAGE = 'Location service is turned off';

function toFix({ coords, timestamp }: GeoPosition): Fix {
  const { latitude, longitude, accuracy, heading } = coords;
  // An unknown course is 0 on Android and negative on iOS.
  const hasHeading = heading !== null && (Platform.OS === 'android' ? heading > 0 : heading >= 0);
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    headingDeg: hasHeading ? heading : null,
    ts: Math.round(timestamp),
  };
}

function toLocationError({ code, message }: GeoError): LocationError {
  if (code === PositionError.PERMISSION_DENIED) {
    return new LocationError('permission');
  }
  const isDisabled =
    Platform.OS === 'android'
      ? code === PositionError.POSITION_UNAVAILABLE
      : message === IOS_DISABLED_MESSAGE;
  return new LocationError(isDisabled ? 'disabled' : 'unavailable');
}

function requestFix(iosAccuracy: AccuracyIOS, timeoutMs: number): Promise<Fix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(toFix(position)),
      error => reject(toLocationError(error)),
      {
        ...PROVIDER_OPTIONS,
        accuracy: { android: 'high', ios: iosAccuracy },
        timeout: timeoutMs,
        maximumAge: PRECISE_FIX_MAX_AGE_MS,
      },
    );
  });
}

/** Android answers with its first fix. iOS withholds a fix until it has the requested accuracy. */
async function getPreciseFix(): Promise<Fix> {
  if (Platform.OS === 'android') {
    return requestFix('nearestTenMeters', PRECISE_FIX_TIMEOUT_MS);
  }
  try {
    return await requestFix('nearestTenMeters', IOS_REFINEMENT_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof LocationError && error.reason === 'unavailable') {
      // Indoors, only Wi-Fi positions are available.
      return requestFix('hundredMeters', PRECISE_FIX_TIMEOUT_MS - IOS_REFINEMENT_TIMEOUT_MS);
    }
    throw error;
  }
}

export function createLocationService(): LocationService {
  // Android reports `blocked` only in answer to a request; a check says `denied`.
  let isBlockedOnAndroid = false;

  return {
    async checkPermission() {
      const permission = await readLocationPermission();
      isBlockedOnAndroid &&= permission === 'denied';
      return isBlockedOnAndroid ? 'blocked' : permission;
    },

    async requestPermission() {
      const permission = await requestLocationPermission();
      isBlockedOnAndroid = Platform.OS === 'android' && permission === 'blocked';
      return permission;
    },

    watchPosition(profile, onFix, onError) {
      const watchId = Geolocation.watchPosition(
        position => {
          // iOS marks invalid coordinates with a negative accuracy.
          if (position.coords.accuracy >= 0) {
            onFix(toFix(position));
          }
        },
        error => onError(toLocationError(error)),
        {
          ...PROVIDER_OPTIONS,
          accuracy: PLATFORM_ACCURACIES[profile.accuracy],
          distanceFilter: profile.distanceFilterM,
          interval: profile.minIntervalMs,
          fastestInterval: profile.minIntervalMs,
          showsBackgroundLocationIndicator: true,
        },
      );
      // The library reuses watch ids, so a second clearWatch would stop a later watch.
      let isWatching = true;
      return () => {
        if (isWatching) {
          isWatching = false;
          Geolocation.clearWatch(watchId);
        }
      };
    },

    getPreciseFix,
  };
}
