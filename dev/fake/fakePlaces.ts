import type { Place } from '@northstep/core';
import { BUSINESSES } from '../town/businesses';
import { convertToLatLon, TOWN_NAME } from '../town/layout';

/** The sample town's named businesses. */
export const FAKE_PLACES: readonly Place[] = BUSINESSES.flatMap(
  ({ point, streetName, tags }, index) =>
    tags.name === undefined
      ? []
      : {
          id: `fake-${index}`,
          name: tags.name,
          address: `${streetName}, ${TOWN_NAME}`,
          category: tags.amenity ?? tags.shop ?? tags.tourism ?? tags.highway ?? null,
          ...convertToLatLon(point),
          source: 'search',
        },
);
