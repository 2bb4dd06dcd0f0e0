import { groupByDay, type Day } from '../days';
import { getNutrientFactor } from '../food/amounts';
import type { NutrientKey } from '../nutrients';
import type { EntryContent } from './logEntry';

/** A sum of one nutrient. With `unknownCount > 0`, `amount` is a lower bound. */
export interface NutrientTotal {
  /** null when no entry gives the nutrient or a lower bound for it. */
  amount: number | null;
  knownCount: number;
  /** Foods that lack the nutrient. Quick entries are not foods and are not counted. */
  unknownCount: number;
}

export interface DailyTotal extends NutrientTotal {
  date: Day;
}

/** A mean per day. `knownCount` and `unknownCount` are summed over the logged days. */
export interface DailyAverage extends NutrientTotal {
  /** The denominator: logged days with at least one known figure. */
  dayCount: number;
}

type DatedEntry = EntryContent & { date: Day };

export function isLowerBound({ amount, unknownCount }: NutrientTotal): boolean {
  return amount !== null && unknownCount > 0;
}

export function sumNutrient(entries: readonly EntryContent[], key: NutrientKey): NutrientTotal {
  let sum = 0;
  let knownCount = 0;
  let unknownCount = 0;
  for (const entry of entries) {
    const amount = getEntryNutrient(entry, key);
    if (amount !== undefined) {
      sum += amount;
      knownCount += 1;
    } else if (entry.kind === 'food') {
      const lowerBound = entry.food.nutrientLowerBounds?.[key] ?? 0;
      sum += lowerBound * getNutrientFactor(entry.food.basis, entry.amount);
      unknownCount += 1;
    }
  }
  return { amount: knownCount > 0 || sum > 0 ? sum : null, knownCount, unknownCount };
}

function getEntryNutrient(entry: EntryContent, key: NutrientKey): number | undefined {
  if (entry.kind === 'quick') return key === 'cholesterolMg' ? entry.quickCholesterolMg : undefined;
  const amount = entry.food.nutrients[key];
  return amount === undefined
    ? undefined
    : amount * getNutrientFactor(entry.food.basis, entry.amount);
}

/** Returns one total per logged day, in date order. Unlogged days are omitted. */
export function sumNutrientByDay(entries: readonly DatedEntry[], key: NutrientKey): DailyTotal[] {
  return [...groupByDay(entries)]
    .map(([date, dayEntries]) => ({ date, ...sumNutrient(dayEntries, key) }))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
}

/** Averages one total per logged day. An `amount` of 0 counts; null is excluded. */
export function averageDailyTotals(totals: readonly NutrientTotal[]): DailyAverage {
  const sumField = (field: keyof NutrientTotal): number =>
    totals.reduce((sum, total) => sum + (total[field] ?? 0), 0);
  const dayCount = totals.filter(({ amount }) => amount !== null).length;
  return {
    amount: dayCount > 0 ? sumField('amount') / dayCount : null,
    knownCount: sumField('knownCount'),
    unknownCount: sumField('unknownCount'),
    dayCount,
  };
}

/** Averages over the logged days up to `today`. */
export function averageNutrient(
  entries: readonly DatedEntry[],
  key: NutrientKey,
  today: Day,
): DailyAverage {
  const pastEntries = entries.filter((entry) => entry.date <= today);
  return averageDailyTotals(sumNutrientByDay(pastEntries, key));
}
