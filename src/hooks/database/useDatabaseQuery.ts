import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ObservableTable } from '@/db/userDatabase';
import type { SqlReader } from '@/sql/connection';

import { useServices } from '../app/useServices';
import { LOCAL_QUERY_OPTIONS, type QueryPriority } from './queryClient';

export interface DatabaseQuery<Data> {
  /** A name followed by every value that `load` depends on. */
  key: QueryKey;
  /** Every table that `load` reads. A commit to any of them reruns it. */
  tables: readonly ObservableTable[];
  load(reader: SqlReader): Promise<Data>;
  /** Keeps the previous key's data until the new data arrives. That data must say what it is for. */
  keepsPreviousData?: boolean;
  /** While false the query does not rerun, which suits an expensive query on a hidden screen. */
  isSubscribed?: boolean;
  /** Skips the deep comparison with the previous data, which is slow for thousands of records. */
  isLarge?: boolean;
  priority?: QueryPriority;
}

export function createQueryOptions<Data>(
  query: DatabaseQuery<Data>,
  reader: SqlReader,
): FetchQueryOptions<Data> {
  return {
    ...LOCAL_QUERY_OPTIONS,
    queryKey: query.key,
    queryFn: () => query.load(reader),
    meta: { tables: query.tables, priority: query.priority },
    structuralSharing: !query.isLarge,
  };
}

export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery<Data>({
    ...createQueryOptions(query, database),
    placeholderData: query.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: query.isSubscribed,
  });
}

/**
 * Returns a function that loads a query into the cache, and resolves even if that fails. Awaiting it
 * before navigating lets a route render once, with its data.
 */
export function useDatabasePrefetch(): <Data>(query: DatabaseQuery<Data>) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return (query) => queryClient.prefetchQuery(createQueryOptions(query, database));
}
