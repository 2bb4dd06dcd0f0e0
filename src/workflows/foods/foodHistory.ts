import { selectRecords } from '@/db/recordQueries';
import { summarizeFoodHistory, type FoodHistoryItem } from '@/domain/food/history';

import { findCurrentFoods, type FoodSources } from './currentFoods';

/** About three weeks of logging. The limit keeps the cost independent of the diary's size. */
export const HISTORY_ENTRY_LIMIT = 300;

export async function readFoodHistory(sources: FoodSources): Promise<FoodHistoryItem[]> {
  const entries = await selectRecords(sources.reader, 'logEntries', 'ORDER BY date DESC LIMIT ?', [
    HISTORY_ENTRY_LIMIT,
  ]);
  const foodEntries = entries.filter((entry) => entry.kind === 'food');
  // Oldest first, so that the newest copy of a food is its fallback.
  const copies = foodEntries.map((entry) => entry.food).reverse();
  return summarizeFoodHistory(foodEntries, await findCurrentFoods(sources, copies));
}
