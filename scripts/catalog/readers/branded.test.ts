import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runReader, writeArchive, writeBrandedArchive } from '../../../test/support/sourceFiles';
import { readBrandedFoods } from './branded';

function readProducts(...products) {
  return runReader(readBrandedFoods, writeBrandedArchive(products));
}

async function readNutrients(amounts) {
  return (await readProducts({ amounts })).foods[0].nutrients;
}

async function readNames(...products) {
  return (await readProducts(...products)).foods.map(({ name }) => name);
}

test('joins the tables into a cleaned food', async () => {
  assert.deepEqual((await readProducts({})).foods, [
    {
      id: 'gtin:00036000291452',
      source: 'bundled',
      name: 'Sharp Cheddar Cheese',
      brand: 'Hilltop Dairy',
      category: 'dairyAndEggs',
      barcode: '00036000291452',
      basis: '100g',
      nutrients: { kcal: 400, fatG: 33, cholesterolMg: 100 },
      portions: [{ name: 'slice', size: 28 }],
    },
  ]);
});

test('keeps the revision that became available last, whatever form its barcode has', async () => {
  const latest = { description: 'New', gtin_upc: '04252614', available_date: '2025-01-01' };
  const earlier = { description: 'Old', gtin_upc: '0042100005264', modified_date: '2025-06-01' };
  assert.deepEqual(await readNames(latest, earlier), ['New']);
});

test('breaks a tie on the modification date', async () => {
  assert.deepEqual(
    await readNames({ description: 'New', modified_date: '2024-01-02' }, { description: 'Old' }),
    ['New'],
  );
});

test('breaks a further tie on the numeric fdc_id', async () => {
  assert.deepEqual(
    await readNames({ description: 'New', fdc_id: 1000 }, { description: 'Old', fdc_id: 999 }),
    ['New'],
  );
});

test('drops a product whose latest revision is discontinued', async () => {
  const { foods, outcomes } = await readProducts({}, { discontinued_date: '2024-03-01' });
  assert.deepEqual(foods, []);
  assert.deepEqual(outcomes, ['dropped: superseded by a later label', 'dropped: discontinued']);
});

test('a row with per-serving amounts does not replace the earlier label', async () => {
  const perServingRow = {
    available_date: '2026-04-23',
    modified_date: '',
    household_serving_fulltext: '',
    amounts: { 1008: 110, 1004: 9, 1253: 30 },
  };
  const { foods } = await readProducts({}, perServingRow);
  assert.equal(foods[0].nutrients.cholesterolMg, 100);
});

test('keeps a product with an invalid barcode, without the barcode', async () => {
  const [{ id, barcode }] = (await readProducts({ gtin_upc: '036000291453' })).foods;
  assert.deepEqual([id, barcode], ['branded:36000291453', null]);
});

test('amounts are per 100 ml only when the serving is in millilitres', async () => {
  for (const [unit, expected] of Object.entries({
    ml: '100ml',
    MLT: '100ml',
    GRM: '100g',
    MG: '100g',
  })) {
    assert.equal((await readProducts({ serving_size_unit: unit })).foods[0].basis, expected);
  }
});

test('takes energy from kcal, else specific factors, else general factors, else kJ', async () => {
  assert.deepEqual(await readNutrients({ 1008: 400, 2048: 401, 2047: 402, 1062: 1700 }), {
    kcal: 400,
  });
  assert.deepEqual(await readNutrients({ 2048: 401, 2047: 402, 1062: 1700 }), { kcal: 401 });
  assert.deepEqual(await readNutrients({ 2047: 402, 1062: 1700 }), { kcal: 402 });
  assert.deepEqual(await readNutrients({ 1062: 418.4 }), { kcal: 100 });
});

test('converts vitamin D from IU and leaves vitamin A in IU unknown', async () => {
  assert.deepEqual(await readNutrients({ 1008: 400, 1110: 100, 1104: 500 }), {
    kcal: 400,
    vitaminDMcg: 2.5,
  });
});

test('keeps a stated zero and leaves a blank or negative amount unknown', async () => {
  assert.deepEqual(await readNutrients({ 1008: 400, 1005: 0, 1253: '', 1003: -1 }), {
    kcal: 400,
    carbG: 0,
  });
});

test('impossible amounts become unknown and the food stays', async () => {
  assert.deepEqual(await readNutrients({ 1008: 4000, 1004: 33, 1253: 95_238 }), { fatG: 33 });
  assert.deepEqual(await readNutrients({ 1008: 400, 1004: 330 }), { kcal: 400 });
});

test('drops a product whose figures all come from a wrong serving weight', async () => {
  const { outcomes } = await readProducts({
    amounts: { 1008: 1200, 1004: 99, 1003: 75, 1253: 300 },
  });
  assert.deepEqual(outcomes, ['dropped: nutrients outweigh the food']);
});

test('a label of zeros is blank on cheese and true on water', async () => {
  const amounts = { 1008: 0, 1004: 0, 1253: 0 };
  assert.deepEqual(await readNames({ amounts }), []);
  assert.deepEqual(await readNames({ amounts, description: 'SPRING WATER' }), ['Spring Water']);
});

test('names a table that the archive lacks', async () => {
  await assert.rejects(
    runReader(readBrandedFoods, writeArchive('a.zip', { 'food.csv': 'fdc_id' })),
    /no branded_food\.csv/,
  );
});
