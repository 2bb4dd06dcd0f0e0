import { z } from 'zod';

import { daySchema, timestampSchema, type Day } from '../days';
import type { Identified } from '../records/identified';
import type { NumberRange } from '../text/fieldSchemas';
import { POUNDS_PER_KILOGRAM, type UnitSystem } from '../units';
import { sortChronologically } from './chronology';

export const WEIGHT_UNITS = ['lb', 'kg'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const WEIGHT_RANGE_KG: NumberRange = { min: 20, max: 500 };

export const weightEntrySchema = z.object({
  date: daySchema,
  kg: z.number().positive(),
  /** Orders weigh-ins that share a date. */
  createdAt: timestampSchema,
});

export type WeightEntryData = z.infer<typeof weightEntrySchema>;
export type WeightEntry = Identified<WeightEntryData>;

export function getWeightUnit(unitSystem: UnitSystem): WeightUnit {
  return unitSystem === 'us' ? 'lb' : 'kg';
}

export function convertWeightToKg(value: number, unit: WeightUnit): number {
  return unit === 'lb' ? value / POUNDS_PER_KILOGRAM : value;
}

export function convertWeightFromKg(kg: number, unit: WeightUnit): number {
  return unit === 'lb' ? kg * POUNDS_PER_KILOGRAM : kg;
}

/** Returns the last weigh-in on or before `day`. The first weigh-in also covers all earlier days. */
export function findWeightOnDay<Entry extends WeightEntryData>(
  entries: readonly Entry[],
  day: Day,
): Entry | null {
  const history = sortChronologically(entries);
  return history.findLast(({ date }) => date <= day) ?? history[0] ?? null;
}

/** Returns the accepted range in `unit`, rounded inwards to whole numbers. */
export function getWeightRange(unit: WeightUnit): NumberRange {
  return {
    min: Math.ceil(convertWeightFromKg(WEIGHT_RANGE_KG.min, unit)),
    max: Math.floor(convertWeightFromKg(WEIGHT_RANGE_KG.max, unit)),
  };
}
