import { readDeviceState } from '@/db/deviceState';
import {
  deleteTransfer,
  discardRecords,
  listCopiedRecords,
  revertRecords,
  type CopiedRecord,
} from '@/db/transfers';
import type { UserDatabase } from '@/db/userDatabase';

import { processInBatches, type ProgressListener } from './batchProcessing';

/**
 * Goes back to the safety copy of a restore or import. Records that were edited or deleted since
 * stay as they are. Returns the number of records reverted.
 */
export function undoTransfer(
  database: UserDatabase,
  transferId: number,
  onProgress?: ProgressListener,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const records = await listCopiedRecords(transaction, transferId);
    const isSignedOut = (await readDeviceState(transaction, 'account')) === null;
    // After a later sign-in, a tombstone would delete the account's own copy of such a record.
    const isDiscardable = (record: CopiedRecord): boolean =>
      isSignedOut && record.isQueued === 1 && record.previousData === null;

    await processInBatches(records, { onProgress }, async (batch) => {
      await discardRecords(transaction, batch.filter(isDiscardable));
      await revertRecords(
        transaction,
        batch.filter((record) => !isDiscardable(record)),
      );
    });
    await deleteTransfer(transaction, transferId);
    return records.length;
  });
}
