import { wipeRecords } from '@/db/recordRemoval';
import { claimRecords, type OwnershipConflict } from '@/workflows/sync/ownership';

import { useObservable } from '../app/useObservable';
import { useServices } from '../app/useServices';
import { describeWriteFailure } from '../database/describeWriteFailure';
import { dismissToast, showToast } from '../ui/useToast';

export function useOwnershipConflict(): OwnershipConflict | null {
  return useObservable(useServices().sync.conflict);
}

/** Returns a function that gives this device's records to the signed-in account, or wipes them. */
export function useResolveConflict(): (choice: 'upload' | 'wipe') => Promise<void> {
  const { database, session, sync } = useServices();
  return async (choice) => {
    const account = session.account.getValue();
    if (!account) return;
    try {
      await database.runTransaction((transaction) =>
        choice === 'upload' ? claimRecords(transaction, account) : wipeRecords(transaction),
      );
    } catch (error) {
      return showToast({ message: await describeWriteFailure(error), isError: true });
    }
    dismissToast();
    // This closes the conflict even offline. Automatic sync retries a failed transfer.
    sync.syncRecords().catch(() => undefined);
  };
}
