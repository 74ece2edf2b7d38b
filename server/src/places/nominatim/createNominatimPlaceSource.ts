import type { Category, LatLon, Place } from '@northstep/core';
import type { PlaceSource } from '../PlaceSource';
import { convertResult, convertReverseResult } from './convertResults';
import { createNominatimClient, NOMINATIM_TIMEOUT_MS } from './createNominatimClient';
import type { NominatimResult } from './nominatimResponses';
import { matchesWholeName, sortByDistance, sortByMatch, takeDistinctPlaces } from './rankPlaces';

const TAG_QUERIES: Record<Category, string> = {
  cafe: '[amenity=cafe]',
  bank: '[amenity=bank]',
  pharmacy: '[amenity=pharmacy]',
  supermarket: '[shop=supermarket]',
  restaurant: '[amenity=restaurant]',
  atm: '[amenity=atm]',
};

/** To Nominatim, brackets select a tag, which can fail with 500, and commas end an address part. */
function removeQuerySyntax(query: string): string {
  return query.replace(/[[\],\s]+/g, ' ').trim();
}

export function createNominatimPlaceSource(
  baseUrl: string,
  timeoutMs = NOMINATIM_TIMEOUT_MS,
): PlaceSource {
  const client = createNominatimClient(baseUrl, timeoutMs);

  async function fetchPlaces(text: string, near: LatLon | null): Promise<Place[]> {
    const results = await client.search(text, near);
    return results.map(result => convertResult(result, 'search'));
  }

  async function fetchPlacesByDistance(text: string, near: LatLon): Promise<Place[]> {
    const nearbyPlaces = await fetchPlaces(text, near);
    const isFoundNearby = nearbyPlaces.some(place => matchesWholeName(place, text));
    const distantPlaces = isFoundNearby ? [] : await fetchPlaces(text, null);
    return sortByDistance([...nearbyPlaces, ...distantPlaces], near);
  }

  async function fetchCategory(category: Category, near: LatLon): Promise<NominatimResult[]> {
    // [amenity=atm] does not match a bank tagged atm=yes.
    const [results, banks] = await Promise.all([
      client.search(TAG_QUERIES[category], near),
      category === 'atm' ? client.search(TAG_QUERIES.bank, near) : [],
    ]);
    return [...results, ...banks.filter(bank => bank.extratags?.atm === 'yes')];
  }

  return {
    async searchPlaces({ query, near }) {
      const text = removeQuerySyntax(query);
      // With coordinates appended, a text without words would be a reverse lookup.
      if (!/[\p{L}\p{N}]/u.test(text)) {
        return [];
      }
      const places = await (near ? fetchPlacesByDistance(text, near) : fetchPlaces(text, null));
      return takeDistinctPlaces(sortByMatch(places, text));
    },

    async findPlacesByCategory({ category, near }) {
      const results = await fetchCategory(category, near);
      const places = results.map(result => ({ ...convertResult(result, 'category'), category }));
      return takeDistinctPlaces(sortByDistance(places, near));
    },

    async reverseGeocode(point) {
      return convertReverseResult(await client.reverse(point), point);
    },
  };
}
