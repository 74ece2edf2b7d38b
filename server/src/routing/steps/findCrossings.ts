import { computeTurnAngleDeg, type Path } from '@northstep/core';
import type { Surroundings } from '../surroundings/Surroundings';
import { isEnclosed, type Segment } from './describeSegments';
import { computeChordBearingDeg } from './pathAngles';

/** A path that meets a street at a smaller angle merges with it. */
const MIN_CROSSING_ANGLE_DEG = 35;
/** From a street's centre line to about its kerb. */
const HALF_CROSSING_LENGTH_M = 3;
/** Across this distance on each side, a change of sidewalk deviates more than the angle below. */
const STRAIGHT_WINDOW_M = 25;
const MAX_STRAIGHT_ANGLE_DEG = 15;

export interface Crossing {
  streetName: string;
  offsetM: number;
  bearingDeg: number;
  /** Whether the route has the crossing's direction before and after it. */
  isStraight: boolean;
}

const isSteepRight = (angleDeg: number) =>
  angleDeg > MIN_CROSSING_ANGLE_DEG && angleDeg < 180 - MIN_CROSSING_ANGLE_DEG;

/** Returns whether the path arrives from one side of the street and leaves on the other. */
function isCrossedAt(path: Path, offsetM: number, streetBearingDeg: number): boolean {
  const anglesDeg = [offsetM - HALF_CROSSING_LENGTH_M, offsetM].map(startM =>
    computeTurnAngleDeg(
      streetBearingDeg,
      computeChordBearingDeg(path, startM, startM + HALF_CROSSING_LENGTH_M),
    ),
  );
  return anglesDeg.every(isSteepRight) || anglesDeg.every(angleDeg => isSteepRight(-angleDeg));
}

function isStraightAt(path: Path, offsetM: number, bearingDeg: number): boolean {
  return [offsetM - STRAIGHT_WINDOW_M, offsetM].every(startM => {
    const chordBearingDeg = computeChordBearingDeg(path, startM, startM + STRAIGHT_WINDOW_M);
    return Math.abs(computeTurnAngleDeg(bearingDeg, chordBearingDeg)) <= MAX_STRAIGHT_ANGLE_DEG;
  });
}

/**
 * Returns where a path crosses a named street. Only a crossing at street level shares a vertex
 * with the street, which excludes bridges and underpasses.
 */
export function findCrossings(
  path: Path,
  segments: readonly Segment[],
  surroundings: Surroundings,
): Crossing[] {
  const crossings: Crossing[] = [];
  for (const { index, startM: offsetM, isOnStreet, structure } of segments.slice(1)) {
    if (isOnStreet || segments[index - 1]!.isOnStreet || isEnclosed(structure)) {
      continue;
    }
    const streetName = surroundings
      .findWaysAt(path.points[index]!)
      .find(
        ({ feature, bearingDeg }) =>
          feature.kind === 'street' && feature.name && isCrossedAt(path, offsetM, bearingDeg),
      )?.feature.name;
    if (streetName) {
      const bearingDeg = computeChordBearingDeg(
        path,
        offsetM - HALF_CROSSING_LENGTH_M,
        offsetM + HALF_CROSSING_LENGTH_M,
      );
      const isStraight = isStraightAt(path, offsetM, bearingDeg);
      crossings.push({ streetName, offsetM, bearingDeg, isStraight });
    }
  }
  return crossings;
}
