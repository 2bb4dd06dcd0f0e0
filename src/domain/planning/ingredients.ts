import { getBaseQuantity, type FoodAmount } from '../food/amounts';
import type { FoodCategory } from '../food/categories';
import type { FoodLine } from '../recipes/foodLine';
import type { Recipe } from '../recipes/recipe';

interface FoodIngredient extends FoodAmount {
  kind: 'food';
  /** The recipe that lists the ingredient; null for a food that was planned directly. */
  recipeName: string | null;
  /** Whether `food` is a recipe that no longer exists, so that its ingredients are unknown. */
  isDeletedRecipe: boolean;
}

/** A recipe line as typed, because its food or amount is unknown. */
interface TextIngredient {
  kind: 'text';
  recipeName: string;
  text: string;
  category: FoodCategory;
  /** The factor by which the plan scales any amount in `text`. */
  multiplier: number;
}

export type Ingredient = FoodIngredient | TextIngredient;

interface ExpansionContext {
  recipes: readonly Recipe[];
  /** The recipes being expanded, outermost first. */
  ancestors: readonly Recipe[];
  multiplier: number;
}

function expandLine(line: FoodLine, recipeName: string, context: ExpansionContext): Ingredient[] {
  if (line.status === 'heading') return [];
  // An inexact match may be a different product from the one to buy, so it stays as text.
  if (line.status === 'weighed' && !line.doubts.includes('food')) return expandFood(line, context);

  const category = line.status === 'unmatched' ? 'other' : line.food.category;
  return [{ kind: 'text', recipeName, text: line.text, category, multiplier: context.multiplier }];
}

function expandFood({ food, amount }: FoodAmount, context: ExpansionContext): Ingredient[] {
  const { recipes, ancestors, multiplier } = context;
  const scaledAmount = { ...amount, quantity: amount.quantity * multiplier };
  const recipe = recipes.find(({ id }) => id === food.id);

  // A recipe that contains itself is listed as a food, which ends the recursion.
  if (!recipe || ancestors.includes(recipe)) {
    const recipeName = ancestors.at(-1)?.name ?? null;
    const isDeletedRecipe = !recipe && food.source === 'recipe';
    return [{ kind: 'food', food, amount: scaledAmount, recipeName, isDeletedRecipe }];
  }

  const lineContext = {
    recipes,
    ancestors: [...ancestors, recipe],
    multiplier: getBaseQuantity(scaledAmount) / recipe.servings,
  };
  return recipe.lines.flatMap((line) => expandLine(line, recipe.name, lineContext));
}

/** Replaces each recipe in `plannedFoods`, recursively, with its lines scaled to the servings. */
export function listIngredients(
  plannedFoods: readonly FoodAmount[],
  recipes: readonly Recipe[],
): Ingredient[] {
  return plannedFoods.flatMap((plannedFood) =>
    expandFood(plannedFood, { recipes, ancestors: [], multiplier: 1 }),
  );
}
