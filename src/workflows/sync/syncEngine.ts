import { writeDeviceState } from '@/db/deviceState';
import { revalidateUnreadableRecords } from '@/db/remoteVersions';
import type { UserDatabase } from '@/db/userDatabase';

import type { Session } from '../account/session';
import { createObservable, type Observable } from '../observable';
import { claimRecords, findOwnershipConflict, type OwnershipConflict } from './ownership';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { createSyncContext, type SyncProgress } from './syncContext';

export interface SyncEngine {
  /**
   * Pulls, then pushes; rejects with an `ApiError` if the server cannot be reached. It does nothing
   * while signed out or while an `OwnershipConflict` is open. Calls made during a sync share one
   * further sync, so each sees everything that happened before it.
   */
  syncRecords(): Promise<void>;
  /** null unless a transfer of several pages is under way. */
  progress: Observable<SyncProgress | null>;
  /** The question that the user must answer before sync can continue. */
  conflict: Observable<OwnershipConflict | null>;
}

export function createSyncEngine(database: UserDatabase, session: Session): SyncEngine {
  const progress = createObservable<SyncProgress | null>(null);
  const conflict = createObservable<OwnershipConflict | null>(null);
  let runningSync: Promise<unknown> = Promise.resolve();
  let queuedSync: Promise<void> | null = null;

  session.account.subscribe(() => {
    if (session.account.getValue() === null) conflict.setValue(null);
  });

  async function runSync(): Promise<void> {
    const account = await database.runTransaction(async (transaction) => {
      const current = session.account.getValue();
      if (!current) return null;
      conflict.setValue(await findOwnershipConflict(transaction, current.userId));
      if (conflict.getValue()) return null;
      await claimRecords(transaction, current);
      await revalidateUnreadableRecords(transaction);
      return current;
    });
    if (!account) return;

    const { userId } = account;
    const context = createSyncContext(session, {
      userId,
      database,
      reportProgress: progress.setValue,
    });
    let isComplete = false;
    while (!isComplete) isComplete = (await pullRecords(context)) && (await pushRecords(context));

    await context.runTransaction((transaction, state) => {
      const lastSyncedAt = transaction.getCurrentTime().toISOString();
      return writeDeviceState(transaction, 'sync', { ...state, lastSyncedAt });
    });
  }

  function syncRecords(): Promise<void> {
    if (queuedSync) return queuedSync;
    queuedSync = runningSync.then(() => {
      queuedSync = null;
      return runSync().finally(() => progress.setValue(null));
    });
    runningSync = queuedSync.catch(() => undefined);
    return queuedSync;
  }

  return { syncRecords, progress, conflict };
}
