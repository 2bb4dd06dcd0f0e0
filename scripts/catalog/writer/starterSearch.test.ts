import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateNutrients, getDefaultAmount } from '@/domain/food/amounts';

import { openStarterCatalog } from '../../../test/support/starterCatalog';

const starterPromise = openStarterCatalog();

test('every SR28 food round-trips unchanged', async () => {
  const { catalog, foods } = await starterPromise;
  assert.deepEqual(await catalog.findFoodsByIds(foods.map((food) => food.id)), foods);
});

test('no SR28 food has over 1,300 kcal in its default amount', async () => {
  const { foods } = await starterPromise;
  const isOversized = (food) =>
    calculateNutrients({ food, amount: getDefaultAmount(food) }).kcal > 1300;
  assert.deepEqual(foods.filter(isOversized), []);
});

async function searchNames(query) {
  const { catalog } = await starterPromise;
  return (await catalog.searchFoods(query)).foods.map(({ name }) => name);
}

for (const [query, expectedName] of [
  ['egg', /^Egg, whole, raw, fresh$/],
  ['eggs', /^Egg, whole, raw, fresh$/],
  ['apple', /^Apples, raw/],
  ['brown rice', /^Rice, brown.*cooked/],
  ['coffee', /^Beverages, coffee, brewed/],
  ['chicken breast', /^Chicken.*breast.*meat only, cooked/],
]) {
  test(`the starter catalog ranks the plain food first for "${query}"`, async () => {
    assert.match((await searchNames(query))[0], expectedName);
  });
}

for (const [query, expectedName] of [
  ['snickers', /, Snickers Bar$/],
  ['reeses', /Reese's Peanut Butter Cups$/],
  ['milky way', /, Milky Way Bar$/],
  ['milkyway', /, Milky Way Bar$/],
  ['m&ms', /M&M's Milk Chocolate Candies$/],
  ['m&m', /M&M's Milk Chocolate Candies$/],
  ['smuckers', /Smucker's/],
  ['cheezwhiz', /Cheez Whiz/],
  ['cheez its', /Cheez-It, Original Crackers$/],
]) {
  test(`the starter catalog ranks the trademark's own product first for "${query}"`, async () => {
    assert.match((await searchNames(query))[0], expectedName);
  });
}

for (const [description, query] of [
  ['a dictionary word', 'latte'],
  ['the plural of a dictionary word', 'scones'],
  ['a short word near a rare term', 'nori'],
  ['a short word near the start of a term', 'laksa'],
  ['a seven-letter word two edits from a term', 'burrata'],
]) {
  test(`the starter catalog does not correct ${description}: "${query}"`, async () => {
    assert.deepEqual(await searchNames(query), []);
  });
}

for (const [query, expectedName] of [
  ['mlik', /^Milk/],
  ['chiken', /^Chicken/],
  ['vinager', /^Vinegar/],
]) {
  test(`the starter catalog corrects "${query}"`, async () => {
    assert.match((await searchNames(query))[0], expectedName);
  });
}
