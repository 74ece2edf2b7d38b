import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type LatLon, type Place } from '@northstep/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { selectCamera } from '../store/cameraSlice';
import { geoQueries, useSearchPlacesQuery } from '../store/geoQueries';
import { selectLastFix } from '../store/guidance/locationSlice';
import { useAppStore } from '../store/hooks';
import type { RootState } from '../store/types';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 400;

const normalizeQuery = (text: string) => text.trim().slice(0, MAX_QUERY_LENGTH);

function getSearchCenter(state: RootState): LatLon | null {
  const center = selectLastFix(state) ?? selectCamera(state)?.center;
  return center ? { lat: center.lat, lon: center.lon } : null;
}

/** The Search screen's text and the results for it. */
export function usePlaceSearch(initialText: string) {
  const store = useAppStore();
  // Later fixes must not repeat the request or reorder the rows under the user's finger.
  const [near] = useState(() => getSearchCenter(store.getState()));
  const [text, setText] = useState(initialText);
  const typedQuery = normalizeQuery(text);
  const [query, setQuery] = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);
  const isRequested = query.length >= MIN_QUERY_LENGTH;
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    isRequested ? { query, near } : skipToken,
  );

  /** Searches without the debounce. Resolves with no places when the request fails. */
  async function searchImmediately(nextText: string): Promise<Place[]> {
    const nextQuery = normalizeQuery(nextText);
    setText(nextText);
    setQuery(nextQuery);
    const request = geoQueries.endpoints.searchPlaces.initiate(
      { query: nextQuery, near },
      { subscribe: false },
    );
    return (await store.dispatch(request)).data ?? [];
  }

  // The previous rows stay while the next load, which keeps the list calm during typing.
  const places = isRequested && !error ? (data ?? []) : [];
  return {
    text,
    setText,
    searchImmediately,
    isSearching: typedQuery.length >= MIN_QUERY_LENGTH,
    query,
    near,
    places,
    isLoading: !isRequested || (isFetching && places.length === 0),
    error,
    retry: refetch,
  };
}
