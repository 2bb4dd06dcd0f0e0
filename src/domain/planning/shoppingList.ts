import { getBaseQuantity, type FoodAmount } from '../food/amounts';
import { FOOD_CATEGORIES } from '../food/categories';
import type { Recipe } from '../recipes/recipe';
import { calculateDifference } from '../text/floatingPoint';
import { listIngredients, type Ingredient } from './ingredients';
import { sumAmountsByUnit } from './shoppingAmounts';
import { getFoodItemId, getTextItemId, type ShoppingItem } from './shoppingItem';

const SECTION_ORDER = ['own', ...FOOD_CATEGORIES] as const;

export type ShoppingRow = ShoppingItem & {
  isChecked: boolean;
  /** Whether the plan now needs more than it did when the item was checked. */
  hasIncreased: boolean;
};

interface ShoppingSection {
  key: ShoppingItem['section'];
  rows: ShoppingRow[];
}

interface ShoppingRecords {
  plannedFoods: readonly FoodAmount[];
  recipes: readonly Recipe[];
  ownItems: readonly { id: string; text: string }[];
  checks: readonly { id: string; quantity: number }[];
}

function createIngredientItem(ingredient: Ingredient): ShoppingItem {
  const recipeNames = ingredient.recipeName === null ? [] : [ingredient.recipeName];
  if (ingredient.kind === 'text') {
    const { kind, text, category, multiplier } = ingredient;
    const id = getTextItemId(kind, text);
    return { kind, id, name: text, section: category, quantity: multiplier, recipeNames };
  }
  const { kind, food, amount, isDeletedRecipe } = ingredient;
  return {
    kind,
    id: getFoodItemId(food),
    name: food.name,
    section: food.category,
    quantity: getBaseQuantity(amount),
    recipeNames,
    food,
    amounts: [amount],
    isDeletedRecipe,
  };
}

function createOwnItem({ id, text }: { id: string; text: string }): ShoppingItem {
  return { kind: 'own', id, name: text, section: 'own', quantity: 1, recipeNames: [] };
}

/** Sums two items that have the same id. */
function mergeItems(left: ShoppingItem, right: ShoppingItem): ShoppingItem {
  const totals = {
    quantity: left.quantity + right.quantity,
    recipeNames: [...new Set([...left.recipeNames, ...right.recipeNames])],
  };
  if (left.kind !== 'food' || right.kind !== 'food') return { ...left, ...totals };
  return { ...left, ...totals, amounts: sumAmountsByUnit([...left.amounts, ...right.amounts]) };
}

function sumIngredients(ingredients: readonly Ingredient[]): ShoppingItem[] {
  const itemsById = new Map<string, ShoppingItem>();
  for (const item of ingredients.map(createIngredientItem)) {
    const existingItem = itemsById.get(item.id);
    itemsById.set(item.id, existingItem ? mergeItems(existingItem, item) : item);
  }
  return [...itemsById.values()];
}

/** Returns the user's own items and the plan's summed ingredients, sorted by name. */
export function buildShoppingRows(records: ShoppingRecords): ShoppingRow[] {
  const checkedQuantities = new Map(records.checks.map(({ id, quantity }) => [id, quantity]));
  const items = [
    ...records.ownItems.map(createOwnItem),
    ...sumIngredients(listIngredients(records.plannedFoods, records.recipes)),
  ];
  return items
    .sort((left, right) => left.name.localeCompare(right.name))
    .map((item) => {
      const checkedQuantity = checkedQuantities.get(item.id) ?? item.quantity;
      return {
        ...item,
        isChecked: checkedQuantities.has(item.id),
        hasIncreased: calculateDifference(item.quantity, checkedQuantity) > 0,
      };
    });
}

/** Returns the non-empty sections: the user's own items, then the food categories. */
export function groupBySection(rows: readonly ShoppingRow[]): ShoppingSection[] {
  return SECTION_ORDER.map((key) => ({
    key,
    rows: rows.filter((row) => row.section === key),
  })).filter((section) => section.rows.length > 0);
}
