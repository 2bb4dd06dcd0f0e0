import type { Food } from '@/domain/food/food';

import type { FoodPage } from '../catalog';
import type { CatalogFile } from '../catalogFile';
import { findFoodsByNumbers } from '../foodQueries';
import { getFoodNumber, getScore, readMatchWindow } from './matchWindow';
import type { Clause } from './postingQueries';

export const PAGE_SIZE = 25;

/** `<first block of the window>:<index of the page's first match within the window>` */
const CURSOR_PATTERN = /^(\d+):(\d+)$/;

function parseCursor(cursor: string): { firstBlock: number; start: number } {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) throw new Error(`Invalid cursor "${cursor}"; expected a page's nextCursor`);
  return { firstBlock: Number(match[1]), start: Number(match[2]) };
}

/**
 * Ranking is deterministic, so a cursor needs no state besides a position. `getExtraScore` reorders
 * foods within their page only.
 */
export async function readPage(
  file: CatalogFile,
  clauses: readonly Clause[],
  cursor = '0:0',
  getExtraScore: (food: Food) => number = () => 0,
): Promise<FoodPage> {
  const { firstBlock, start } = parseCursor(cursor);
  const { sortKeys, nextBlock } = await readMatchWindow(file, clauses, firstBlock, PAGE_SIZE);
  const end = start + PAGE_SIZE;
  const pageKeys = sortKeys.subarray(start, end);
  const foods = (await findFoodsByNumbers(file, Array.from(pageKeys, getFoodNumber)))
    .map((food, index) => ({ food, score: getScore(pageKeys[index] ?? 0) + getExtraScore(food) }))
    .sort((left, right) => right.score - left.score)
    .map(({ food }) => food);
  if (end < sortKeys.length) return { foods, nextCursor: `${firstBlock}:${end}` };
  return { foods, nextCursor: nextBlock === null ? null : `${nextBlock}:0` };
}
