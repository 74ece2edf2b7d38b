import { MAX_PLACE_COUNT, type LatLon, type Place, type SearchRequest } from '@northstep/core';
import type { Pool } from 'pg';
import { addTypoCorrections } from './correctTypos';
import { findAddresses } from './findAddresses';
import { findCandidates } from './findCandidates';
import { listRelaxedQueries, parseAddressQueries, tokenizeQuery, type Token } from './parseQuery';
import { rankCandidates, scoreCandidates, type ScoredCandidate } from './rankCandidates';

/** With a match this good and this near, the query is taken to have no typo. */
const MIN_GOOD_TEXT_SCORE = 0.75;
const LOCAL_MATCH_RADIUS_M = 25_000;
/** Applies to a street that stands in for a house number that the data lacks. */
const MISSING_NUMBER_PENALTY = 0.5;

interface SearchContext {
  pool: Pool;
  near: LatLon | null;
  tokenize(query: string): Promise<Token[]>;
}

async function matchAddresses(
  { pool, near, tokenize }: SearchContext,
  query: string,
  tokens: Token[],
): Promise<ScoredCandidate[]> {
  const streetMatches: ScoredCandidate[] = [];
  for (const addressQuery of parseAddressQueries(query)) {
    const streetTokens = await tokenize(addressQuery.streetQuery);
    const streets = await findCandidates(pool, streetTokens, near, { streetsOnly: true });
    const addresses = await findAddresses(pool, streets, addressQuery, near);
    const addressMatches = scoreCandidates(tokens, addresses);
    if (addressMatches.length > 0) {
      return addressMatches;
    }
    streetMatches.push(...scoreCandidates(streetTokens, streets));
  }
  return streetMatches.map(street => ({ ...street, score: street.score - MISSING_NUMBER_PENALTY }));
}

async function matchQuery(context: SearchContext, query: string): Promise<ScoredCandidate[]> {
  const tokens = await context.tokenize(query);
  const candidates = await findCandidates(context.pool, tokens, context.near);
  return [
    ...scoreCandidates(tokens, candidates),
    ...(await matchAddresses(context, query, tokens)),
  ];
}

async function matchWithTypos(pool: Pool, query: string, near: LatLon | null) {
  const tokenizeAsTyped = async (text: string) => tokenizeQuery(text);
  const matches = await matchQuery({ pool, near, tokenize: tokenizeAsTyped }, query);
  if (
    matches.some(
      match => match.textScore >= MIN_GOOD_TEXT_SCORE && match.distanceM <= LOCAL_MATCH_RADIUS_M,
    )
  ) {
    return matches;
  }
  const tokenizeWithTypos = (text: string) => addTypoCorrections(pool, tokenizeQuery(text));
  return [...matches, ...(await matchQuery({ pool, near, tokenize: tokenizeWithTypos }, query))];
}

export async function searchPlaces(pool: Pool, { query, near }: SearchRequest): Promise<Place[]> {
  for (const relaxedQuery of listRelaxedQueries(query)) {
    const matches = await matchWithTypos(pool, relaxedQuery, near);
    if (matches.length > 0) {
      return rankCandidates(matches)
        .slice(0, MAX_PLACE_COUNT)
        .map(({ id, name, address, category, lat, lon }) => {
          return { id, name, address, category, lat, lon, source: 'search' };
        });
    }
  }
  return [];
}
