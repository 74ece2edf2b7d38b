import { z } from 'zod';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from './limits';
import {
  categorySchema,
  latitudeSchema,
  latLonSchema,
  longitudeSchema,
  travelModeSchema,
} from './models';

const decimalParameter = z
  .string()
  .trim()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, 'Expected a decimal number')
  .transform(Number)
  // PostgreSQL raises an underflow error when it squares a number such as 1e-200.
  .transform(value => (Math.abs(value) < Number.EPSILON ? 0 : value));

const latParameter = decimalParameter.pipe(latitudeSchema);
const lonParameter = decimalParameter.pipe(longitudeSchema);

const pointParameter = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.tuple([latParameter, lonParameter], 'Expected "lat,lon"'))
  .transform(([lat, lon]) => ({ lat, lon }))
  .pipe(latLonSchema);

// Pasted text can hold line breaks, and PostgreSQL rejects NUL bytes.
const queryParameter = z
  .string()
  .overwrite(text => text.replace(/\p{Cc}+/gu, ' '))
  .trim()
  .min(MIN_QUERY_LENGTH)
  .max(MAX_QUERY_LENGTH);

/** Query string of GET /places/search. */
export const searchRequestSchema = z
  .object({
    q: queryParameter,
    lat: latParameter.optional(),
    lon: lonParameter.optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'lat and lon must be given together',
  })
  .transform(({ q, lat, lon }) => ({
    query: q,
    near: lat === undefined || lon === undefined ? null : { lat, lon },
  }));
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** Query string of GET /places/category. */
export const categoryRequestSchema = z
  .object({ category: categorySchema, lat: latParameter, lon: lonParameter })
  .transform(({ category, lat, lon }) => ({ category, near: { lat, lon } }));
export type CategoryRequest = z.infer<typeof categoryRequestSchema>;

/** Query string of GET /places/reverse. */
export const reverseRequestSchema = z.object({ lat: latParameter, lon: lonParameter });

/** Query string of GET /routes. */
export const routeRequestSchema = z.object({
  mode: travelModeSchema,
  from: pointParameter,
  to: pointParameter,
  headingDeg: decimalParameter.pipe(z.number().min(0).max(360)).optional(),
  avoidStairs: z.stringbool().default(false),
  preferLit: z.stringbool().default(false),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;
