import { z } from 'zod';

import { daySchema, timestampSchema } from '../days';
import { amountSchema } from '../food/amounts';
import { foodSchema } from '../food/food';
import type { Identified } from '../records/identified';
import type { NumberRange } from '../text/fieldSchemas';
import { mealSchema } from './meals';

export const QUICK_CHOLESTEROL_RANGE: NumberRange = { min: 0, max: 5000 };

const entryBaseSchema = z.object({
  date: daySchema,
  meal: mealSchema,
  createdAt: timestampSchema,
});

export const foodEntrySchema = entryBaseSchema.extend({
  kind: z.literal('food'),
  /** A copy taken when the food was logged, so later edits to the food do not change history. */
  food: foodSchema,
  amount: amountSchema,
});

const quickEntrySchema = entryBaseSchema.extend({
  kind: z.literal('quick'),
  quickCholesterolMg: z.number().nonnegative(),
  label: z.string().nullable(),
});

export const logEntrySchema = z.discriminatedUnion('kind', [foodEntrySchema, quickEntrySchema]);

export type LogEntryData = z.infer<typeof logEntrySchema>;
export type FoodEntry = Identified<z.infer<typeof foodEntrySchema>>;
export type QuickEntry = Identified<z.infer<typeof quickEntrySchema>>;
export type LogEntry = FoodEntry | QuickEntry;

/** What was eaten, without the day and meal that it is logged under. */
export type EntryContent =
  | Pick<FoodEntry, 'kind' | 'food' | 'amount'>
  | Pick<QuickEntry, 'kind' | 'quickCholesterolMg' | 'label'>;
