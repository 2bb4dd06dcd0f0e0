import assert from 'node:assert/strict';
import { test } from 'node:test';

import { scaleNutrients } from '@/domain/nutrients';

import { createBrandedFood, openTestCatalog } from '../../../test/support/catalog';
import { findSwapFoods } from './findSwaps';

const RICH = {
  kcal: 600,
  fatG: 34,
  satFatG: 13,
  cholesterolMg: 100,
  proteinG: 29,
  carbG: 44,
  sugarG: 9,
};
const LIGHT = {
  kcal: 420,
  fatG: 14,
  satFatG: 3,
  cholesterolMg: 70,
  proteinG: 29,
  carbG: 44,
  sugarG: 9,
};

function createMenuItem(name, nutrients, chain = 'Diner') {
  return createBrandedFood(name, chain, {
    category: 'restaurants',
    subcategory: chain,
    basis: 'serving',
    nutrients,
  });
}

/** Returns the names of the swaps for the first of `items`. */
async function listSwapNames(...items) {
  const catalog = await openTestCatalog(items);
  return (await findSwapFoods(catalog, items[0])).map(({ name }) => name);
}

const BURGER = createMenuItem('Cheeseburger', RICH);
const SANDWICH = createMenuItem('Grilled Chicken Sandwich', LIGHT);

test('a burger leads to a lighter sandwich of its chain', async () => {
  assert.deepEqual(await listSwapNames(BURGER, SANDWICH), [SANDWICH.name]);
});

test('a trademarked item takes the role of the items that it resembles', async () => {
  assert.deepEqual(await listSwapNames(createMenuItem('The Colossus', RICH), BURGER, SANDWICH), [
    SANDWICH.name,
  ]);
});

test('a breakfast item does not take the role of the sandwiches that it resembles', async () => {
  const breakfast = createMenuItem('Breakfast Sampler', RICH);
  assert.deepEqual(await listSwapNames(breakfast, BURGER, SANDWICH), []);
});

test('a bowl of soup does not lead to a cup of another', async () => {
  const bowl = createMenuItem('Potato Soup (Bowl)', RICH);
  assert.deepEqual(await listSwapNames(bowl, createMenuItem('Chicken Soup (Cup)', LIGHT)), []);
});

test('mac and cheese leads to a pasta dish', async () => {
  const pasta = createMenuItem('Chicken Spaghetti', LIGHT);
  const macAndCheese = createMenuItem('Mac & Cheese', RICH);
  assert.deepEqual(await listSwapNames(macAndCheese, BURGER, SANDWICH, pasta), [pasta.name]);
});

test('a survey food that names a chain leads to that menu', async () => {
  const surveyFood = { ...BURGER, name: 'Cheeseburger (Diner)', brand: null, category: 'meals' };
  assert.deepEqual(await listSwapNames(surveyFood, SANDWICH), [SANDWICH.name]);
});

for (const [description, item] of [
  ["another chain's sandwich", createMenuItem(SANDWICH.name, LIGHT, 'Grill')],
  ['another kind of dish', createMenuItem('Chicken Soup', LIGHT)],
  ['another size of itself', createMenuItem('Single Cheeseburger', LIGHT)],
  ['a battered sandwich', createMenuItem('Battered Fish Sandwich', LIGHT)],
  ["a child's sandwich", createMenuItem('Kids Chicken Sandwich', LIGHT)],
  ['a burger that is only smaller', createMenuItem('Ranch Burger', scaleNutrients(RICH, 0.6))],
  [
    'a sandwich with more cholesterol',
    createMenuItem(SANDWICH.name, { ...LIGHT, cholesterolMg: 101 }),
  ],
  [
    'a sandwich with unknown cholesterol',
    createMenuItem(SANDWICH.name, { ...LIGHT, cholesterolMg: undefined }),
  ],
  ['a sandwich with far more sugar', createMenuItem(SANDWICH.name, { ...LIGHT, sugarG: 30 })],
  ['a sandwich with little protein', createMenuItem(SANDWICH.name, { ...LIGHT, proteinG: 8 })],
  ['a burger that saves little', createMenuItem('Ranch Burger', { ...RICH, satFatG: 11 })],
]) {
  test(`a burger does not lead to ${description}`, async () => {
    assert.deepEqual(await listSwapNames(BURGER, item), []);
  });
}
