import { EARLIEST_DAY, getTrailingRange, type Day, type DayRange } from './days';
import { findDayIssue, type FieldIssue } from './text/fieldSchemas';

const PERIOD_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };

/** A preset range of days that ends today. */
export type Period = keyof typeof PERIOD_DAY_COUNTS | 'all';

/** A preset, or custom dates as entered, which may be incomplete or out of order. */
export type RangeSelection = Period | DayRange;

export function getPeriodRange(period: Period, today: Day): DayRange {
  if (period === 'all') return { start: EARLIEST_DAY, end: today };
  return getTrailingRange(today, PERIOD_DAY_COUNTS[period]);
}

export function findRangeIssues(
  { start, end }: DayRange,
  limits: DayRange,
): Partial<Record<keyof DayRange, FieldIssue>> {
  const startIssue = findDayIssue(start, limits);
  return { start: startIssue, end: findDayIssue(end, startIssue ? limits : { ...limits, start }) };
}

/** Returns the selected days, or null if custom dates are invalid. `all` selects `limits`. */
export function resolveRange(
  selection: RangeSelection,
  today: Day,
  limits: DayRange,
): DayRange | null {
  if (selection === 'all') return limits;
  if (typeof selection === 'string') return getPeriodRange(selection, today);
  const issues = findRangeIssues(selection, limits);
  return issues.start || issues.end ? null : selection;
}
