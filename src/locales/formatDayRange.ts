import type { DayRange } from '@/domain/days';

import { formatDay } from './formatDay';
import { i18n } from './i18n';

/** Returns `3 Jan 2027 to 9 Jan 2027`, or one date for a single day. */
export function formatDayRange({ start, end }: DayRange): string {
  if (start === end) return formatDay(start);
  return i18n.t('dateRange.span', { start: formatDay(start), end: formatDay(end) });
}
