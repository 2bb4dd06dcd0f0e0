import type { UseQueryResult } from '@tanstack/react-query';

import { readWeightOnDay } from '@/db/weightEntries';
import type { Day } from '@/domain/days';
import type { WeightEntry } from '@/domain/health/weightEntry';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The weigh-in current on `day`, or null if there is none. It keeps the last day's while loading. */
export function useWeightOnDay(day: Day): UseQueryResult<WeightEntry | null> {
  return useDatabaseQuery({
    key: ['weightOnDay', day],
    tables: ['weightEntries'],
    load: (reader) => readWeightOnDay(reader, day),
    keepsPreviousData: true,
  });
}
