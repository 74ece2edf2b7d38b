import type { Path } from '@northstep/core';
import type { Surroundings } from '../surroundings/Surroundings';
import type { EngineRoute, Junction } from '../valhalla/EngineRoute';
import { describeSegments, type Segment } from './describeSegments';
import { findCorners, type Corner } from './findCorners';
import { findCrossings, type Crossing } from './findCrossings';
import { findFacilities, type Facility } from './findFacilities';

/** Everything that a traveller meets on a route, each list in the order of travel. */
export interface RouteAnalysis {
  path: Path;
  segments: Segment[];
  corners: Corner[];
  crossings: Crossing[];
  facilities: Facility[];
  junctions: (Junction & { offsetM: number })[];
  /** Where the straight line from an origin off the network ends, or 0. */
  connectorLengthM: number;
}

export function analyzeRoute(route: EngineRoute, surroundings: Surroundings): RouteAnalysis {
  const { path, hasConnector } = route;
  const segments = describeSegments(path, surroundings);
  return {
    path,
    segments,
    corners: findCorners(path, segments),
    crossings: findCrossings(path, segments, surroundings),
    facilities: findFacilities(route, segments, surroundings),
    junctions: route.junctions.map(({ vertexIndex, routeAngleDeg, branchAnglesDeg }) => ({
      vertexIndex,
      routeAngleDeg,
      branchAnglesDeg,
      offsetM: path.offsetsM[vertexIndex]!,
    })),
    connectorLengthM: hasConnector ? path.offsetsM[1]! : 0,
  };
}
