import type { UseQueryResult } from '@tanstack/react-query';

import { detectGoalCrossing } from '@/db/goalCrossing';
import {
  addLogEntries,
  createEntryCopy,
  listLogEntries,
  saveLogEntry,
  type CopyTarget,
  type NewLogEntry,
} from '@/db/logEntries';
import type { Transaction } from '@/db/userDatabase';
import type { Day } from '@/domain/days';
import type { LogEntry } from '@/domain/diary/logEntry';
import type { RecordChange } from '@/domain/records/tables';
import { getEntryName } from '@/locales/formatAmount';
import { formatRelativeDay } from '@/locales/formatDay';
import { i18n } from '@/locales/i18n';

import { useServices } from '../app/useServices';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';
import { useDeleteRecord } from '../database/useRecords';
import { useToday } from './useDays';

export function useDayEntries(day: Day): UseQueryResult<LogEntry[]> {
  return useDatabaseQuery({
    key: ['dayEntries', day],
    tables: ['logEntries'],
    load: (reader) => listLogEntries(reader, { start: day, end: day }),
  });
}

/** Like `useDatabaseWrite`, with a haptic warning when the write takes a day over its goal. */
export function useLogEntryWrite<Input>(
  write: (transaction: Transaction, input: Input) => Promise<RecordChange[]>,
): DatabaseWrite<Input> {
  const { database, haptics } = useServices();
  return useDatabaseWrite(write, async (undoChanges) => {
    // The write has committed, so a failed read costs only the haptic warning.
    const hasCrossedGoal = await detectGoalCrossing(database, undoChanges).catch(() => false);
    if (hasCrossedGoal) haptics.playWarning();
  });
}

function describeAddedEntries(entries: readonly NewLogEntry[]): string {
  const [entry] = entries;
  if (!entry || entries.length > 1) return i18n.t('food.addedMany', { count: entries.length });
  return i18n.t('food.added', {
    name: getEntryName(entry),
    meal: i18n.t(`common.meals.${entry.meal}`),
  });
}

/** Returns a function that logs entries and shows one Undo toast for all of them. */
export function useAddLogEntries(): (entries: readonly NewLogEntry[]) => Promise<boolean> {
  const write = useLogEntryWrite(addLogEntries);
  return (entries) => write(entries, describeAddedEntries(entries));
}

/** Returns a function that logs copies of entries and shows one Undo toast for all of them. */
export function useCopyLogEntries(): (
  entries: readonly LogEntry[],
  target: CopyTarget,
) => Promise<boolean> {
  const today = useToday();
  const write = useLogEntryWrite(addLogEntries);
  return (entries, target) =>
    write(
      entries.map((entry) => createEntryCopy(entry, target)),
      i18n.t('diary.copy.copied', {
        count: entries.length,
        target: formatRelativeDay(target.date, today),
      }),
    );
}

export function useSaveLogEntry(): DatabaseWrite<LogEntry> {
  return useLogEntryWrite(saveLogEntry);
}

export function useDeleteLogEntry(): (entry: LogEntry) => Promise<boolean> {
  const deleteRecord = useDeleteRecord('logEntries');
  return (entry) =>
    deleteRecord(entry.id, i18n.t('diary.entry.deleted', { name: getEntryName(entry) }));
}
