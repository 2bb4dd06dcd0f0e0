import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLoggableRange,
  shiftRange,
  type Day,
  type DayRange,
} from '../days';
import type { NewPlanItem, PlanItem } from './planItem';

const TARGET_COUNTS = { day: 14, week: 5 };

export type CopyScope = keyof typeof TARGET_COUNTS;

/** Every target has the same length as `source`. */
export interface PlanCopy {
  source: DayRange;
  targets: readonly DayRange[];
}

/** Returns a copy of `sourceItems` for each target. An item keeps its meal and its day offset. */
export function createItemCopies(
  sourceItems: readonly PlanItem[],
  { source, targets }: PlanCopy,
): NewPlanItem[] {
  return targets.flatMap((target) => {
    const dayOffset = countDaysBetween(source.start, target.start);
    return sourceItems.map(({ id, createdAt, ...item }) => ({
      ...item,
      date: addDays(item.date, dayOffset),
    }));
  });
}

/**
 * Returns the days or weeks that `source` can be copied to. They start one week before `source`, or
 * with the one that contains `today` if that is later.
 */
export function listCopyTargets(scope: CopyScope, source: DayRange, today: Day): DayRange[] {
  const stepDays = scope === 'week' ? DAYS_PER_WEEK : 1;
  const todayOffset = Math.floor(countDaysBetween(source.start, today) / stepDays) * stepDays;
  const firstOffset = Math.max(todayOffset, -DAYS_PER_WEEK);
  return Array.from({ length: TARGET_COUNTS[scope] }, (_, index) => firstOffset + index * stepDays)
    .filter((dayOffset) => dayOffset !== 0)
    .map((dayOffset) => shiftRange(source, dayOffset))
    .filter((target) => target.end <= getLoggableRange(today).end);
}
