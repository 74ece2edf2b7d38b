import type { LatLon } from '@northstep/core';
import type { NearbyFeature, Surroundings } from '../surroundings/Surroundings';

const MAX_LANDMARK_DISTANCE_M = 30;
/** A shop front is noticed from about half as far as a named building or a monument. */
const SHOP_DISTANCE_FACTOR = 2;

const computeApparentDistanceM = ({ feature, distanceM }: NearbyFeature) =>
  distanceM * (feature.kind === 'shop' ? SHOP_DISTANCE_FACTOR : 1);

/** Returns the name of the most noticeable landmark at `point`, other than `excludedNames`. */
export function findLandmark(
  surroundings: Surroundings,
  point: LatLon,
  excludedNames: readonly (string | null | undefined)[],
): string | null {
  const [landmark] = surroundings
    .findObjects(point, MAX_LANDMARK_DISTANCE_M, ['building', 'sight', 'shop'])
    .filter(({ feature }) => !excludedNames.includes(feature.name))
    .filter(nearby => computeApparentDistanceM(nearby) <= MAX_LANDMARK_DISTANCE_M)
    .sort((left, right) => computeApparentDistanceM(left) - computeApparentDistanceM(right));
  return landmark?.feature.name ?? null;
}
