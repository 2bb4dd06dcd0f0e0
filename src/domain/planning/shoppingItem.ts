import { z } from 'zod';

import { countDays, daySchema, type DayRange } from '../days';
import type { Amount } from '../food/amounts';
import type { FoodCategory } from '../food/categories';
import type { Food } from '../food/food';

// The items that come from the plan are derived on every read. Only the date range, the check marks
// and the user's own items are stored, each under a natural id, so devices merge them independently.

export const SHOPPING_RANGE_ID = 'current';
export const MAX_SHOPPING_DAY_COUNT = 31;
export const MAX_OWN_ITEM_LENGTH = 100;

/** The days of the plan that the list covers. Its only record has the id `SHOPPING_RANGE_ID`. */
export const shoppingRangeSchema = z.object({ start: daySchema, end: daySchema });

/** An item that the user typed. The record id comes from `getTextItemId`. */
export const ownShoppingItemSchema = z.object({ text: z.string().min(1) });

/** The record id is the checked item's id, and `quantity` is its quantity when it was checked. */
export const shoppingCheckSchema = z.object({ quantity: z.number() });

interface ItemBase {
  id: string;
  name: string;
  section: FoodCategory | 'own';
  /** The total in a food's base unit, the multiplier of a recipe line, or 1 for an own item. */
  quantity: number;
  recipeNames: string[];
}

export interface FoodShoppingItem extends ItemBase {
  kind: 'food';
  food: Food;
  /** One sum per unit in which the food was planned. */
  amounts: Amount[];
  isDeletedRecipe: boolean;
}

interface TextShoppingItem extends ItemBase {
  kind: 'text' | 'own';
}

export type ShoppingItem = FoodShoppingItem | TextShoppingItem;

/** Includes the basis, because copies of an edited food may be measured in incompatible units. */
export function getFoodItemId({ id, basis }: Food): string {
  return `food:${basis}:${id}`;
}

/** Texts that differ only in case or whitespace have the same id. */
export function getTextItemId(kind: TextShoppingItem['kind'], text: string): string {
  return `${kind}:${text.trim().replace(/\s+/g, ' ').toLowerCase()}`;
}

export function isShoppingRangeTooLong(range: DayRange): boolean {
  return countDays(range) > MAX_SHOPPING_DAY_COUNT;
}
