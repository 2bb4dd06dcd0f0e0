import { sumNutrient } from '../diary/totals';
import { SINGLE_SERVING } from '../food/amounts';
import type { FoodData } from '../food/food';
import { NUTRIENT_KEYS, type NutrientKey, type NutrientSet } from '../nutrients';
import { listLineEntries, type FoodEntryContent, type FoodLine } from './foodLine';
import type { Recipe, RecipeData } from './recipe';

function isContributionKnown(line: FoodLine, key: NutrientKey): boolean {
  switch (line.status) {
    case 'heading':
      return true;
    case 'unmatched':
      return false;
    case 'unweighed':
      // Any amount of salt has 0 mg of cholesterol.
      return line.isTrace === true || line.food.nutrients[key] === 0;
    case 'weighed':
      return line.food.nutrients[key] !== undefined;
  }
}

/** Returns the lines that make the total of `key` a lower bound. */
export function listLinesLackingNutrient(lines: readonly FoodLine[], key: NutrientKey): FoodLine[] {
  return lines.filter((line) => !isContributionKnown(line, key));
}

/**
 * Returns the food for one serving. It has no weight, because cooking changes that of the
 * ingredients. A partial sum goes into `nutrientLowerBounds`, never into `nutrients`.
 */
export function createRecipeFood({ name, servings, lines }: RecipeData): FoodData {
  const nutrients: NutrientSet = {};
  const nutrientLowerBounds: NutrientSet = {};
  const entries = listLineEntries(lines);
  for (const key of NUTRIENT_KEYS) {
    const { amount } = sumNutrient(entries, key);
    if (amount === null) continue;
    if (listLinesLackingNutrient(lines, key).length === 0) nutrients[key] = amount / servings;
    else if (amount > 0) nutrientLowerBounds[key] = amount / servings;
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

export function createServingEntry(recipe: Recipe): FoodEntryContent {
  const food = { id: recipe.id, ...createRecipeFood(recipe) };
  return { kind: 'food', food, amount: { quantity: 1, unit: SINGLE_SERVING } };
}

/** Returns one serving of unsaved `lines`, for showing their totals. */
export function createPreviewEntry(lines: FoodLine[], servingCount = 1): FoodEntryContent {
  return createServingEntry({ id: '', name: '', servings: servingCount, lines });
}
