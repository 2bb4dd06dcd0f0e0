import type { UseQueryResult } from '@tanstack/react-query';

import { readOwnExercises, type OwnExercises } from '@/db/exercises';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useOwnExercises(): UseQueryResult<OwnExercises> {
  return useDatabaseQuery({
    key: ['ownExercises'],
    tables: ['exercises', 'exerciseEntries'],
    load: readOwnExercises,
  });
}
