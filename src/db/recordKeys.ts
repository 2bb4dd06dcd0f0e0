import type { RecordKey } from '@/domain/records/recordVersion';

/** Returns a `json_each` parameter in which `value ->> 0` is the table and `value ->> 1` the id. */
export function serializeRecordKeys(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(({ table, id }) => [table, id]));
}
