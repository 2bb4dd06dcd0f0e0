import { groupByDay, listDays, type Day, type DayRange } from '../days';
import { getBaseTarget, type Goal } from './goals';
import type { EntryContent, LogEntry } from './logEntry';
import { calculateProgress, getDayStatus, type DayStatus } from './progress';
import { sumNutrient, type NutrientTotal } from './totals';

/** A day's cholesterol against the goal in force on that day. */
export interface DayProgress {
  day: Day;
  total: NutrientTotal;
  goalMg: number;
  status: DayStatus;
  /** From 0 to 1. */
  fill: number;
}

export function calculateDayProgress(
  day: Day,
  dayEntries: readonly EntryContent[],
  goals: readonly Goal[],
): DayProgress {
  const total = sumNutrient(dayEntries, 'cholesterolMg');
  const goalMg = getBaseTarget(goals, 'cholesterolMg', day);
  const { fill } = calculateProgress(total.amount ?? 0, goalMg);
  return { day, total, goalMg, status: getDayStatus(total, goalMg), fill };
}

/** Returns one item for every day of `range`, logged or not. */
export function listDayProgress(
  range: DayRange,
  entries: readonly LogEntry[],
  goals: readonly Goal[],
): DayProgress[] {
  const entriesByDay = groupByDay(entries);
  return listDays(range).map((day) =>
    calculateDayProgress(day, entriesByDay.get(day) ?? [], goals),
  );
}
