import { MAX_PLACE_COUNT, type Place } from '@northstep/core';
import type { Pool } from 'pg';
import { buildPointPlace } from '../buildPointPlace';
import type { PlaceSource } from '../PlaceSource';
import { searchPlaces } from './searchPlaces';

export const MAX_ADDRESS_DISTANCE_M = 100;
export const MAX_STREET_DISTANCE_M = 250;

const POINT = 'ST_MakePoint($2, $1)::geography';

const SELECT_BY_CATEGORY = `
  SELECT
    id, name, address, category, ST_Y(location::geometry) AS lat, ST_X(location::geometry) AS lon,
    'category' AS source
  FROM category_places
  WHERE category = $3
  ORDER BY location <-> ${POINT}
  LIMIT ${MAX_PLACE_COUNT}`;

// LIMIT 1 stops after the first branch when it has a row.
const SELECT_NEAREST_LABEL = `
  SELECT name, address, 'address' AS category FROM (
    SELECT street_name || ' ' || house_number AS name, city AS address, location <-> ${POINT} AS distance_m
    FROM addresses ORDER BY distance_m LIMIT 1
  ) AS nearest_address
  WHERE distance_m <= ${MAX_ADDRESS_DISTANCE_M}
  UNION ALL
  SELECT name, city, 'street' FROM (
    SELECT name, city, location <-> ${POINT} AS distance_m FROM street_ways ORDER BY distance_m LIMIT 1
  ) AS nearest_street
  WHERE distance_m <= ${MAX_STREET_DISTANCE_M}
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
