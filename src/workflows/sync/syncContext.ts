import {
  readDeviceState,
  writeDeviceState,
  type ClockReading,
  type SyncState,
} from '@/db/deviceState';
import { correctEditTimestamps } from '@/db/editTimestamps';
import { enqueueAllRecords } from '@/db/syncQueue';
import type { Transaction, UserDatabase } from '@/db/userDatabase';
import type { EndpointReply } from '@/domain/api/endpoints';
import { ApiError, type RequestArguments } from '@/services/api/api';

import type { Session } from '../account/session';

type SyncEndpoint = 'pullRecords' | 'pushRecords';

export interface SyncProgress {
  direction: 'pull' | 'push';
  completedCount: number;
  totalCount: number;
}

/** The server and the database as one sync sees them. Both reject once the account has changed. */
export interface SyncContext {
  userId: string;
  database: UserDatabase;
  sendRequest<Name extends SyncEndpoint>(
    name: Name,
    ...args: RequestArguments<Name>
  ): Promise<EndpointReply<Name>>;
  /** First restamps new edits by the last reply's clock, so call it only after `sendRequest`. */
  runTransaction<Result>(
    task: (transaction: Transaction, state: SyncState) => Promise<Result>,
  ): Promise<Result>;
  reportProgress(progress: SyncProgress): void;
}

/** Returns the smallest correction that puts `serverMs` between the request and its reply. */
function estimateClockOffset(serverMs: number, sentMs: number, receivedMs: number): number {
  return serverMs - Math.min(Math.max(serverMs, sentMs), receivedMs);
}

export function createSyncContext(
  session: Session,
  options: Pick<SyncContext, 'userId' | 'database' | 'reportProgress'>,
): SyncContext {
  const { userId, database } = options;
  let clockReading: ClockReading | null = null;

  function assertUser(actualUserId: string | undefined): void {
    if (actualUserId !== userId) throw new ApiError('sessionEnded', 'userId changed during sync');
  }

  return {
    ...options,
    async sendRequest(name, ...args) {
      assertUser(session.account.getValue()?.userId);
      const sentMs = database.getCurrentTime().getTime();
      const reply = await session.sendRequest(name, ...args);
      const receivedMs = database.getCurrentTime().getTime();

      const envelope = reply as EndpointReply<SyncEndpoint>;
      // A browser's cookie can belong to a sign-in whose reply the app never stored.
      if (envelope.userId !== userId) await session.end('expired');
      assertUser(envelope.userId);
      const { serverTime } = envelope;
      const offsetMs = estimateClockOffset(Date.parse(serverTime), sentMs, receivedMs);
      clockReading = { serverTime, offsetMs };
      return reply;
    },
    runTransaction: (task) =>
      database.runTransaction(async (transaction) => {
        const state = await readDeviceState(transaction, 'sync');
        if (!state) throw new ApiError('sessionEnded', 'The device was wiped during sync');
        assertUser(state.owner.userId);

        if (clockReading) await correctEditTimestamps(transaction, clockReading);
        return task(transaction, state);
      }),
  };
}

/**
 * If the server was restored from a backup, resets the cursor and queues every record, since the
 * server may have lost any of them. Returns whether it did.
 */
export async function resetOnNewEpoch(
  transaction: Transaction,
  state: SyncState,
  epoch: string,
): Promise<boolean> {
  if (state.epoch === null || state.epoch === epoch) return false;
  await enqueueAllRecords(transaction, transaction.getCurrentTime());
  await writeDeviceState(transaction, 'sync', { ...state, epoch, since: null });
  return true;
}
