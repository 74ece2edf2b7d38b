import { MAX_PLACE_COUNT, type LatLon, type Place } from '@northstep/core';
import type { Pool } from 'pg';
import { listSearchAreas } from './gridCells';
import {
  LANDMARK_TERM,
  STREET_TERM,
  toContextTerm,
  toFullNameTerm,
  type SearchText,
} from './indexEntry';
import type { Token } from './parseQuery';
import { DISTANCE_SCALE_M, DISTANCE_WEIGHT, PROMINENCE_WEIGHT } from './rankCandidates';
import { readTermStatistics } from './termStatistics';

/** The database ranks coarsely and returns this many rows for the exact ranking. */
const CANDIDATE_COUNT = 50;
/** Up to this many matches are read in one query, wherever they are. */
const MAX_UNRESTRICTED_MATCH_COUNT = 300;
/** Bounds the work of one query. It applies to a common prefix with no position nearby. */
const MAX_SCANNED_ROW_COUNT = 5_000;
/** A place whose full name is the query is a candidate within this radius, however many others match. */
const FULL_NAME_RADIUS_M = 15_000;

export interface Candidate extends Omit<Place, 'source'>, SearchText {
  streetKey: number | null;
  prominence: number;
  /** 0 when the search has no position. */
  distanceM: number;
}

// The subquery hides $1 from the planner, so that one cached plan, on the index, serves every query.
const SELECT_CANDIDATES = `
  WITH matches AS MATERIALIZED (
    SELECT id, street_key, name, address, category, lat, lon, prominence, names, keywords, context
    FROM places
    WHERE terms @@ (SELECT $1::tsquery)
  ),
  measured_matches AS (
    SELECT *, coalesce(measure_distance_m(lat, lon, $2, $3), 0) AS distance_m
    FROM matches
    LIMIT ${MAX_SCANNED_ROW_COUNT}
  )
  SELECT
    id, street_key AS "streetKey", name, address, category, lat, lon, prominence, names, keywords,
    context, distance_m AS "distanceM",
    count(*) FILTER (WHERE distance_m <= $5) OVER ()::int AS "nearbyCount"
  FROM measured_matches
  ORDER BY
    ${DISTANCE_WEIGHT} * ln(1 + distance_m / ${DISTANCE_SCALE_M})
    - ${PROMINENCE_WEIGHT} * prominence
    - CASE WHEN $4 = ANY (names) THEN 0.5 WHEN starts_with(names[1], $4) THEN 0.15 ELSE 0 END
  LIMIT ${CANDIDATE_COUNT}`;

/** Terms consist of letters, digits and the index's own markers, so none contains a quote. */
const formatAnyOf = (terms: string[]) => `(${terms.map(term => `'${term}'`).join(' | ')})`;

interface IndexQuery {
  tsquery: string;
  /** An upper bound. */
  matchCount: number;
}

/** Returns the query that requires every token, or null if the index lacks one of them. */
async function buildIndexQuery(pool: Pool, tokens: Token[]): Promise<IndexQuery | null> {
  const listNameTerms = (token: Token) => token.spellings.map(spelling => spelling.text);
  const listTerms = (token: Token) =>
    listNameTerms(token).flatMap(term => (tokens.length > 1 ? [term, toContextTerm(term)] : term));

  const statistics = await readTermStatistics(pool, tokens.flatMap(listTerms));
  const countPlaces = (term: string) => statistics.get(term)?.placeCount ?? 0;
  // The last group requires that some word matches the name or the category.
  const termGroups = [...tokens.map(listTerms), tokens.flatMap(listNameTerms)].map(terms =>
    [...new Set(terms)].filter(countPlaces),
  );
  const matchCount = Math.min(
    ...termGroups.map(terms => terms.reduce((sum, term) => sum + countPlaces(term), 0)),
  );
  return matchCount > 0 ? { tsquery: termGroups.map(formatAnyOf).join(' & '), matchCount } : null;
}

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

  // PostgreSQL reports an underflow for the square of a coordinate such as 1e-200.
  const [lat, lon] = [near?.lat.toFixed(7), near?.lon.toFixed(7)];

  async function selectCandidates(areaQuery: string, radiusM = 0) {
    const { rows } = await pool.query<Candidate & { nearbyCount: number }>({
      name: 'select-candidates',
      text: SELECT_CANDIDATES,
      values: [areaQuery, lat, lon, words.join(' '), radiusM],
    });
    return rows;
  }

  if (indexQuery.matchCount <= MAX_UNRESTRICTED_MATCH_COUNT) {
    return selectCandidates(tsquery);
  }
  const fullNameTerm = toFullNameTerm(words);
  const areas = near ? listSearchAreas(near) : [];
  const fullNameArea = areas.find(area => area.radiusM >= FULL_NAME_RADIUS_M);
  const fullNameQuery = `'${fullNameTerm}'${fullNameArea ? ` & ${formatAnyOf(fullNameArea.cellTerms)}` : ''}`;
  const restrictToArea = (cellTerms: string[]) =>
    `${tsquery} & (${formatAnyOf([...cellTerms, LANDMARK_TERM])} | ${fullNameQuery})`;

  for (const { cellTerms, radiusM } of areas) {
    const candidates = await selectCandidates(restrictToArea(cellTerms), radiusM);
    if ((candidates[0]?.nearbyCount ?? 0) >= MAX_PLACE_COUNT) {
      return candidates;
    }
  }
  // The row limit may cut off any match, so landmarks and full names get a query of their own.
  return [...(await selectCandidates(restrictToArea([]))), ...(await selectCandidates(tsquery))];
}
