import { getCalendars, getLocales } from 'expo-localization';

import type { UnitSystem } from '@/domain/units';

export function getLocaleUnitSystem(): UnitSystem {
  const [{ measurementSystem, regionCode }] = getLocales();
  // Browsers report a region but no measurement system.
  const isUs = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isUs ? 'us' : 'metric';
}

/** Returns 0 if the locale's week starts on Sunday, 1 for Monday, and so on. */
export function getLocaleFirstWeekday(): number {
  const [{ firstWeekday }] = getCalendars();
  return firstWeekday ? firstWeekday - 1 : 1;
}
