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

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      unitSystem: getLocaleUnitSystem(),
      appearance: 'dark',
      isOnboarded: false,
      isHealthImportEnabled: false,
    }),
    { name: 'settings', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

export function useUnitSystem(): UnitSystem {
  return useSettings((settings) => settings.unitSystem);
}
