import type { Refusal } from '@/domain/api/sync';
import type { SqlConnection, SqlReader } from '@/sql/connection';

export interface RefusedRecord extends Refusal {
  name: string | null;
  date: string | null;
}

export async function markRefused(
  connection: SqlConnection,
  queueId: number,
  reason: Refusal['reason'],
): Promise<void> {
  await connection.runStatement('UPDATE sync_queue SET refusal = ? WHERE id = ?', [
    reason,
    queueId,
  ]);
}

/** Makes the next push retry the records that the server refused. */
export async function clearRefusals(connection: SqlConnection): Promise<void> {
  await connection.runStatement('UPDATE sync_queue SET refusal = NULL WHERE refusal IS NOT NULL');
}

export function listRefusedRecords(reader: SqlReader, limit: number): Promise<RefusedRecord[]> {
  return reader.selectRows(
    `SELECT queue.table_name AS "table", record_id AS id, refusal AS reason, date,
       coalesce(data ->> '$.name', data ->> '$.food.name', data ->> '$.label') AS name
     FROM sync_queue AS queue
     CROSS JOIN records ON records.table_name = queue.table_name AND records.id = record_id
     WHERE refusal IS NOT NULL ORDER BY queue.id LIMIT ?`,
    [limit],
  );
}
