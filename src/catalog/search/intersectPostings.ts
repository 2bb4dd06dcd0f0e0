import { POSTING_LENGTH, readFoodOffset, readUsageCode } from '../format/postingCodec';
import type { ClausePostings } from './postingQueries';

type ScoresByOffset = Map<number, number>;

/** An optional clause excludes no food, so it cannot be the first to be applied. */
function estimateMatchCount({ clause, postingsByRange }: ClausePostings): number {
  if (clause.absentScore !== null) return Number.MAX_SAFE_INTEGER;
  return postingsByRange.reduce((count, postings) => count + postings.length / POSTING_LENGTH, 0);
}

/** Adds each food's best posting to its score in `previous`, which is null for the first clause. */
function applyClause(
  previous: ScoresByOffset | null,
  { clause: { ranges, absentScore }, postingsByRange }: ClausePostings,
): ScoresByOffset {
  const scores: ScoresByOffset = new Map();
  if (absentScore !== null)
    previous?.forEach((score, offset) => scores.set(offset, score + absentScore));
  ranges.forEach(({ baseScore, usageScores }, rangeIndex) => {
    const postings = postingsByRange[rangeIndex] ?? '';
    for (let index = 0; index < postings.length; index += POSTING_LENGTH) {
      const offset = readFoodOffset(postings, index);
      const previousScore = previous ? previous.get(offset) : 0;
      if (previousScore === undefined) continue;
      const score = previousScore + baseScore + (usageScores[readUsageCode(postings, index)] ?? 0);
      if (score > (scores.get(offset) ?? -Infinity)) scores.set(offset, score);
    }
  });
  return scores;
}

/** Returns the summed score of each food of one block that satisfies every required clause. */
export function intersectPostings(clausePostings: readonly ClausePostings[]): ScoresByOffset {
  const rarestFirst = [...clausePostings].sort(
    (left, right) => estimateMatchCount(left) - estimateMatchCount(right),
  );
  let scores: ScoresByOffset | null = null;
  for (const postings of rarestFirst) {
    scores = applyClause(scores, postings);
    if (scores.size === 0) break;
  }
  return scores ?? new Map();
}
