import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBrandedFood, openTestCatalog } from '../../../test/support/catalog';
import { FOODS_PER_BLOCK } from '../format/postingCodec';

const RARE_FOOD_INTERVAL = 97;

/** Each food has its own brand and a name of the same length, so matches fall in both blocks. */
const FOODS = Array.from({ length: FOODS_PER_BLOCK + 4000 }, (_, index) => {
  const flavor = index % RARE_FOOD_INTERVAL === 0 ? 'Walnut' : 'Almond';
  return createBrandedFood(`${flavor} Cookie ${100_000 + index}`, `Bakery ${index}`, {
    subcategory: flavor,
  });
});
const EXPECTED_IDS = FOODS.filter((food) => food.subcategory === 'Walnut')
  .map((food) => food.id)
  .sort();
const catalogPromise = openTestCatalog(FOODS);

async function collectIds(readPage) {
  const ids = [];
  let cursor;
  do {
    const page = await readPage(cursor);
    ids.push(...page.foods.map((food) => food.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ids.sort();
}

for (const query of ['walnut', 'cookies wal', 'wallnut cookie']) {
  test(`paging through "${query}" returns every match once`, async () => {
    const catalog = await catalogPromise;
    assert.deepEqual(
      await collectIds((cursor) => catalog.searchFoods(query, cursor)),
      EXPECTED_IDS,
    );
  });
}

test('paging through a subcategory returns every food once', async () => {
  const catalog = await catalogPromise;
  assert.deepEqual(
    await collectIds((cursor) => catalog.browseFoods('other', 'Walnut', cursor)),
    EXPECTED_IDS,
  );
});

test('rejects a malformed cursor', async () => {
  const catalog = await catalogPromise;
  await assert.rejects(catalog.searchFoods('walnut', 'next'), /Invalid cursor "next"/);
});
