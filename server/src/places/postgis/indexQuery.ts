import type { Pool } from 'pg';
import { REGION_LEVEL, type SearchArea } from './gridCells';
import {
  LANDMARK_TERM,
  MAJOR_PLACE_TERM,
  toContextTerm,
  toFullNameTerm,
  toLandmarkCellTerm,
} from './indexEntry';
import type { Token } from './parseQuery';
import { readTermStatistics } from './termStatistics';

export interface IndexQuery {
  tsquery: string;
  /** Assumes that the words occur independently, so it is too low for "new york". */
  estimatedMatchCount: number;
}

/** Terms consist of letters, digits and the index's own markers, so none contains a quote. */
export function formatAnyOf(terms: string[]): string {
  return `(${terms.map(term => `'${term}'`).join(' | ')})`;
}

/** Returns the query that requires every token, or null if the index lacks one of them. */
export async function buildIndexQuery(pool: Pool, tokens: Token[]): Promise<IndexQuery | null> {
  const listNameTerms = (token: Token) => token.spellings.map(spelling => spelling.text);
  const listTerms = (token: Token) =>
    listNameTerms(token).flatMap(term => (tokens.length > 1 ? [term, toContextTerm(term)] : term));

  const statistics = await readTermStatistics(pool, ['', ...tokens.flatMap(listTerms)]);
  const countPlaces = (term: string) => statistics.get(term)?.placeCount ?? 0;
  const selectIndexedTerms = (terms: string[]) =>
    [...new Set(terms)].filter(term => countPlaces(term) > 0);

  const tokenGroups = tokens.map(token => selectIndexedTerms(listTerms(token)));
  // Some word must match the name or the category, and not only the address.
  const nameGroup = selectIndexedTerms(tokens.flatMap(listNameTerms));
  const groups = [...tokenGroups, nameGroup];
  if (groups.some(terms => terms.length === 0)) {
    return null;
  }

  const totalCount = countPlaces('');
  const computeMatchShare = (terms: string[]) =>
    Math.min(1, terms.reduce((sum, term) => sum + countPlaces(term), 0) / totalCount);
  return {
    tsquery: [...new Set(groups.map(formatAnyOf))].join(' & '),
    estimatedMatchCount: tokenGroups.reduce(
      (count, terms) => count * computeMatchShare(terms),
      totalCount,
    ),
  };
}

/**
 * Returns the query for places that can outrank many nearer matches: major places, landmarks and
 * places whose full name is `words`. Outside the user's region, the last two must coincide.
 */
export function buildNotablePlacesQuery(words: string[], areas: SearchArea[]): string {
  const fullNameTerm = toFullNameTerm(words);
  const regionTerms = areas[REGION_LEVEL]?.cellTerms;
  if (!regionTerms) {
    return formatAnyOf([MAJOR_PLACE_TERM, fullNameTerm]);
  }
  const prominentPlaces = formatAnyOf([MAJOR_PLACE_TERM, ...regionTerms.map(toLandmarkCellTerm)]);
  return `(${prominentPlaces} | '${fullNameTerm}' & ${formatAnyOf([LANDMARK_TERM, ...regionTerms])})`;
}
