import { SHOPPING_RANGE_ID } from '@/domain/planning/shoppingItem';
import { createRecipeFood } from '@/domain/recipes/recipeFood';

import { createFoodEntry, EGG } from './foods';

/** Returns plan item data for `quantity` large eggs, each of 50 g and 186 mg of cholesterol. */
export function createEggItem(quantity, overrides = {}) {
  return createFoodEntry({ food: EGG, amount: { quantity, unit: EGG.portions[0] }, ...overrides });
}

/** Returns the food and amount for `quantity` servings of `recipe`, which must have an id. */
export function createServings(recipe, quantity) {
  const food = { ...createRecipeFood(recipe), id: recipe.id };
  return { food, amount: { quantity, unit: food.portions[0] } };
}

/** Returns the changes that store `items` under the ids `item-0`, `item-1` and so on. */
export function createPlanRecords(items) {
  return items.map((data, index) => ({ table: 'planItems', id: `item-${index}`, data }));
}

export function createShoppingRangeRecord(start, end = start) {
  return { table: 'shoppingRanges', id: SHOPPING_RANGE_ID, data: { start, end } };
}

/** Commits `write(transaction, input)` and returns the changes that undo it. */
export function commitWrite(database, write, input) {
  return database.runTransaction((transaction) => write(transaction, input));
}
