import { getLocales } from 'expo-localization';

import type { UnitSystem } from '@/domain/units';

export function getLocaleUnitSystem(): UnitSystem {
  const [{ measurementSystem, regionCode }] = getLocales();
  // Browsers report a region but no measurement system.
  const isUs = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isUs ? 'us' : 'metric';
}
