import type { CatalogFile } from '../catalogFile';
import { FOODS_PER_BLOCK } from '../format/postingCodec';
import { intersectPostings } from './intersectPostings';
import { MATCH_SCORES } from './matchScores';
import { selectPostings, type Clause } from './postingQueries';

/** The number of blocks that each successive query reads. The last covers any catalogue. */
const BLOCK_LIMITS = [1, 5, 12, 1000];

/** A weak match counts for less towards a full window, since later blocks may hold better ones. */
const WEAK_MATCH_SCORE = MATCH_SCORES.incidental / 2;
const WEAK_MATCH_WEIGHT = 0.125;

/** A sort key packs a score and a food number into one number, which sorts without a comparator. */
const FOOD_NUMBER_RANGE = 2 ** 24;
const MAX_SCORE = 2 ** 15;

/** The matches in a run of consecutive blocks, which are ranked against each other. */
interface MatchWindow {
  /** Best match first. */
  sortKeys: Float64Array;
  /** The first block of the following window; null after the last window. */
  nextBlock: number | null;
}

export function getFoodNumber(sortKey: number): number {
  return sortKey % FOOD_NUMBER_RANGE;
}

export function getScore(sortKey: number): number {
  return MAX_SCORE - Math.floor(sortKey / FOOD_NUMBER_RANGE);
}

/**
 * Reads blocks from `firstBlock` on until they contain `minMatchCount` matches. Blocks are in
 * descending static score order, so the first window has the likeliest foods.
 */
export async function readMatchWindow(
  { reader, staticScores }: CatalogFile,
  clauses: readonly Clause[],
  firstBlock: number,
  minMatchCount: number,
): Promise<MatchWindow> {
  const sortKeys: number[] = [];
  let weightedMatchCount = 0;
  let nextBlock: number | null = firstBlock;
  for (const blockLimit of BLOCK_LIMITS) {
    const blocks = await selectPostings(reader, clauses, nextBlock, blockLimit);
    for (const { block, clausePostings } of blocks) {
      const firstFoodNumber = block * FOODS_PER_BLOCK;
      intersectPostings(clausePostings, (offset, matchScore) => {
        const foodNumber = firstFoodNumber + offset;
        const score = matchScore + (staticScores[foodNumber] ?? 0);
        sortKeys.push((MAX_SCORE - score) * FOOD_NUMBER_RANGE + foodNumber);
        weightedMatchCount += matchScore > WEAK_MATCH_SCORE ? 1 : WEAK_MATCH_WEIGHT;
      });
      nextBlock = block + 1;
    }
    if (blocks.length < blockLimit) nextBlock = null;
    if (nextBlock === null || weightedMatchCount >= minMatchCount) break;
  }
  return { sortKeys: new Float64Array(sortKeys).sort(), nextBlock };
}
