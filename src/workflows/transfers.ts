import { readDeviceState } from '@/db/deviceState';
import { createRecordRows, writeRecordRows, type RowOptions } from '@/db/recordRows';
import { readRecordStamps, type RecordStamp } from '@/db/recordVersions';
import { enqueueTransfer } from '@/db/syncQueue';
import {
  createTransfer,
  deleteTransfer,
  discardRecords,
  listCopiedRecords,
  markTablesChanged,
  revertRecords,
  type CopiedRecord,
  type TransferKind,
} from '@/db/transfers';
import type { Transaction, UserDatabase } from '@/db/userDatabase';
import { formatRecordKey, type RecordVersion } from '@/domain/records/recordVersion';

import {
  processInBatches,
  scaleProgress,
  writeInBatches,
  type ProgressListener,
} from './batchProcessing';

/** The part of the progress bar that comparing with the stored records takes. */
const COMPARISON_FRACTION = 0.1;

interface TransferRequest extends Pick<RowOptions, 'isReadable'> {
  kind: TransferKind;
  fileName: string;
  versions: readonly RecordVersion[];
  /** Returns what replaces the `stored` record or tombstone of `version`, or null to keep it. */
  resolveConflict(version: RecordVersion, stored: RecordStamp): RecordVersion | null;
}

/** Stores and queues the versions as stamped, with a safety copy. Returns those that it stored. */
export async function writeTransfer(
  transaction: Transaction,
  { kind, fileName, versions, resolveConflict, isReadable }: TransferRequest,
  onProgress?: ProgressListener,
): Promise<RecordVersion[]> {
  const winners: RecordVersion[] = [];
  const comparisonOptions = { onProgress: scaleProgress(onProgress, 0, COMPARISON_FRACTION) };
  await processInBatches(versions, comparisonOptions, async (batch) => {
    const stamps = await readRecordStamps(transaction, batch);
    for (const version of batch) {
      const stored = stamps.get(formatRecordKey(version));
      const winner = stored ? resolveConflict(version, stored) : version;
      if (winner) winners.push(winner);
    }
  });

  const transferId = await createTransfer(transaction, kind, fileName);
  const rowOptions = { isReadable, jsonByFood: new Map<object, string>() };
  await writeInBatches(winners, {
    onProgress: scaleProgress(onProgress, COMPARISON_FRACTION, 1),
    createRows: (batch) => createRecordRows(batch, rowOptions),
    writeRows: (rows) => writeRecordRows(transaction, rows, { transferId }),
  });
  await enqueueTransfer(transaction, transferId, transaction.getCurrentTime());
  markTablesChanged(transaction, winners);
  return winners;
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
