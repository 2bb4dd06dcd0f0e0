import { saveGoals } from '@/db/goals';
import { createBaseGoals, type BaseTargets } from '@/domain/diary/goals';

import { useDatabaseWrite, type DatabaseWrite } from './useDatabaseWrite';
import { useToday } from './useDays';

/** Sets the cholesterol and calorie goals from today onwards. */
export function useSaveBaseGoals(): DatabaseWrite<BaseTargets> {
  const today = useToday();
  return useDatabaseWrite((transaction, targets) =>
    saveGoals(transaction, createBaseGoals(targets, today)),
  );
}
