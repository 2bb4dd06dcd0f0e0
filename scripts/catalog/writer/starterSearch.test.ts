import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTestCatalog } from '../../../test/support/catalog';
import { readSr28Foods } from '../readers/sr28';

async function openStarterCatalog() {
  const sourceFoods = [];
  for await (const sourceFood of readSr28Foods()) sourceFoods.push(sourceFood);
  const catalog = await openTestCatalog(
    sourceFoods.map(({ food, ...rest }) => ({ ...food, ...rest })),
  );
  return { catalog, foods: sourceFoods.map(({ food }) => food) };
}

const starterPromise = openStarterCatalog();

test('every SR28 food round-trips unchanged', async () => {
  const { catalog, foods } = await starterPromise;
  assert.deepEqual(await catalog.findFoodsByIds(foods.map((food) => food.id)), foods);
});

for (const [query, expectedName] of [
  ['egg', /^Egg, whole, raw, fresh$/],
  ['eggs', /^Egg, whole, raw, fresh$/],
  ['apple', /^Apples, raw/],
  ['brown rice', /^Rice, brown.*cooked/],
  ['coffee', /^Beverages, coffee, brewed/],
  ['chicken breast', /^Chicken.*breast.*meat only, cooked/],
]) {
  test(`the starter catalog ranks the plain food first for "${query}"`, async () => {
    const { catalog } = await starterPromise;
    const { foods } = await catalog.searchFoods(query);
    assert.match(foods[0].name, expectedName);
  });
}
