import type { Account } from '@/domain/api/account';
import type { SqlReader } from '@/sql/connection';

import type { Transaction } from './userDatabase';

export interface SyncState {
  /** The account that this device's records belong to. It outlasts the session. */
  owner: Pick<Account, 'userId' | 'username'>;
  /** The server's epoch and pull cursor; both null until the first page is stored. */
  epoch: string | null;
  since: string | null;
  lastSyncedAt: string | null;
  /** The last queue id at a deliberate sign-out. Later rows upload only with the user's consent. */
  signOutQueueId: number | null;
  /** Until the first pull completes: the queue rows of the goals that yield to the account's. */
  onboardingGoals: { nutrientKey: string; queueId: number }[];
}

/** The server's clock, as one reply reported it. */
export interface ClockReading {
  serverTime: string;
  /** Server time minus device time. */
  offsetMs: number;
}

/** Values that are neither synced nor backed up. */
interface DeviceState {
  /** The signed-in account, as the server last described it. */
  account: Account;
  /** Absent while the records are a guest's. */
  sync: SyncState;
  /** From the latest sync. Every edit that awaits correction was made after it. */
  clockReading: ClockReading;
  bundledTablesVersion: string;
}

export async function readDeviceState<Key extends keyof DeviceState>(
  reader: SqlReader,
  key: Key,
): Promise<DeviceState[Key] | null> {
  const [row] = await reader.selectRows<{ value: string }>(
    'SELECT value FROM device_state WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function writeDeviceState<Key extends keyof DeviceState>(
  transaction: Transaction,
  key: Key,
  value: DeviceState[Key] | null,
): Promise<void> {
  await transaction.runStatement('INSERT OR REPLACE INTO device_state (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
  transaction.markChanged('deviceState');
}
