import { computeTurnAngleDeg, type Path } from '@northstep/core';
import type { NearbyFeature, Surroundings } from '../surroundings/createSurroundings';
import { isEnclosed, SAME_POINT_TOLERANCE_M, type Segment } from './describeSegments';
import { computeChordBearingDeg } from './pathAngles';

/** A path that meets a street at a smaller angle merges with it. */
const MIN_CROSSING_ANGLE_DEG = 35;
/** From a street's centre line to about its kerb. */
const HALF_CROSSING_LENGTH_M = 3;

export interface Crossing {
  streetName: string;
  offsetM: number;
  bearingDeg: number;
}

function isCrossedAt({ feature, offsetM }: NearbyFeature, bearingsDeg: number[]): boolean {
  const streetBearingDeg = computeChordBearingDeg(feature.path, offsetM - 1, offsetM + 1);
  const anglesDeg = bearingsDeg.map(bearing => computeTurnAngleDeg(streetBearingDeg, bearing));
  const isSteep = (angleDeg: number) =>
    angleDeg > MIN_CROSSING_ANGLE_DEG && angleDeg < 180 - MIN_CROSSING_ANGLE_DEG;
  return anglesDeg.every(isSteep) || anglesDeg.every(angleDeg => isSteep(-angleDeg));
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
  return segments.slice(1).flatMap(({ index, startM: offsetM, isOnStreet, structure }) => {
    if (isOnStreet || segments[index - 1]!.isOnStreet || isEnclosed(structure)) {
      return [];
    }
    const [beforeM, afterM] = [offsetM - HALF_CROSSING_LENGTH_M, offsetM + HALF_CROSSING_LENGTH_M];
    const street = surroundings
      .findNearby(path.points[index]!, SAME_POINT_TOLERANCE_M, ['street'])
      .find(
        nearby =>
          nearby.feature.name !== null &&
          isCrossedAt(nearby, [
            computeChordBearingDeg(path, beforeM, offsetM),
            computeChordBearingDeg(path, offsetM, afterM),
          ]),
      );
    if (!street) {
      return [];
    }
    const bearingDeg = computeChordBearingDeg(path, beforeM, afterM);
    return [{ streetName: street.feature.name!, offsetM, bearingDeg }];
  });
}
