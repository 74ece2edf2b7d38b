import { MAX_PLACE_COUNT, type Place } from '@northstep/core';
import type { Pool } from 'pg';
import { buildPointPlace } from '../buildPointPlace';
import type { PlaceSource } from '../PlaceSource';
import { searchPlaces } from './searchPlaces';

const MAX_ADDRESS_DISTANCE_M = 100;
const MAX_STREET_DISTANCE_M = 250;

const POINT = 'ST_MakePoint($2, $1)::geography';

const SELECT_BY_CATEGORY = `
  SELECT
    id, name, address, category, ST_Y(location::geometry) AS lat, ST_X(location::geometry) AS lon,
    'category' AS source
  FROM category_places
  WHERE category = $3
  ORDER BY location <-> ${POINT}
  LIMIT ${MAX_PLACE_COUNT}`;

// The last LIMIT skips the second branch when the first has a row. Without ST_DWithin, a point far
// from the data makes <-> read the whole index.
const SELECT_NEAREST_LABEL = `
  (
    SELECT street_name || ' ' || house_number AS name, city AS address, 'address' AS category
    FROM addresses
    WHERE ST_DWithin(location, ${POINT}, ${MAX_ADDRESS_DISTANCE_M}, use_spheroid => false)
    ORDER BY location <-> ${POINT}
    LIMIT 1
  ) UNION ALL (
    SELECT name, city, 'street'
    FROM street_ways
    WHERE ST_DWithin(location, ${POINT}, ${MAX_STREET_DISTANCE_M}, use_spheroid => false)
    ORDER BY location <-> ${POINT}
    LIMIT 1
  )
  LIMIT 1`;

export function createPostgisPlaceSource(pool: Pool): PlaceSource {
  return {
    searchPlaces: request => searchPlaces(pool, request),

    async findPlacesByCategory({ category, near }) {
      const { rows } = await pool.query<Place>({
        name: 'select-by-category',
        text: SELECT_BY_CATEGORY,
        values: [near.lat, near.lon, category],
      });
      return rows;
    },

    async reverseGeocode(point) {
      const { rows } = await pool.query<Pick<Place, 'name' | 'address' | 'category'>>({
        name: 'select-nearest-label',
        text: SELECT_NEAREST_LABEL,
        values: [point.lat, point.lon],
      });
      return buildPointPlace(point, rows[0]);
    },
  };
}
