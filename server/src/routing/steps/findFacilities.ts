import { SAME_POINT_TOLERANCE_M, type Surroundings } from '../surroundings/Surroundings';
import type { Incline } from '../surroundings/MapFeature';
import type { EngineRoute } from '../valhalla/EngineRoute';
import type { Segment } from './describeSegments';
import { getEngineStepInterval, mergeIntervals, type Interval } from './intervals';

/** Flights of stairs with a shorter landing between them are one staircase. */
const MAX_LANDING_LENGTH_M = 15;

/** A part of the route that gets its own step whether or not the route turns there. */
export interface Facility extends Interval {
  kind: 'stairs' | 'escalator' | 'elevator' | 'ferry' | 'roundabout';
  incline: Incline | null;
}

function listWayFacilities(segments: readonly Segment[]): Facility[] {
  return segments.flatMap(({ structure: kind, incline, startM, endM }) =>
    kind === 'stairs' || kind === 'escalator' || kind === 'elevator'
      ? [{ kind, incline, startM, endM }]
      : [],
  );
}

function listElevatorNodes(route: EngineRoute, surroundings: Surroundings): Facility[] {
  const { points, offsetsM } = route.path;
  return route.junctions
    .filter(
      ({ vertexIndex }) =>
        surroundings.findObjects(points[vertexIndex]!, SAME_POINT_TOLERANCE_M, ['elevator'])
          .length > 0,
    )
    .map(({ vertexIndex }) => {
      const offsetM = offsetsM[vertexIndex]!;
      return { kind: 'elevator', incline: null, startM: offsetM, endM: offsetM };
    });
}

function listEngineFacilities(route: EngineRoute): Facility[] {
  return route.steps.flatMap(({ maneuver: kind }, index) =>
    kind === 'ferry' || kind === 'roundabout'
      ? [{ kind, incline: null, ...getEngineStepInterval(route, index) }]
      : [],
  );
}

export function findFacilities(
  route: EngineRoute,
  segments: readonly Segment[],
  surroundings: Surroundings,
): Facility[] {
  const facilities = [
    ...listWayFacilities(segments),
    ...listElevatorNodes(route, surroundings),
    ...listEngineFacilities(route),
  ].sort((left, right) => left.startM - right.startM);
  return mergeIntervals(
    facilities,
    (previous, next) =>
      previous.kind === next.kind &&
      next.startM - previous.endM < MAX_LANDING_LENGTH_M &&
      (previous.incline === next.incline || !previous.incline || !next.incline),
  );
}
