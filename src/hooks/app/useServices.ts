import { createContext, useContext } from 'react';

import type { UserDatabase } from '@/db/userDatabase';
import type { Services } from '@/services/services';
import type { Session } from '@/workflows/account/session';
import type { SyncEngine } from '@/workflows/sync/syncEngine';

export interface OpenServices extends Services {
  database: UserDatabase;
  session: Session;
  sync: SyncEngine;
}

/** null until the database is open. Only the navigator renders before then; screens do not. */
export const ServicesContext = createContext<OpenServices | null>(null);

export function useServices(): OpenServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
