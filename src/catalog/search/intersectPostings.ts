import { POSTING_LENGTH, readFoodOffset, readUsageCode } from '../format/postingCodec';
import type { PostingList } from './postingQueries';

type ScoresByOffset = Map<number, number>;

function getTotalLength(lists: readonly PostingList[]): number {
  return lists.reduce((length, { postings }) => length + postings.length, 0);
}

/** Adds each food's best posting in `lists` to `previous`, which is null for the first clause. */
function applyClause(
  previous: ScoresByOffset | null,
  lists: readonly PostingList[],
): ScoresByOffset {
  const scores: ScoresByOffset = new Map();
  for (const { postings, scoresByUsage } of lists) {
    for (let index = 0; index < postings.length; index += POSTING_LENGTH) {
      const offset = readFoodOffset(postings, index);
      const previousScore = previous ? previous.get(offset) : 0;
      if (previousScore === undefined) continue;
      const score = previousScore + (scoresByUsage[readUsageCode(postings, index)] ?? 0);
      if (score > (scores.get(offset) ?? -Infinity)) scores.set(offset, score);
    }
  }
  return scores;
}

/** Returns the summed score of each food of one block that satisfies every clause. */
export function intersectPostings(listsByClause: readonly PostingList[][]): ScoresByOffset {
  const shortestFirst = [...listsByClause].sort(
    (left, right) => getTotalLength(left) - getTotalLength(right),
  );
  let scores: ScoresByOffset | null = null;
  for (const lists of shortestFirst) {
    scores = applyClause(scores, lists);
    if (scores.size === 0) break;
  }
  return scores ?? new Map();
}
