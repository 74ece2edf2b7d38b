import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { bearingToAzimuth } from '@turf/helpers';
import type { LatLon } from '../api/models';

export const EARTH_RADIUS_M = 6_371_000;

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const toPosition = ({ lat, lon }: LatLon) => [lon, lat];

/** Wraps an angle or a longitude into [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

export function computeDistanceM(from: LatLon, to: LatLon): number {
  return distance(toPosition(from), toPosition(to), { units: 'radians' }) * EARTH_RADIUS_M;
}

/** Returns the initial bearing in [0, 360), clockwise from true north. */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  return bearingToAzimuth(bearing(toPosition(from), toPosition(to)));
}

/** Applies the spherical destination-point formula with δ = distanceM / EARTH_RADIUS_M. */
export function computeDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const { geometry } = destination(toPosition(from), distanceM / EARTH_RADIUS_M, bearingDeg, {
    units: 'radians',
  });
  const [lon, lat] = geometry.coordinates as [number, number];
  return { lat, lon: wrapDegrees(lon) };
}

/** Returns the signed change from one bearing to another; positive is clockwise (a right turn). */
export function computeTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return wrapDegrees(toBearingDeg - fromBearingDeg);
}

export function getCompassDirection(bearingDeg: number): CompassDirection {
  const sectorIndex = Math.round(bearingToAzimuth(bearingDeg) / 45) % COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[sectorIndex]!;
}
