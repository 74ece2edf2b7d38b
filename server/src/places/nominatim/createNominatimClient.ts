import type { LatLon } from '@northstep/core';
import {
  parseReverseResponse,
  parseSearchResponse,
  type NominatimResponse,
  type NominatimResult,
} from './nominatimResponses';

/** A search sends up to two requests in sequence, within the API's 7 s timeout. */
export const NOMINATIM_TIMEOUT_MS = 3_000;
const MAX_RESULT_COUNT = 50;

export interface NominatimClient {
  /** With `near`, returns only results within 0.1° of it, the nearest in degrees first. */
  search(query: string, near: LatLon | null): Promise<NominatimResult[]>;
  reverse(point: LatLon): Promise<NominatimResult | null>;
}

/** Nominatim reads coordinates inside `q` only with a decimal point, and fails with 500 without. */
function formatDegrees(valueDeg: number): string {
  return valueDeg.toFixed(6);
}

export function createNominatimClient(baseUrl: string, timeoutMs: number): NominatimClient {
  async function sendRequest(
    endpoint: string,
    parameters: Record<string, string>,
  ): Promise<NominatimResponse> {
    const query = new URLSearchParams({ ...parameters, format: 'jsonv2', addressdetails: '1' });
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${endpoint}?${query}`, {
      headers: { 'User-Agent': 'Northstep' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, bodyText: await response.text() };
  }

  return {
    async search(query, near) {
      const response = await sendRequest('search', {
        q: near ? `${query} ${formatDegrees(near.lat)},${formatDegrees(near.lon)}` : query,
        limit: String(MAX_RESULT_COUNT),
        // Nominatim's own deduplication drops a second ATM at one address.
        dedupe: '0',
        extratags: '1',
      });
      return parseSearchResponse(response);
    },

    async reverse({ lat, lon }) {
      const parameters = { lat: formatDegrees(lat), lon: formatDegrees(lon) };
      return parseReverseResponse(await sendRequest('reverse', parameters));
    },
  };
}
