import { isJsonObject } from '../jsonObject';

export interface RecordKey {
  table: string;
  id: string;
}

/** One version of a record of any table, including tables that only a newer release defines. */
export interface RecordVersion extends RecordKey {
  updatedAt: string;
  /** null marks a tombstone. */
  data: Record<string, unknown> | null;
}

export function formatRecordKey({ table, id }: RecordKey): string {
  return `${table}/${id}`;
}

/**
 * Orders two versions of one record: positive if `left` wins, negative if `right` wins, and 0 only
 * if they are equal. The later `updatedAt` wins. On a tie, data wins over a tombstone, and then the
 * greater canonical JSON.
 */
export function compareVersions(left: RecordVersion, right: RecordVersion): number {
  const differenceMs = Date.parse(left.updatedAt) - Date.parse(right.updatedAt);
  if (differenceMs !== 0) return differenceMs;

  // A tombstone serializes as `null`, which sorts before the `{` of any data.
  const leftJson = formatCanonicalJson(left.data);
  const rightJson = formatCanonicalJson(right.data);
  if (leftJson === rightJson) return 0;
  return leftJson > rightJson ? 1 : -1;
}

/** Serializes with sorted keys, so the result is independent of the key order in storage. */
function formatCanonicalJson(data: RecordVersion['data']): string {
  return JSON.stringify(data, (_key, value: unknown) => {
    if (!isJsonObject(value)) return value;
    return Object.fromEntries(
      Object.entries(value).sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1)),
    );
  });
}
