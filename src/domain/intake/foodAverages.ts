import { groupByDay } from '../days';
import type { LogEntry } from '../diary/logEntry';
import { averageDailyTotals, sumNutrient, type DailyAverage } from '../diary/totals';
import type { NutrientKey } from '../nutrients';

export interface FoodAverages {
  /** The days with at least one food. A day with only quick entries does not count. */
  loggedDayCount: number;
  byNutrient: Partial<Record<NutrientKey, DailyAverage>>;
}

export function averageFoodNutrients(
  entries: readonly LogEntry[],
  keys: readonly NutrientKey[],
): FoodAverages {
  const loggedDays = [...groupByDay(entries.filter(({ kind }) => kind === 'food')).values()];
  const averages = keys.map((key) => [
    key,
    averageDailyTotals(loggedDays.map((dayEntries) => sumNutrient(dayEntries, key))),
  ]);
  return { loggedDayCount: loggedDays.length, byNutrient: Object.fromEntries(averages) };
}
