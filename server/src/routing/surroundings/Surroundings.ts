import type { LatLon } from '@northstep/core';
import type { FeatureKind, MapFeature } from './MapFeature';

/** The largest `radiusM` that the methods of Surroundings support. */
export const MAX_SEARCH_RADIUS_M = 30;

export interface NearbyFeature {
  feature: MapFeature;
  distanceM: number;
}

/** One straight segment of a street or a path. */
export interface NearbyWay extends NearbyFeature {
  bearingDeg: number;
  /** False when the point lies beyond an end of the way. */
  isBeside: boolean;
}

/** The map around a request's routes. Results are ordered nearest first. */
export interface Surroundings {
  findWays(point: LatLon, radiusM: number): NearbyWay[];
  /** Measures to a point feature or to an area's outline. */
  findObjects(point: LatLon, radiusM: number, kinds: readonly FeatureKind[]): NearbyFeature[];
  /** Returns the area with the shortest outline that contains `point`. */
  findEnclosingArea(point: LatLon, kinds: readonly FeatureKind[]): MapFeature | null;
}
