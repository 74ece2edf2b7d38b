import {
  boundsSchema,
  errorResponseSchema,
  placeSchema,
  routeOptionSchema,
  type LatLon,
} from '@northstep/core';
import type { z } from 'zod';
import { GeoApiError, type GeoApi } from './GeoApi';

export const REQUEST_TIMEOUT_MS = 8000;

type QueryParameters = Record<string, string | number | boolean | undefined>;

const placesSchema = placeSchema.array();
const routesSchema = routeOptionSchema.array();

/** Six decimals are the polyline's precision, about 0.1 m. */
const toPointParameters = ({ lat, lon }: LatLon) => ({ lat: lat.toFixed(6), lon: lon.toFixed(6) });
const formatPoint = (point: LatLon) => Object.values(toPointParameters(point)).join(',');

// React Native's URL polyfill resolves paths differently from the standard, so URLs are strings.
function formatQuery(parameters: QueryParameters): string {
  return Object.entries(parameters)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}

async function fetchText(url: string): Promise<{ isSuccess: boolean; text: string }> {
  // Hermes has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    return { isSuccess: response.ok, text: await response.text() };
  } catch {
    throw new GeoApiError('no_connection');
  } finally {
    clearTimeout(timer);
  }
}

/** A body that is not the API's, such as a proxy's error page, counts as `unavailable`. */
function parseBody<Body>(text: string, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new GeoApiError('unavailable');
  }
}

export function createHttpGeoApi(baseUrl: string): GeoApi {
  const urlPrefix = baseUrl.replace(/\/+$/, '');

  async function fetchJson<Body>(
    path: string,
    parameters: QueryParameters,
    schema: z.ZodType<Body>,
  ) {
    const { isSuccess, text } = await fetchText(`${urlPrefix}${path}?${formatQuery(parameters)}`);
    if (!isSuccess) {
      throw new GeoApiError(parseBody(text, errorResponseSchema).error.code);
    }
    return parseBody(text, schema);
  }

  return {
    searchPlaces: ({ query, near }) =>
      fetchJson('/places/search', { q: query, ...(near && toPointParameters(near)) }, placesSchema),
    findPlacesByCategory: ({ category, near }) =>
      fetchJson('/places/category', { category, ...toPointParameters(near) }, placesSchema),
    reverseGeocode: point => fetchJson('/places/reverse', toPointParameters(point), placeSchema),
    planRoutes: ({ from, to, ...options }) =>
      fetchJson(
        '/routes',
        { ...options, from: formatPoint(from), to: formatPoint(to) },
        routesSchema,
      ),
    getCoverage: () => fetchJson('/coverage', {}, boundsSchema),
  };
}
