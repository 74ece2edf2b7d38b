import { computeTurnAngleDeg, type Path } from '@northstep/core';
import type { Segment } from './describeSegments';
import { computeNetTurnDeg } from './pathAngles';

export const MIN_TURN_ANGLE_DEG = 30;
/** Over this distance on each side, a 4 m jog stays under MIN_TURN_ANGLE_DEG. */
const CORNER_WINDOW_M = 12;
/** A vertex on a straight line is no corner, however near it is to one. */
const MIN_VERTEX_ANGLE_DEG = 5;

export interface Corner {
  offsetM: number;
  /** Positive is to the right. */
  angleDeg: number;
}

/** Returns the vertices at which the path turns most, among those that turn the same way nearby. */
export function findCorners(path: Path, segments: readonly Segment[]): Corner[] {
  const bends = segments
    .filter(
      ({ bearingDeg, index }) =>
        index > 0 &&
        Math.abs(computeTurnAngleDeg(segments[index - 1]!.bearingDeg, bearingDeg)) >=
          MIN_VERTEX_ANGLE_DEG,
    )
    .map(({ startM: offsetM }) => ({
      offsetM,
      angleDeg: computeNetTurnDeg(path, offsetM, offsetM, CORNER_WINDOW_M),
    }))
    .filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG);

  const corners: Corner[] = [];
  for (const bend of bends.sort((a, b) => Math.abs(b.angleDeg) - Math.abs(a.angleDeg))) {
    const isDuplicate = corners.some(
      corner =>
        Math.abs(corner.offsetM - bend.offsetM) < CORNER_WINDOW_M &&
        Math.sign(corner.angleDeg) === Math.sign(bend.angleDeg),
    );
    if (!isDuplicate) {
      corners.push(bend);
    }
  }
  return corners.sort((left, right) => left.offsetM - right.offsetM);
}
