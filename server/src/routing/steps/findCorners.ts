import { computeTurnAngleDeg, type Path } from '@northstep/core';
import type { Segment } from './describeSegments';
import { computeNetTurnDeg } from './pathAngles';

export const MIN_TURN_ANGLE_DEG = 30;
/** Over this distance on each side, a 4 m jog stays under MIN_TURN_ANGLE_DEG. */
const CORNER_WINDOW_M = 12;
/** A vertex on a straight line is no corner, however near it is to one. */
const MIN_VERTEX_ANGLE_DEG = 5;
/** Two such vertices are two corners of a U, not one rounded corner. */
const MIN_SQUARE_VERTEX_ANGLE_DEG = 65;

export interface Corner {
  offsetM: number;
  /** The turn across CORNER_WINDOW_M on each side. Positive is to the right. */
  angleDeg: number;
}

type Bend = Corner & { isSquare: boolean };

function listBends(path: Path, segments: readonly Segment[]): Bend[] {
  const bends: Bend[] = [];
  for (const { index, bearingDeg, startM: offsetM } of segments.slice(1)) {
    const vertexAngleDeg = computeTurnAngleDeg(segments[index - 1]!.bearingDeg, bearingDeg);
    if (Math.abs(vertexAngleDeg) >= MIN_VERTEX_ANGLE_DEG) {
      const angleDeg = computeNetTurnDeg(path, offsetM, offsetM, CORNER_WINDOW_M);
      const isSquare = vertexAngleDeg * Math.sign(angleDeg) >= MIN_SQUARE_VERTEX_ANGLE_DEG;
      bends.push({ offsetM, angleDeg, isSquare });
    }
  }
  return bends.filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG);
}

const isSameCorner = (left: Bend, right: Bend) =>
  Math.abs(left.offsetM - right.offsetM) < CORNER_WINDOW_M &&
  Math.sign(left.angleDeg) === Math.sign(right.angleDeg) &&
  !(left.isSquare && right.isSquare);

/** Returns the vertices at which the path turns most, among those that turn the same way nearby. */
export function findCorners(path: Path, segments: readonly Segment[]): Corner[] {
  const bends = listBends(path, segments);
  bends.sort((left, right) => Math.abs(right.angleDeg) - Math.abs(left.angleDeg));
  const corners: Bend[] = [];
  for (const bend of bends) {
    if (!corners.some(corner => isSameCorner(corner, bend))) {
      corners.push(bend);
    }
  }
  return corners.sort((left, right) => left.offsetM - right.offsetM);
}
