import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import type { ObservableTable } from '@/db/userDatabase';
import type { FoodSources } from '@/workflows/foods/currentFoods';

import { useDatabaseQuery, type DatabaseQuery } from '../database/useDatabaseQuery';
import { useCatalog } from './useCatalog';

/** A database query that does not wait for the catalogue, and reruns once that is available. */
export function useFoodQuery<Data>(
  key: QueryKey,
  tables: readonly ObservableTable[],
  load: (sources: FoodSources) => Promise<Data>,
  options?: Pick<DatabaseQuery<Data>, 'priority'>,
): UseQueryResult<Data> {
  const { data: catalog } = useCatalog();
  return useDatabaseQuery({
    key: [...key, catalog?.info.version],
    tables,
    load: (reader) => load({ reader, catalog }),
    keepsPreviousData: true,
    ...options,
  });
}
