import { readDeviceState, writeDeviceState } from '@/db/deviceState';
import { findOnboardingGoals } from '@/db/onboardingGoals';
import { removeTombstones } from '@/db/recordRemoval';
import { hasLiveRecords } from '@/db/recordVersions';
import { countQueueRows, enqueueAllRecords, getLastQueueId } from '@/db/syncQueue';
import type { Transaction } from '@/db/userDatabase';
import type { Account } from '@/domain/api/account';
import type { SqlReader } from '@/sql/connection';

/** Records that must not be uploaded to the signed-in account until the user agrees. */
export interface OwnershipConflict {
  /** The account that left them, or null if they were made after signing out of this account. */
  otherUsername: string | null;
  /** The number of changes that no server has, and that starting clean would lose. */
  unsentCount: number;
}

async function countUnsentChanges(reader: SqlReader, afterQueueId?: number): Promise<number> {
  const { waitingCount, refusedCount } = await countQueueRows(reader, afterQueueId);
  return waitingCount + refusedCount;
}

export async function findOwnershipConflict(
  reader: SqlReader,
  userId: string,
): Promise<OwnershipConflict | null> {
  const state = await readDeviceState(reader, 'sync');
  if (!state) return null;

  const { owner, signOutQueueId } = state;
  const isOwner = owner.userId === userId;
  const hasConflict = isOwner
    ? signOutQueueId !== null && (await countUnsentChanges(reader, signOutQueueId)) > 0
    : await hasLiveRecords(reader);
  if (!hasConflict) return null;
  return {
    otherUsername: isOwner ? null : owner.username,
    unsentCount: await countUnsentChanges(reader),
  };
}

/** Makes `account` the owner of this device's records. Idempotent. */
export async function claimRecords(
  transaction: Transaction,
  { userId, username }: Account,
): Promise<void> {
  const state = await readDeviceState(transaction, 'sync');
  if (state?.owner.userId === userId) {
    if (state.signOutQueueId === null) return;
    return writeDeviceState(transaction, 'sync', { ...state, signOutQueueId: null });
  }

  // A tombstone with a natural id, such as a note's date, would delete this account's own record.
  await removeTombstones(transaction);
  await enqueueAllRecords(transaction, transaction.getCurrentTime());
  await writeDeviceState(transaction, 'sync', {
    owner: { userId, username },
    epoch: null,
    since: null,
    lastSyncedAt: null,
    signOutQueueId: null,
    onboardingGoals: await findOnboardingGoals(transaction),
  });
}

/** Records a deliberate sign-out, after which someone else may be using the device. */
export async function markSignOut(transaction: Transaction): Promise<void> {
  const state = await readDeviceState(transaction, 'sync');
  if (!state) return;
  const signOutQueueId = state.signOutQueueId ?? (await getLastQueueId(transaction));
  await writeDeviceState(transaction, 'sync', { ...state, signOutQueueId });
}
