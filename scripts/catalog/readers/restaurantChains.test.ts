import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatCsv, runReader, writeArchive } from '../../../test/support/sourceFiles';
import { readRestaurantChainFoods } from './restaurantChains';

function readFiles(files) {
  return runReader(readRestaurantChainFoods, writeArchive('restaurants.zip', files));
}

async function readItems(...items) {
  const rows = items.map((item) => ({
    Name: 'Burger',
    Calories: 500,
    'Cholesterol (mg)': 80,
    ...item,
  }));
  return (await readFiles({ 'five-guys.csv': formatCsv(rows) })).foods;
}

test('names the chain after its file', async () => {
  const text = 'Name,Calories\nFries,300';
  const { sourceFoods } = await readFiles({ 'mcdonalds.csv': text, 'five-guys.csv': text });
  assert.deepEqual(
    sourceFoods.map(({ subcategory }) => subcategory),
    ["McDonald's", 'Five Guys'],
  );
});

test('an item without a weight stays per serving', async () => {
  const [{ basis, nutrients, portions }] = await readItems({});
  assert.deepEqual(
    { basis, nutrients, portions },
    {
      basis: 'serving',
      nutrients: { kcal: 500, cholesterolMg: 80 },
      portions: [{ name: 'serving', size: 1 }],
    },
  );
});

test('an item with a weight is converted to 100 g', async () => {
  const [{ basis, nutrients, portions }] = await readItems({ 'Serving Size (g)': 200 });
  assert.deepEqual(
    { basis, nutrients, portions },
    {
      basis: '100g',
      nutrients: { kcal: 250, cholesterolMg: 40 },
      portions: [{ name: 'serving', size: 200 }],
    },
  );
});

test('a weight too small for the energy is ignored', async () => {
  const [{ basis, nutrients }] = await readItems({ 'Serving Size (g)': 8 });
  assert.deepEqual([basis, nutrients.kcal], ['serving', 500]);
});

test('a bound or a range is unknown', async () => {
  const [{ nutrients }] = await readItems({ 'Cholesterol (mg)': '<5', 'Sodium (mg)': '20-25' });
  assert.deepEqual(nutrients, { kcal: 500 });
});

test('items with one name and different energy stay distinct', async () => {
  const [first, second] = await readItems({}, { Calories: 750 });
  assert.deepEqual([first.name, second.name], ['Burger', 'Burger (750 kcal)']);
  assert.notEqual(first.id, second.id);
});

test('reads the files that are not UTF-8', async () => {
  const { foods } = await readFiles({
    'dennys.csv': Buffer.from('Name,Calories\nSizzlin\x92 Jalape\xf1os,50', 'latin1'),
  });
  assert.equal(foods[0].name, "Sizzlin' Jalapeños");
});
