import { addDays, DAYS_PER_WEEK, isInRange, type Day, type DayRange } from '@/domain/days';
import type { MealSlot } from '@/domain/planning/planItem';

import { formatDay } from './formatDay';
import { i18n } from './i18n';

/** Returns `Dinner, Mon 4 Jan`. */
export function formatMealSlot({ date, meal }: MealSlot): string {
  return i18n.t('planner.meal.slot', {
    meal: i18n.t(`common.meals.${meal}`),
    day: formatDay(date, 'weekday'),
  });
}

/** Returns `4 Jan – 10 Jan`, with the year if the week does not end in the year of `today`. */
export function formatWeek({ start, end }: DayRange, today: Day): string {
  const isCurrentYear = end.slice(0, 4) === today.slice(0, 4);
  return i18n.t('planner.week.span', {
    start: formatDay(start, 'short'),
    end: formatDay(end, isCurrentYear ? 'short' : 'medium'),
  });
}

/** Returns `Last week`, `This week` or `Next week`, or null for any other week. */
export function getRelativeWeekName(week: DayRange, today: Day): string | null {
  if (isInRange(today, week)) return i18n.t('planner.week.current');
  if (isInRange(addDays(today, DAYS_PER_WEEK), week)) return i18n.t('planner.week.next');
  if (isInRange(addDays(today, -DAYS_PER_WEEK), week)) return i18n.t('planner.week.last');
  return null;
}

export function formatPlanItemCount(count: number): string {
  return count === 0 ? i18n.t('planner.nothingPlanned') : i18n.t('planner.itemCount', { count });
}
