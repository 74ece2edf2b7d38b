import type {
  Bounds,
  CategoryRequest,
  ErrorCode,
  LatLon,
  Place,
  RouteOption,
  RouteRequest,
  SearchRequest,
} from '@northstep/core';

/** `no_connection` includes timeouts. The other reasons are 4xx and 5xx responses. */
export type GeoFailureReason = 'no_connection' | ErrorCode;

export class GeoApiError extends Error {
  constructor(readonly reason: GeoFailureReason) {
    super(`GeoApi request failed: reason=${reason}`);
  }
}

/** The backend. Every method rejects with a GeoApiError. */
export interface GeoApi {
  searchPlaces(request: SearchRequest): Promise<Place[]>;
  findPlacesByCategory(request: CategoryRequest): Promise<Place[]>;
  reverseGeocode(point: LatLon): Promise<Place>;
  planRoutes(request: RouteRequest): Promise<RouteOption[]>;
  getCoverage(): Promise<Bounds>;
}
