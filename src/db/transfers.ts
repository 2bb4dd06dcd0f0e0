import type { RecordVersion } from '@/domain/records/recordVersion';
import { getEditTimestamp } from '@/domain/records/timestamps';
import type { SqlReader } from '@/sql/connection';

import { serializeRecordKeys } from './recordKeys';
import { isReadable, writeRecordVersions } from './recordVersions';
import { dequeueRecords, enqueueEdits, enqueueVersions } from './syncQueue';
import type { Transaction } from './userDatabase';

export type TransferKind = 'restore' | 'import';

/** One restore or import. Its safety copy holds each record that it wrote, as it was before. */
export interface Transfer {
  id: number;
  kind: TransferKind;
  fileName: string;
  createdAt: string;
  recordCount: number;
}

export interface Replacement {
  version: RecordVersion;
  /** undefined if the device has neither the record nor its tombstone. */
  previous: RecordVersion | undefined;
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
    `SELECT id, kind, file_name AS fileName, created_at AS createdAt, count(*) AS recordCount
     FROM transfer_records CROSS JOIN transfers ON id = transfer_id
     WHERE kind = ? GROUP BY id ORDER BY id DESC`,
    [kind],
  );
}

function markTablesChanged(transaction: Transaction, keys: readonly { table: string }[]): void {
  for (const { table } of keys) transaction.markChanged(table);
  transaction.markChanged('syncQueue');
}

const jsonByFood = new WeakMap<object, string>();

/** Equivalent to `JSON.stringify`, but serializes a food that many entries share only once. */
function serializeData(data: Record<string, unknown>): string {
  const { food } = data;
  if (typeof food !== 'object' || food === null) return JSON.stringify(data);
  const foodJson = jsonByFood.get(food) ?? JSON.stringify(food);
  jsonByFood.set(food, foodJson);
  const otherFields = JSON.stringify({ ...data, food: undefined }).slice(1, -1);
  return `{${otherFields}${otherFields && ','}"food":${foodJson}}`;
}

/** Adds each `previous` to the safety copy, then stores and queues each `version` as stamped. */
export async function writeReplacements(
  transaction: Transaction,
  transferId: number,
  replacements: readonly Replacement[],
  isVersionReadable?: (version: RecordVersion) => boolean,
): Promise<void> {
  if (replacements.length === 0) return;
  const copyRows = replacements.map(({ version, previous }) => [
    version.table,
    version.id,
    version.updatedAt,
    previous ? JSON.stringify(previous.data) : null,
  ]);
  await transaction.runStatement(
    `INSERT OR REPLACE INTO transfer_records
       (transfer_id, table_name, record_id, updated_at, previous_data)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [transferId, JSON.stringify(copyRows)],
  );

  const versions = replacements.map(({ version }) => version);
  await writeRecordVersions(transaction, versions, {
    isReadable: isVersionReadable,
    serializeData,
  });
  await enqueueVersions(transaction, versions, transaction.getCurrentTime());
  markTablesChanged(transaction, versions);
}

export interface CopiedRecord {
  table: string;
  id: string;
  updatedAt: string;
  /** JSON, which is `null` for a tombstone. null if the transfer created the record. */
  previousData: string | null;
  isQueued: 0 | 1;
}

/** Returns the safety copy, without the records that were edited or deleted after the transfer. */
export function listCopiedRecords(reader: SqlReader, transferId: number): Promise<CopiedRecord[]> {
  return reader.selectRows(
    `SELECT copy.table_name AS "table", records.id, copy.updated_at AS updatedAt,
       previous_data AS previousData, queue.id IS NOT NULL AS isQueued
     FROM transfer_records AS copy
     CROSS JOIN records ON records.table_name = copy.table_name AND records.id = copy.record_id
       AND records.updated_at = copy.updated_at
     LEFT JOIN sync_queue AS queue
       ON queue.table_name = copy.table_name AND queue.record_id = copy.record_id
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
  await transaction.runStatement(
    `DELETE FROM records WHERE rowid IN (
       SELECT records.rowid FROM json_each(?)
       CROSS JOIN records ON table_name = value ->> 0 AND records.id = value ->> 1
     )`,
    [serializeRecordKeys(records)],
  );
  await dequeueRecords(transaction, records);
  markTablesChanged(transaction, records);
}

export async function deleteTransfer(transaction: Transaction, transferId: number): Promise<void> {
  await transaction.runStatement('DELETE FROM transfer_records WHERE transfer_id = ?', [
    transferId,
  ]);
  await transaction.runStatement('DELETE FROM transfers WHERE id = ?', [transferId]);
  transaction.markChanged('transfers');
}
