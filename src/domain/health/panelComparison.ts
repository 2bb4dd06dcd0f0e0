import {
  addDays,
  DAYS_PER_WEEK,
  getTrailingRange,
  groupByDay,
  isInRange,
  type Day,
  type DayRange,
} from '../days';
import type { LogEntryData } from '../diary/logEntry';
import { averageNutrient, type DailyAverage } from '../diary/totals';
import { isTakenInRange, listMedicineEvents, type Medicine, type MedicineEvent } from './medicine';
import { findWeightOnDay, type WeightEntryData } from './weightEntry';

export const COMPARED_NUTRIENTS = ['cholesterolMg', 'satFatG', 'fiberG'] as const;
export type ComparedNutrient = (typeof COMPARED_NUTRIENTS)[number];

export const DIET_PERIOD_WEEKS = 4;
export const DIET_PERIOD_DAYS = DIET_PERIOD_WEEKS * DAYS_PER_WEEK;

/** An average over fewer days than this is too noisy to show. */
export const MIN_LOGGED_DAYS = 7;

/** What was recorded in the weeks before one panel. */
export interface PanelContext {
  loggedDayCount: number;
  /** null for a nutrient that is known on fewer than `MIN_LOGGED_DAYS` days. */
  averages: Record<ComparedNutrient, DailyAverage | null>;
  /** The last weigh-in of the period or of the panel's own day. */
  weightKg: number | null;
}

export interface ComparedMedicines {
  events: MedicineEvent[];
  unchanged: Medicine[];
}

/** Excludes `panelDate`, since most of that day's food follows the blood draw. */
export function getDietPeriod(panelDate: Day): DayRange {
  return getTrailingRange(addDays(panelDate, -1), DIET_PERIOD_DAYS);
}

export function summarizePanelContext(
  panelDate: Day,
  records: { entries: readonly LogEntryData[]; weighIns: readonly WeightEntryData[] },
  today: Day,
): PanelContext {
  const period = getDietPeriod(panelDate);
  const entries = records.entries.filter(({ date }) => isInRange(date, period) && date <= today);
  const weighIns = records.weighIns.filter(({ date }) => date >= period.start && date <= panelDate);

  function calculateAverage(key: ComparedNutrient): DailyAverage | null {
    const average = averageNutrient(entries, key, today);
    return average.dayCount >= MIN_LOGGED_DAYS ? average : null;
  }

  return {
    loggedDayCount: groupByDay(entries).size,
    averages: {
      cholesterolMg: calculateAverage('cholesterolMg'),
      satFatG: calculateAverage('satFatG'),
      fiberG: calculateAverage('fiberG'),
    },
    weightKg: findWeightOnDay(weighIns, panelDate)?.kg ?? null,
  };
}

/** Includes the weeks before `earlierDate`: a change made then had not yet taken its full effect. */
export function compareMedicines(
  medicines: readonly Medicine[],
  earlierDate: Day,
  laterDate: Day,
): ComparedMedicines {
  const range = { start: getDietPeriod(earlierDate).start, end: laterDate };
  const events = listMedicineEvents(medicines, range);
  const changedIds = new Set(events.map(({ medicine }) => medicine.id));
  return {
    events,
    unchanged: medicines.filter(
      (medicine) => isTakenInRange(medicine, range) && !changedIds.has(medicine.id),
    ),
  };
}
