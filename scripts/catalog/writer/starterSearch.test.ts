import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openStarterCatalog } from '../../../test/support/starterCatalog';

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
