import { parseCoordinates } from '@northstep/core';
import type { PlaceSource } from './PlaceSource';

/** Returns `placeSource` with a search that answers pasted coordinates with that point. */
export function withCoordinateSearch(placeSource: PlaceSource): PlaceSource {
  return {
    ...placeSource,
    async searchPlaces(request) {
      const point = parseCoordinates(request.query);
      return point ? [await placeSource.reverseGeocode(point)] : placeSource.searchPlaces(request);
    },
  };
}
