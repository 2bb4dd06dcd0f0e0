import { readDeviceState } from '@/db/deviceState';
import {
  deleteTransfer,
  discardRecords,
  listCopiedRecords,
  revertRecords,
  type CopiedRecord,
} from '@/db/transfers';
import type { Transaction, UserDatabase } from '@/db/userDatabase';

import { processInBatches, type ProgressListener } from './batchProcessing';

const BULK_CACHE_KIB = 32_000;
const DEFAULT_CACHE_KIB = 2000;

/** Runs a transaction with a page cache that holds the indexes of a large diary. */
export function runBulkTransaction<Result>(
  database: UserDatabase,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await transaction.runScript(`PRAGMA main.cache_size = -${BULK_CACHE_KIB}`);
    try {
      return await task(transaction);
    } finally {
      await transaction.runScript(`PRAGMA main.cache_size = -${DEFAULT_CACHE_KIB}`);
    }
  });
}

/**
 * Goes back to the safety copy of a restore or import. Records that were edited or deleted since
 * stay as they are. Returns the number of records reverted.
 */
export function undoTransfer(
  database: UserDatabase,
  transferId: number,
  onProgress?: ProgressListener,
): Promise<number> {
  return runBulkTransaction(database, async (transaction) => {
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
