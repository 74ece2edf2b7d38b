import {
  computeBearingDeg,
  computeDistanceM,
  computeTurnAngleDeg,
  interpolatePoint,
  type LatLon,
  type Path,
} from '@northstep/core';
import { computeChordBearingDeg, computeLateralDistanceM, getSide } from './pathAngles';
import type { PlannedStep } from './PlannedStep';

/** Nearer to the line of approach than this, a destination is on neither side. */
const MIN_SIDE_DISTANCE_M = 3;
const MAX_AHEAD_ANGLE_DEG = 20;
const APPROACH_LENGTH_M = 10;

function findSide(path: Path, approachEndM: number, destination: LatLon) {
  const viewpoint = interpolatePoint(path, approachEndM);
  const angleDeg = computeTurnAngleDeg(
    computeChordBearingDeg(path, approachEndM - APPROACH_LENGTH_M, approachEndM),
    computeBearingDeg(viewpoint, destination),
  );
  const sideDistanceM = computeLateralDistanceM(computeDistanceM(viewpoint, destination), angleDeg);
  if (
    approachEndM === 0 ||
    sideDistanceM < MIN_SIDE_DISTANCE_M ||
    Math.abs(angleDeg) < MAX_AHEAD_ANGLE_DEG
  ) {
    return null;
  }
  return getSide(angleDeg);
}

/** Gives the side of `destination` as seen in the direction of travel at `approachEndM`. */
export function planArrival(
  path: Path,
  destination: LatLon,
  approachEndM = path.lengthM,
): PlannedStep {
  const side = findSide(path, approachEndM, destination);
  const aheadText = path.lengthM > 0 ? 'Your destination is ahead' : 'You are at your destination';
  return {
    vertexIndex: path.points.length - 1,
    maneuver: side ? `arrive_${side}` : 'arrive',
    instruction: side ? `Your destination is on your ${side}` : aheadText,
    streetName: null,
  };
}
