import type { CatalogFile } from '../catalogFile';
import { FOODS_PER_BLOCK } from '../format/postingCodec';
import { intersectPostings } from './intersectPostings';
import { selectPostings, type Clause } from './postingQueries';

/** The number of blocks that each successive query reads. The last covers any catalogue. */
const BLOCK_LIMITS = [1, 4, 12, 1000];

/** The matches in a run of consecutive blocks, which are ranked against each other. */
export interface MatchWindow {
  /** Best first. */
  foodNumbers: number[];
  /** The first block of the following window; null after the last window. */
  nextBlock: number | null;
}

/**
 * Reads blocks from `firstBlock` on until they contain `minMatchCount` matches. Blocks are in
 * descending static score order, so the first window has the likeliest foods.
 */
export async function readMatchWindow(
  file: CatalogFile,
  clauses: readonly Clause[],
  firstBlock: number,
  minMatchCount: number,
): Promise<MatchWindow> {
  const matches: { foodNumber: number; score: number }[] = [];
  let nextBlock: number | null = firstBlock;
  for (const blockLimit of BLOCK_LIMITS) {
    const blocks = await selectPostings(file.reader, clauses, nextBlock, blockLimit);
    for (const { block, clausePostings } of blocks) {
      intersectPostings(clausePostings).forEach((score, offset) => {
        const foodNumber = block * FOODS_PER_BLOCK + offset;
        matches.push({ foodNumber, score: score + (file.staticScores[foodNumber] ?? 0) });
      });
      nextBlock = block + 1;
    }
    if (blocks.length < blockLimit) nextBlock = null;
    if (nextBlock === null || matches.length >= minMatchCount) break;
  }
  matches.sort((left, right) => right.score - left.score || left.foodNumber - right.foodNumber);
  return { foodNumbers: matches.map(({ foodNumber }) => foodNumber), nextBlock };
}
