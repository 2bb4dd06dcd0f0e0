import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import type { Day } from '@/domain/days';

dayjs.extend(utc);
dayjs.extend(timezone);

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function getDayInTimeZone(instant: Date, timeZone: string): Day {
  return dayjs(instant).tz(timeZone).format('YYYY-MM-DD');
}
