import { buildPath, decodePolyline, slicePath, type LatLon, type Path } from '@northstep/core';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import type { BBox } from 'rbush';
import { computeBox } from './computeBox';
import { indexFeatures } from './indexFeatures';
import type { MapFeature } from './MapFeature';
import { MAX_SEARCH_RADIUS_M, SAME_POINT_TOLERANCE_M, type Surroundings } from './Surroundings';

/** About 1.1 km from south to north. */
const CELL_SIZE_DEG = 0.01;
/** Exceeds the 36,000 columns around the Earth, so that every cell has its own id. */
const COLUMN_COUNT = 100_000;
/** One box around a whole diagonal route would cover most of the district. */
const SLICE_LENGTH_M = 250;
/** Holds a large city. A vertex takes about 250 bytes with its index entry. */
const MAX_CACHED_VERTEX_COUNT = 300_000;
/** The size of a cell's empty indexes, which bounds the number of cells without features. */
const CELL_OVERHEAD_VERTEX_COUNT = 10;
/** Frees the cells of a dataset that an import has replaced. */
const CELL_TTL_MS = 3_600_000;

const FETCH_FEATURES_SQL = `
  SELECT kind, name, structure, incline, polyline, "cellIndexes"
  FROM (
    SELECT id, array_agg(ordinal::integer - 1) AS "cellIndexes"
    FROM unnest($1::float8[], $2::float8[], $3::float8[], $4::float8[])
      WITH ORDINALITY AS cell(west, south, east, north, ordinal)
    JOIN routing_features ON geom && ST_MakeEnvelope(west, south, east, north, 4326)
    GROUP BY id
  ) AS matches
  JOIN routing_features USING (id)
  ORDER BY id`;

type FeatureRow = Omit<MapFeature, 'path'> & { polyline: string; cellIndexes: number[] };

const getColumn = (lon: number) => Math.floor((lon + 180) / CELL_SIZE_DEG);
const getRow = (lat: number) => Math.floor((lat + 90) / CELL_SIZE_DEG);
const getCellId = ({ lat, lon }: LatLon) => getRow(lat) * COLUMN_COUNT + getColumn(lon);

/** A cell includes a margin, so that it alone answers a search around any point in it. */
function computeCellBox(cellId: number): BBox {
  const lat = Math.floor(cellId / COLUMN_COUNT) * CELL_SIZE_DEG - 90;
  const lon = (cellId % COLUMN_COUNT) * CELL_SIZE_DEG - 180;
  const northEast = { lat: lat + CELL_SIZE_DEG, lon: lon + CELL_SIZE_DEG };
  return computeBox([{ lat, lon }, northEast], MAX_SEARCH_RADIUS_M);
}

/** Returns the cells at the corners of each slice's box, which is smaller than a cell. */
function listCellIds(path: Path): number[] {
  const cellIds: number[] = [];
  for (let startM = 0; startM <= path.lengthM; startM += SLICE_LENGTH_M) {
    const points = slicePath(path, startM, startM + SLICE_LENGTH_M);
    const { minX, minY, maxX, maxY } = computeBox(points, SAME_POINT_TOLERANCE_M);
    for (const lat of [minY, maxY]) {
      cellIds.push(getCellId({ lat, lon: minX }), getCellId({ lat, lon: maxX }));
    }
  }
  return cellIds;
}

async function fetchCellFeatures(pool: Pool, cellIds: readonly number[]): Promise<MapFeature[][]> {
  const boxes = cellIds.map(computeCellBox);
  const { rows } = await pool.query<FeatureRow>({
    name: 'fetch-routing-features',
    text: FETCH_FEATURES_SQL,
    values: (['minX', 'minY', 'maxX', 'maxY'] as const).map(side => boxes.map(box => box[side])),
  });
  const cellFeatures = cellIds.map((): MapFeature[] => []);
  for (const { kind, name, structure, incline, polyline, cellIndexes } of rows) {
    const feature = { kind, name, structure, incline, path: buildPath(decodePolyline(polyline)) };
    cellIndexes.forEach(cellIndex => cellFeatures[cellIndex]!.push(feature));
  }
  return cellFeatures;
}

const countVertices = (features: readonly MapFeature[]) =>
  features.reduce((count, feature) => count + feature.path.points.length, 0);

/**
 * Returns a function that loads the map along some paths with at most one query. A dataset never
 * changes, so indexed grid cells are kept for later requests.
 */
export function createSurroundingsLoader(pool: Pool) {
  const cache = new LRUCache<number, Surroundings>({
    maxSize: MAX_CACHED_VERTEX_COUNT,
    ttl: CELL_TTL_MS,
    ttlAutopurge: true,
  });
  const emptyCell = indexFeatures([]);

  return async function loadSurroundings(paths: readonly Path[]): Promise<Surroundings> {
    const cells = new Map(paths.flatMap(listCellIds).map(cellId => [cellId, cache.get(cellId)]));
    const missingCellIds = [...cells.keys()].filter(cellId => !cells.get(cellId));
    if (missingCellIds.length > 0) {
      for (const [index, features] of (await fetchCellFeatures(pool, missingCellIds)).entries()) {
        const cell = indexFeatures(features);
        cells.set(missingCellIds[index]!, cell);
        cache.set(missingCellIds[index]!, cell, {
          size: countVertices(features) + CELL_OVERHEAD_VERTEX_COUNT,
        });
      }
    }
    const getCell = (point: LatLon) => cells.get(getCellId(point)) ?? emptyCell;
    return {
      findWayBeside: (point, radiusM, isAccepted) =>
        getCell(point).findWayBeside(point, radiusM, isAccepted),
      findWaysAt: point => getCell(point).findWaysAt(point),
      findObjects: (point, radiusM, kinds) => getCell(point).findObjects(point, radiusM, kinds),
      findEnclosingArea: (point, kinds) => getCell(point).findEnclosingArea(point, kinds),
    };
  };
}
