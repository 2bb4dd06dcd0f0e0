import { calculateNutrients, getDefaultAmount } from '@/domain/food/amounts';
import type { FoodCategory } from '@/domain/food/categories';
import type { Food } from '@/domain/food/food';
import type { NutrientSet } from '@/domain/nutrients';
import { KCAL_PER_GRAM } from '@/domain/units';

import { isComparedByServing } from './likeAmount';
import { createSwap, SAVING_KEYS, type Swap } from './swap';

/** The Daily Values of US food labels, which put the two nutrients on one scale. */
const DAILY_VALUES = { satFatG: 20, cholesterolMg: 300 };

/** A clear saving is this fraction of one nutrient, and this much of it in the usual amount. */
const MIN_NUTRIENT_REDUCTION = 0.3;
const MIN_SAVINGS = { satFatG: 0.5, cholesterolMg: 15 };

/** Halving an egg's saturated fat matters little while its cholesterol stays. */
const MIN_LOAD_REDUCTION = 0.18;

/** A serving must have this fraction of the energy, and this much less load for each calorie. */
const MIN_SERVING_ENERGY_RATIO = 0.55;
const MIN_SERVING_DENSITY_REDUCTION = 0.15;

/** A swap may have `ratio` times the original's amount, plus `margin`. */
const INCREASE_LIMITS = [
  { key: 'kcal', ratio: 1.1, margin: 10 },
  { key: 'sugarG', ratio: 1.25, margin: 5 },
  { key: 'sodiumMg', ratio: 1.25, margin: 350 },
  { key: 'transFatG', ratio: 1, margin: 0.2 },
] as const;

const PROTEIN_FOOD = { minProteinG: 3, minEnergyShare: 0.14, minRetainedRatio: 0.5 };

/** A swap with far less carbohydrate and protein is mostly water, or the original is a dry mix. */
const BULK = { minSolidsG: 15, minRetainedRatio: 0.45 };

const PLANT_FAT_CATEGORIES: readonly FoodCategory[] = ['fatsAndOils', 'nutsAndSeeds', 'fruit'];
const MAX_UNSATURATED_FOOD_SATURATED_SHARE = 0.22;

/** Returns saturated fat and cholesterol as one figure: the sum of their Daily Value fractions. */
function calculateLoad({ satFatG = 0, cholesterolMg = 0 }: NutrientSet): number {
  return satFatG / DAILY_VALUES.satFatG + cholesterolMg / DAILY_VALUES.cholesterolMg;
}

/** Olive oil, nuts and avocado are what people are advised to change to. */
function isUnsaturatedPlantFood({ category, nutrients }: Food): boolean {
  const { satFatG = 0, fatG = 0 } = nutrients;
  return (
    PLANT_FAT_CATEGORIES.includes(category) &&
    satFatG <= MAX_UNSATURATED_FOOD_SATURATED_SHARE * fatG
  );
}

/** Whether both figures of `food` are known, and high enough that a clear saving is possible. */
export function isWorthSwapping(food: Food): boolean {
  const nutrients = calculateNutrients({ food, amount: getDefaultAmount(food) });
  return (
    nutrients.satFatG !== undefined &&
    nutrients.cholesterolMg !== undefined &&
    SAVING_KEYS.some((key) => (nutrients[key] ?? 0) >= MIN_SAVINGS[key]) &&
    !isUnsaturatedPlantFood(food)
  );
}

function hasExcessiveIncrease(before: NutrientSet, after: NutrientSet): boolean {
  return INCREASE_LIMITS.some(
    ({ key, ratio, margin }) => (after[key] ?? 0) > (before[key] ?? Infinity) * ratio + margin,
  );
}

function isAsFilling(before: NutrientSet, after: NutrientSet): boolean {
  const { kcal = 0, proteinG = 0, carbG = 0 } = before;
  const isProteinFood =
    proteinG >= PROTEIN_FOOD.minProteinG &&
    proteinG * KCAL_PER_GRAM.proteinG >= PROTEIN_FOOD.minEnergyShare * kcal;
  if (isProteinFood && (after.proteinG ?? 0) < PROTEIN_FOOD.minRetainedRatio * proteinG)
    return false;
  const solidsG = proteinG + carbG;
  const solidsAfterG = (after.proteinG ?? 0) + (after.carbG ?? 0);
  return solidsG < BULK.minSolidsG || solidsAfterG >= BULK.minRetainedRatio * solidsG;
}

/** Rejects a serving whose saving comes only from being smaller. */
function isLikeServing(before: NutrientSet, after: NutrientSet): boolean {
  if (!before.kcal || !after.kcal) return false;
  const energyRatio = after.kcal / before.kcal;
  const densityRatio = calculateLoad(after) / calculateLoad(before) / energyRatio;
  return (
    energyRatio >= MIN_SERVING_ENERGY_RATIO && densityRatio <= 1 - MIN_SERVING_DENSITY_REDUCTION
  );
}

function isClearSaving(before: NutrientSet, { saving }: Swap): boolean {
  return (
    calculateLoad(saving) >= MIN_LOAD_REDUCTION * calculateLoad(before) &&
    SAVING_KEYS.some(
      (key) =>
        saving[key] >= Math.max(MIN_SAVINGS[key], MIN_NUTRIENT_REDUCTION * (before[key] ?? 0)),
    )
  );
}

/**
 * Returns a function that gives the fraction of the load of `original` that a food saves, or null
 * if that food's figures do not make it a clearly better choice.
 */
export function createReductionCalculator(original: Food): (food: Food) => number | null {
  const usualAmount = { food: original, amount: getDefaultAmount(original) };
  const before = calculateNutrients(usualAmount);
  return (food) => {
    const swap = createSwap(usualAmount, food);
    if (!swap || !isClearSaving(before, swap)) return null;
    const after = calculateNutrients(swap);
    const isBetter =
      !hasExcessiveIncrease(before, after) &&
      isAsFilling(before, after) &&
      (!isComparedByServing(original) || isLikeServing(before, after));
    return isBetter ? calculateLoad(swap.saving) / calculateLoad(before) : null;
  };
}
