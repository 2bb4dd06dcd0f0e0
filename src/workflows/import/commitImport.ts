import type { RecordStamp } from '@/db/recordVersions';
import type { UserDatabase } from '@/db/userDatabase';
import type { RecordVersion } from '@/domain/records/recordVersion';
import { getNextTimestamp } from '@/domain/records/timestamps';

import type { ProgressListener } from '../batchProcessing';
import { writeTransfer } from '../transfers';
import type { ImportPlan } from './planImport';

/** Older than any edit, so that importing a file on a second device cannot revert the first's edits. */
const IMPORTED_UPDATED_AT = '2000-01-01T00:00:00.000Z';

/** Keeps a live record, which a sync may have brought since the preview. */
function resolveConflict(version: RecordVersion, stored: RecordStamp): RecordVersion | null {
  return stored.isDeleted ? { ...version, updatedAt: getNextTimestamp(stored.updatedAt) } : null;
}

/** Stores the new records of `plan` as one undoable transfer. Returns the number stored. */
export async function commitImport(
  database: UserDatabase,
  { fileName, newRecords }: ImportPlan,
  onProgress?: ProgressListener,
): Promise<number> {
  const versions = newRecords.map(({ table, id, data }) => ({
    table,
    id,
    updatedAt: IMPORTED_UPDATED_AT,
    data,
  }));
  const storedVersions = await database.runTransaction((transaction) =>
    writeTransfer(transaction, { kind: 'import', fileName, versions, resolveConflict }, onProgress),
  );
  return storedVersions.length;
}
