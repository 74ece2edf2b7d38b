import type { Candidate } from './findCandidates';
import type { Token } from './parseQuery';
import { scoreText } from './scoreText';

export const PROMINENCE_WEIGHT = 0.4;
/** With DISTANCE_SCALE_M, 300 m cost 0.07, 3 km cost 0.24 and 100 km cost 0.58. */
export const DISTANCE_WEIGHT = 0.1;
export const DISTANCE_SCALE_M = 300;

export interface ScoredCandidate extends Candidate {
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
    return textScore > 0 ? [{ ...candidate, score }] : [];
  });
}

/** Returns each place once, best first. */
export function rankCandidates(candidates: ScoredCandidate[]): Candidate[] {
  const sortedCandidates = candidates.toSorted(
    (left, right) => right.score - left.score || left.id.localeCompare(right.id),
  );
  return [...new Map(sortedCandidates.map(candidate => [candidate.id, candidate])).values()];
}
