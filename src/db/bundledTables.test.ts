import assert from 'node:assert/strict';
import { test } from 'node:test';

import hashString from '@emotion/hash';

import { listBundledExercises } from '@/domain/exercise/bundledExercises';
import { listReferenceIntakeRows } from '@/domain/intake/referenceIntakeTable';

import { openTestDatabase } from '../../test/support/database';
import { BUNDLED_TABLES_VERSION, loadBundledTables } from './bundledTables';
import { writeDeviceState } from './deviceState';
import { readExerciseLibrary } from './exercises';

async function openLoadedDatabase() {
  const database = await openTestDatabase();
  await loadBundledTables(database);
  return database;
}

test('BUNDLED_TABLES_VERSION is the hash of the bundled rows', () => {
  const rows = [...listBundledExercises(), ...listReferenceIntakeRows()];
  assert.equal(BUNDLED_TABLES_VERSION, hashString(JSON.stringify(rows)));
});

test('the exercise list is stored unchanged and in order', async () => {
  const { bundled } = await readExerciseLibrary(await openLoadedDatabase());
  assert.deepEqual(bundled, listBundledExercises());
});

test('the stored version is not loaded again', async (t) => {
  const database = await openLoadedDatabase();
  const commitListener = t.mock.fn();
  database.subscribeToCommits(commitListener);
  await loadBundledTables(database);
  assert.equal(commitListener.mock.callCount(), 0);
});

test("another version's rows are replaced", async () => {
  const database = await openLoadedDatabase();
  await database.runTransaction(async (transaction) => {
    await transaction.runStatement('UPDATE bundled_exercises SET met = 1');
    await writeDeviceState(transaction, 'bundledTablesVersion', 'previous');
  });
  await loadBundledTables(database);
  assert.deepEqual((await readExerciseLibrary(database)).bundled, listBundledExercises());
});
