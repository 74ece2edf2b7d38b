import type { CategoryRequest, LatLon, Place, SearchRequest } from '@northstep/core';

export interface PlaceSource {
  /** Returns at most MAX_PLACE_COUNT places, best match first. */
  searchPlaces(request: SearchRequest): Promise<Place[]>;
  /** Returns at most MAX_PLACE_COUNT places, nearest first. */
  findPlacesByCategory(request: CategoryRequest): Promise<Place[]>;
  /** Returns a place at `point`, named after the nearest address or, without one, its coordinates. */
  reverseGeocode(point: LatLon): Promise<Place>;
}
