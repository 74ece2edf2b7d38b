import { computeDistanceM, MAX_PLACE_COUNT, type LatLon, type Place } from '@northstep/core';
import { splitWords } from '../splitWords';

/** Lower is better. Nominatim also matches addresses and alternative names, which rank last. */
const MATCH_RANKS = { wholeName: 0, partOfName: 1, otherText: 2 };

function getMatchRank(place: Place, query: string): number {
  const queryWords = splitWords(query);
  const nameWords = splitWords(place.name);
  if (!queryWords.every(word => nameWords.includes(word))) {
    return MATCH_RANKS.otherText;
  }
  return nameWords.length === queryWords.length ? MATCH_RANKS.wholeName : MATCH_RANKS.partOfName;
}

export function matchesWholeName(place: Place, query: string): boolean {
  return getMatchRank(place, query) === MATCH_RANKS.wholeName;
}

export function sortByMatch(places: Place[], query: string): Place[] {
  return places.toSorted(
    (first, second) => getMatchRank(first, query) - getMatchRank(second, query),
  );
}

/** Nominatim orders by distance in degrees, which away from the equator differs from metres. */
export function sortByDistance(places: Place[], near: LatLon): Place[] {
  return places.toSorted(
    (first, second) => computeDistanceM(near, first) - computeDistanceM(near, second),
  );
}

/** Nominatim returns each segment of a street, and each building and entrance with one address. */
function getDuplicateKey({ id, name, address, category }: Place): string {
  return category === 'street' || category === 'address' ? `${name}\n${address}` : id;
}

/** Returns the first MAX_PLACE_COUNT places that do not repeat an earlier one. */
export function takeDistinctPlaces(places: Place[]): Place[] {
  const keys = places.map(getDuplicateKey);
  return places
    .filter((place, index) => keys.indexOf(getDuplicateKey(place)) === index)
    .slice(0, MAX_PLACE_COUNT);
}
