import { computeDistanceM } from '@northstep/core';
import type { Fix, LocationProfile } from '../services/location';

export const BROWSING_PROFILE: LocationProfile = {
  accuracy: 'balanced',
  distanceFilterM: 25,
  minIntervalMs: 10_000,
};

export const NAVIGATION_PROFILE: LocationProfile = {
  accuracy: 'high',
  distanceFilterM: 5,
  minIntervalMs: 2_000,
};

const MAX_ACCURACY_M = 50;

export function isAccurateFix({ accuracyM }: Fix): boolean {
  return accuracyM <= MAX_ACCURACY_M;
}

/** A fix whose accuracy has recovered passes too, or a stationary user would keep a weak fix. */
export function passesDistanceFilter(previous: Fix, fix: Fix, profile: LocationProfile): boolean {
  return (
    computeDistanceM(previous, fix) >= profile.distanceFilterM ||
    (isAccurateFix(fix) && !isAccurateFix(previous))
  );
}
