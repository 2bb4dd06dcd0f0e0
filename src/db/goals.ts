import { getGoalId, type Goal } from '@/domain/diary/goals';
import type { RecordChange } from '@/domain/records/tables';

import type { Transaction } from './userDatabase';

export function saveGoals(
  transaction: Transaction,
  goals: readonly Goal[],
): Promise<RecordChange[]> {
  return transaction.applyChanges(
    goals.map((goal) => ({ table: 'goals', id: getGoalId(goal), data: goal })),
  );
}
