import type { LatLon, RouteOption } from '@northstep/core';
import { GeoApiError } from '../../services/GeoApi';
import { applyTripPlaces } from '../../utils/routes';
import { selectIsConnected, selectIsForeground } from '../deviceSlice';
import { selectSettings } from '../settingsSlice';
import type { AppThunk } from '../types';
import type { RerouteFailure } from './sessionSlice';

type ReplanResult = { route: RouteOption } | { failure: RerouteFailure };

/** Requests the best route from `from` to the destination of `route`, in its mode. Never rejects. */
export function replanRoute(
  { mode, destination }: RouteOption,
  from: LatLon,
  headingDeg: number | null,
): AppThunk<Promise<ReplanResult>> {
  return async (_dispatch, getState, { geoApi }) => {
    // iOS may not report a regained connection in the background, so the request decides there.
    if (selectIsForeground(getState()) && !selectIsConnected(getState())) {
      return { failure: 'no_connection' };
    }
    const { avoidStairs, preferLit } = selectSettings(getState());
    try {
      const [route] = await geoApi.planRoutes({
        mode,
        from: { lat: from.lat, lon: from.lon },
        to: { lat: destination.lat, lon: destination.lon },
        headingDeg: headingDeg === null ? undefined : Math.round(headingDeg) % 360,
        avoidStairs,
        preferLit,
      });
      return route ? { route: applyTripPlaces(route, { destination }) } : { failure: 'refused' };
    } catch (error) {
      const isOffline = error instanceof GeoApiError && error.reason === 'no_connection';
      return { failure: isOffline ? 'no_connection' : 'refused' };
    }
  };
}
