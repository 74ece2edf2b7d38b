import type {
  Bounds,
  CategoryRequest,
  LatLon,
  Place,
  RouteOption,
  RouteRequest,
  SearchRequest,
} from '@northstep/core';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppServices } from '../services/AppServices';
import { GeoApiError, type GeoApi, type GeoFailureReason } from '../services/GeoApi';
import { selectIsConnected } from './deviceSlice';

export interface GeoFailure {
  reason: GeoFailureReason;
}

type GeoApiCall = (geoApi: GeoApi) => Promise<unknown>;

const callGeoApi: BaseQueryFn<GeoApiCall, unknown, GeoFailure> = async (
  call,
  { extra, getState },
) => {
  if (!selectIsConnected(getState() as Parameters<typeof selectIsConnected>[0])) {
    return { error: { reason: 'no_connection' } };
  }
  try {
    return { data: await call((extra as AppServices).geoApi) };
  } catch (error) {
    if (error instanceof GeoApiError) {
      return { error: { reason: error.reason } };
    }
    throw error;
  }
};

/** Responses are cached by request, so a late reply never replaces the reply to a newer request. */
export const geoQueries = createApi({
  reducerPath: 'geoQueries',
  baseQuery: callGeoApi,
  endpoints: build => ({
    searchPlaces: build.query<Place[], SearchRequest>({
      query: request => geoApi => geoApi.searchPlaces(request),
    }),
    findPlacesByCategory: build.query<Place[], CategoryRequest>({
      query: request => geoApi => geoApi.findPlacesByCategory(request),
    }),
    reverseGeocode: build.query<Place, LatLon>({
      query: point => geoApi => geoApi.reverseGeocode(point),
    }),
    planRoutes: build.query<RouteOption[], RouteRequest>({
      query: request => geoApi => geoApi.planRoutes(request),
    }),
    getCoverage: build.query<Bounds, void>({
      query: () => geoApi => geoApi.getCoverage(),
    }),
  }),
});

export const {
  useSearchPlacesQuery,
  useFindPlacesByCategoryQuery,
  usePlanRoutesQuery,
  useGetCoverageQuery,
} = geoQueries;
