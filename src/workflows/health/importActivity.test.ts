import assert from 'node:assert/strict';
import { beforeEach, mock, test } from 'node:test';

import { listRecords } from '@/db/recordQueries';
import { HealthAccessError } from '@/services/health/healthStore';

import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { importActivity } from './importActivity';

const DATE = '2026-06-30';
const DELETION = { table: 'exerciseEntries', id: `appleHealth:${DATE}`, data: null };

let database;

beforeEach(async () => {
  database = await openTestDatabase({ getCurrentTime: () => new Date(`${DATE}T12:00`) });
});

function createStore({ name = 'appleHealth', kcal = [], minutes = [] } = {}) {
  const createSamples = (values) => values.map((value) => ({ date: DATE, value }));
  return {
    name,
    requestAccess: mock.fn(),
    readActivity: mock.fn(async () => ({
      kcal: createSamples(kcal),
      minutes: createSamples(minutes),
    })),
  };
}

function importSamples(samples, trigger = 'automatic') {
  return importActivity(database, createStore(samples), trigger);
}

async function listTotals() {
  const entries = await listRecords(database, 'exerciseEntries');
  return entries.map(({ kcal, minutes }) => ({ kcal, minutes }));
}

test('the samples of a day are summed into one entry', async () => {
  const outcome = await importSamples({ kcal: [120.5, 80], minutes: [10.4, 20.4] });
  assert.deepEqual(outcome, { status: 'imported', dayCount: 1 });
  assert.deepEqual(await listTotals(), [{ kcal: 200.5, minutes: 31 }]);
});

test('300 kcal at noon and 550 at night leave one entry of 550', async () => {
  await importSamples({ kcal: [300] });
  await importSamples({ kcal: [550] });
  assert.deepEqual(await listTotals(), [{ kcal: 550, minutes: null }]);
});

test('each store has its own entry for a day', async () => {
  await importSamples({ kcal: [300] });
  await importSamples({ name: 'healthConnect', kcal: [280] });
  assert.equal((await listTotals()).length, 2);
});

test('an unchanged total writes nothing', async () => {
  await importSamples({ kcal: [300] });
  const listener = mock.fn();
  database.subscribeToCommits(listener);
  await importSamples({ kcal: [300] });
  assert.equal(listener.mock.callCount(), 0);
});

test('a reported 0 is unknown', async () => {
  await importSamples({ kcal: [0], minutes: [40] });
  assert.deepEqual(await listTotals(), [{ kcal: null, minutes: 40 }]);
});

test('an empty reply deletes nothing', async () => {
  await importSamples({ kcal: [300] });
  assert.deepEqual(await importSamples({}), { status: 'empty' });
  assert.deepEqual(await listTotals(), [{ kcal: 300, minutes: null }]);
});

test('a reply that lacks one figure keeps the earlier one', async () => {
  await importSamples({ kcal: [300], minutes: [20] });
  await importSamples({ minutes: [45] });
  assert.deepEqual(await listTotals(), [{ kcal: 300, minutes: 45 }]);
});

test('an automatic import does not restore a deleted day', async () => {
  await commitChanges(database, [DELETION]);
  await importSamples({ kcal: [300] });
  assert.deepEqual(await listTotals(), []);
});

test('a manual import restores a deleted day', async () => {
  await commitChanges(database, [DELETION]);
  await importSamples({ kcal: [300] }, 'manual');
  assert.deepEqual(await listTotals(), [{ kcal: 300, minutes: null }]);
});

test('an automatic import never prompts for access', async () => {
  const store = createStore();
  await importActivity(database, store, 'automatic');
  assert.equal(store.requestAccess.mock.callCount(), 0);
});

test('the last 30 days are read', async () => {
  const store = createStore();
  await importActivity(database, store, 'manual');
  assert.deepEqual(store.readActivity.mock.calls[0].arguments, [
    { start: '2026-06-01', end: DATE },
  ]);
});

for (const [error, status] of [
  [new HealthAccessError('denied'), 'denied'],
  [new Error('Rate limited'), 'failed'],
]) {
  test(`"${error.message}" is reported as ${status}`, async (context) => {
    context.mock.method(console, 'warn', () => undefined);
    const store = { ...createStore(), readActivity: () => Promise.reject(error) };
    assert.deepEqual(await importActivity(database, store, 'manual'), { status });
  });
}
