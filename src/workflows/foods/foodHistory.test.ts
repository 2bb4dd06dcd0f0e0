import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTestCatalog } from '../../../test/support/catalog';
import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { createFood, createFoodEntry, createQuickEntry, EGG } from '../../../test/support/foods';
import { HAM } from '../../../test/support/products';
import { HISTORY_ENTRY_LIMIT, readFoodHistory } from './foodHistory';

async function readHistoryOf(entries, { ownFoods = [], catalog } = {}) {
  const reader = await openTestDatabase();
  await commitChanges(reader, [
    ...entries.map((data, index) => ({ table: 'logEntries', id: `entry-${index}`, data })),
    ...ownFoods.map((data) => ({ table: 'foods', id: data.id, data })),
  ]);
  return readFoodHistory({ reader, catalog });
}

test('counts a food overall and by meal', async () => {
  const meals = ['breakfast', 'breakfast', 'dinner'];
  const [item] = await readHistoryOf(meals.map((meal) => createFoodEntry({ food: EGG, meal })));
  assert.equal(item.count, 3);
  assert.deepEqual(item.countByMeal, { breakfast: 2, lunch: 0, dinner: 1, snacks: 0 });
});

test('lists the most often logged food first', async () => {
  const history = await readHistoryOf([HAM, EGG, EGG].map((food) => createFoodEntry({ food })));
  assert.deepEqual(
    history.map((item) => item.food),
    [EGG, HAM],
  );
});

test('offers the amount that was logged last', async () => {
  const amount = { quantity: 2, unit: EGG.portions[0] };
  const [item] = await readHistoryOf([
    createFoodEntry({ food: EGG, amount, createdAt: '2027-01-04T09:00:00.000Z' }),
    createFoodEntry({ food: EGG, createdAt: '2027-01-04T08:00:00.000Z' }),
  ]);
  assert.deepEqual(item.amount, amount);
});

test('offers the default amount once an edit has removed the last unit', async () => {
  const capsule = { name: 'capsule', size: 1 };
  const ownFoods = [createFood({ basis: 'serving', portions: [capsule] })];
  const [item] = await readHistoryOf([createFoodEntry()], { ownFoods });
  assert.deepEqual(item.amount, { quantity: 1, unit: capsule });
});

test("uses the catalogue's current version of a food", async () => {
  const catalog = await openTestCatalog([{ ...EGG, name: 'Egg, renamed' }]);
  const [item] = await readHistoryOf([createFoodEntry({ food: EGG })], { catalog });
  assert.equal(item.food.name, 'Egg, renamed');
});

test('replaces a product with its corrected copy', async () => {
  const ownFoods = [{ ...HAM, id: 'copy', source: 'custom' }];
  const [item] = await readHistoryOf([createFoodEntry({ food: HAM })], { ownFoods });
  assert.equal(item.food.id, 'copy');
});

for (const [description, entry] of [
  ['a deleted custom food', createFoodEntry()],
  ['an imported meal total', createFoodEntry({ food: createFood({ source: 'imported' }) })],
  ['a quick entry', createQuickEntry(100)],
]) {
  test(`omits ${description}`, async () => assert.deepEqual(await readHistoryOf([entry]), []));
}

test('reads only the latest entries', async () => {
  const latestEntries = Array(HISTORY_ENTRY_LIMIT).fill(createFoodEntry({ food: EGG }));
  const olderEntry = createFoodEntry({ food: HAM, date: '2026-01-01' });
  const history = await readHistoryOf([...latestEntries, olderEntry]);
  assert.deepEqual(
    history.map((item) => item.food),
    [EGG],
  );
});
