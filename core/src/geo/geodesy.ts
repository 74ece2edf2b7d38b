import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { bearingToAzimuth } from '@turf/helpers';
import type { LatLon } from '../api/models';

export const EARTH_RADIUS_M = 6_371_000;
/** Along a meridian. */
export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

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
  const remainderDeg = angleDeg % 360;
  if (remainderDeg >= 180) {
    return remainderDeg - 360;
  }
  return remainderDeg < -180 ? remainderDeg + 360 : remainderDeg;
}

export function computeDistanceM(from: LatLon, to: LatLon): number {
  const angleRad = distance(toPosition(from), toPosition(to), { units: 'radians' });
  // Turf returns NaN for antipodes when rounding takes the haversine above 1.
  return (Number.isNaN(angleRad) ? Math.PI : angleRad) * EARTH_RADIUS_M;
}

/** Returns the initial bearing in [0, 360), clockwise from true north. */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  return bearingToAzimuth(bearing(toPosition(from), toPosition(to))) % 360;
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
