import { notifyManager, type Query, type QueryClient } from '@tanstack/react-query';

import type { UserDatabase } from '@/db/userDatabase';
import { isTransientError } from '@/services/api/api';

const MAX_RETRY_COUNT = 4;
const REFETCH_TIMEOUT_MS = 100;
const LOW_PRIORITY_DELAY_MS = 100;

/** A `low` query reruns shortly after a commit, so that the other queries' results paint first. */
export type QueryPriority = 'normal' | 'low';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tables` lists the database tables that the query reads. */
    queryMeta: { tables?: readonly string[]; priority?: QueryPriority };
  }
}

// The default scheduler is a timer, which lets a frame paint between a result and its render.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

function refetchChangedTables(queryClient: QueryClient, changedTables: ReadonlySet<string>): void {
  const predicate = (query: Query): boolean =>
    query.meta?.tables?.some((table) => changedTables.has(table)) ?? false;

  function refetchQueries(priority: QueryPriority): void {
    void queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => predicate(query) && (query.meta?.priority ?? 'normal') === priority,
    });
  }

  // Unobserved results are dropped, so a screen never opens on outdated figures.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A refetch would join a running first load, whose rows may predate the commit.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  refetchQueries('normal');
  setTimeout(() => refetchQueries('low'), LOW_PRIORITY_DELAY_MS);
}

/** Makes `queryClient` refetch a query whenever a commit changes one of its tables. */
export function refetchOnCommits(queryClient: QueryClient, database: UserDatabase): void {
  database.subscribeToCommits((changedTables) => refetchChangedTables(queryClient, changedTables));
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
