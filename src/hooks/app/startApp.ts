import { QueryClient } from '@tanstack/react-query';

import { loadBundledTables } from '@/db/bundledTables';
import { NewerDatabaseError } from '@/db/migrations';
import type { UserDatabase } from '@/db/userDatabase';
import type { Services } from '@/services/services';
import { loadFonts } from '@/theme/fonts';
import { openSession } from '@/workflows/account/session';
import { createObservable, type Observable } from '@/workflows/observable';
import { createSyncEngine } from '@/workflows/sync/syncEngine';

import { refetchOnCommits } from '../database/queryClient';
import { createQueryOptions } from '../database/useDatabaseQuery';
import { getCurrentWeek } from '../diary/useDays';
import { createWeekQuery } from '../diary/useDiary';
import type { OpenServices } from './useServices';
import { useSettings } from './useSettings';

export type StartupProblem = 'otherTab' | 'newerDatabase' | 'failed';

type StartupState =
  | { status: 'loadingSettings' | 'opening' | StartupProblem; services: null }
  | { status: 'ready'; services: OpenServices };

export interface Startup {
  state: Observable<StartupState>;
  queryClient: QueryClient;
  retry(): Promise<void>;
}

async function loadSettings(): Promise<void> {
  // Missing fonts or settings have usable defaults, so their failure does not stop the app.
  await Promise.allSettled([loadFonts(), useSettings.persist.rehydrate()]);
}

async function openServices(
  services: Services,
  database: UserDatabase,
  queryClient: QueryClient,
): Promise<OpenServices> {
  refetchOnCommits(queryClient, database);
  const [session] = await Promise.all([
    openSession(database, services),
    loadBundledTables(database),
    // Day Log's first render then has its figures.
    queryClient.prefetchQuery(createQueryOptions(createWeekQuery(getCurrentWeek()), database)),
  ]);
  return { ...services, database, session, sync: createSyncEngine(database, session) };
}

/** Opens the database, and loads fonts and settings. The catalogue loads later, in the background. */
export function startApp(services: Services): Startup {
  const state = createObservable<StartupState>({ status: 'loadingSettings', services: null });
  const queryClient = new QueryClient();

  async function showNavigator(): Promise<void> {
    await loadSettings();
    if (state.getValue().status !== 'loadingSettings') return;
    // With web access, the account in the database decides the first route.
    if (!services.isWebAccess) state.setValue({ status: 'opening', services: null });
  }

  async function showProblem(status: StartupProblem): Promise<void> {
    await loadSettings();
    if (state.getValue().status !== 'ready') state.setValue({ status, services: null });
  }

  async function openApp(): Promise<void> {
    try {
      // Rendering waits for the lock, because a busy main thread would delay the database's start.
      await services.acquireDatabaseLock(() => showProblem('otherTab'));
      const [database] = await Promise.all([services.openDatabase(), showNavigator()]);
      const openedServices = await openServices(services, database, queryClient);
      state.setValue({ status: 'ready', services: openedServices });
    } catch (error) {
      await showProblem(error instanceof NewerDatabaseError ? 'newerDatabase' : 'failed');
    }
  }

  void openApp();
  return { state, queryClient, retry: openApp };
}
