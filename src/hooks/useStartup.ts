import { useCallback, useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/db/migrations';
import type { Services } from '@/services/services';
import { loadFonts } from '@/theme/fonts';
import { openSession } from '@/workflows/account/session';
import { createSyncEngine } from '@/workflows/sync/syncEngine';

import type { OpenServices } from './useServices';
import { useSettings } from './useSettings';

export type StartupProblem = 'otherTab' | 'newerDatabase' | 'failed';

type StartupState =
  { status: 'opening' | StartupProblem } | { status: 'ready'; services: OpenServices };

/** Opens the database, and loads fonts and settings. The catalogue loads later, in the background. */
export function useStartup(services: Services): [state: StartupState, retry: () => Promise<void>] {
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  const startApp = useCallback(async () => {
    // Missing fonts or settings have usable defaults, so their failure does not stop the app.
    const optionalLoads = Promise.allSettled([loadFonts(), useSettings.persist.rehydrate()]);
    try {
      const database = await services.openDatabase(() => setState({ status: 'otherTab' }));
      const session = await openSession(database, services);
      const sync = createSyncEngine(database, session);
      await optionalLoads;
      setState({ status: 'ready', services: { ...services, database, session, sync } });
    } catch (error) {
      await optionalLoads;
      setState({ status: error instanceof NewerDatabaseError ? 'newerDatabase' : 'failed' });
    }
  }, [services]);

  useEffect(() => void startApp(), [startApp]);

  return [state, startApp];
}
