import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createQueuedConnection } from '@/sql/queuedConnection';

import { openNodeConnection } from '../../scripts/sqlite/nodeConnection';
import { migrateDatabase, NewerDatabaseError } from './migrations';

const CREATE_FIRST = 'CREATE TABLE first (id)';
const CREATE_SECOND = 'CREATE TABLE second (id)';

function openQueue() {
  return createQueuedConnection(openNodeConnection(':memory:'));
}

async function listTableNames(queue) {
  const rows = await queue.selectRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  return rows.map((row) => row.name);
}

test('only pending migrations are applied', async () => {
  const queue = openQueue();
  await migrateDatabase(queue, [CREATE_FIRST]);
  await migrateDatabase(queue, [CREATE_FIRST, CREATE_SECOND]);
  assert.deepEqual(await listTableNames(queue), ['first', 'second']);
});

test('a migration that fails part-way is rolled back', async () => {
  const queue = openQueue();
  await assert.rejects(migrateDatabase(queue, [CREATE_FIRST, `${CREATE_SECOND}; INVALID SQL`]));
  assert.deepEqual(await listTableNames(queue), ['first']);
});

test('a database from a newer release is refused', async () => {
  const queue = openQueue();
  await migrateDatabase(queue, [CREATE_FIRST, CREATE_SECOND]);
  await assert.rejects(migrateDatabase(queue, [CREATE_FIRST]), NewerDatabaseError);
});
