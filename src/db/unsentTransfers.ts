import {
  formatRecordKey,
  type RecordKey,
  type RecordVersion,
} from '@/domain/records/recordVersion';
import { getNextTimestamp } from '@/domain/records/timestamps';

import { KEY_FILTER, serializeRecordKeys } from './recordKeys';
import type { Transaction } from './userDatabase';

interface UnsentRecord extends RecordKey {
  updatedAt: string;
  transferredAt: string;
}

/** Returns those of `keys` whose stored version came from a transfer and has not been pushed. */
async function findUnsentRecords(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<Map<string, UnsentRecord>> {
  const rows = await transaction.selectRows<UnsentRecord>(
    `SELECT records.table_name AS "table", records.id, updated_at AS updatedAt,
       created_at AS transferredAt
     FROM json_each(?)
     CROSS JOIN sync_queue AS queue ON queue.table_name = value ->> 0 AND record_id = value ->> 1
     CROSS JOIN records ON records.table_name = queue.table_name AND records.id = record_id
     CROSS JOIN transfers ON transfers.id = transfer_id
     WHERE op = 'upsert'`,
    [serializeRecordKeys(keys)],
  );
  return new Map(rows.map((row) => [formatRecordKey(row), row]));
}

function restampAfter(transaction: Transaction, tombstone: RecordVersion): Promise<void> {
  return transaction.runStatement(
    'UPDATE records SET updated_at = ? WHERE table_name = ? AND id = ?',
    [getNextTimestamp(tombstone.updatedAt), tombstone.table, tombstone.id],
  );
}

/**
 * Completes a restore or import that ran without knowledge of the server's `remoteVersions`, as on
 * a device that signs in afterwards. Call it before merging them.
 *
 * - A record that was deleted before the transfer is restamped, so that it outlives the tombstone.
 * - A record that the account already has leaves the safety copy, so that an undo cannot delete it.
 */
export async function reconcileUnsentTransfers(
  transaction: Transaction,
  remoteVersions: readonly RecordVersion[],
): Promise<void> {
  if (remoteVersions.length === 0) return;
  const unsentRecords = await findUnsentRecords(transaction, remoteVersions);
  const accountKeys: RecordKey[] = [];

  for (const remote of remoteVersions) {
    const unsent = unsentRecords.get(formatRecordKey(remote));
    if (!unsent) continue;
    if (remote.data !== null) {
      accountKeys.push(remote);
    } else if (remote.updatedAt > unsent.updatedAt && remote.updatedAt <= unsent.transferredAt) {
      await restampAfter(transaction, remote);
    }
  }

  if (accountKeys.length === 0) return;
  await transaction.runStatement(
    `UPDATE records SET transfer_id = NULL, previous_data = NULL WHERE ${KEY_FILTER}`,
    [serializeRecordKeys(accountKeys)],
  );
  transaction.markChanged('transfers');
}
