import { BASE_GOAL_KEYS } from '@/domain/diary/goals';
import type { RecordVersion } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';

import type { SyncState } from './deviceState';
import { removeQueuedRecords } from './recordRemoval';
import type { Transaction } from './userDatabase';

type OnboardingGoals = SyncState['onboardingGoals'];

/** Returns the first goal of each base nutrient. Every record must already be queued. */
export function findOnboardingGoals(reader: SqlReader): Promise<OnboardingGoals> {
  return reader.selectRows(
    `SELECT nutrientKey, queueId FROM (
       SELECT data ->> '$.nutrientKey' AS nutrientKey, queue.id AS queueId,
         min(data ->> '$.startDate')
       FROM records
       JOIN sync_queue AS queue ON queue.table_name = 'goals' AND record_id = records.id
       WHERE records.table_name = 'goals' GROUP BY nutrientKey
     )
     WHERE nutrientKey IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(BASE_GOAL_KEYS)],
  );
}

/**
 * Removes each of `goals` whose nutrient has a goal among `pulledVersions`. It would otherwise
 * displace the account's goal, by a later `updatedAt` or a later start date.
 */
export async function removeOnboardingGoals(
  transaction: Transaction,
  goals: OnboardingGoals,
  pulledVersions: readonly RecordVersion[],
): Promise<void> {
  const queueIds = goals
    .filter(({ nutrientKey }) =>
      pulledVersions.some(
        ({ table, data }) => table === 'goals' && data?.nutrientKey === nutrientKey,
      ),
    )
    .map(({ queueId }) => queueId);
  if (queueIds.length === 0) return;
  await removeQueuedRecords(transaction, queueIds);
  transaction.markChanged('goals');
}
