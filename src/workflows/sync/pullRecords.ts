import { readDeviceState, writeDeviceState } from '@/db/deviceState';
import { removeOnboardingGoals } from '@/db/onboardingGoals';
import { mergeRemoteVersions } from '@/db/remoteVersions';
import type { EndpointReply } from '@/domain/api/endpoints';
import type { RecordVersion } from '@/domain/records/recordVersion';

import { resetOnNewEpoch, type SyncContext } from './syncContext';

type Page = EndpointReply<'pullRecords'>;

function requestPage(context: SyncContext, since: string | undefined): Promise<Page> {
  const request = context.sendRequest('pullRecords', { since });
  // A prefetched page can fail before it is awaited, which must not count as an unhandled rejection.
  request.catch(() => undefined);
  return request;
}

/** Stores `page` and its cursor atomically. Returns the stored versions, or null on a new epoch. */
function storePage(context: SyncContext, page: Page): Promise<RecordVersion[] | null> {
  return context.runTransaction(async (transaction, state) => {
    if (await resetOnNewEpoch(transaction, state, page.epoch)) return null;

    await removeOnboardingGoals(transaction, state.onboardingGoals, page.records);
    await writeDeviceState(transaction, 'sync', {
      ...state,
      epoch: page.epoch,
      since: page.nextSince,
      onboardingGoals: page.remainingCount > 0 ? state.onboardingGoals : [],
    });
    return mergeRemoteVersions(transaction, page.records);
  });
}

/** Pulls every page after the cursor. Returns false if a new epoch requires starting again. */
export async function pullRecords(context: SyncContext): Promise<boolean> {
  const state = await readDeviceState(context.database, 'sync');
  const changedTables = new Set<string>();
  let completedCount = 0;
  let nextPage: Promise<Page> | null = requestPage(context, state?.since ?? undefined);

  try {
    while (nextPage) {
      const page: Page = await nextPage;
      // The next page downloads while this one is stored.
      nextPage = page.remainingCount > 0 ? requestPage(context, page.nextSince) : null;

      const storedVersions = await storePage(context, page);
      if (!storedVersions) return false;
      for (const { table } of storedVersions) changedTables.add(table);

      completedCount += page.records.length;
      const totalCount = completedCount + page.remainingCount;
      if (nextPage) context.reportProgress({ direction: 'pull', completedCount, totalCount });
    }
    return true;
  } finally {
    // Reported once, so that screens do not reload after every page.
    await context.database.runTransaction(async (transaction) => {
      for (const table of changedTables) transaction.markChanged(table);
    });
  }
}
