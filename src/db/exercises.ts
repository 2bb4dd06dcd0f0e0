import type { BundledExercise } from '@/domain/exercise/bundledExercises';
import type { Exercise } from '@/domain/exercise/exercise';
import type { SqlReader } from '@/sql/connection';

import { listRecords, selectRecords } from './recordQueries';

const MAX_RECENT_EXERCISE_COUNT = 5;
const SCANNED_ENTRY_COUNT = 100;

interface RecentExercise extends Exercise {
  lastMinutes: number;
}

export interface ExerciseLibrary {
  /** Most recently logged first. */
  recent: RecentExercise[];
  custom: Exercise[];
  bundled: BundledExercise[];
}

export async function readExerciseLibrary(reader: SqlReader): Promise<ExerciseLibrary> {
  const [bundled, custom, entries] = await Promise.all([
    reader.selectRows<BundledExercise>(
      'SELECT id, name, met, keywords, rank FROM bundled_exercises ORDER BY rowid',
    ),
    listRecords(reader, 'exercises'),
    selectRecords(
      reader,
      'exerciseEntries',
      "AND data ->> 'source' = 'manual' ORDER BY date DESC, data ->> 'createdAt' DESC LIMIT ?",
      [SCANNED_ENTRY_COUNT],
    ),
  ]);

  const exercises = [...custom, ...bundled];
  const recentById = new Map<string, RecentExercise>();
  for (const entry of entries) {
    if (entry.source !== 'manual' || recentById.has(entry.exerciseId)) continue;
    const exercise = exercises.find(({ id }) => id === entry.exerciseId);
    if (exercise) recentById.set(exercise.id, { ...exercise, lastMinutes: entry.minutes });
  }
  return {
    recent: [...recentById.values()].slice(0, MAX_RECENT_EXERCISE_COUNT),
    custom: custom.sort((left, right) => left.name.localeCompare(right.name)),
    bundled,
  };
}
