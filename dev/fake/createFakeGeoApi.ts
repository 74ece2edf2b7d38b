import {
  computeDistanceM,
  formatCoordinates,
  MAX_PLACE_COUNT,
  type LatLon,
  type Place,
} from '@northstep/core';
import { REQUEST_TIMEOUT_MS } from '@northstep/mobile/src/services/createHttpGeoApi';
import { GeoApiError, type GeoApi } from '@northstep/mobile/src/services/GeoApi';
import { SAMPLE_TOWN_BOUNDS } from '../town/landmarks';
import { buildFakeRoute } from './buildFakeRoute';
import { FAKE_PLACES } from './fakePlaces';

export const FAKE_GEO_API_MODES = [
  'normal',
  'slow',
  'offline',
  'client_error',
  'server_error',
] as const;
export type FakeGeoApiMode = (typeof FAKE_GEO_API_MODES)[number];

export interface FakeGeoApi extends GeoApi {
  getMode(): FakeGeoApiMode;
  /** Applies to requests that start after the call. */
  setMode(mode: FakeGeoApiMode): void;
}

const normalizeText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const sortByDistance = (places: readonly Place[], near: LatLon) =>
  [...places].sort(
    (first, second) => computeDistanceM(near, first) - computeDistanceM(near, second),
  );

/** Answers with the sample town's businesses and one fixed route, whatever its requested ends. */
export function createFakeGeoApi(): FakeGeoApi {
  let mode: FakeGeoApiMode = 'normal';

  async function sendResponse<Body>(body: Body): Promise<Body> {
    switch (mode) {
      case 'normal':
        return body;
      case 'slow':
        // A reply slower than REQUEST_TIMEOUT_MS never reaches the app: the HTTP client aborts it.
        await new Promise<void>(resolve => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        throw new GeoApiError('no_connection');
      case 'offline':
        throw new GeoApiError('no_connection');
      case 'client_error':
        throw new GeoApiError('rate_limited');
      case 'server_error':
        throw new GeoApiError('unavailable');
    }
  }

  return {
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    searchPlaces({ query, near }) {
      const matches = FAKE_PLACES.filter(({ name, address }) =>
        normalizeText(`${name} ${address}`).includes(normalizeText(query.trim())),
      );
      return sendResponse(
        (near ? sortByDistance(matches, near) : matches).slice(0, MAX_PLACE_COUNT),
      );
    },
    findPlacesByCategory({ category, near }) {
      const matches = FAKE_PLACES.filter(place => place.category === category);
      return sendResponse(
        sortByDistance(matches, near).map((place): Place => ({ ...place, source: 'category' })),
      );
    },
    reverseGeocode({ lat, lon }) {
      const { name, address } = sortByDistance(FAKE_PLACES, { lat, lon })[0]!;
      return sendResponse<Place>({
        id: `fake-${formatCoordinates({ lat, lon })}`,
        name: `Near ${name}`,
        address,
        category: 'address',
        lat,
        lon,
        source: 'search',
      });
    },
    planRoutes: request => sendResponse([buildFakeRoute(request.mode)]),
    getCoverage: () => sendResponse(SAMPLE_TOWN_BOUNDS),
  };
}
