import type { Catalog } from '@/catalog/catalog';
import { getDefaultAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { findSwaps } from '@/workflows/swaps/findSwaps';
import type { Swap } from '@/workflows/swaps/swap';

/** A food as `search` prints it, with the like amount and what that saves. */
type PrintedSwap = Food & Omit<Swap, 'food'>;

/** Returns the swaps for the usual amount of the first match of `query`. */
export async function findSwapsByQuery(catalog: Catalog, query: string): Promise<PrintedSwap[]> {
  const [match] = (await catalog.searchFoods(query)).foods;
  if (!match) return [];
  const swaps = await findSwaps(catalog, { food: match, amount: getDefaultAmount(match) });
  return swaps.map(({ food, amount, saving }) => ({ ...food, amount, saving }));
}
