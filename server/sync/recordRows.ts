import { z } from 'zod';

import { MAX_RECORD_BYTES, MAX_RECORD_DEPTH, MAX_RECORD_ID_LENGTH } from '@/domain/api/limits';
import type { Refusal } from '@/domain/api/sync';
import { isDay, timestampSchema } from '@/domain/days';
import type { RecordVersion } from '@/domain/records/recordVersion';

import type { RecordRow, RecordSize, Tables } from '../store/store';

/** Nanosecond precision. ISO 8601 itself allows any number of fractional digits. */
const MAX_TIMESTAMP_LENGTH = 30;

const updatedAtSchema = timestampSchema.max(MAX_TIMESTAMP_LENGTH);
const keySchema = z.object({
  table: z.string().regex(/^\w{1,64}$/),
  id: z.string().min(1).max(MAX_RECORD_ID_LENGTH),
});

/** A pushed version that passed validation, with the row that would store it. */
export interface Candidate {
  version: RecordVersion;
  row: Omit<RecordRow, 'stamp'>;
}

/** JSON escapes NUL and lone surrogates, which a PostgreSQL text column cannot hold. */
export function encodeRecordKey({ table, id }: RecordVersion): string {
  return JSON.stringify([table, id]);
}

export function createRefusal({ table, id }: RecordVersion, reason: Refusal['reason']): Refusal {
  return { table, id, reason };
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Checks the envelope and the size. `data` is opaque, so newer apps can add tables and fields. */
export function validateVersion(version: RecordVersion): Candidate | Refusal {
  const { table, updatedAt, data } = version;
  if (!keySchema.safeParse(version).success) return createRefusal(version, 'invalidKey');
  if (!updatedAtSchema.safeParse(updatedAt).success) {
    return createRefusal(version, 'invalidTimestamp');
  }
  if (exceedsDepth(data, MAX_RECORD_DEPTH)) return createRefusal(version, 'tooDeep');

  const json = JSON.stringify(version);
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_RECORD_BYTES) return createRefusal(version, 'tooLarge');

  const date = typeof data?.date === 'string' && isDay(data.date) ? data.date : null;
  const key = encodeRecordKey(version);
  return { version, row: { key, tableName: table, updatedAt, date, json, byteCount } };
}

export async function readVersions(
  { records }: Tables,
  userId: string,
  sizes: readonly RecordSize[],
): Promise<RecordVersion[]> {
  if (sizes.length === 0) return [];
  const stamps = sizes.map(({ stamp }) => stamp);
  return (await records.readJson(userId, stamps)).map((json) => JSON.parse(json));
}

/** Returns the longest prefix of `sizes` whose total size is at most `maxBytes`. */
export function takeWithinBytes<Size extends RecordSize>(
  sizes: readonly Size[],
  maxBytes: number,
): Size[] {
  const prefix: Size[] = [];
  let totalBytes = 0;
  for (const size of sizes) {
    totalBytes += size.byteCount;
    if (totalBytes > maxBytes) break;
    prefix.push(size);
  }
  return prefix;
}
