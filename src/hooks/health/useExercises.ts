import type { UseQueryResult } from '@tanstack/react-query';

import { readExerciseLibrary, type ExerciseLibrary } from '@/db/exercises';

import {
  useDatabasePrefetch,
  useDatabaseQuery,
  type DatabaseQuery,
} from '../database/useDatabaseQuery';

const LIBRARY_QUERY: DatabaseQuery<ExerciseLibrary> = {
  key: ['exerciseLibrary'],
  tables: ['exercises', 'exerciseEntries'],
  load: readExerciseLibrary,
};

export function useExerciseLibrary(): UseQueryResult<ExerciseLibrary> {
  return useDatabaseQuery(LIBRARY_QUERY);
}

export function usePrefetchExerciseLibrary(): () => Promise<void> {
  const prefetchQuery = useDatabasePrefetch();
  return () => prefetchQuery(LIBRARY_QUERY);
}
