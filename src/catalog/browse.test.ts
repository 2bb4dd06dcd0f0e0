import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createGenericFood, openTestCatalog } from '../../test/support/catalog';

const catalogPromise = openTestCatalog([
  createGenericFood('Kumquats', { category: 'fruit', subcategory: 'Fresh' }),
  createGenericFood('Strawberries', { category: 'fruit', subcategory: 'Fresh', popularity: 3 }),
  createGenericFood('Kale', { category: 'vegetables', subcategory: 'Fresh' }),
]);

test('lists subcategories with their food counts', async () => {
  const catalog = await catalogPromise;
  assert.deepEqual(await catalog.listSubcategories(), [
    { category: 'fruit', name: 'Fresh', foodCount: 2 },
    { category: 'vegetables', name: 'Fresh', foodCount: 1 },
  ]);
});

test('lists the foods of a subcategory, most popular first', async () => {
  const catalog = await catalogPromise;
  const { foods } = await catalog.browseFoods('fruit', 'Fresh');
  assert.deepEqual(
    foods.map((food) => food.name),
    ['Strawberries', 'Kumquats'],
  );
});

test('an unknown subcategory has no foods', async () => {
  const catalog = await catalogPromise;
  assert.deepEqual(await catalog.browseFoods('meat', 'Fresh'), { foods: [], nextCursor: null });
});
