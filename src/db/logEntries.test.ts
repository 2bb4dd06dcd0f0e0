import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createFood, createFoodEntry, createQuickEntry } from '../../test/support/foods';
import { addLogEntries, listLogEntries } from './logEntries';

const DAY_RANGE = { start: '2027-01-04', end: '2027-01-04' };
const FOOD = createFood({ nutrients: { cholesterolMg: 100 } });

async function openDiary(entries) {
  const database = await openTestDatabase();
  await commitChanges(database, [{ table: 'foods', id: FOOD.id, data: FOOD }]);
  await database.runTransaction((transaction) => addLogEntries(transaction, entries));
  return database;
}

test('entries logged together keep their order', async () => {
  const amounts = [5, 4, 3, 2, 1];
  const database = await openDiary(amounts.map((amount) => createQuickEntry(amount)));
  const entries = await listLogEntries(database, DAY_RANGE);
  assert.deepEqual(
    entries.map((entry) => entry.quickCholesterolMg),
    amounts,
  );
});

test('entries outside the range are excluded', async () => {
  const database = await openDiary([createQuickEntry(1, { date: '2027-01-05' })]);
  assert.deepEqual(await listLogEntries(database, DAY_RANGE), []);
});

test('editing a food does not change its logged entry', async () => {
  const database = await openDiary([createFoodEntry({ food: FOOD })]);
  const data = { ...FOOD, nutrients: { cholesterolMg: 50 } };
  await commitChanges(database, [{ table: 'foods', id: FOOD.id, data }]);
  const [entry] = await listLogEntries(database, DAY_RANGE);
  assert.equal(entry.food.nutrients.cholesterolMg, 100);
});

test('deleting a food does not change its logged entry', async () => {
  const database = await openDiary([createFoodEntry({ food: FOOD })]);
  await commitChanges(database, [{ table: 'foods', id: FOOD.id, data: null }]);
  const [entry] = await listLogEntries(database, DAY_RANGE);
  assert.deepEqual(entry.food, FOOD);
});
