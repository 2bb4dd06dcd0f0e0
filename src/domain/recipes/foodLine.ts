import { z } from 'zod';

import { amountSchema, getBaseQuantity, type FoodAmount } from '../food/amounts';
import { foodSchema } from '../food/food';

export const MAX_LINE_LENGTH = 300;

/** What the user should verify: an inexact match of the food, or an assumed amount. */
const doubtSchema = z.enum(['food', 'amount']);

const lineTextSchema = z.object({ text: z.string() });

/** A typed line and what it was read as. `food` is a copy, so later edits do not change it. */
export const foodLineSchema = z.discriminatedUnion('status', [
  lineTextSchema.extend({ status: z.literal('heading') }),
  lineTextSchema.extend({ status: z.literal('unmatched') }),
  lineTextSchema.extend({
    status: z.literal('unweighed'),
    food: foodSchema,
    /** Whether the amount is too small to change a total, as with pepper to taste. */
    isTrace: z.boolean().optional(),
  }),
  lineTextSchema.extend({
    status: z.literal('weighed'),
    food: foodSchema,
    amount: amountSchema,
    doubts: z.array(doubtSchema),
  }),
]);

/** The user's own reading of a food name. The record id is that name, normalized. */
export const lineCorrectionSchema = z.object({
  food: foodSchema,
  /** The amount of `food` in one of each typed unit, such as `bowl`. */
  unitAmounts: z.array(z.object({ unitName: z.string(), amount: amountSchema })),
});

export type Doubt = z.infer<typeof doubtSchema>;
export type FoodLine = z.infer<typeof foodLineSchema>;
export type WeighedLine = Extract<FoodLine, { status: 'weighed' }>;
export type FoodEntryContent = FoodAmount & { kind: 'food' };
export type LineCorrection = z.infer<typeof lineCorrectionSchema>;

export function isWeighedLine(line: FoodLine): line is WeighedLine {
  return line.status === 'weighed';
}

/** Whether `line` names a food that no total includes. */
export function isUnresolvedLine({ status }: FoodLine): boolean {
  return status === 'unmatched' || status === 'unweighed';
}

/** Returns the weighed lines as the content of log entries. */
export function listLineEntries(lines: readonly FoodLine[]): FoodEntryContent[] {
  return lines.filter(isWeighedLine).map(({ food, amount }) => ({ kind: 'food', food, amount }));
}

/** Returns null unless the line is weighed and its food is measured by mass. */
export function getLineGrams(line: FoodLine): number | null {
  return isWeighedLine(line) && line.food.basis === '100g' ? getBaseQuantity(line.amount) : null;
}
