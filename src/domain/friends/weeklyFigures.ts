import { z } from 'zod';

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getTrailingRange,
  isInRange,
  type Day,
  type DayRange,
} from '../days';
import type { LogEntryData } from '../diary/logEntry';
import { averageNutrient } from '../diary/totals';
import { sortChronologically } from '../health/chronology';
import type { WeightEntryData } from '../health/weightEntry';

/** Everything that a friend can see. */
export const weeklyFiguresSchema = z.object({
  /** Mean mg over `dayCount` logged days. `amount` is null for a week without a known figure. */
  cholesterol: z.object({
    amount: z.number().nullable(),
    dayCount: z.number().int(),
    /** Whether `amount` is a lower bound because some foods lack the figure. */
    isPartial: z.boolean(),
  }),
  /** null without weigh-ins on two days. `dayCount` is the interval between the two. */
  weightChange: z.object({ kg: z.number(), dayCount: z.number().int() }).nullable(),
});

export type WeeklyFigures = z.infer<typeof weeklyFiguresSchema>;

interface WeeklyRecords {
  entries: readonly LogEntryData[];
  /** Entries of the week that failed to parse. They make the average a lower bound. */
  unreadableEntryCount: number;
  weighIns: readonly WeightEntryData[];
}

export function getSharedWeek(today: Day): DayRange {
  return getTrailingRange(today, DAYS_PER_WEEK);
}

/** Includes the previous week, so that someone who weighs in weekly has a baseline. */
export function getWeighInRange(today: Day): DayRange {
  return getTrailingRange(today, 2 * DAYS_PER_WEEK);
}

/** `today` is the current date in the sharer's time zone. */
export function calculateWeeklyFigures(records: WeeklyRecords, today: Day): WeeklyFigures {
  const week = getSharedWeek(today);
  const entries = records.entries.filter((entry) => isInRange(entry.date, week));
  const { amount, dayCount, unknownCount } = averageNutrient(entries, 'cholesterolMg', today);
  const isPartial = unknownCount + records.unreadableEntryCount > 0;
  return {
    // A malformed entry can overflow to Infinity, which JSON cannot represent.
    cholesterol: Number.isFinite(amount)
      ? { amount, dayCount, isPartial }
      : { amount: null, dayCount: 0, isPartial },
    weightChange: calculateWeightChange(records.weighIns, today),
  };
}

/** Compares the week's last weigh-in with the previous week's last, or else the week's first. */
function calculateWeightChange(
  weighIns: readonly WeightEntryData[],
  today: Day,
): WeeklyFigures['weightChange'] {
  const week = getSharedWeek(today);
  const sorted = sortChronologically(
    weighIns.filter(({ date }) => isInRange(date, getWeighInRange(today))),
  );
  const previousWeek = sorted.filter(({ date }) => date < week.start);
  const currentWeek = sorted.filter(({ date }) => date >= week.start);

  const baseline = previousWeek.at(-1) ?? currentWeek[0];
  const latest = currentWeek.at(-1);
  if (!baseline || !latest || baseline.date === latest.date) return null;
  return { kg: latest.kg - baseline.kg, dayCount: countDaysBetween(baseline.date, latest.date) };
}
