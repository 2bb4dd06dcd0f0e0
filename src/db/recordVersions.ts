import {
  formatRecordKey,
  type RecordKey,
  type RecordVersion,
} from '@/domain/records/recordVersion';
import { formatPlaceholderRows, splitIntoBatches } from '@/sql/batches';
import type { SqlConnection, SqlReader } from '@/sql/connection';

/** Returns the stored versions of `keys`, tombstones included, by `formatRecordKey`. */
export async function readRecordVersions(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordVersion>> {
  const rows = await reader.selectRows<RecordKey & { updatedAt: string; data: string | null }>(
    `SELECT table_name AS "table", records.id, updated_at AS updatedAt, data
     FROM json_each(?) AS requested
     CROSS JOIN records ON table_name = requested.value ->> 0 AND records.id = requested.value ->> 1`,
    [JSON.stringify(keys.map(({ table, id }) => [table, id]))],
  );
  return new Map(
    rows.map((row) => [
      formatRecordKey(row),
      { ...row, data: row.data === null ? null : JSON.parse(row.data) },
    ]),
  );
}

/** Stores `versions` as given, without validating, timestamping or queueing them. */
export async function writeRecordVersions(
  connection: SqlConnection,
  versions: readonly RecordVersion[],
): Promise<void> {
  for (const batch of splitIntoBatches(versions)) {
    const rows = batch.map(({ table, id, updatedAt, data }) => [
      table,
      id,
      updatedAt,
      typeof data?.date === 'string' ? data.date : null,
      data === null ? null : JSON.stringify(data),
    ]);
    await connection.runStatement(
      `INSERT OR REPLACE INTO records (table_name, id, updated_at, date, data)
       VALUES ${formatPlaceholderRows(rows)}`,
      rows.flat(),
    );
  }
}
