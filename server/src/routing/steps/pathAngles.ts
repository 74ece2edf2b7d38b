import {
  computeBearingDeg,
  computeTurnAngleDeg,
  interpolatePoint,
  type Path,
} from '@northstep/core';

export type Side = 'left' | 'right';

export const getSide = (angleDeg: number): Side => (angleDeg < 0 ? 'left' : 'right');

/** Returns how far to the side a move of `distanceM` at `angleDeg` from straight ahead leads. */
export const computeLateralDistanceM = (distanceM: number, angleDeg: number) =>
  distanceM * Math.abs(Math.sin((angleDeg * Math.PI) / 180));

/** Returns the bearing of the straight line between two offsets. */
export function computeChordBearingDeg(path: Path, startM: number, endM: number): number {
  return computeBearingDeg(interpolatePoint(path, startM), interpolatePoint(path, endM));
}

/** Returns the turn between the `windowM` before `startM` and the `windowM` after `endM`. */
export function computeNetTurnDeg(
  path: Path,
  startM: number,
  endM: number,
  windowM: number,
): number {
  if (startM <= 0 || endM >= path.lengthM) {
    return 0;
  }
  return computeTurnAngleDeg(
    computeChordBearingDeg(path, startM - windowM, startM),
    computeChordBearingDeg(path, endM, endM + windowM),
  );
}
