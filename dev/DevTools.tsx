import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

import { DemoDiaryBar } from './demo/DemoDiaryBar';
import { DemoDiaryShortcut } from './demo/DemoDiaryShortcut';

export function DevTools(): ReactNode {
  const { database, session } = useServices();
  const isOnboarded = useSettings((settings) => settings.isOnboarded);
  useEffect(() => {
    globalThis.lipidaryDatabase = database;
    globalThis.lipidarySession = session;
  }, [database, session]);
  return isOnboarded ? <DemoDiaryShortcut /> : <DemoDiaryBar />;
}
