import { listRecordsInRange } from '@/db/recordQueries';
import { readRecordVersions } from '@/db/recordVersions';
import type { Transaction, UserDatabase } from '@/db/userDatabase';
import { getLocalDay, getTrailingRange, listDays, type Day, type DayRange } from '@/domain/days';
import { getHealthStoreEntryId, type HealthStoreEntry } from '@/domain/exercise/exerciseEntry';
import { formatRecordKey } from '@/domain/records/recordVersion';
import type { RecordChange } from '@/domain/records/tables';
import {
  HealthAccessError,
  type ActivitySample,
  type HealthStore,
} from '@/services/health/healthStore';

/** Health Connect refuses reads from more than 30 days before access was granted. */
export const IMPORT_DAY_COUNT = 30;

const TABLE = 'exerciseEntries';

/** Only a `manual` import prompts for access, or restores a day that the user deleted. */
export type ImportTrigger = 'manual' | 'automatic';

export type ImportOutcome =
  | { status: 'imported'; dayCount: number }
  | { status: 'empty' | 'denied' | 'unavailable' | 'failed' };

/** Health Connect reports a day without data as 0, so a total of 0 counts as unknown. */
function sumSamples(samples: readonly ActivitySample[], date: Day): number | null {
  return (
    samples.reduce((sum, sample) => (sample.date === date ? sum + sample.value : sum), 0) || null
  );
}

async function readEntries(store: HealthStore, range: DayRange): Promise<HealthStoreEntry[]> {
  const samples = await store.readActivity(range);
  return listDays(range)
    .map((date): HealthStoreEntry => {
      const minutes = sumSamples(samples.minutes, date);
      return {
        id: getHealthStoreEntryId(store.name, date),
        source: 'healthStore',
        store: store.name,
        date,
        minutes: minutes && Math.round(minutes),
        kcal: sumSamples(samples.kcal, date),
      };
    })
    .filter(({ minutes, kcal }) => minutes !== null || kcal !== null);
}

async function saveEntries(
  transaction: Transaction,
  entries: readonly HealthStoreEntry[],
  range: DayRange,
  trigger: ImportTrigger,
): Promise<void> {
  const storedEntries = await listRecordsInRange(transaction, TABLE, range);
  const versions = await readRecordVersions(
    transaction,
    entries.map(({ id }) => ({ table: TABLE, id })),
  );

  const changes = entries.flatMap(({ id, ...entry }): RecordChange[] => {
    const isDeleted = versions.get(formatRecordKey({ table: TABLE, id }))?.data === null;
    if (isDeleted && trigger === 'automatic') return [];

    // A missing figure may be a refused read, so it never erases an earlier one.
    const stored = storedEntries.find((candidate) => candidate.id === id);
    const minutes = entry.minutes ?? stored?.minutes ?? null;
    const kcal = entry.kcal ?? stored?.kcal ?? null;
    const isUnchanged = stored?.minutes === minutes && stored.kcal === kcal;
    return isUnchanged ? [] : [{ table: TABLE, id, data: { ...entry, minutes, kcal } }];
  });
  await transaction.applyChanges(changes);
}

/** Creates or updates one entry for each recent day on which `store` has activity. */
export async function importActivity(
  database: UserDatabase,
  store: HealthStore,
  trigger: ImportTrigger,
): Promise<ImportOutcome> {
  try {
    if (trigger === 'manual') await store.requestAccess();
    const range = getTrailingRange(getLocalDay(database.getCurrentTime()), IMPORT_DAY_COUNT);
    const entries = await readEntries(store, range);
    if (entries.length === 0) return { status: 'empty' };

    await database.runTransaction((transaction) =>
      saveEntries(transaction, entries, range, trigger),
    );
    return { status: 'imported', dayCount: entries.length };
  } catch (error) {
    if (error instanceof HealthAccessError) return { status: error.reason };
    console.warn(`Import from ${store.name} failed:`, error);
    return { status: 'failed' };
  }
}
