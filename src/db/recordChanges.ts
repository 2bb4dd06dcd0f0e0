import { formatRecordKey, type RecordVersion } from '@/domain/records/recordVersion';
import { TABLE_SCHEMAS, type RecordChange } from '@/domain/records/tables';
import { getEditTimestamp } from '@/domain/records/timestamps';
import { pickUnknownFields } from '@/domain/records/unknownFields';
import type { SqlConnection } from '@/sql/connection';

import { readRecordVersions, writeRecordVersions } from './recordVersions';
import { enqueueEdits } from './syncQueue';

function createVersion(
  { table, id, data }: RecordChange,
  replaced: RecordVersion | undefined,
  now: Date,
): RecordVersion {
  const updatedAt = getEditTimestamp(now, replaced?.updatedAt ?? null);
  if (data === null) return { table, id, updatedAt, data: null };

  const unknownFields = pickUnknownFields(table, { ...replaced?.data, ...data });
  return { table, id, updatedAt, data: { ...unknownFields, ...TABLE_SCHEMAS[table].parse(data) } };
}

/**
 * Validates, timestamps, stores and queues the user's `changes` in the caller's transaction.
 * Returns the changes that undo them.
 */
export async function writeRecordChanges(
  connection: SqlConnection,
  changes: readonly RecordChange[],
  now: Date,
): Promise<RecordChange[]> {
  const replacedVersions = await readRecordVersions(connection, changes);
  const versions = changes.map((change) =>
    createVersion(change, replacedVersions.get(formatRecordKey(change)), now),
  );
  await enqueueEdits(connection, versions, now);
  await writeRecordVersions(connection, versions);

  return changes.map((change) => {
    const data = replacedVersions.get(formatRecordKey(change))?.data ?? null;
    return { ...change, data } as RecordChange;
  });
}
