import type { Candidate } from './findCandidates';
import type { Token } from './parseQuery';
import { CATEGORY_SCORE, scoreText } from './scoreText';

export const PROMINENCE_WEIGHT = 0.4;
/** With DISTANCE_SCALE_M, 300 m cost 0.07, 3 km cost 0.24 and 100 km cost 0.58. */
export const DISTANCE_WEIGHT = 0.1;
export const DISTANCE_SCALE_M = 300;

export interface ScoredCandidate extends Candidate {
  textScore: number;
  score: number;
}

/** Scores `candidates` by match quality, prominence and distance, and drops those that do not match. */
export function scoreCandidates(tokens: Token[], candidates: Candidate[]): ScoredCandidate[] {
  return candidates.flatMap(candidate => {
    const textScore = scoreText(tokens, candidate);
    const score =
      textScore +
      PROMINENCE_WEIGHT * candidate.prominence -
      DISTANCE_WEIGHT * Math.log1p(candidate.distanceM / DISTANCE_SCALE_M);
    return textScore > 0 ? [{ ...candidate, textScore, score }] : [];
  });
}

/**
 * Reorders the branches of each chain, and the places of a category that the query names, by
 * distance within the positions that they hold. One with a Wikipedia article must not precede a
 * nearer one.
 */
function sortEquivalentsByDistance(candidates: ScoredCandidate[]): ScoredCandidate[] {
  const getGroupKey = ({ names, category, textScore }: ScoredCandidate) =>
    textScore === CATEGORY_SCORE ? 'category' : `${names[0]}/${category}/${textScore}`;
  const groups = new Map<string, ScoredCandidate[]>();
  for (const candidate of candidates.toSorted((left, right) => left.distanceM - right.distanceM)) {
    const groupKey = getGroupKey(candidate);
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), candidate]);
  }
  return candidates.map(candidate => groups.get(getGroupKey(candidate))!.shift()!);
}

/** Returns each place once, best first. */
export function rankCandidates(candidates: ScoredCandidate[]): Candidate[] {
  const uniqueCandidates = candidates
    .toSorted((left, right) => right.score - left.score || (left.id < right.id ? -1 : 1))
    .filter(({ id }, index, all) => all.findIndex(other => other.id === id) === index);
  return sortEquivalentsByDistance(uniqueCandidates);
}
