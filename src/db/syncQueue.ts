import type { RecordVersion } from '@/domain/records/recordVersion';
import { formatPlaceholderRows, splitIntoBatches } from '@/sql/batches';
import type { SqlConnection } from '@/sql/connection';

/** Queues `versions` for the next push, replacing any queue row of the same record. */
export async function enqueueVersions(
  connection: SqlConnection,
  versions: readonly RecordVersion[],
  now: Date,
): Promise<void> {
  const queuedAt = now.toISOString();
  for (const batch of splitIntoBatches(versions)) {
    const rows = batch.map(({ table, id, data }) => [
      table,
      id,
      data === null ? 'delete' : 'upsert',
      queuedAt,
    ]);
    await connection.runStatement(
      `INSERT OR REPLACE INTO sync_queue (table_name, record_id, op, queued_at)
       VALUES ${formatPlaceholderRows(rows)}`,
      rows.flat(),
    );
  }
}
