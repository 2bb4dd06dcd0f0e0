import type { Day } from '@/domain/days';
import { calculateDayProgress } from '@/domain/diary/dayProgress';
import type { LogEntry } from '@/domain/diary/logEntry';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { listLogEntries } from './logEntries';
import { findRecordsByIds, listRecords } from './recordQueries';

async function listEntryDays(reader: SqlReader, ids: readonly string[]): Promise<Set<Day>> {
  const entries = await findRecordsByIds(reader, 'logEntries', ids);
  return new Set(entries.map((entry) => entry.date));
}

/** Returns whether the write that `undoChanges` reverts took any day over its cholesterol goal. */
export async function detectGoalCrossing(
  reader: SqlReader,
  undoChanges: readonly RecordChange[],
): Promise<boolean> {
  const entryChanges = undoChanges.filter((change) => change.table === 'logEntries');
  const changedIds = entryChanges.map((change) => change.id);
  const replacedEntries = entryChanges.flatMap(({ id, data }) => (data ? [{ ...data, id }] : []));
  const goals = await listRecords(reader, 'goals');
  const isOverGoal = (day: Day, entries: LogEntry[]): boolean =>
    calculateDayProgress(day, entries, goals).status === 'over';

  for (const day of await listEntryDays(reader, changedIds)) {
    const entriesAfter = await listLogEntries(reader, { start: day, end: day });
    const entriesBefore = [
      ...entriesAfter.filter((entry) => !changedIds.includes(entry.id)),
      ...replacedEntries.filter((entry) => entry.date === day),
    ];
    if (isOverGoal(day, entriesAfter) && !isOverGoal(day, entriesBefore)) return true;
  }
  return false;
}
