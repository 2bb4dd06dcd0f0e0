import { readRecordVersions } from '@/db/recordVersions';
import { createTransfer, writeReplacements } from '@/db/transfers';
import type { UserDatabase } from '@/db/userDatabase';
import { formatRecordKey } from '@/domain/records/recordVersion';
import { getNextTimestamp } from '@/domain/records/timestamps';

import { processInBatches, type ProgressListener } from '../batchProcessing';
import type { ImportPlan } from './planImport';

/** Older than any edit, so that importing a file on a second device cannot revert the first's edits. */
const IMPORTED_UPDATED_AT = '2000-01-01T00:00:00.000Z';

/** Stores the new records of `plan` as one undoable transfer. Returns the number stored. */
export function commitImport(
  database: UserDatabase,
  plan: ImportPlan,
  onProgress?: ProgressListener,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const transferId = await createTransfer(transaction, 'import', plan.fileName);
    let importedCount = 0;
    await processInBatches(plan.newRecords, { onProgress }, async (batch) => {
      const storedVersions = await readRecordVersions(transaction, batch);
      const replacements = batch.flatMap(({ table, id, data }) => {
        const previous = storedVersions.get(formatRecordKey({ table, id }));
        // A sync may have brought the record since the preview.
        if (previous?.data) return [];
        const updatedAt = previous ? getNextTimestamp(previous.updatedAt) : IMPORTED_UPDATED_AT;
        return [{ version: { table, id, updatedAt, data }, previous }];
      });
      await writeReplacements(transaction, transferId, replacements);
      importedCount += replacements.length;
    });
    return importedCount;
  });
}
