import { latitudeSchema, longitudeSchema } from '@northstep/core';
import { z } from 'zod';

const resultSchema = z.object({
  // place_id changes on every import. These two are stable, but absent for a country or a postcode.
  osm_type: z.enum(['node', 'way', 'relation']).optional(),
  osm_id: z.int().optional(),
  lat: z.string().transform(Number).pipe(latitudeSchema),
  lon: z.string().transform(Number).pipe(longitudeSchema),
  /** The key and the value of the main OpenStreetMap tag. */
  category: z.string(),
  type: z.string(),
  place_rank: z.int(),
  /** "" for an unnamed place or a plain address. */
  name: z.string(),
  address: z.record(z.string(), z.string()).default({}),
  extratags: z.record(z.string(), z.string()).nullish(),
});
export type NominatimResult = z.infer<typeof resultSchema>;

const searchBodySchema = z.array(resultSchema);
const reverseBodySchema = z.union([
  resultSchema,
  z.object({ error: z.string() }).transform(() => null),
]);

export interface NominatimResponse {
  status: number;
  bodyText: string;
}

export class NominatimError extends Error {
  override readonly name = 'NominatimError';
  /** The HTTP status, under the property name that the log keeps. */
  readonly code: number;

  constructor(status: number) {
    super(`Nominatim responded with status ${status}`);
    this.code = status;
  }
}

function parseJsonBody({ status, bodyText }: NominatimResponse): unknown {
  if (status !== 200) {
    throw new NominatimError(status);
  }
  return JSON.parse(bodyText);
}

export function parseSearchResponse(response: NominatimResponse): NominatimResult[] {
  return searchBodySchema.parse(parseJsonBody(response));
}

/** Returns null for "Unable to geocode", which Nominatim sends with status 200. */
export function parseReverseResponse(response: NominatimResponse): NominatimResult | null {
  return reverseBodySchema.parse(parseJsonBody(response));
}
