import assert from 'node:assert/strict';
import { test } from 'node:test';

import { saveFavorite } from '@/db/favorites';
import { recordFoodView } from '@/db/recentViews';

import { openTestCatalog } from '../../../test/support/catalog';
import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { createFood, createFoodEntry, EGG } from '../../../test/support/foods';
import { HAM } from '../../../test/support/products';
import { findFoodById, listCustomFoods, listFavoriteFoods, listRecentFoods } from './foodLibrary';

/** The catalogue has only `HAM`, as if a new version had dropped `EGG`. */
async function openSources() {
  return { reader: await openTestDatabase(), catalog: await openTestCatalog([HAM]) };
}

async function viewFoods({ reader }, foods) {
  for (const food of foods) {
    await reader.runTransaction((transaction) => recordFoodView(transaction, food));
  }
}

function addFavorite({ reader }, food) {
  return reader.runTransaction((transaction) =>
    saveFavorite(transaction, { food, isFavorite: true }),
  );
}

test('Recent keeps the 50 last viewed foods, newest first', async () => {
  const sources = await openSources();
  const foods = Array.from({ length: 51 }, (_, index) => ({ ...EGG, id: `sr28:${index}` }));
  await viewFoods(sources, foods);
  assert.deepEqual(await listRecentFoods(sources), foods.slice(1).reverse());
});

test('viewing a food again moves it to the top of Recent', async () => {
  const sources = await openSources();
  await viewFoods(sources, [EGG, HAM, EGG]);
  assert.deepEqual(await listRecentFoods(sources), [EGG, HAM]);
});

test('a favourite that the catalogue has dropped keeps its figures', async () => {
  const sources = await openSources();
  await addFavorite(sources, EGG);
  assert.deepEqual(await listFavoriteFoods(sources), [EGG]);
});

test('a deleted custom food is not listed as a favourite', async () => {
  const sources = await openSources();
  await addFavorite(sources, createFood());
  assert.deepEqual(await listFavoriteFoods(sources), []);
});

test('a logged food that the catalogue has dropped can still be opened', async () => {
  const sources = await openSources();
  const data = createFoodEntry({ food: EGG });
  await commitChanges(sources.reader, [{ table: 'logEntries', id: 'entry', data }]);
  assert.deepEqual(await findFoodById(sources, EGG.id), EGG);
});

test('Custom lists custom foods and recipes by name, without downloaded products', async () => {
  const sources = await openSources();
  await commitChanges(
    sources.reader,
    ['recipe', 'scanned', 'custom'].map((source) => ({
      table: 'foods',
      id: source,
      data: createFood({ name: source, source }),
    })),
  );
  const foods = await listCustomFoods(sources);
  assert.deepEqual(
    foods.map((food) => food.name),
    ['custom', 'recipe'],
  );
});
