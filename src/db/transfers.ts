import { getEditTimestamp } from '@/domain/records/timestamps';
import type { SqlReader } from '@/sql/connection';

import { KEY_FILTER, serializeRecordKeys } from './recordKeys';
import { isReadable, writeRecordVersions } from './recordVersions';
import { dequeueRecords, enqueueEdits } from './syncQueue';
import type { Transaction } from './userDatabase';

export type TransferKind = 'restore' | 'import';

/** One restore or import. Its safety copy holds each record that it wrote, as it was before. */
export interface Transfer {
  id: number;
  kind: TransferKind;
  fileName: string;
  createdAt: string;
  /** The records that it wrote and that have not changed since. */
  recordCount: number;
}

export async function createTransfer(
  transaction: Transaction,
  kind: TransferKind,
  fileName: string,
): Promise<number> {
  const [row] = await transaction.selectRows<{ id: number }>(
    'INSERT INTO transfers (kind, file_name, created_at) VALUES (?, ?, ?) RETURNING id',
    [kind, fileName, transaction.getCurrentTime().toISOString()],
  );
  if (!row) throw new Error('INSERT INTO transfers returned no id');
  transaction.markChanged('transfers');
  return row.id;
}

/** Returns the transfers of `kind` that have something to undo, newest first. */
export function listTransfers(reader: SqlReader, kind: TransferKind): Promise<Transfer[]> {
  return reader.selectRows(
    `SELECT transfers.id, kind, file_name AS fileName, created_at AS createdAt,
       count(*) AS recordCount
     FROM transfers CROSS JOIN records ON transfer_id = transfers.id
     WHERE kind = ? GROUP BY transfers.id ORDER BY transfers.id DESC`,
    [kind],
  );
}

export function markTablesChanged(
  transaction: Transaction,
  keys: readonly { table: string }[],
): void {
  for (const { table } of keys) transaction.markChanged(table);
  transaction.markChanged('syncQueue');
}

export interface CopiedRecord {
  table: string;
  id: string;
  updatedAt: string;
  /** JSON, which is `null` for a tombstone. null if the transfer created the record. */
  previousData: string | null;
  isQueued: 0 | 1;
}

/** Returns the safety copy. Records that were edited or deleted after the transfer have left it. */
export function listCopiedRecords(reader: SqlReader, transferId: number): Promise<CopiedRecord[]> {
  return reader.selectRows(
    `SELECT records.table_name AS "table", records.id, updated_at AS updatedAt,
       previous_data AS previousData, queue.id IS NOT NULL AS isQueued
     FROM records
     LEFT JOIN sync_queue AS queue
       ON queue.table_name = records.table_name AND queue.record_id = records.id
     WHERE transfer_id = ?`,
    [transferId],
  );
}

/** Writes the previous data of `records` as the user's edits, so that other devices follow. */
export async function revertRecords(
  transaction: Transaction,
  records: readonly CopiedRecord[],
): Promise<void> {
  const now = transaction.getCurrentTime();
  const versions = records.map(({ table, id, updatedAt, previousData }) => ({
    table,
    id,
    updatedAt: getEditTimestamp(now, updatedAt),
    data: JSON.parse(previousData ?? 'null'),
  }));
  await enqueueEdits(transaction, versions, now);
  await writeRecordVersions(transaction, versions, { isReadable });
  markTablesChanged(transaction, versions);
}

/** Removes `records` and their queue rows without writing tombstones. */
export async function discardRecords(
  transaction: Transaction,
  records: readonly CopiedRecord[],
): Promise<void> {
  await transaction.runStatement(`DELETE FROM records WHERE ${KEY_FILTER}`, [
    serializeRecordKeys(records),
  ]);
  await dequeueRecords(transaction, records);
  markTablesChanged(transaction, records);
}

export async function deleteTransfer(transaction: Transaction, transferId: number): Promise<void> {
  await transaction.runStatement('DELETE FROM transfers WHERE id = ?', [transferId]);
  transaction.markChanged('transfers');
}
