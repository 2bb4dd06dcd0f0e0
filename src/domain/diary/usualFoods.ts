import type { FoodAmount } from '../food/amounts';
import type { FoodHistoryItem } from '../food/history';
import type { EntryContent } from './logEntry';
import type { Meal } from './meals';

const MAX_USUAL_FOODS = 4;

export function isFoodLogged(entries: readonly EntryContent[], foodId: string): boolean {
  return entries.some((entry) => entry.kind === 'food' && entry.food.id === foodId);
}

/** Returns the foods most often logged to `meal`, except those already in `mealEntries`. */
export function listUsualFoods(
  history: readonly FoodHistoryItem[],
  meal: Meal,
  mealEntries: readonly EntryContent[],
): FoodAmount[] {
  return history
    .filter((item) => item.countByMeal[meal] > 0 && !isFoodLogged(mealEntries, item.food.id))
    .sort((left, right) => right.countByMeal[meal] - left.countByMeal[meal])
    .slice(0, MAX_USUAL_FOODS);
}
