import {
  findSegmentIndex,
  interpolatePoint,
  projectOntoSegment,
  type LatLon,
  type Path,
  type RouteOption,
  type RouteRequest,
  type Step,
} from '@northstep/core';
import type { EngineRoute } from './valhalla/EngineRoute';

/** The two sidewalks of a wide street are this far apart. */
const SAME_STREET_DISTANCE_M = 30;
const MAX_SHARED_RATIO = 0.7;
const SAMPLE_COUNT = 30;

function isNearPath(path: Path, point: LatLon): boolean {
  let offsetM = 0;
  while (offsetM < path.lengthM) {
    const index = findSegmentIndex(path, offsetM);
    const excessM = projectOntoSegment(path, index, point).distanceM - SAME_STREET_DISTANCE_M;
    if (excessM <= 0) {
      return true;
    }
    // The path cannot come near enough within `excessM` of this segment's end.
    offsetM = path.offsetsM[index + 1]! + excessM;
  }
  return false;
}

function computeSharedRatio(path: Path, otherPath: Path): number {
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    interpolatePoint(path, ((index + 0.5) * path.lengthM) / SAMPLE_COUNT),
  );
  return samples.filter(point => isNearPath(otherPath, point)).length / SAMPLE_COUNT;
}

/** Drops each route that mostly follows the streets of an earlier one. */
export function selectDistinctRoutes(routes: readonly EngineRoute[]): EngineRoute[] {
  const selected: EngineRoute[] = [];
  for (const route of routes) {
    if (selected.every(other => computeSharedRatio(route.path, other.path) <= MAX_SHARED_RATIO)) {
      selected.push(route);
    }
  }
  return selected;
}

/** Drops the alternatives that defeat a walker's preference. The first option meets it best. */
export function applyPreferences<Option extends Pick<RouteOption, 'durationSec' | 'hasStairs'>>(
  options: readonly Option[],
  { mode, avoidStairs, preferLit }: Pick<RouteRequest, 'mode' | 'avoidStairs' | 'preferLit'>,
): readonly Option[] {
  if (mode !== 'walk') {
    return options;
  }
  const stepFreeOptions = options.filter(option => !option.hasStairs);
  const candidates = avoidStairs && stepFreeOptions.length > 0 ? stepFreeOptions : options;
  // A faster alternative would be listed first, although the engine found it darker.
  return candidates.filter(
    ({ durationSec }) => !preferLit || durationSec >= candidates[0]!.durationSec,
  );
}

function sumDistanceM(steps: readonly Step[], streetName: string): number {
  return steps.reduce(
    (sum, step) => sum + (step.streetName === streetName ? step.distanceM : 0),
    0,
  );
}

/** Returns the street that best tells `steps` from the other routes: it uses it most beyond them. */
export function findViaStreet(
  steps: readonly Step[],
  otherRoutesSteps: readonly (readonly Step[])[],
): string | null {
  const computeExcessM = (name: string) =>
    sumDistanceM(steps, name) -
    Math.max(0, ...otherRoutesSteps.map(otherSteps => sumDistanceM(otherSteps, name)));
  const names = new Set(steps.flatMap(step => step.streetName ?? []));
  const [best] = [...names]
    .map(name => ({ name, excessM: computeExcessM(name) }))
    .sort((left, right) => right.excessM - left.excessM);
  return best?.name ?? null;
}
