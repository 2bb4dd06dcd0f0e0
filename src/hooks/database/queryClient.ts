import { notifyManager, type Query, type QueryClient } from '@tanstack/react-query';

import type { UserDatabase } from '@/db/userDatabase';
import { isTransientError } from '@/services/api/api';

const MAX_RETRY_COUNT = 4;
const REFETCH_TIMEOUT_MS = 100;

declare module '@tanstack/react-query' {
  interface Register {
    /** `tables` lists the database tables that the query reads. */
    queryMeta: { tables?: readonly string[] };
  }
}

// The default scheduler is a timer, which lets a frame paint between a result and its render.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

/** Makes `queryClient` refetch a query whenever a commit changes one of its tables. */
export function refetchOnCommits(queryClient: QueryClient, database: UserDatabase): void {
  database.subscribeToCommits((changedTables) => {
    const predicate = (query: Query): boolean =>
      query.meta?.tables?.some((table) => changedTables.has(table)) ?? false;
    // Unobserved results are dropped, so a screen never opens on outdated figures.
    queryClient.removeQueries({ predicate, type: 'inactive' });
    // Invalidation restarts a refetch but joins a first load, whose rows may predate the commit.
    void queryClient.cancelQueries({ predicate });
    void queryClient.invalidateQueries({ predicate });
  });
}

/** Waits for the first of the running database queries to settle, up to `REFETCH_TIMEOUT_MS`. */
export async function waitForFirstRefetch(queryClient: QueryClient): Promise<void> {
  const refetches = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: (query) => query.meta?.tables !== undefined })
    .map((query) => query.promise);
  if (refetches.length === 0) return;

  const timeout = new Promise((resolve) => setTimeout(resolve, REFETCH_TIMEOUT_MS));
  // A query reports its own failure.
  await Promise.race([...refetches, timeout]).catch(() => undefined);
}

/** Options for server calls that nobody waits for. Their state must not outlast a sign-out. */
export const BACKGROUND_QUERY_OPTIONS = {
  gcTime: 0,
  retry: (failureCount: number, error: Error): boolean =>
    failureCount < MAX_RETRY_COUNT && isTransientError(error),
};

/** Options for queries of the device's own data, which neither expires nor needs a network. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 5000,
  retry: false,
} as const;
