import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLon = z.infer<typeof latLonSchema>;

/** A box that crosses the 180th meridian has `east` < `west`. */
export const boundsSchema = z.object({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

export const TRAVEL_MODES = ['walk', 'bike', 'car'] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const CATEGORIES = ['cafe', 'bank', 'pharmacy', 'supermarket', 'restaurant', 'atm'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** "Street 12, City", or as much of it as is known. */
  address: z.string(),
  /** An OpenStreetMap tag value ("cafe", "bus_stop"), "street", "address", or null. */
  category: z.string().nullable(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  source: z.enum(['search', 'category']),
});
export type Place = z.infer<typeof placeSchema>;

export const maneuverSchema = z.enum([
  'depart',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'u_turn',
  'keep_left',
  'keep_right',
  'merge',
  'roundabout',
  'cross',
  'stairs',
  'elevator',
  'escalator',
  'ferry',
  'arrive',
  'arrive_left',
  'arrive_right',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

/** The instruction applies at the step's start, which is a vertex of the route's polyline. */
export const stepSchema = z.object({
  index: z.int().nonnegative(),
  instruction: z.string(),
  distanceM: z.int().nonnegative(),
  durationSec: z.int().nonnegative(),
  startLat: latitudeSchema,
  startLon: longitudeSchema,
  maneuver: maneuverSchema,
  streetName: z.string().nullable(),
});
export type Step = z.infer<typeof stepSchema>;

export const routeOptionSchema = z.object({
  id: z.string(),
  mode: travelModeSchema,
  durationSec: z.int().nonnegative(),
  distanceM: z.int().nonnegative(),
  /** Encoded with precision 6. It has at least two vertices, which may coincide. */
  polyline: z.string().min(4),
  /** The last step is the arrival. */
  steps: z.array(stepSchema).min(1),
  origin: placeSchema,
  destination: placeSchema,
  viaStreet: z.string().nullable(),
  hasStairs: z.boolean(),
});
export type RouteOption = z.infer<typeof routeOptionSchema>;

const errorCodeSchema = z.enum([
  'invalid_parameter',
  'route_too_long',
  'not_found',
  'rate_limited',
  'unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
