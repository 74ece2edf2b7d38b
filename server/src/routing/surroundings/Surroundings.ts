import type { LatLon } from '@northstep/core';
import type { FeatureKind, MapFeature } from './MapFeature';

/** The largest `radiusM` that the methods of Surroundings support. */
export const MAX_SEARCH_RADIUS_M = 30;
/** Route vertices are OpenStreetMap nodes, rounded to about 0.1 m. */
export const SAME_POINT_TOLERANCE_M = 0.25;

export interface NearbyFeature {
  feature: MapFeature;
  distanceM: number;
}

/** One straight segment of a street or a path. */
export interface WaySegment {
  feature: MapFeature;
  bearingDeg: number;
}

/** The map around a request's routes. */
export interface Surroundings {
  /** Returns the nearest accepted segment. A way does not count from beyond its ends. */
  findWayBeside(
    point: LatLon,
    radiusM: number,
    isAccepted: (way: WaySegment) => boolean,
  ): (WaySegment & NearbyFeature) | null;
  /** Returns the segments that pass through `point` or end at it. */
  findWaysAt(point: LatLon): WaySegment[];
  /** Measures to a point feature or to an area's outline. The nearest comes first. */
  findObjects(point: LatLon, radiusM: number, kinds: readonly FeatureKind[]): NearbyFeature[];
  /** Returns the area with the shortest outline that contains `point`. */
  findEnclosingArea(point: LatLon, kinds: readonly FeatureKind[]): MapFeature | null;
}
