import { addDays, groupByDay, type Day, type DayRange } from '@/domain/days';
import type { DayNote } from '@/domain/diary/dayNote';
import { listDayProgress, type DayProgress } from '@/domain/diary/dayProgress';
import type { Goal } from '@/domain/diary/goals';
import type { LogEntry } from '@/domain/diary/logEntry';
import type { ExerciseEntry } from '@/domain/exercise/exerciseEntry';
import type { Profile } from '@/domain/profile';
import type { SqlReader } from '@/sql/connection';

import { listLogEntries } from './logEntries';
import { readProfile } from './profile';
import { listRecords, listRecordsInRange } from './recordQueries';

export interface DiaryWeek {
  days: DayProgress[];
  /** Includes the day before the week, from which the first day can copy meals. */
  entriesByDay: Record<Day, LogEntry[]>;
  exerciseEntries: ExerciseEntry[];
  notes: DayNote[];
  goals: Goal[];
  profile: Profile;
}

export interface DiaryMonth {
  range: DayRange;
  days: DayProgress[];
}

export async function readDiaryWeek(reader: SqlReader, range: DayRange): Promise<DiaryWeek> {
  const [entries, exerciseEntries, notes, goals, profile] = await Promise.all([
    listLogEntries(reader, { ...range, start: addDays(range.start, -1) }),
    listRecordsInRange(reader, 'exerciseEntries', range),
    listRecordsInRange(reader, 'dayNotes', range),
    listRecords(reader, 'goals'),
    readProfile(reader),
  ]);
  const entriesByDay = Object.fromEntries(groupByDay(entries));
  return {
    days: listDayProgress(range, entries, goals),
    entriesByDay,
    exerciseEntries,
    notes,
    goals,
    profile,
  };
}

export async function readDiaryMonth(reader: SqlReader, range: DayRange): Promise<DiaryMonth> {
  const [entries, goals] = await Promise.all([
    listLogEntries(reader, range),
    listRecords(reader, 'goals'),
  ]);
  return { range, days: listDayProgress(range, entries, goals) };
}
