import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createSourceDirectory, formatCsv, runReader } from '../../../test/support/sourceFiles';
import { readMenuStatFoods } from './menuStat';

async function readItems(...items) {
  const rows = items.map((item) => ({
    Restaurant: 'Dominos',
    Menu_Item_ID: 1,
    Year: 2018,
    Item_Name: 'Wings w/ Sauce',
    Calories: 400,
    Cholesterol: 90,
    ...item,
  }));
  const filePath = path.join(createSourceDirectory(), 'menustat.csv');
  writeFileSync(filePath, formatCsv(rows));
  return (await runReader(readMenuStatFoods, filePath)).foods;
}

test('spells out abbreviations and corrects the chain name', async () => {
  const [{ name, brand }] = await readItems({});
  assert.deepEqual([name, brand], ['Wings with Sauce', "Domino's"]);
});

test('keeps only the latest year of an item', async () => {
  const foods = await readItems({ Year: 2017, Calories: 450 }, {});
  assert.deepEqual(
    foods.map(({ nutrients }) => nutrients.kcal),
    [400],
  );
});

test('uses an earlier year when the latest has no figures', async () => {
  const foods = await readItems({ Year: 2017, Calories: 450 }, { Calories: '' });
  assert.deepEqual(
    foods.map(({ nutrients }) => nutrients.kcal),
    [450],
  );
});

test('drops accompanying items', async () => {
  assert.deepEqual(await readItems({ Customizable_Builds: 'Accompanying Item' }), []);
});

test('ounces are fluid for a drink and weight for a food', async () => {
  const serving = { Serving_Size: 16, Serving_Size_Unit: 'oz' };
  const foods = await readItems({ ...serving, Food_Category: 'Beverages' }, serving);
  assert.deepEqual(
    foods.map(({ basis, portions }) => [basis, portions[0].size]),
    [
      ['100ml', 473.2],
      ['100g', 453.6],
    ],
  );
});
