import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSettings } from '@/hooks/app/useSettings';
import { useWaitForCatalog } from '@/hooks/foods/useCatalog';

import { DemoDiaryBar } from './demo/DemoDiaryBar';
import { DemoDiaryShortcut } from './demo/DemoDiaryShortcut';

export function DevTools(): ReactNode {
  const { database, session } = useServices();
  const isOnboarded = useSettings((settings) => settings.isOnboarded);
  const waitForCatalog = useWaitForCatalog();
  useEffect(() => {
    globalThis.lipidaryDatabase = database;
    globalThis.lipidarySession = session;
    globalThis.lipidaryWaitForCatalog = waitForCatalog;
  }, [database, session, waitForCatalog]);
  return isOnboarded ? <DemoDiaryShortcut /> : <DemoDiaryBar />;
}
