import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UnitSystem } from '@/domain/units';
import { getLocaleUnitSystem } from '@/services/deviceLocale';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

/** This device's settings. They do not sync. */
export interface Settings {
  unitSystem: UnitSystem;
  appearance: (typeof APPEARANCES)[number];
  isOnboarded: boolean;
  isHealthImportEnabled: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  appearance: 'dark',
  isOnboarded: false,
  isHealthImportEnabled: false,
};

/** Reads the locale only if no unit system is stored, because initialising `Intl` slows launch. */
function completeSettings(stored: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...stored, unitSystem: stored.unitSystem ?? getLocaleUnitSystem() };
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
