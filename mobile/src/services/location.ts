import type { LatLon } from '@northstep/core';
import type { Unsubscribe } from './device';

export interface Fix extends LatLon {
  accuracyM: number;
  /** The provider's course, or null when it is unknown. */
  headingDeg: number | null;
  /** Milliseconds since the epoch. */
  ts: number;
}

export interface LocationProfile {
  accuracy: 'balanced' | 'high';
  distanceFilterM: number;
  minIntervalMs: number;
}

/**
 * `denied` can be requested again; `blocked` changes only in the system settings.
 * `disabled`: iOS hides the permission while location is switched off for the whole phone.
 */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'blocked' | 'disabled';

/** `disabled`: location is switched off for the whole phone. */
type LocationFailureReason = 'disabled' | 'permission' | 'unavailable';

export class LocationError extends Error {
  constructor(readonly reason: LocationFailureReason) {
    super(`Location request failed: reason=${reason}`);
  }
}

export interface LocationService {
  checkPermission(): Promise<LocationPermission>;
  /** Shows the system prompt for when-in-use access. */
  requestPermission(): Promise<LocationPermission>;
  /** Callers keep one watch at a time. The platform may deliver more fixes than `profile` asks for. */
  watchPosition(
    profile: LocationProfile,
    onFix: (fix: Fix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
  /** Requests one high-accuracy fix. Rejects with a LocationError. */
  getPreciseFix(): Promise<Fix>;
}

export interface CompassService {
  /** Reports degrees clockwise from magnetic north, and nothing on a phone without a compass. */
  watchHeading(onHeading: (magneticHeadingDeg: number) => void): Unsubscribe;
}
