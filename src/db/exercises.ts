import { listBundledExercises } from '@/domain/exercise/bundledExercises';
import type { Exercise } from '@/domain/exercise/exercise';
import type { SqlReader } from '@/sql/connection';

import { listRecords, selectRecords } from './recordQueries';

const MAX_RECENT_EXERCISE_COUNT = 5;
const SCANNED_ENTRY_COUNT = 100;

export interface RecentExercise extends Exercise {
  lastMinutes: number;
}

export interface OwnExercises {
  /** Most recently logged first. */
  recent: RecentExercise[];
  custom: Exercise[];
}

export async function readOwnExercises(reader: SqlReader): Promise<OwnExercises> {
  const [custom, entries] = await Promise.all([
    listRecords(reader, 'exercises'),
    selectRecords(
      reader,
      'exerciseEntries',
      "AND data ->> 'source' = 'manual' ORDER BY date DESC, data ->> 'createdAt' DESC LIMIT ?",
      [SCANNED_ENTRY_COUNT],
    ),
  ]);

  const exercises = [...custom, ...listBundledExercises()];
  const recentById = new Map<string, RecentExercise>();
  for (const entry of entries) {
    if (entry.source !== 'manual' || recentById.has(entry.exerciseId)) continue;
    const exercise = exercises.find(({ id }) => id === entry.exerciseId);
    if (exercise) recentById.set(exercise.id, { ...exercise, lastMinutes: entry.minutes });
  }
  return {
    recent: [...recentById.values()].slice(0, MAX_RECENT_EXERCISE_COUNT),
    custom: custom.sort((left, right) => left.name.localeCompare(right.name)),
  };
}
