import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { calculateNutrients, getDefaultAmount } from '@/domain/food/amounts';

import { createFood, EGG } from '../../../test/support/foods';
import { openStarterCatalog } from '../../../test/support/starterCatalog';
import { findSwapFoods, findSwaps } from './findSwaps';
import { findSourceSwaps } from './sourceSwaps';

const starterPromise = openStarterCatalog();

const WHOLE_MILK = 'Milk, whole, 3.25% milkfat, with added vitamin D';
const RAW_GROUND_BEEF = 'Beef, ground, 80% lean meat / 20% fat, raw';

async function getFood(name) {
  const { foods } = await starterPromise;
  return foods.find((food) => food.name === name);
}

/** `food` is a food or the name of one in the starter catalogue. */
async function listSwapNames(food) {
  const { catalog } = await starterPromise;
  const original = typeof food === 'string' ? await getFood(food) : food;
  return (await findSwapFoods(catalog, original)).map(({ name }) => name);
}

async function assertAllSwapsMatch(food, expectedPattern) {
  const names = await listSwapNames(food);
  assert.notDeepEqual(names, []);
  for (const name of names) assert.match(name, expectedPattern);
}

test('whole milk leads to skim first', async () => {
  assert.match((await listSwapNames(WHOLE_MILK))[0], /skim/);
});

test('butter leads to lighter spreads and not to coconut oil', () =>
  assertAllSwapsMatch('Butter, salted', /^(Margarine|Butter, light)/));

test('an egg leads only to other egg foods', () => assertAllSwapsMatch(EGG, /^Egg/));

test('a boiled egg leads to egg white, which the starter lists only raw', () =>
  assertAllSwapsMatch('Egg, whole, cooked, hard-boiled', /^Egg, white/));

test('cream cheese does not lead to a hard cheese', () =>
  assertAllSwapsMatch('Cheese, cream', /cream|neufchatel/));

test('raw meat leads only to raw meat', () => assertAllSwapsMatch(RAW_GROUND_BEEF, /raw$/));

test('cooked meat leads only to cooked meat', () =>
  assertAllSwapsMatch(
    'Beef, ground, 80% lean meat / 20% fat, patty, cooked, broiled',
    /cooked|broiled/,
  ));

test('milk powder does not lead to liquid milk', async () => {
  const names = await listSwapNames('Milk, dry, whole, with added vitamin D');
  assert.deepEqual(
    names.filter((name) => !name.includes('dry')),
    [],
  );
});

test('a sauce does not lead to an unrelated sauce', async () => {
  assert.deepEqual(await listSwapNames('Sauce, tartar, ready-to-serve'), []);
});

test('olive oil needs no swap', async () => {
  assert.deepEqual(await listSwapNames('Oil, olive, salad or cooking'), []);
});

test('a food with unknown cholesterol has no swap', async () => {
  const { cholesterolMg, ...nutrients } = EGG.nutrients;
  assert.deepEqual(await listSwapNames({ ...EGG, nutrients }), []);
});

test('a custom food is recognized by its name', async () => {
  const { nutrients } = await getFood('Cheese, cheddar');
  await assertAllSwapsMatch(createFood({ name: 'Farm shop cheddar', nutrients }), /^Cheese/);
});

test('a custom food whose name has no word has no swap', async () => {
  assert.deepEqual(await listSwapNames(createFood({ name: '???', nutrients: EGG.nutrients })), []);
});

test('a pack of meat is recognized as raw by its protein', async () => {
  const { nutrients } = await getFood(RAW_GROUND_BEEF);
  const product = createFood({
    source: 'bundled',
    name: 'Acme, Ground Beef',
    brand: 'Acme',
    category: 'meat',
    nutrients,
  });
  await assertAllSwapsMatch(product, /raw$/);
});

test('every saving is the difference between the two amounts and is not negative', async () => {
  const { catalog, foods } = await starterPromise;
  const property = fc.asyncProperty(fc.nat(foods.length - 1), async (index) => {
    const original = { food: foods[index], amount: getDefaultAmount(foods[index]) };
    for (const swap of await findSwaps(catalog, original)) {
      for (const [key, saving] of Object.entries(swap.saving)) {
        assert.equal(saving, calculateNutrients(original)[key] - calculateNutrients(swap)[key]);
        assert.ok(saving >= 0);
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

async function listReplacedSourceNames(names, nutrientKey) {
  const { catalog } = await starterPromise;
  const foods = await Promise.all(names.map(getFood));
  const sources = foods.map((food) => ({ food, amount: getDefaultAmount(food) }));
  return (await findSourceSwaps(catalog, sources, nutrientKey)).map(
    ({ original }) => original.name,
  );
}

test('the first three top sources that have a swap get one each', async () => {
  const expectedNames = [WHOLE_MILK, 'Butter, salted', 'Cheese, cream'];
  const names = ['Nuts, almonds', ...expectedNames, EGG.name];
  assert.deepEqual(await listReplacedSourceNames(names, 'satFatG'), expectedNames);
});

test('the top sources of another nutrient get no swaps', async () => {
  assert.deepEqual(await listReplacedSourceNames([WHOLE_MILK], 'calciumMg'), []);
});
