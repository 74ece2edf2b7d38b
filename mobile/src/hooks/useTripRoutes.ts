import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { usePlanRoutesQuery } from '../store/geoQueries';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import { selectTrip } from '../store/tripSlice';
import { applyTripPlaces } from '../utils/routes';

/** Requests the routes of the trip on Route Options, with the user's places at their ends. */
export function useTripRoutes() {
  const { origin, destination, mode, userPosition, isLocating } = useAppSelector(selectTrip);
  const avoidStairs = useAppSelector(state => selectSettings(state).avoidStairs);
  const preferLit = useAppSelector(state => selectSettings(state).preferLit);
  const from = origin ?? userPosition;
  const to = destination ?? userPosition;
  const request = from && to && { mode, from, to, avoidStairs, preferLit };
  const { currentData, error, isFetching, refetch } = usePlanRoutesQuery(request ?? skipToken);
  const routes = useMemo(
    () => (currentData ?? []).map(route => applyTripPlaces(route, { origin, destination })),
    [currentData, origin, destination],
  );
  return { request, routes, isLoading: request ? isFetching : isLocating, error, retry: refetch };
}

export type TripRoutes = ReturnType<typeof useTripRoutes>;
