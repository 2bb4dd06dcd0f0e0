import type { UseQueryResult } from '@tanstack/react-query';

import { saveGoals } from '@/db/goals';
import { listRecords } from '@/db/recordQueries';
import { createBaseGoals, getBaseTarget, type BaseTargets } from '@/domain/diary/goals';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';
import { useToday } from './useDays';

/** Today's cholesterol and calorie goals. */
export function useBaseTargets(): UseQueryResult<BaseTargets> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['baseTargets', today],
    tables: ['goals'],
    async load(reader) {
      const goals = await listRecords(reader, 'goals');
      return {
        cholesterolMg: getBaseTarget(goals, 'cholesterolMg', today),
        kcal: getBaseTarget(goals, 'kcal', today),
      };
    },
  });
}

/** Sets the cholesterol and calorie goals from today onwards. */
export function useSaveBaseGoals(): DatabaseWrite<BaseTargets> {
  const today = useToday();
  return useDatabaseWrite((transaction, targets) =>
    saveGoals(transaction, createBaseGoals(targets, today)),
  );
}
