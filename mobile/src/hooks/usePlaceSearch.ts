import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type Place } from '@northstep/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { geoQueries, useSearchPlacesQuery } from '../store/geoQueries';
import { useAppDispatch } from '../store/hooks';
import { useDebouncedValue } from './useDebouncedValue';
import { useReferencePoint } from './useReferencePoint';

export const SEARCH_DEBOUNCE_MS = 400;

const normalizeQuery = (text: string) => text.trim().slice(0, MAX_QUERY_LENGTH);

/** The Search screen's text and the results for it. */
export function usePlaceSearch(initialText: string) {
  const dispatch = useAppDispatch();
  const referencePoint = useReferencePoint();
  // Later fixes must not repeat the request or reorder the rows under the user's finger.
  const [near] = useState(referencePoint && { lat: referencePoint.lat, lon: referencePoint.lon });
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
    return (await dispatch(request)).data ?? [];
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
