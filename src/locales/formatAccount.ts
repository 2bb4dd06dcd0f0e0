import dayjs from 'dayjs';

import { getLocalDay, type Day } from '@/domain/days';

import { formatDay, formatRelativeDay } from './formatDay';
import { i18n } from './i18n';

export function formatPremiumDate(premiumUntil: string): string {
  return formatDay(getLocalDay(new Date(premiumUntil)));
}

/** Returns `Active until 3 May 2027` or `Ended on 3 May 2026`. */
export function formatPremiumStatus(premiumUntil: string, isPremium: boolean): string {
  const date = formatPremiumDate(premiumUntil);
  return i18n.t(isPremium ? 'premium.activeUntil' : 'premium.endedOn', { date });
}

/** Returns `Last synced: Today, 14:05`. */
export function formatLastSync(lastSyncedAt: string | null, today: Day): string {
  if (lastSyncedAt === null) return i18n.t('sync.neverSynced');
  return i18n.t('sync.lastSynced', {
    day: formatRelativeDay(getLocalDay(new Date(lastSyncedAt)), today),
    time: dayjs(lastSyncedAt).format(i18n.t('sync.timeFormat')),
  });
}
