import {
  buildPath,
  computeBearingDeg,
  computeDistanceM,
  decodePolyline,
  encodePolyline,
  getCompassDirection,
  type LatLon,
} from '@northstep/core';
import type { EngineRoute, EngineStep } from './valhalla/EngineRoute';

/** Well under the 40 m at which the app reroutes, and above the usual error of a fix. */
const MIN_CONNECTOR_LENGTH_M = 25;
/** Points this close together are the same place, even on a one-way street. */
const MAX_SAME_PLACE_DISTANCE_M = 10;
/** A longer straight line to an entrance may run through a fence or a wall. */
const MAX_ENTRANCE_APPROACH_M = 30;
const MIN_ENTRANCE_APPROACH_M = 2;
const MIN_NETWORK_LENGTH_M = 1;
const WALKING_SPEED_M_PER_SEC = 1.4;

/** Step coordinates must equal the vertices that a client decodes. */
const roundToPolylinePrecision = (point: LatLon) => decodePolyline(encodePolyline([point]))[0]!;

function createConnectorStep(from: LatLon, to: LatLon, targetName: string): EngineStep {
  return {
    vertexIndex: 0,
    maneuver: 'depart',
    instruction: `Head ${getCompassDirection(computeBearingDeg(from, to))} to ${targetName}`,
    streetName: null,
    durationSec: computeDistanceM(from, to) / WALKING_SPEED_M_PER_SEC,
  };
}

/** Starts the route at `origin` when that is off the network, so that the app does not reroute. */
export function connectOrigin(route: EngineRoute, origin: LatLon): EngineRoute {
  const start = route.path.points[0]!;
  if (computeDistanceM(origin, start) < MIN_CONNECTOR_LENGTH_M) {
    return route;
  }
  const shiftVertex = <Item extends { vertexIndex: number }>(item: Item) => ({
    ...item,
    vertexIndex: item.vertexIndex + 1,
  });
  const connector = createConnectorStep(origin, start, route.steps[0]?.streetName ?? 'the road');
  return {
    path: buildPath([roundToPolylinePrecision(origin), ...route.path.points]),
    steps: [connector, ...route.steps.map(shiftVertex)],
    junctions: route.junctions.map(shiftVertex),
    hasConnector: true,
  };
}

/** Ends the route at `entrance` when no mapped path leads all the way to it. */
export function connectEntrance(route: EngineRoute, entrance: LatLon): EngineRoute {
  const distanceM = computeDistanceM(route.path.points.at(-1)!, entrance);
  if (distanceM < MIN_ENTRANCE_APPROACH_M || distanceM > MAX_ENTRANCE_APPROACH_M) {
    return route;
  }
  const lastStep = route.steps.at(-1)!;
  const durationSec = lastStep.durationSec + distanceM / WALKING_SPEED_M_PER_SEC;
  return {
    ...route,
    path: buildPath([...route.path.points, roundToPolylinePrecision(entrance)]),
    steps: route.steps.with(-1, { ...lastStep, durationSec }),
  };
}

/**
 * Returns a route that uses no way when `to` is where `from` is, is nearer to it than the network,
 * or joins the network at the same point. Otherwise returns null.
 */
export function findDirectRoute(route: EngineRoute, from: LatLon, to: LatLon): EngineRoute | null {
  const distanceM = computeDistanceM(from, to);
  const isSamePlace = distanceM <= MAX_SAME_PLACE_DISTANCE_M;
  const isNetworkUseful =
    route.path.lengthM >= MIN_NETWORK_LENGTH_M &&
    distanceM > computeDistanceM(from, route.path.points[0]!);
  if (!isSamePlace && isNetworkUseful) {
    return null;
  }
  return {
    path: buildPath([from, isSamePlace ? from : to].map(roundToPolylinePrecision)),
    steps: isSamePlace ? [] : [createConnectorStep(from, to, 'your destination')],
    junctions: [],
    hasConnector: !isSamePlace,
  };
}
