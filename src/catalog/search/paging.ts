import type { FoodPage } from '../catalog';
import type { CatalogFile } from '../catalogFile';
import { findFoodsByNumbers } from '../foodQueries';
import { readMatchWindow } from './matchWindow';
import type { Clause } from './postingQueries';

const PAGE_SIZE = 25;

export async function readPage(
  file: CatalogFile,
  clauses: readonly Clause[],
  cursor = '0:0',
): Promise<FoodPage> {
  const [firstBlock = 0, start = 0] = cursor.split(':').map(Number);
  const { foodNumbers, nextBlock } = await readMatchWindow(file, clauses, firstBlock);
  const end = start + PAGE_SIZE;
  const foods = await findFoodsByNumbers(file, foodNumbers.slice(start, end));
  if (end < foodNumbers.length) return { foods, nextCursor: `${firstBlock}:${end}` };
  return { foods, nextCursor: nextBlock === null ? null : `${nextBlock}:0` };
}
