import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

export function DevTools(): ReactNode {
  const { database, session } = useServices();
  useEffect(() => {
    globalThis.lipidaryDatabase = database;
    globalThis.lipidarySession = session;
  }, [database, session]);
  return null;
}
