import { getNutrientFactor, type FoodAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';

import { findLikeAmount } from './likeAmount';

export const SAVING_KEYS = ['satFatG', 'cholesterolMg'] as const;
type SavingKey = (typeof SAVING_KEYS)[number];

/** A food in the amount that replaces another, with what that saves. No saving is negative. */
export interface Swap extends FoodAmount {
  saving: Record<SavingKey, number>;
}

/** Returns null if either food lacks a figure of `SAVING_KEYS`, or if `food` has more of one. */
export function createSwap(original: FoodAmount, food: Food): Swap | null {
  const amount = findLikeAmount(original, food);
  if (!amount) return null;
  const originalFactor = getNutrientFactor(original.food.basis, original.amount);
  const factor = getNutrientFactor(food.basis, amount);
  const saving = { satFatG: 0, cholesterolMg: 0 };
  for (const key of SAVING_KEYS) {
    const before = original.food.nutrients[key];
    const after = food.nutrients[key];
    if (before === undefined || after === undefined) return null;
    saving[key] = before * originalFactor - after * factor;
    if (saving[key] < 0) return null;
  }
  return { food, amount, saving };
}
