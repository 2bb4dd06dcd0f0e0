import type { Day, DayRange } from '@/domain/days';
import type { EntryContent, LogEntry } from '@/domain/diary/logEntry';
import type { Meal } from '@/domain/diary/meals';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { listRecordsInRange } from './recordQueries';
import type { Transaction } from './userDatabase';

export type NewLogEntry = EntryContent & { date: Day; meal: Meal };

function getSortKey({ date, createdAt, id }: LogEntry): string {
  return date + createdAt + id;
}

/** Sorts `entries` in place, by date and then by `createdAt`. */
export function sortEntries<Entry extends LogEntry>(entries: Entry[]): Entry[] {
  return entries.sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Sets `createdAt` one millisecond apart, so that entries created together keep their order. */
export function addCreationTimes<Entry>(
  entries: readonly Entry[],
  now: Date,
): (Entry & { createdAt: string })[] {
  return entries.map((entry, index) => ({
    ...entry,
    createdAt: new Date(now.getTime() + index).toISOString(),
  }));
}

/** Returns the entries in `range`, ordered by date and then by when they were logged. */
export async function listLogEntries(reader: SqlReader, range: DayRange): Promise<LogEntry[]> {
  return sortEntries(await listRecordsInRange(reader, 'logEntries', range));
}

/** Logs `entries` under new ids. Returns the changes that undo this. */
export function addLogEntries(
  transaction: Transaction,
  entries: readonly NewLogEntry[],
): Promise<RecordChange[]> {
  return transaction.applyChanges(
    addCreationTimes(entries, transaction.getCurrentTime()).map((data) => ({
      table: 'logEntries',
      id: transaction.createId(),
      data,
    })),
  );
}

export function saveLogEntry(
  transaction: Transaction,
  { id, ...data }: LogEntry,
): Promise<RecordChange[]> {
  return transaction.applyChanges([{ table: 'logEntries', id, data }]);
}

export interface CopyTarget {
  date: Day;
  /** If undefined, each entry keeps its meal. */
  meal?: Meal;
}

export function createEntryCopy(
  { id, createdAt, ...entry }: LogEntry,
  target: CopyTarget,
): NewLogEntry {
  return { ...entry, date: target.date, meal: target.meal ?? entry.meal };
}
