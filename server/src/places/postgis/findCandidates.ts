import { MAX_PLACE_COUNT, type LatLon, type Place } from '@northstep/core';
import type { Pool } from 'pg';
import { listSearchAreas } from './gridCells';
import { STREET_TERM, type SearchText } from './indexEntry';
import { buildIndexQuery, buildNotablePlacesQuery, formatAnyOf } from './indexQuery';
import type { Token } from './parseQuery';
import { DISTANCE_SCALE_M, DISTANCE_WEIGHT, PROMINENCE_WEIGHT } from './rankCandidates';

/** The database ranks coarsely and returns this many rows for the exact ranking. */
const CANDIDATE_COUNT = 50;
/** Up to this many matches are read in one query, wherever they are. */
const MAX_UNRESTRICTED_MATCH_COUNT = 300;
/** Bounds the work of one query. It applies to a common prefix with no position nearby. */
const MAX_SCANNED_ROW_COUNT = 5_000;

export interface Candidate extends Omit<Place, 'source'>, SearchText {
  streetKey: number | null;
  prominence: number;
  /** 0 when the search has no position. */
  distanceM: number;
}

interface CandidateRow extends Candidate {
  /** The number of matches within the radius $6. */
  nearbyCount: number;
  scannedRowCount: number;
}

// The subqueries hide $1 and $2 from the planner, so that one cached plan, on the index, serves
// every query. As separate conditions, each is driven by its own rarest terms.
const SELECT_CANDIDATES = `
  WITH matches AS MATERIALIZED (
    SELECT id, street_key, name, address, category, lat, lon, prominence, names, keywords, context
    FROM places
    WHERE terms @@ (SELECT $1::tsquery) OR terms @@ (SELECT $2::tsquery)
  ),
  measured_matches AS (
    SELECT *, coalesce(measure_distance_m(lat, lon, $3, $4), 0) AS distance_m
    FROM matches
    LIMIT ${MAX_SCANNED_ROW_COUNT}
  )
  SELECT
    id, street_key AS "streetKey", name, address, category, lat, lon, prominence, names, keywords,
    context, distance_m AS "distanceM",
    count(*) FILTER (WHERE distance_m <= $6) OVER ()::int AS "nearbyCount",
    count(*) OVER ()::int AS "scannedRowCount"
  FROM measured_matches
  ORDER BY
    ${DISTANCE_WEIGHT} * ln(1 + distance_m / ${DISTANCE_SCALE_M})
    - ${PROMINENCE_WEIGHT} * prominence
    - CASE WHEN $5 = ANY (names) THEN 0.5 WHEN starts_with(names[1], $5) THEN 0.15 ELSE 0 END
  LIMIT ${CANDIDATE_COUNT}`;

/**
 * Returns the best places that match every token. A common prefix is searched in growing areas
 * around `near`, so that its cost depends on the density of places and not on their total number.
 */
export async function findCandidates(
  pool: Pool,
  tokens: Token[],
  near: LatLon | null,
  { streetsOnly = false } = {},
): Promise<Candidate[]> {
  const indexQuery = await buildIndexQuery(pool, tokens);
  if (!indexQuery) {
    return [];
  }
  const words = tokens.map(token => token.word);
  const tsquery = indexQuery.tsquery + (streetsOnly ? ` & '${STREET_TERM}'` : '');
  const areas = near ? listSearchAreas(near) : [];
  const notableQuery = `${tsquery} & ${buildNotablePlacesQuery(words, areas)}`;
  // PostgreSQL reports an underflow for the square of a coordinate such as 1e-200.
  const [lat, lon] = [near?.lat.toFixed(7), near?.lon.toFixed(7)];

  async function selectCandidates(
    mainQuery: string,
    extraQuery: string | null = null,
    radiusM = 0,
  ) {
    const { rows } = await pool.query<CandidateRow>({
      name: 'select-candidates',
      text: SELECT_CANDIDATES,
      values: [mainQuery, extraQuery, lat, lon, words.join(' '), radiusM],
    });
    return rows;
  }

  if (indexQuery.estimatedMatchCount <= MAX_UNRESTRICTED_MATCH_COUNT) {
    const candidates = await selectCandidates(tsquery);
    if (candidates[0]?.scannedRowCount !== MAX_SCANNED_ROW_COUNT) {
      return candidates;
    }
  }
  for (const { cellTerms, radiusM } of areas) {
    const areaQuery = `${tsquery} & ${formatAnyOf(cellTerms)}`;
    const candidates = await selectCandidates(areaQuery, notableQuery, radiusM);
    if ((candidates[0]?.nearbyCount ?? 0) >= MAX_PLACE_COUNT) {
      return candidates;
    }
  }
  // The row limit may cut off any match, so the notable places get a query of their own.
  return [...(await selectCandidates(notableQuery)), ...(await selectCandidates(tsquery))];
}
