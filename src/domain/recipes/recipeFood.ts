import { sumNutrient, type NutrientTotal } from '../diary/totals';
import { SINGLE_SERVING } from '../food/amounts';
import type { FoodData } from '../food/food';
import { NUTRIENT_KEYS, type NutrientKey, type NutrientSet } from '../nutrients';
import { isWeighedLine, type FoodLine } from './foodLine';
import type { RecipeData } from './recipe';

function isContributionKnown(line: FoodLine, key: NutrientKey): boolean {
  switch (line.status) {
    case 'heading':
      return true;
    case 'unmatched':
      return false;
    case 'unweighed':
      // Any amount of salt has 0 mg of cholesterol.
      return line.food.nutrients[key] === 0;
    case 'weighed':
      return line.food.nutrients[key] !== undefined;
  }
}

/** Returns the lines that make the total of `key` a lower bound. */
export function listLinesLackingNutrient(lines: readonly FoodLine[], key: NutrientKey): FoodLine[] {
  return lines.filter((line) => !isContributionKnown(line, key));
}

/** Sums `key` over `lines` and divides it by `servingCount`. */
export function sumLineNutrient(
  lines: readonly FoodLine[],
  key: NutrientKey,
  servingCount: number,
): NutrientTotal {
  const entries = lines.filter(isWeighedLine).map((line) => ({ kind: 'food' as const, ...line }));
  const { amount, knownCount } = sumNutrient(entries, key);
  return {
    amount: amount === null ? null : amount / servingCount,
    knownCount,
    unknownCount: listLinesLackingNutrient(lines, key).length,
  };
}

/**
 * Returns the food for one serving. It has no weight, because cooking changes that of the
 * ingredients. A partial sum goes into `nutrientLowerBounds`, never into `nutrients`.
 */
export function createRecipeFood({ name, servings, lines }: RecipeData): FoodData {
  const nutrients: NutrientSet = {};
  const nutrientLowerBounds: NutrientSet = {};
  for (const key of NUTRIENT_KEYS) {
    const { amount, unknownCount } = sumLineNutrient(lines, key, servings);
    if (amount === null) continue;
    if (unknownCount === 0) nutrients[key] = amount;
    else if (amount > 0) nutrientLowerBounds[key] = amount;
  }
  return {
    source: 'recipe',
    name,
    brand: null,
    category: 'meals',
    barcode: null,
    basis: 'serving',
    nutrients,
    nutrientLowerBounds,
    portions: [SINGLE_SERVING],
  };
}
