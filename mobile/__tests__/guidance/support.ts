import {
  buildPath,
  computeDestination,
  encodePolyline,
  type LatLon,
  type RouteOption,
} from '@northstep/core';
import { applyFix, createRouteProgress } from '../../src/guidance/progress';
import { buildRouteGeometry } from '../../src/guidance/routeGeometry';
import { buildFix, buildPlace, buildRoute, START } from '../support/builders';

/** Metres east and north of the origin. */
export type Offset = [eastM: number, northM: number];

export function locate([eastM, northM]: Offset, origin: LatLon = START): LatLon {
  return computeDestination(computeDestination(origin, 0, northM), 90, eastM);
}

/** Returns offsets every `spacingM` along the straight lines between `corners`, and each corner. */
export function sampleOffsets(corners: Offset[], spacingM = 6): Offset[] {
  const legs = corners.slice(1).flatMap(([endEastM, endNorthM], index) => {
    const [eastM, northM] = corners[index];
    const count = Math.ceil(Math.hypot(endEastM - eastM, endNorthM - northM) / spacingM);
    return Array.from({ length: count }, (_, sampleIndex): Offset => {
      const ratio = (sampleIndex + 1) / count;
      return [eastM + (endEastM - eastM) * ratio, northM + (endNorthM - northM) * ratio];
    });
  });
  return [corners[0], ...legs];
}

/** Builds a route with one step per corner: "Depart", "Turn 1", "Turn 2" and so on, then "Arrive". */
export function buildCornerRoute(
  corners: Offset[],
  {
    destination = corners[corners.length - 1],
    origin = START,
    speedMps = 1.4,
    vertexSpacingM = 50,
    ...overrides
  } = {},
): RouteOption {
  const { offsetsM, lengthM } = buildPath(corners.map(corner => locate(corner, origin)));
  const vertices = sampleOffsets(corners, vertexSpacingM).map(offset => locate(offset, origin));
  const steps = corners.map((corner, index) => {
    const { lat, lon } = locate(corner, origin);
    const distanceM = Math.round((offsetsM[index + 1] ?? lengthM) - offsetsM[index]);
    const [maneuver, instruction] =
      index === corners.length - 1
        ? ['arrive', 'Arrive']
        : [index === 0 ? 'depart' : 'right', index === 0 ? 'Depart' : `Turn ${index}`];
    return {
      index,
      maneuver,
      instruction,
      streetName: null,
      distanceM,
      durationSec: Math.round(distanceM / speedMps),
      startLat: lat,
      startLon: lon,
    };
  });
  return buildRoute({
    polyline: encodePolyline(vertices.length > 1 ? vertices : [...vertices, ...vertices]),
    steps,
    distanceM: Math.round(lengthM),
    durationSec: Math.round(lengthM / speedMps),
    origin: { ...buildRoute().origin, ...locate(corners[0], origin) },
    destination: buildPlace(locate(destination, origin)),
    ...overrides,
  });
}

/** Feeds fixes to the progress functions, by default every 4 s with an accuracy of 5 m. */
export function createTracker(route: RouteOption, origin: LatLon = START) {
  const geometry = buildRouteGeometry(route);
  let ts = 0;
  const tracker = {
    geometry,
    progress: createRouteProgress(geometry),
    sendFix(offset: Offset, { accuracyM = 5, elapsedSec = 4 } = {}) {
      ts += elapsedSec * 1000;
      const fix = buildFix({ ...locate(offset, origin), accuracyM, ts });
      tracker.progress = applyFix(tracker.progress, geometry, fix);
      return tracker.progress;
    },
    /** Returns the progress after each fix. */
    walk: (...corners: Offset[]) => sampleOffsets(corners).map(offset => tracker.sendFix(offset)),
  };
  return tracker;
}

/** 300 m north, then 200 m east, like buildRoute(). */
// prettier-ignore
export const L_CORNERS: Offset[] = [[0, 0], [0, 300], [200, 300]];
