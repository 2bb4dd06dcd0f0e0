import {
  getBaseQuantity,
  getDefaultAmount,
  isMeasureUnit,
  type Amount,
  type FoodAmount,
} from '@/domain/food/amounts';
import type { Food, Portion } from '@/domain/food/food';

import { weighVolume } from '../lines/weighing/weighVolume';
import { isMenuItem } from './foodProfile';

/** Portions with one name are alike if their sizes differ by at most this fraction. */
const PORTION_SIZE_TOLERANCE = 0.08;
const WEIGHT_SIGNIFICANT_DIGITS = 3;

/** A menu item is ordered whole, and a per-serving food has no weight to match. */
export function isComparedByServing(original: Food): boolean {
  return isMenuItem(original) || original.basis === 'serving';
}

function findLikePortion(
  { food: original, amount: { unit } }: FoodAmount,
  food: Food,
): Portion | undefined {
  if (isMeasureUnit(unit)) return undefined;
  return food.portions.find(
    ({ name, size }) =>
      name === unit.name &&
      (food.basis !== original.basis || Math.abs(size / unit.size - 1) <= PORTION_SIZE_TOLERANCE),
  );
}

function matchServingCount(original: FoodAmount, food: Food): Amount {
  const servingCount =
    getBaseQuantity(original.amount) / getBaseQuantity(getDefaultAmount(original.food));
  const { quantity, unit } = getDefaultAmount(food);
  return { quantity: quantity * servingCount, unit };
}

function createWeight(grams: number): Amount {
  return { quantity: Number(grams.toPrecision(WEIGHT_SIGNIFICANT_DIGITS)), unit: 'g' };
}

/**
 * Returns the amount of `food` that replaces `original`: as many servings, or the same weight or
 * volume. Returns null if the two cannot be compared.
 */
export function findLikeAmount(original: FoodAmount, food: Food): Amount | null {
  if (isMenuItem(food)) return matchServingCount(original, food);
  const portion = findLikePortion(original, food);
  if (portion) return { quantity: original.amount.quantity, unit: portion };
  if (original.food.basis === 'serving') return matchServingCount(original, food);
  if (food.basis !== '100g') return null;

  const quantity = getBaseQuantity(original.amount);
  if (original.food.basis === '100g') {
    return isMeasureUnit(original.amount.unit) ? original.amount : createWeight(quantity);
  }
  const amount = weighVolume(food, { quantity, unitName: 'milliliter' }, new Set());
  return amount && createWeight(getBaseQuantity(amount));
}
