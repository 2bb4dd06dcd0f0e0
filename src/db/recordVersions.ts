import {
  formatRecordKey,
  type RecordKey,
  type RecordVersion,
} from '@/domain/records/recordVersion';
import { TABLE_SCHEMAS, type TableName } from '@/domain/records/tables';
import type { SqlConnection, SqlReader } from '@/sql/connection';

import { serializeRecordKeys } from './recordKeys';
import { createRecordRows, writeRecordRows, type RowOptions, type RowOrigin } from './recordRows';

/** Selects the key, `updatedAt` and `column` of each stored record among `keys`. */
async function selectByKeys<Row>(
  reader: SqlReader,
  keys: readonly RecordKey[],
  column: string,
): Promise<Row[]> {
  if (keys.length === 0) return [];
  return reader.selectRows<Row>(
    `SELECT table_name AS "table", records.id, updated_at AS updatedAt, ${column}
     FROM json_each(?) AS requested
     CROSS JOIN records ON table_name = requested.value ->> 0 AND records.id = requested.value ->> 1`,
    [serializeRecordKeys(keys)],
  );
}

/** Returns the stored versions of `keys`, tombstones included, by `formatRecordKey`. */
export async function readRecordVersions(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordVersion>> {
  const rows = await selectByKeys<RecordKey & { updatedAt: string; data: string | null }>(
    reader,
    keys,
    'coalesce(data, unreadable_data) AS data',
  );
  return new Map(
    rows.map((row) => [
      formatRecordKey(row),
      { ...row, data: row.data === null ? null : JSON.parse(row.data) },
    ]),
  );
}

/** A stored version without its data. */
export interface RecordStamp extends RecordKey {
  updatedAt: string;
  isDeleted: 0 | 1;
}

/** Like `readRecordVersions`, for bulk operations that need no data. */
export async function readRecordStamps(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordStamp>> {
  const stamps = await selectByKeys<RecordStamp>(
    reader,
    keys,
    'data IS NULL AND unreadable_data IS NULL AS isDeleted',
  );
  return new Map(stamps.map((stamp) => [formatRecordKey(stamp), stamp]));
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

/** Stores `versions` as given, without validating, timestamping or queueing them. */
export function writeRecordVersions(
  connection: SqlConnection,
  versions: readonly RecordVersion[],
  options: RowOptions & RowOrigin = {},
): Promise<void> {
  return writeRecordRows(connection, createRecordRows(versions, options), options);
}
