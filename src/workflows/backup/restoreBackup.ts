import { readDeviceState } from '@/db/deviceState';
import { listRecordKeys, readRecordVersions, type RecordStamp } from '@/db/recordVersions';
import type { Transaction, UserDatabase } from '@/db/userDatabase';
import { BASE_GOAL_KEYS } from '@/domain/diary/goals';
import type { RecordVersion } from '@/domain/records/recordVersion';
import { getNextTimestamp } from '@/domain/records/timestamps';

import type { ProgressListener } from '../batchProcessing';
import type { SyncEngine } from '../sync/syncEngine';
import { writeTransfer } from '../transfers';
import type { Backup } from './readBackup';

export interface RestoreResult {
  restoredCount: number;
  /** The backup's records that the device already has, in the same or a newer version. */
  keptCount: number;
}

interface RestoreServices {
  database: UserDatabase;
  sync: Pick<SyncEngine, 'syncRecords'>;
}

/** Returns null unless the stored record is deleted or older than `version`. */
function findReplacement(version: RecordVersion, stored: RecordStamp): RecordVersion | null {
  if (version.updatedAt > stored.updatedAt) return version;
  if (!stored.isDeleted) return null;
  // Only just later than the tombstone, so that a later edit on an offline device still wins.
  return { ...version, updatedAt: getNextTimestamp(stored.updatedAt) };
}

/** Returns the stored records if they are only the goals that a guest's onboarding wrote. */
async function readNewInstallationGoals(transaction: Transaction): Promise<RecordVersion[]> {
  const keys = await listRecordKeys(transaction, BASE_GOAL_KEYS.length + 1);
  const isNewInstallation =
    keys.length <= BASE_GOAL_KEYS.length &&
    keys.every(({ table }) => table === 'goals') &&
    (await readDeviceState(transaction, 'sync')) === null;
  return isNewInstallation ? [...(await readRecordVersions(transaction, keys)).values()] : [];
}

/** Onboarding's goals are newer than the backup's and would displace them, so they give way. */
async function listGoalReplacements(
  transaction: Transaction,
  { versions }: Backup,
): Promise<RecordVersion[]> {
  const goals = versions.filter(({ table }) => table === 'goals');
  // A backup of goals alone may come from this installation, whose goals are then real edits.
  if (goals.length === versions.length) return [];

  return (await readNewInstallationGoals(transaction))
    .filter(({ data }) => goals.some((goal) => goal.data?.nutrientKey === data?.nutrientKey))
    .map((previous) => {
      const tombstone = {
        ...previous,
        updatedAt: getNextTimestamp(previous.updatedAt),
        data: null,
      };
      return goals.find(({ id }) => id === previous.id) ?? tombstone;
    });
}

async function mergeBackup(
  transaction: Transaction,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RecordVersion[]> {
  const goalReplacements = await listGoalReplacements(transaction, backup);
  const goalTombstones = goalReplacements.filter(({ data }) => data === null);
  return writeTransfer(
    transaction,
    {
      kind: 'restore',
      fileName: backup.fileName,
      versions: [...goalTombstones, ...backup.versions],
      resolveConflict: (version, stored) =>
        goalReplacements.includes(version) ? version : findReplacement(version, stored),
      isReadable: ({ data }) => data === null || !backup.unreadableData.has(data),
    },
    onProgress,
  );
}

/**
 * Merges `backup` into the database in one transaction, with a safety copy of what it replaces.
 * While signed in it syncs first, and rejects with an `ApiError` if that fails.
 */
export async function restoreBackup(
  { database, sync }: RestoreServices,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  await sync.syncRecords();
  const storedVersions = await database.runTransaction((transaction) =>
    mergeBackup(transaction, backup, onProgress),
  );
  const restoredCount = storedVersions.filter(({ data }) => data !== null).length;
  return { restoredCount, keptCount: backup.versions.length - restoredCount };
}
