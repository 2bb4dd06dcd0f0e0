import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createChanges, createExerciseEntry } from '../../test/support/healthRecords';
import { loadBundledTables } from './bundledTables';
import { readExerciseLibrary } from './exercises';

async function listRecentExercises(exerciseEntries) {
  const database = await openTestDatabase();
  await loadBundledTables(database);
  await commitChanges(database, createChanges({ exerciseEntries }));
  const { recent } = await readExerciseLibrary(database);
  return recent.map(({ name, lastMinutes }) => [name, lastMinutes]);
}

test('each recent exercise is listed once, latest first, with its last duration', async () => {
  const recent = await listRecentExercises([
    createExerciseEntry({ date: '2026-06-03', minutes: 45 }),
    createExerciseEntry({ date: '2026-06-02', minutes: 60, exerciseId: 'compendium:02175' }),
    createExerciseEntry({ date: '2026-06-01', minutes: 20 }),
  ]);
  assert.deepEqual(recent, [
    ['Walking, brisk', 45],
    ['Yoga', 60],
  ]);
});

test('a deleted custom exercise is not offered again', async () => {
  assert.deepEqual(await listRecentExercises([createExerciseEntry({ exerciseId: 'deleted' })]), []);
});
