import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { readDeviceState } from '@/db/deviceState';
import { countQueueRows, type QueueCounts } from '@/db/syncQueue';
import { clearRefusals, listRefusedRecords, type RefusedRecord } from '@/db/syncRefusals';
import type { SyncProgress } from '@/workflows/sync/syncContext';

import { useObservable } from '../app/useObservable';
import { useServices } from '../app/useServices';
import { BACKGROUND_QUERY_OPTIONS } from '../database/queryClient';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useAccount } from './useAccount';
import { useIsPremium } from './usePremium';

const EDIT_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 60_000;
const MAX_LISTED_REFUSAL_COUNT = 5;

/** react-query supplies the backoff, and the retry on reconnect and on return to the foreground. */
function useSyncQuery({ isScheduler }: { isScheduler: boolean }): UseQueryResult<null> {
  const { sync, isWebAccess } = useServices();
  const isPremium = useIsPremium();
  const account = useAccount();
  return useQuery({
    queryKey: ['sync', account?.userId],
    queryFn: () => sync.syncRecords().then(() => null),
    // With data, `refetch` starts a new sync instead of joining one that may miss the latest edit.
    initialData: null,
    initialDataUpdatedAt: 0,
    enabled: isScheduler && account !== null && (isPremium || !isWebAccess),
    refetchInterval: POLL_INTERVAL_MS,
    ...BACKGROUND_QUERY_OPTIONS,
  });
}

/** Syncs after sign-in, after an edit, on return to the foreground, on reconnect and every minute. */
export function useAutomaticSync(): void {
  const { database, session } = useServices();
  const { refetch } = useSyncQuery({ isScheduler: true });
  const scheduleSync = useDebouncedCallback(() => void refetch(), EDIT_DEBOUNCE_MS);

  useEffect(() => {
    const unsubscribe = database.subscribeToCommits((changedTables) => {
      if (changedTables.has('syncQueue') && session.account.getValue()) scheduleSync();
    });
    // Timers stop in the background, so an edit made just before leaving is sent at once.
    const subscription = AppState.addEventListener('change', () => scheduleSync.flush());
    return () => {
      unsubscribe();
      subscription.remove();
      scheduleSync.cancel();
    };
  }, [database, session, scheduleSync]);
}

export function useSyncProgress(): SyncProgress | null {
  return useObservable(useServices().sync.progress);
}

interface StoredSyncStatus extends QueueCounts {
  lastSyncedAt: string | null;
  refusedRecords: RefusedRecord[];
}

export interface SyncStatus extends StoredSyncStatus {
  isSyncing: boolean;
  isOffline: boolean;
  /** Why the last attempt failed, or null. */
  error: Error | null;
  /** Also retries the records that the server refused. */
  syncNow(): Promise<void>;
}

/** undefined while it loads. */
export function useSyncStatus(): SyncStatus | undefined {
  const { database } = useServices();
  const { isFetching, isPaused, failureReason, refetch } = useSyncQuery({ isScheduler: false });
  const { data } = useDatabaseQuery<StoredSyncStatus>({
    key: ['syncStatus'],
    tables: ['syncQueue', 'deviceState'],
    load: async (reader) => ({
      ...(await countQueueRows(reader)),
      lastSyncedAt: (await readDeviceState(reader, 'sync'))?.lastSyncedAt ?? null,
      refusedRecords: await listRefusedRecords(reader, MAX_LISTED_REFUSAL_COUNT),
    }),
  });

  async function syncNow(): Promise<void> {
    await database.runTransaction(clearRefusals);
    void refetch();
  }

  const isSyncing = isFetching && failureReason === null;
  return data && { ...data, isSyncing, isOffline: isPaused, error: failureReason, syncNow };
}
