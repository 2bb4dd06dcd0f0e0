import type { FoodEntry } from '../diary/logEntry';
import type { Meal } from '../diary/meals';
import {
  getDefaultAmount,
  isSameUnit,
  listAmountUnits,
  type Amount,
  type FoodAmount,
} from './amounts';
import type { Food } from './food';

/** A logged food in its current version. `amount` is the last one logged, if it still fits. */
export interface FoodHistoryItem extends FoodAmount {
  count: number;
  countByMeal: Record<Meal, number>;
}

function getReusableAmount(entry: FoodEntry, food: Food): Amount {
  const isUnitValid =
    entry.food.basis === food.basis &&
    listAmountUnits(food).some((unit) => isSameUnit(unit, entry.amount.unit));
  return isUnitValid ? entry.amount : getDefaultAmount(food);
}

/**
 * Returns one item per food, by descending count and then most recently logged first.
 * Entries whose food id is not in `currentFoods` are skipped.
 */
export function summarizeFoodHistory(
  entries: readonly FoodEntry[],
  currentFoods: ReadonlyMap<string, Food>,
): FoodHistoryItem[] {
  const newestFirst = [...entries].sort((left, right) =>
    left.createdAt < right.createdAt ? 1 : -1,
  );
  const items = new Map<string, FoodHistoryItem>();
  for (const entry of newestFirst) {
    const food = currentFoods.get(entry.food.id);
    if (!food) continue;
    const item = items.get(food.id) ?? {
      food,
      amount: getReusableAmount(entry, food),
      count: 0,
      countByMeal: { breakfast: 0, lunch: 0, dinner: 0, snacks: 0 },
    };
    item.count += 1;
    item.countByMeal[entry.meal] += 1;
    items.set(food.id, item);
  }
  return [...items.values()].sort((left, right) => right.count - left.count);
}

/** Returns the amount of `food` that was last logged, or else its default amount. */
export function getUsualAmount(food: Food, history: readonly FoodHistoryItem[]): Amount {
  return history.find((item) => item.food.id === food.id)?.amount ?? getDefaultAmount(food);
}
