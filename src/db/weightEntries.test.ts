import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createChanges, createWeighIn } from '../../test/support/healthRecords';
import { listLatestWeighIns, readWeightOnDay } from './weightEntries';

async function openDatabaseWithWeighIns() {
  const database = await openTestDatabase();
  const weightEntries = [
    createWeighIn({ date: '2026-03-01', kg: 84, createdAt: '2026-03-01T20:00:00.000Z' }),
    createWeighIn({ date: '2026-03-01', kg: 85, createdAt: '2026-03-01T07:00:00.000Z' }),
    createWeighIn({ date: '2026-06-01', kg: 80 }),
    createWeighIn({ date: '2026-01-01', kg: 90 }),
  ];
  await commitChanges(database, createChanges({ weightEntries }));
  return database;
}

test('the weight on a day is the last weigh-in up to that day', async () => {
  assert.equal((await readWeightOnDay(await openDatabaseWithWeighIns(), '2026-05-31')).kg, 84);
});

test('the first weigh-in covers earlier days', async () => {
  assert.equal((await readWeightOnDay(await openDatabaseWithWeighIns(), '2025-01-01')).kg, 90);
});

test('without weigh-ins there is no weight', async () => {
  assert.equal(await readWeightOnDay(await openTestDatabase(), '2026-01-01'), null);
});

test('the latest weigh-ins are listed newest first', async () => {
  const weighIns = await listLatestWeighIns(await openDatabaseWithWeighIns(), 3);
  assert.deepEqual(
    weighIns.map(({ kg }) => kg),
    [80, 84, 85],
  );
});
