import { useEffect, type ReactNode } from 'react';

import { useWaitForCatalog } from '@/hooks/useCatalog';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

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
