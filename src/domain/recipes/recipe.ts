import { z } from 'zod';

import type { Identified } from '../records/identified';
import type { NumberRange } from '../text/fieldSchemas';
import { foodLineSchema } from './foodLine';

export const SERVING_COUNT_RANGE: NumberRange = { min: 1, max: 99, isInteger: true };

/** Keeps a recipe, with its copies of foods, below the size limit of a synced record. */
export const MAX_RECIPE_LINE_COUNT = 80;

/** The recipe's loggable food is the `foods` record with the same id. */
export const recipeSchema = z.object({
  name: z.string().min(1),
  servings: z.number().int().positive(),
  lines: z.array(foodLineSchema),
});

export type RecipeData = z.infer<typeof recipeSchema>;
export type Recipe = Identified<RecipeData>;
