import { readDeviceState } from '@/db/deviceState';
import { listRecordKeys, readRecordVersions } from '@/db/recordVersions';
import { createTransfer, writeReplacements, type Replacement } from '@/db/transfers';
import type { Transaction, UserDatabase } from '@/db/userDatabase';
import { BASE_GOAL_KEYS } from '@/domain/diary/goals';
import { formatRecordKey, type RecordVersion } from '@/domain/records/recordVersion';
import { getNextTimestamp } from '@/domain/records/timestamps';

import { processInBatches, type ProgressListener } from '../batchProcessing';
import type { SyncEngine } from '../sync/syncEngine';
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

/** Returns null unless the stored record is missing, deleted or older than `version`. */
function findReplacement(
  version: RecordVersion,
  previous: RecordVersion | undefined,
): Replacement | null {
  if (!previous || version.updatedAt > previous.updatedAt) return { version, previous };
  if (previous.data !== null) return null;
  // Only just later than the tombstone, so that a later edit on an offline device still wins.
  return { version: { ...version, updatedAt: getNextTimestamp(previous.updatedAt) }, previous };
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
): Promise<Replacement[]> {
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
      return { previous, version: goals.find(({ id }) => id === previous.id) ?? tombstone };
    });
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
  const isReadable = (version: RecordVersion): boolean =>
    !backup.unreadableKeys.has(formatRecordKey(version));

  return database.runTransaction(async (transaction) => {
    const transferId = await createTransfer(transaction, 'restore', backup.fileName);
    let restoredCount = 0;
    async function storeReplacements(replacements: Replacement[]): Promise<void> {
      await writeReplacements(transaction, transferId, replacements, isReadable);
      restoredCount += replacements.filter(({ version }) => version.data !== null).length;
    }

    await storeReplacements(await listGoalReplacements(transaction, backup));
    await processInBatches(backup.versions, { onProgress }, async (batch) => {
      const stored = await readRecordVersions(transaction, batch);
      await storeReplacements(
        batch.flatMap(
          (version) => findReplacement(version, stored.get(formatRecordKey(version))) ?? [],
        ),
      );
    });
    return { restoredCount, keptCount: backup.versions.length - restoredCount };
  });
}
