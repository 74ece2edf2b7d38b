import { buildPath, decodePolyline, slicePath, type Path } from '@northstep/core';
import type { Pool } from 'pg';
import { computeBox, createSurroundings, type Surroundings } from './createSurroundings';
import type { MapFeature } from './MapFeature';

/** At least the largest radius in which step generation looks for a name. */
const CORRIDOR_RADIUS_M = 30;
/** One box around a whole diagonal route would select most of the district. */
const BOX_LENGTH_M = 120;

const FETCH_FEATURES_SQL = `
  SELECT DISTINCT ON (id) kind, name, structure, incline, polyline
  FROM unnest($1::float8[], $2::float8[], $3::float8[], $4::float8[]) AS box(west, south, east, north)
  JOIN routing_features ON geom && ST_MakeEnvelope(west, south, east, north, 4326)`;

type FeatureRow = Omit<MapFeature, 'path'> & { polyline: string };

function listCorridorBoxes(path: Path) {
  return Array.from({ length: Math.ceil(path.lengthM / BOX_LENGTH_M) }, (_, index) =>
    computeBox(
      slicePath(path, index * BOX_LENGTH_M, (index + 1) * BOX_LENGTH_M),
      CORRIDOR_RADIUS_M,
    ),
  );
}

/** Loads the features along all of `paths` in one query. */
export async function fetchSurroundings(pool: Pool, paths: readonly Path[]): Promise<Surroundings> {
  const boxes = paths.flatMap(listCorridorBoxes);
  const { rows } = await pool.query<FeatureRow>({
    name: 'fetch-routing-features',
    text: FETCH_FEATURES_SQL,
    values: (['minX', 'minY', 'maxX', 'maxY'] as const).map(side => boxes.map(box => box[side])),
  });
  return createSurroundings(
    rows.map(({ kind, name, structure, incline, polyline }) => ({
      kind,
      name,
      structure,
      incline,
      path: buildPath(decodePolyline(polyline)),
    })),
  );
}
