import type { Catalog } from '@/catalog/catalog';
import type { FoodAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import type { NutrientKey } from '@/domain/nutrients';

import { findSwaps, MAX_SWAP_COUNT } from './findSwaps';
import { SAVING_KEYS, type Swap } from './swap';

export interface SourceSwap {
  original: Food;
  swap: Swap;
}

/**
 * Returns one swap that lowers `nutrientKey` for each of the first three `sources` that have one.
 * There are none for a nutrient other than saturated fat and cholesterol.
 */
export async function findSourceSwaps(
  catalog: Catalog,
  sources: readonly FoodAmount[],
  nutrientKey: NutrientKey,
): Promise<SourceSwap[]> {
  const savingKey = SAVING_KEYS.find((key) => key === nutrientKey);
  if (!savingKey) return [];
  const sourceSwaps: SourceSwap[] = [];
  for (const source of sources) {
    const swap = (await findSwaps(catalog, source)).find(({ saving }) => saving[savingKey] > 0);
    if (swap) sourceSwaps.push({ original: source.food, swap });
    if (sourceSwaps.length === MAX_SWAP_COUNT) break;
  }
  return sourceSwaps;
}
