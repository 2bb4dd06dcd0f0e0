import { readRecordVersions } from '@/db/recordVersions';
import { mergeRemoteVersions } from '@/db/remoteVersions';
import { countQueueRows, deleteQueueRows, listWaitingRows, type QueueRow } from '@/db/syncQueue';
import { markRefused } from '@/db/syncRefusals';
import type { Transaction } from '@/db/userDatabase';
import type { EndpointReply } from '@/domain/api/endpoints';
import { MAX_PUSH_RECORD_COUNT, MAX_RECORD_BYTES } from '@/domain/api/limits';
import { formatRecordKey, type RecordVersion } from '@/domain/records/recordVersion';
import { hasErrorCode } from '@/services/api/api';

import { resetOnNewEpoch, type SyncContext } from './syncContext';

/** Far below the server's limit, so that a slow mobile uplink meets the request timeout. */
const MAX_BATCH_BYTES = MAX_RECORD_BYTES;

interface Batch {
  rows: QueueRow[];
  records: RecordVersion[];
  /** The number of waiting records that are not in this batch. */
  remainingCount: number;
}

async function readBatch(transaction: Transaction, maxRecordCount: number): Promise<Batch> {
  const rows: QueueRow[] = [];
  let byteCount = 0;
  for (const row of await listWaitingRows(transaction, maxRecordCount)) {
    // Sending it could exceed the body limit, which would fail the whole request.
    if (row.byteCount > MAX_RECORD_BYTES) {
      await markRefused(transaction, row.queueId, 'tooLarge');
      continue;
    }
    byteCount += row.byteCount;
    if (byteCount > MAX_BATCH_BYTES) break;
    rows.push(row);
  }
  const versions = await readRecordVersions(transaction, rows);
  const { waitingCount } = await countQueueRows(transaction);
  return { rows, records: [...versions.values()], remainingCount: waitingCount - rows.length };
}

async function storeReply(
  transaction: Transaction,
  rows: readonly QueueRow[],
  { refusals, winners }: EndpointReply<'pushRecords'>,
): Promise<void> {
  const reasons = new Map(refusals.map((refusal) => [formatRecordKey(refusal), refusal.reason]));
  const settledQueueIds: number[] = [];
  for (const row of rows) {
    const reason = reasons.get(formatRecordKey(row));
    if (reason) await markRefused(transaction, row.queueId, reason);
    else settledQueueIds.push(row.queueId);
  }
  await deleteQueueRows(transaction, settledQueueIds);
  for (const { table } of await mergeRemoteVersions(transaction, winners)) {
    transaction.markChanged(table);
  }
  // Not `syncQueue`, which signals a new edit and would schedule another sync.
  transaction.markChanged('deviceState');
}

async function refuseBatch(transaction: Transaction, rows: readonly QueueRow[]): Promise<void> {
  for (const { queueId } of rows) await markRefused(transaction, queueId, 'accountFull');
  transaction.markChanged('deviceState');
}

/** Returns false, leaving the batch queued, if the reply has a new epoch. */
async function pushBatch(context: SyncContext, { rows, records }: Batch): Promise<boolean> {
  const { userId } = context;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const reply = await context.sendRequest('pushRecords', { userId, timeZone, records });
  return context.runTransaction(async (transaction, state) => {
    if (await resetOnNewEpoch(transaction, state, reply.epoch)) return false;
    await storeReply(transaction, rows, reply);
    return true;
  });
}

/** Pushes until no record is waiting. Returns false if a new epoch requires starting again. */
export async function pushRecords(context: SyncContext): Promise<boolean> {
  let maxRecordCount = MAX_PUSH_RECORD_COUNT;
  let completedCount = 0;

  while (true) {
    const batch = await context.runTransaction((transaction) =>
      readBatch(transaction, maxRecordCount),
    );
    const { rows, remainingCount } = batch;
    if (rows.length + remainingCount === 0) return true;

    try {
      if (!(await pushBatch(context, batch))) return false;
      completedCount += rows.length;
    } catch (error) {
      if (hasErrorCode(error, 'accountFull')) {
        // Later batches are still sent, because they may hold deletes that free space.
        await context.runTransaction((transaction) => refuseBatch(transaction, rows));
      } else if (hasErrorCode(error, 'tooLarge') && rows.length > 1) {
        // The winners of this batch exceed the reply limit.
        maxRecordCount = Math.floor(rows.length / 2);
      } else {
        throw error;
      }
    }
    const totalCount = completedCount + remainingCount;
    if (remainingCount > 0)
      context.reportProgress({ direction: 'push', completedCount, totalCount });
  }
}
