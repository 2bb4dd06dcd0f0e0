import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

export function DevTools(): ReactNode {
  const { database } = useServices();
  useEffect(() => {
    globalThis.lipidaryDatabase = database;
  }, [database]);
  return null;
}
