import { isJsonObject } from '@/domain/jsonObject';
import { serializeWithFood } from '@/domain/records/foodJson';
import type { RecordVersion } from '@/domain/records/recordVersion';
import { formatPlaceholderRows, splitIntoBatches } from '@/sql/batches';
import type { SqlConnection } from '@/sql/connection';

/**
 * `header` is the JSON of `[table, id, updatedAt, date, isReadable]`, because binding a parameter
 * costs more than parsing one in SQLite.
 */
type RecordRow = [header: string, dataJson: string | null];

export interface RowOptions {
  /** A version that fails this check is kept for sync, but hidden from every query. */
  isReadable?(version: RecordVersion): boolean;
  /** Caches the JSON of each food object, for a bulk write in which many entries share one. */
  jsonByFood?: Map<object, string>;
}

export interface RowOrigin {
  /** Whether another device wrote the versions. */
  isRemote?: boolean;
  /** The restore or import that writes the versions, and keeps the data that they replace. */
  transferId?: number;
}

function serializeData(data: Record<string, unknown>, { jsonByFood }: RowOptions): string {
  const { food } = data;
  if (!jsonByFood || !isJsonObject(food)) return JSON.stringify(data);
  const foodJson = jsonByFood.get(food) ?? JSON.stringify(food);
  jsonByFood.set(food, foodJson);
  return serializeWithFood(data, foodJson);
}

export function createRecordRows(
  versions: readonly RecordVersion[],
  options: RowOptions,
): RecordRow[] {
  return versions.map((version) => {
    const { table, id, updatedAt, data } = version;
    const date = typeof data?.date === 'string' ? data.date : null;
    const isReadable = options.isReadable?.(version) ?? true;
    const header = JSON.stringify([table, id, updatedAt, date, isReadable]);
    return [header, data && serializeData(data, options)];
  });
}

export async function writeRecordRows(
  connection: SqlConnection,
  rows: readonly RecordRow[],
  { isRemote = false, transferId }: RowOrigin,
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    // Without `WHERE true`, SQLite would parse the ON as part of a join.
    await connection.runStatement(
      `WITH batch (header, json) AS (VALUES ${formatPlaceholderRows(batch)})
       INSERT INTO records
         (table_name, id, updated_at, date, data, unreadable_data, is_remote, transfer_id)
       SELECT header ->> 0, header ->> 1, header ->> 2, header ->> 3,
         iif(header ->> 4, json, NULL), iif(header ->> 4, NULL, json), ?, ?
       FROM batch WHERE true
       ON CONFLICT DO UPDATE SET
         is_remote = excluded.is_remote, transfer_id = excluded.transfer_id,
         updated_at = excluded.updated_at, date = excluded.date, data = excluded.data,
         unreadable_data = excluded.unreadable_data,
         previous_data =
           iif(excluded.transfer_id IS NULL, NULL, coalesce(data, unreadable_data, 'null'))`,
      [...batch.flat(), Number(isRemote), transferId ?? null],
    );
  }
}
