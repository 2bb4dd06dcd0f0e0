import {
  compareVersions,
  formatRecordKey,
  type RecordKey,
  type RecordVersion,
} from '@/domain/records/recordVersion';

import { KEY_FILTER, serializeRecordKeys } from './recordKeys';
import { isReadable, readRecordVersions, writeRecordVersions } from './recordVersions';
import { keepReplacedNote } from './replacedNotes';
import { dequeueRecords } from './syncQueue';
import { reconcileUnsentTransfers } from './unsentTransfers';
import type { Transaction } from './userDatabase';

/**
 * Stores each of the server's `versions` that is newer than this device's, and dequeues the records
 * that no longer need a push. Returns the stored versions; the caller reports their tables.
 */
export async function mergeRemoteVersions(
  transaction: Transaction,
  versions: readonly RecordVersion[],
): Promise<RecordVersion[]> {
  await reconcileUnsentTransfers(transaction, versions);
  const localVersions = await readRecordVersions(transaction, versions);
  const winners: RecordVersion[] = [];
  const settledKeys: RecordKey[] = [];

  for (const remote of versions) {
    const local = localVersions.get(formatRecordKey(remote));
    const order = local ? compareVersions(remote, local) : 1;
    if (order > 0) winners.push(remote);
    if (local && order >= 0) settledKeys.push(local);
    if (local?.table === 'dayNotes' && order > 0) await keepReplacedNote(transaction, remote);
  }

  await writeRecordVersions(transaction, winners, { isRemote: true, isReadable });
  await dequeueRecords(transaction, settledKeys);
  return winners;
}

/** Reveals the records that an earlier release stored as unreadable and that this one can read. */
export async function revalidateUnreadableRecords(transaction: Transaction): Promise<void> {
  const keys = await transaction.selectRows<RecordKey>(
    'SELECT table_name AS "table", id FROM records WHERE unreadable_data IS NOT NULL',
  );
  const versions = [...(await readRecordVersions(transaction, keys)).values()].filter(isReadable);
  if (versions.length === 0) return;
  // Not `writeRecordVersions`, which would remove a restored record from its safety copy.
  await transaction.runStatement(
    `UPDATE records SET data = unreadable_data, unreadable_data = NULL WHERE ${KEY_FILTER}`,
    [serializeRecordKeys(versions)],
  );
  for (const { table } of versions) transaction.markChanged(table);
}
