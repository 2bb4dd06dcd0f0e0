import type { UseQueryResult } from '@tanstack/react-query';

import { readWeightOnDay } from '@/db/weightEntries';
import type { Day } from '@/domain/days';
import type { WeightEntry } from '@/domain/health/weightEntry';

import {
  useDatabasePrefetch,
  useDatabaseQuery,
  type DatabaseQuery,
} from '../database/useDatabaseQuery';

function createWeightQuery(day: Day): DatabaseQuery<WeightEntry | null> {
  return {
    key: ['weightOnDay', day],
    tables: ['weightEntries'],
    load: (reader) => readWeightOnDay(reader, day),
  };
}

/** The weigh-in current on `day`, or null if there is none. It keeps the last day's while loading. */
export function useWeightOnDay(day: Day): UseQueryResult<WeightEntry | null> {
  return useDatabaseQuery({ ...createWeightQuery(day), keepsPreviousData: true });
}

export function usePrefetchWeightOnDay(): (day: Day) => Promise<void> {
  const prefetchQuery = useDatabasePrefetch();
  return (day) => prefetchQuery(createWeightQuery(day));
}
