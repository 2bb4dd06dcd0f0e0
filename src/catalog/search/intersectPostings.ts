import { FOODS_PER_BLOCK, visitPostings } from '../format/postingCodec';
import type { ClausePostings } from './postingQueries';

/** Keeps every score positive, so that 0 can mean "no match". */
const SCORE_BIAS = 2 ** 15;

interface BlockMatches {
  offsets: number[];
  /** Indexed by food offset. */
  biasedScores: Uint16Array;
}

/** An optional clause excludes no food, so it is applied after every required one. */
function getEvaluationOrder({ clause, postingsByRange }: ClausePostings): number {
  if (clause.absentScore !== null) return Number.MAX_SAFE_INTEGER;
  return postingsByRange.reduce((length, postings) => length + postings.length, 0);
}

/** Adds each food's best posting to its score in `previous`, which is absent for the first clause. */
function applyClause(
  { clause, postingsByRange }: ClausePostings,
  previous?: BlockMatches,
): BlockMatches {
  const offsets: number[] = [];
  const biasedScores = new Uint16Array(FOODS_PER_BLOCK);
  const previousScores = previous?.biasedScores;

  function recordMatch(offset: number, clauseScore: number): void {
    const score = (previousScores?.[offset] ?? SCORE_BIAS) + clauseScore;
    const bestScore = biasedScores[offset] ?? 0;
    if (bestScore === 0) offsets.push(offset);
    if (score > bestScore) biasedScores[offset] = score;
  }

  if (clause.absentScore !== null) {
    for (const offset of previous?.offsets ?? []) recordMatch(offset, clause.absentScore);
  }
  clause.ranges.forEach(({ baseScore, usageScores }, rangeIndex) => {
    visitPostings(postingsByRange[rangeIndex] ?? '', previousScores, (offset, usageCode) => {
      recordMatch(offset, baseScore + (usageScores[usageCode] ?? 0));
    });
  });
  return { offsets, biasedScores };
}

/** Calls `visit` for each food of one block that satisfies every required clause. */
export function intersectPostings(
  clausePostings: readonly ClausePostings[],
  visit: (offset: number, matchScore: number) => void,
): void {
  const rarestFirst = [...clausePostings].sort(
    (left, right) => getEvaluationOrder(left) - getEvaluationOrder(right),
  );
  let matches: BlockMatches | undefined;
  for (const postings of rarestFirst) {
    matches = applyClause(postings, matches);
    if (matches.offsets.length === 0) break;
  }
  if (!matches) return;
  for (const offset of matches.offsets)
    visit(offset, (matches.biasedScores[offset] ?? 0) - SCORE_BIAS);
}
