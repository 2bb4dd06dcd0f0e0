import {
  formatRecordKey,
  type RecordKey,
  type RecordVersion,
} from '@/domain/records/recordVersion';
import { TABLE_SCHEMAS, type TableName } from '@/domain/records/tables';
import { formatPlaceholderRows, splitIntoBatches } from '@/sql/batches';
import type { SqlConnection, SqlReader } from '@/sql/connection';

import { serializeRecordKeys } from './recordKeys';

/** Returns the stored versions of `keys`, tombstones included, by `formatRecordKey`. */
export async function readRecordVersions(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordVersion>> {
  if (keys.length === 0) return new Map();
  const rows = await reader.selectRows<RecordKey & { updatedAt: string; data: string | null }>(
    `SELECT table_name AS "table", records.id, updated_at AS updatedAt,
       coalesce(data, unreadable_data) AS data
     FROM json_each(?) AS requested
     CROSS JOIN records ON table_name = requested.value ->> 0 AND records.id = requested.value ->> 1`,
    [serializeRecordKeys(keys)],
  );
  return new Map(
    rows.map((row) => [
      formatRecordKey(row),
      { ...row, data: row.data === null ? null : JSON.parse(row.data) },
    ]),
  );
}

export async function hasLiveRecords(reader: SqlReader): Promise<boolean> {
  const rows = await reader.selectRows(
    'SELECT 1 FROM records WHERE coalesce(data, unreadable_data) IS NOT NULL LIMIT 1',
  );
  return rows.length > 0;
}

/** Returns the keys of up to `limit` stored versions, tombstones included. */
export function listRecordKeys(reader: SqlReader, limit: number): Promise<RecordKey[]> {
  return reader.selectRows('SELECT table_name AS "table", id FROM records LIMIT ?', [limit]);
}

/** A table that this release does not know counts as readable, because no screen queries it. */
export function isReadable({ table, data }: RecordVersion): boolean {
  if (data === null || !Object.hasOwn(TABLE_SCHEMAS, table)) return true;
  return TABLE_SCHEMAS[table as TableName].safeParse(data).success;
}

interface WriteOptions {
  /** Whether another device wrote the versions. */
  isRemote?: boolean;
  /** A version that fails this check is kept for sync, but hidden from every query. */
  isReadable?(version: RecordVersion): boolean;
  serializeData?(data: Record<string, unknown>): string;
}

/** Stores `versions` as given, without validating, timestamping or queueing them. */
export async function writeRecordVersions(
  connection: SqlConnection,
  versions: readonly RecordVersion[],
  { isRemote = false, isReadable = () => true, serializeData = JSON.stringify }: WriteOptions = {},
): Promise<void> {
  for (const batch of splitIntoBatches(versions)) {
    const rows = batch.map((version) => {
      const { table, id, updatedAt, data } = version;
      const date = typeof data?.date === 'string' ? data.date : null;
      const json = data === null ? null : serializeData(data);
      const dataColumns = isReadable(version) ? [json, null] : [null, json];
      return [table, id, updatedAt, date, ...dataColumns, Number(isRemote)];
    });
    await connection.runStatement(
      `INSERT OR REPLACE INTO records
         (table_name, id, updated_at, date, data, unreadable_data, is_remote)
       VALUES ${formatPlaceholderRows(rows)}`,
      rows.flat(),
    );
  }
}
