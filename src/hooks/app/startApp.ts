import { useCallback, useEffect, useState } from 'react';

import { loadBundledTables } from '@/db/bundledTables';
import { NewerDatabaseError } from '@/db/migrations';
import type { Services } from '@/services/services';
import { loadFonts } from '@/theme/fonts';
import { openSession } from '@/workflows/account/session';
import { createSyncEngine } from '@/workflows/sync/syncEngine';

import { loadFirstWeekday } from '../diary/useDays';
import type { OpenServices } from './useServices';
import { useSettings } from './useSettings';

export type StartupProblem = 'otherTab' | 'newerDatabase' | 'failed';

type StartupState =
  | { status: 'loadingSettings' | 'opening' | StartupProblem }
  | { status: 'ready'; services: OpenServices };

async function openServices(services: Services, onBlocked: () => void): Promise<StartupState> {
  try {
    const database = await services.openDatabase(onBlocked);
    await loadBundledTables(database);
    const session = await openSession(database, services);
    const sync = createSyncEngine(database, session);
    return { status: 'ready', services: { ...services, database, session, sync } };
  } catch (error) {
    return { status: error instanceof NewerDatabaseError ? 'newerDatabase' : 'failed' };
  }
}

/** Opens the database, and loads fonts and settings. The catalogue loads later, in the background. */
export function useStartup(services: Services): [state: StartupState, retry: () => Promise<void>] {
  const [state, setState] = useState<StartupState>({ status: 'loadingSettings' });

  const startApp = useCallback(async () => {
    const opening = openServices(services, () => setState({ status: 'otherTab' }));
    // Missing fonts or settings have usable defaults, so their failure does not stop the app.
    await Promise.allSettled([loadFonts(), useSettings.persist.rehydrate()]);
    loadFirstWeekday();
    // The theme can now render while SQLite is still starting.
    setState((current) => (current.status === 'loadingSettings' ? { status: 'opening' } : current));
    setState(await opening);
  }, [services]);

  useEffect(() => void startApp(), [startApp]);

  return [state, startApp];
}
