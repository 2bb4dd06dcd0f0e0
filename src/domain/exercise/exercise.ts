import { z } from 'zod';

import type { Identified } from '../records/identified';
import type { NumberRange } from '../text/fieldSchemas';

/** The span of the Compendium's values. */
export const MET_RANGE: NumberRange = { min: 1, max: 23 };
export const MINUTES_RANGE: NumberRange = { min: 1, max: 1440, isInteger: true };
export const DEFAULT_MINUTES = 30;

export const exerciseSchema = z.object({ name: z.string().min(1), met: z.number().positive() });

/** A custom exercise, or a bundled one whose id is `compendium:<code>`. */
export type Exercise = Identified<z.infer<typeof exerciseSchema>>;

/** `met` is in kcal/kg/h, where rest is 1, so the result includes resting energy. */
export function calculateExerciseKcal(met: number, weightKg: number, minutes: number): number {
  return (met * weightKg * minutes) / 60;
}
