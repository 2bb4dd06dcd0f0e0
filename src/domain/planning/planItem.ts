import type { z } from 'zod';

import type { Day } from '../days';
import { foodEntrySchema } from '../diary/logEntry';
import type { Meal } from '../diary/meals';
import type { Food } from '../food/food';
import { NUTRIENT_KEYS } from '../nutrients';
import type { Identified } from '../records/identified';

/** A plan item has the fields of a food entry, including its own copy of the food. */
export const planItemSchema = foodEntrySchema;

export type PlanItem = Identified<z.infer<typeof planItemSchema>>;
export type NewPlanItem = Omit<PlanItem, 'id' | 'createdAt'>;

/** One meal of one day. */
export interface MealSlot {
  date: Day;
  meal: Meal;
}

/** Returns the natural id of the entry logged from a plan item, which makes logging idempotent. */
export function getLoggedEntryId(planItemId: string): string {
  return `plan:${planItemId}`;
}

function hasSameNameAndNutrients(left: Food, right: Food): boolean {
  return (
    left.name === right.name &&
    NUTRIENT_KEYS.every(
      (key) =>
        left.nutrients[key] === right.nutrients[key] &&
        left.nutrientLowerBounds?.[key] === right.nutrientLowerBounds?.[key],
    )
  );
}

/** Returns the items whose recipe was edited after planning, each with the recipe's current food. */
export function listRecipeUpdates(
  items: readonly PlanItem[],
  currentFoods: readonly Food[],
): PlanItem[] {
  return items.flatMap((item) => {
    const food = currentFoods.find(({ id }) => id === item.food.id);
    const isOutdated = food?.source === 'recipe' && !hasSameNameAndNutrients(food, item.food);
    return isOutdated ? [{ ...item, food }] : [];
  });
}
