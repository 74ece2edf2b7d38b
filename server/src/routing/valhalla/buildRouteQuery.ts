import {
  isInsideBounds,
  MAX_ROUTE_COUNT,
  type Bounds,
  type LatLon,
  type RouteRequest,
  type TravelMode,
} from '@northstep/core';

/** Reaches a path from the middle of a lake or a forest, and a road from a pedestrian zone. */
const MAX_SNAP_DISTANCE_M = 1000;
/** Also the limit outside the extract, where the nearest known way is not the nearest way. */
const NEAR_SNAP_DISTANCE_M = 100;

/** A way that connects to fewer nodes is an island, such as a courtyard or a platform. */
const MIN_REACHABLE_NODE_COUNT = 100;
const HEADING_TOLERANCE_DEG = 60;
/** The nearest way to a moving traveller may be the opposite carriageway or a side street. */
const HEADING_SNAP_RADIUS_M = 15;
const STAIRS_PENALTY_SEC = 3600;

const COSTINGS: Record<TravelMode, string> = { walk: 'pedestrian', bike: 'bicycle', car: 'auto' };

export interface SnapOptions {
  coverage: Bounds;
  /** Every way within this distance is a candidate; with 0, only the nearest is. */
  radiusM: number;
  /** Searches up to MAX_SNAP_DISTANCE_M, which about doubles the time of a short route. */
  isWide: boolean;
}

function buildLocation(point: LatLon, { coverage, radiusM, isWide }: SnapOptions) {
  return {
    lat: point.lat,
    lon: point.lon,
    radius: radiusM,
    minimum_reachability: MIN_REACHABLE_NODE_COUNT,
    search_cutoff:
      isWide && isInsideBounds(coverage, point) ? MAX_SNAP_DISTANCE_M : NEAR_SNAP_DISTANCE_M,
    search_filter: { exclude_tunnel: true, exclude_ferry: true },
  };
}

export function buildRouteQuery(request: RouteRequest, snapOptions: SnapOptions) {
  const { mode, from, to, headingDeg, avoidStairs, preferLit } = request;
  const heading = headingDeg !== undefined && {
    heading: Math.round(headingDeg) % 360,
    heading_tolerance: HEADING_TOLERANCE_DEG,
    radius: Math.max(snapOptions.radiusM, HEADING_SNAP_RADIUS_M),
  };
  return {
    locations: [
      { ...buildLocation(from, snapOptions), ...heading },
      buildLocation(to, snapOptions),
    ],
    costing: COSTINGS[mode],
    costing_options: {
      pedestrian: {
        ...(avoidStairs && { step_penalty: STAIRS_PENALTY_SEC }),
        ...(preferLit && { use_lit: 1 }),
      },
    },
    alternates: MAX_ROUTE_COUNT - 1,
  };
}
