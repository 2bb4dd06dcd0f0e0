import { z } from 'zod';

import { daySchema, timestampSchema, type Day } from '../days';
import type { Identified } from '../records/identified';
import { calculateExerciseKcal, exerciseSchema } from './exercise';

const HEALTH_STORE_NAMES = ['appleHealth', 'healthConnect'] as const;
export type HealthStoreName = (typeof HEALTH_STORE_NAMES)[number];

/** `name`, `met` and `kcal` are copies, so editing an exercise or a weigh-in leaves history alone. */
const manualEntrySchema = exerciseSchema.extend({
  source: z.literal('manual'),
  date: daySchema,
  exerciseId: z.string(),
  minutes: z.number().int().positive(),
  kcal: z.number().nonnegative(),
  createdAt: timestampSchema,
});

/** A day's total. It may cover the same activity as manual entries, so the two are never summed. */
const healthStoreEntrySchema = z.object({
  source: z.literal('healthStore'),
  store: z.enum(HEALTH_STORE_NAMES),
  date: daySchema,
  /** null when the store has no figure. */
  minutes: z.number().int().nonnegative().nullable(),
  /** Active energy only. null when the store has no figure. */
  kcal: z.number().nonnegative().nullable(),
});

export const exerciseEntrySchema = z.discriminatedUnion('source', [
  manualEntrySchema,
  healthStoreEntrySchema,
]);

type ManualExerciseEntry = Identified<z.infer<typeof manualEntrySchema>>;
export type HealthStoreEntry = Identified<z.infer<typeof healthStoreEntrySchema>>;
export type ExerciseEntry = ManualExerciseEntry | HealthStoreEntry;

export function getHealthStoreEntryId(store: HealthStoreName, date: Day): string {
  return `${store}:${date}`;
}

/** Returns the body weight from which `entry.kcal` was calculated. */
export function deriveEntryWeightKg({ kcal, met, minutes }: ManualExerciseEntry): number {
  return kcal / calculateExerciseKcal(met, 1, minutes);
}

export function sumManualEntries(entries: readonly ManualExerciseEntry[]): {
  minutes: number;
  kcal: number;
} {
  return {
    minutes: entries.reduce((sum, { minutes }) => sum + minutes, 0),
    kcal: entries.reduce((sum, { kcal }) => sum + kcal, 0),
  };
}
