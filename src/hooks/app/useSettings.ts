import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UnitSystem } from '@/domain/units';
import { getLocaleUnitSystem } from '@/services/deviceLocale';
import { getLocaleFirstWeekday } from '@/services/firstWeekday';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

/** This device's settings. They do not sync. */
export interface Settings {
  unitSystem: UnitSystem;
  appearance: (typeof APPEARANCES)[number];
  isOnboarded: boolean;
  isHealthImportEnabled: boolean;
  /** A cache of the locale's first weekday: 0 for Sunday, 1 for Monday, and so on. */
  firstWeekday: number;
}

const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  appearance: 'dark',
  isOnboarded: false,
  isHealthImportEnabled: false,
  firstWeekday: 1,
};

function readFirstWeekday(): number {
  try {
    return getLocaleFirstWeekday();
  } catch {
    return DEFAULT_SETTINGS.firstWeekday;
  }
}

/** Reads the locale only for a value that is not stored, because initialising `Intl` slows launch. */
function completeSettings(stored: Partial<Settings> = {}): Settings {
  const { unitSystem = getLocaleUnitSystem(), firstWeekday = readFirstWeekday() } = stored;
  return { ...DEFAULT_SETTINGS, ...stored, unitSystem, firstWeekday };
}

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => completeSettings(stored as Partial<Settings> | undefined),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

export function useUnitSystem(): UnitSystem {
  return useSettings((settings) => settings.unitSystem);
}

/** Applies a change of the device's locale since the previous launch. */
export function useFirstWeekdayRefresh(): void {
  useEffect(() => updateSettings({ firstWeekday: readFirstWeekday() }), []);
}
