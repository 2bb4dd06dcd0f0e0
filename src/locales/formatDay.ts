import dayjs from 'dayjs';

import { countDaysBetween, type Day } from '@/domain/days';

import type { common } from './en/common';
import { i18n } from './i18n';

type DayFormat = keyof typeof common.days.formats;

export function formatDay(day: Day, format: DayFormat = 'medium'): string {
  return dayjs(day).format(i18n.t(`common.days.formats.${format}`));
}

/** Returns `Today`, `Yesterday`, `Tomorrow` or the date, with its year if that is not `today`'s. */
export function formatRelativeDay(day: Day, today: Day): string {
  const offset = countDaysBetween(today, day);
  if (offset === 0) return i18n.t('common.days.today');
  if (offset === -1) return i18n.t('common.days.yesterday');
  if (offset === 1) return i18n.t('common.days.tomorrow');
  return formatDay(day, dayjs(day).isSame(today, 'year') ? 'weekday' : 'medium');
}
