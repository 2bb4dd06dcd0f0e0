import type { RecordKey, RecordVersion } from '@/domain/records/recordVersion';
import type { SqlConnection, SqlReader } from '@/sql/connection';

import { serializeRecordKeys } from './recordKeys';
import { clearRefusals } from './syncRefusals';

/** The `op` that pushes a row of `records`. */
const STORED_OPERATION = "iif(data IS NULL AND unreadable_data IS NULL, 'delete', 'upsert')";

export interface QueueRow extends RecordKey {
  queueId: number;
  byteCount: number;
}

export interface QueueCounts {
  waitingCount: number;
  refusedCount: number;
}

function serializeOperations(versions: readonly RecordVersion[]): string {
  return JSON.stringify(
    versions.map(({ table, id, data }) => [table, id, data === null ? 'delete' : 'upsert']),
  );
}

/** Queues the records that a restore or import wrote, with their `updatedAt` unchanged. */
export async function enqueueTransfer(
  connection: SqlConnection,
  transferId: number,
  now: Date,
): Promise<void> {
  await connection.runStatement(
    `INSERT OR REPLACE INTO sync_queue (table_name, record_id, op, queued_at)
     SELECT table_name, id, ${STORED_OPERATION}, ? FROM records WHERE transfer_id = ?`,
    [now.toISOString(), transferId],
  );
}

/**
 * Queues `versions` that were stamped by this device's clock, for `correctEditTimestamps`.
 * Call it before storing them: it reads the `updatedAt` of the versions that they replace.
 */
export async function enqueueEdits(
  connection: SqlConnection,
  versions: readonly RecordVersion[],
  now: Date,
): Promise<void> {
  await connection.runStatement(
    `INSERT OR REPLACE INTO sync_queue
       (table_name, record_id, op, queued_at, needs_correction, replaced_updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, ?, 1,
       iif(queue.needs_correction, queue.replaced_updated_at, records.updated_at)
     FROM json_each(?)
     LEFT JOIN records ON records.table_name = value ->> 0 AND records.id = value ->> 1
     LEFT JOIN sync_queue AS queue ON queue.table_name = value ->> 0 AND record_id = value ->> 1`,
    [now.toISOString(), serializeOperations(versions)],
  );
}

/** Queues every stored version, tombstones included. Existing queue rows keep their ids. */
export async function enqueueAllRecords(connection: SqlConnection, now: Date): Promise<void> {
  await connection.runStatement(
    `INSERT OR IGNORE INTO sync_queue (table_name, record_id, op, queued_at)
     SELECT table_name, id, ${STORED_OPERATION}, ? FROM records`,
    [now.toISOString()],
  );
  await clearRefusals(connection);
}

/** Returns the oldest `limit` rows that the server has not refused. */
export function listWaitingRows(reader: SqlReader, limit: number): Promise<QueueRow[]> {
  return reader.selectRows(
    `SELECT queue.id AS queueId, queue.table_name AS "table", record_id AS id,
       length(CAST(record_id || coalesce(data, unreadable_data, '') AS BLOB)) AS byteCount
     FROM sync_queue AS queue
     CROSS JOIN records ON records.table_name = queue.table_name AND records.id = record_id
     WHERE refusal IS NULL ORDER BY queue.id LIMIT ?`,
    [limit],
  );
}

/** A record that has changed since it was sent has a new queue id, and so stays queued. */
export async function deleteQueueRows(
  connection: SqlConnection,
  queueIds: readonly number[],
): Promise<void> {
  await connection.runStatement(
    'DELETE FROM sync_queue WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(queueIds)],
  );
}

export async function dequeueRecords(
  connection: SqlConnection,
  keys: readonly RecordKey[],
): Promise<void> {
  if (keys.length === 0) return;
  await connection.runStatement(
    `DELETE FROM sync_queue WHERE id IN (
       SELECT sync_queue.id FROM json_each(?)
       CROSS JOIN sync_queue ON table_name = value ->> 0 AND record_id = value ->> 1
     )`,
    [serializeRecordKeys(keys)],
  );
}

/** Counts the rows with an id greater than `afterQueueId`. */
export async function countQueueRows(reader: SqlReader, afterQueueId = 0): Promise<QueueCounts> {
  const [counts] = await reader.selectRows<QueueCounts>(
    `SELECT count(*) - count(refusal) AS waitingCount, count(refusal) AS refusedCount
     FROM sync_queue WHERE id > ?`,
    [afterQueueId],
  );
  return counts ?? { waitingCount: 0, refusedCount: 0 };
}

export async function getLastQueueId(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ id: number | null }>(
    'SELECT max(id) AS id FROM sync_queue',
  );
  return row?.id ?? 0;
}
