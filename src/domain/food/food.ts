import { z } from 'zod';

import { timestampSchema } from '../days';
import { nutrientSetSchema } from '../nutrients';
import { FOOD_CATEGORIES } from './categories';

export const MAX_FOOD_NAME_LENGTH = 200;

export const portionSchema = z.object({
  /** The name of one unit, without a count: `large`, `cup, chopped`, `capsule`. */
  name: z.string().min(1),
  /** The size of one unit in the food's base unit: grams, millilitres or servings. */
  size: z.number().positive(),
  /** The count in the usual amount when it is not 1: 2 for a label serving of "2 tbsp". */
  defaultQuantity: z.number().positive().optional(),
});

const foodDataSchema = z.object({
  source: z.enum(['bundled', 'custom', 'recipe', 'scanned', 'imported']),
  name: z.string().min(1),
  /** The brand or restaurant chain; null for a generic food. */
  brand: z.string().nullable(),
  category: z.enum(FOOD_CATEGORIES),
  /** A GTIN padded to 14 digits. */
  barcode: z.string().nullable(),
  /** The amount that `nutrients` describes. `serving` is for foods of unknown weight and volume. */
  basis: z.enum(['100g', '100ml', 'serving']),
  nutrients: nutrientSetSchema,
  /** For nutrients absent from `nutrients`: a recipe's sum over the ingredients that give them. */
  nutrientLowerBounds: nutrientSetSchema.optional(),
  /** Household portions, the usual one first. */
  portions: z.array(portionSchema),
});

/** A catalogue food's id is `<source>:<source key>`; a user's food has its record id. */
export const foodSchema = foodDataSchema.extend({ id: z.string().min(1) });

/** A record of the `foods` table. */
export const ownFoodSchema = foodDataSchema.extend({
  /** The Custom Food Form's fields as typed, so that it reopens without conversion artifacts. */
  labelText: z.record(z.string(), z.string()).optional(),
});

/** The record id is the food id. `food` is the fallback if the catalogue drops that id. */
export const favoriteSchema = z.object({ food: foodSchema, addedAt: timestampSchema });

export type Portion = z.infer<typeof portionSchema>;
export type FoodData = z.infer<typeof foodDataSchema>;
export type Food = z.infer<typeof foodSchema>;
export type OwnFood = Food & z.infer<typeof ownFoodSchema>;
export type FoodBasis = Food['basis'];
