import type { UseQueryResult } from '@tanstack/react-query';

import { readExerciseLibrary, type ExerciseLibrary } from '@/db/exercises';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useExerciseLibrary(): UseQueryResult<ExerciseLibrary> {
  return useDatabaseQuery({
    key: ['exerciseLibrary'],
    tables: ['exercises', 'exerciseEntries'],
    load: readExerciseLibrary,
  });
}
