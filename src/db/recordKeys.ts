import type { RecordKey } from '@/domain/records/recordVersion';

/** Returns a `json_each` parameter in which `value ->> 0` is the table and `value ->> 1` the id. */
export function serializeRecordKeys(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(({ table, id }) => [table, id]));
}

/** A condition on `records` that matches the keys of a `serializeRecordKeys` parameter. */
export const KEY_FILTER = `rowid IN (
  SELECT records.rowid FROM json_each(?)
  CROSS JOIN records ON table_name = value ->> 0 AND records.id = value ->> 1
)`;
