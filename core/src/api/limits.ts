import type { TravelMode } from './models';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const MAX_PLACE_COUNT = 20;
export const MAX_ROUTE_COUNT = 3;

/** Straight-line distance between the origin and the destination. */
export const MAX_ROUTE_DISTANCE_M: Record<TravelMode, number> = {
  walk: 50_000,
  bike: 150_000,
  car: 1_000_000,
};
