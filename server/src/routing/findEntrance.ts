import type { LatLon } from '@northstep/core';
import type { Pool } from 'pg';

const FIND_ENTRANCE_SQL = `
  SELECT ST_Y(geom) AS lat, ST_X(geom) AS lon
  FROM routing_entrances
  WHERE ST_Intersects(catchment, ST_Point($1, $2, 4326))
    AND NOT ST_Intersects(catchment, ST_Point($3, $4, 4326))
  ORDER BY area_m2, geom::geography <-> ST_Point($3, $4, 4326)::geography
  LIMIT 1`;

/**
 * Returns the main entrance, nearest to `from`, of the building, station or park at `to`.
 * Returns null when there is none or `from` is already inside.
 */
export async function findEntrance(pool: Pool, from: LatLon, to: LatLon): Promise<LatLon | null> {
  const { rows } = await pool.query<LatLon>({
    name: 'find-entrance',
    text: FIND_ENTRANCE_SQL,
    values: [to.lon, to.lat, from.lon, from.lat],
  });
  return rows[0] ?? null;
}
