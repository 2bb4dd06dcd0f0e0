import { findOwnFoodsByBarcodes } from '@/db/foods';
import { selectRecords } from '@/db/recordQueries';
import type { Food } from '@/domain/food/food';
import { summarizeFoodHistory, type FoodHistoryItem } from '@/domain/food/history';
import type { SqlReader } from '@/sql/connection';

import { findCurrentFoods, type FoodSources } from './currentFoods';

/** About three weeks of logging. The limit keeps the cost independent of the diary's size. */
export const HISTORY_ENTRY_LIMIT = 300;

/** Returns `foodsById` with each product replaced by the custom food that has its barcode. */
async function applyCorrections(
  reader: SqlReader,
  foodsById: ReadonlyMap<string, Food>,
): Promise<Map<string, Food>> {
  const products = [...foodsById.values()].filter((food) => food.source !== 'custom');
  const barcodes = products.flatMap((product) => product.barcode ?? []);
  const ownFoods = await findOwnFoodsByBarcodes(reader, barcodes);
  const customFoods = ownFoods.filter((food) => food.source === 'custom');

  const correctedFoods = new Map(foodsById);
  for (const product of products) {
    const correction = customFoods.find((food) => food.barcode === product.barcode);
    if (correction) correctedFoods.set(product.id, correction);
  }
  return correctedFoods;
}

export async function readFoodHistory(sources: FoodSources): Promise<FoodHistoryItem[]> {
  const entries = await selectRecords(sources.reader, 'logEntries', 'ORDER BY date DESC LIMIT ?', [
    HISTORY_ENTRY_LIMIT,
  ]);
  const foodEntries = entries.filter((entry) => entry.kind === 'food');
  // Oldest first, so that the newest copy of a food is its fallback.
  const copies = foodEntries.map((entry) => entry.food).reverse();
  const currentFoods = await findCurrentFoods(sources, copies);
  return summarizeFoodHistory(foodEntries, await applyCorrections(sources.reader, currentFoods));
}
