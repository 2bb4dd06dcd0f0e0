import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood, createFoodEntry, createQuickEntry } from '../../../test/support/foods';
import { listTopSources } from './topSources';

function createEntry(id, cholesterolMg) {
  return createFoodEntry({ food: createFood({ id, nutrients: { cholesterolMg } }) });
}

function listShares(entries) {
  return listTopSources(entries, 'cholesterolMg').map(({ id, percent }) => [id, percent]);
}

test('entries of one food are added up before ranking', () => {
  const entries = [createEntry('shrimp', 200), createEntry('egg', 150), createEntry('egg', 150)];
  assert.deepEqual(listShares(entries), [
    ['egg', 60],
    ['shrimp', 40],
  ]);
});

test('shares are of the whole total, including foods below the top five', () => {
  const entries = Array.from({ length: 10 }, (_, index) => createEntry(`food-${index}`, 10));
  assert.deepEqual(
    listShares(entries).map(([, percent]) => percent),
    [10, 10, 10, 10, 10],
  );
});

test('foods with none of the nutrient, or no figure, are not sources', () => {
  assert.deepEqual(listShares([createEntry('apple', 0), createEntry('pie', undefined)]), []);
});

test('quick entries with the same label are one source', () => {
  const entries = ['Lunch out', 'lunch out'].map((label) => createQuickEntry(100, { label }));
  assert.deepEqual(listShares(entries), [['quick:lunch out', 100]]);
});

test('a recipe that gives only a lower bound is a partial source', () => {
  const food = createFood({ nutrientLowerBounds: { cholesterolMg: 90 } });
  const [{ amount, isPartial }] = listTopSources([createFoodEntry({ food })], 'cholesterolMg');
  assert.deepEqual({ amount, isPartial }, { amount: 90, isPartial: true });
});
