import { TABLE_NAMES } from '@/domain/records/tables';

import { writeDeviceState } from './deviceState';
import { deleteQueueRows } from './syncQueue';
import type { Transaction } from './userDatabase';

// Unlike a user's delete, these write no tombstones, so the server's copy is unaffected.

/** Removes every record, with the queue, the cursor and the owner. */
export async function wipeRecords(transaction: Transaction): Promise<void> {
  await transaction.runScript(`
    DELETE FROM records;
    DELETE FROM sync_queue;
    DELETE FROM replaced_notes;
    DELETE FROM recent_views;
    DELETE FROM transfers;
  `);
  await writeDeviceState(transaction, 'sync', null);
  await writeDeviceState(transaction, 'clockReading', null);
  for (const table of [...TABLE_NAMES, 'replacedNotes', 'recentViews', 'transfers']) {
    transaction.markChanged(table);
  }
}

export async function removeTombstones(transaction: Transaction): Promise<void> {
  await transaction.runScript(`
    DELETE FROM records WHERE data IS NULL AND unreadable_data IS NULL;
    DELETE FROM sync_queue WHERE op = 'delete';
  `);
}

/** Removes the records of the queue rows `queueIds`, unless they have changed since. */
export async function removeQueuedRecords(
  transaction: Transaction,
  queueIds: readonly number[],
): Promise<void> {
  for (const queueId of queueIds) {
    await transaction.runStatement(
      `DELETE FROM records
       WHERE (table_name, id) = (SELECT table_name, record_id FROM sync_queue WHERE id = ?)`,
      [queueId],
    );
  }
  await deleteQueueRows(transaction, queueIds);
}
