import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';

import { runReader, writeOpenFoodFactsExport } from '../../../test/support/sourceFiles';
import { readOpenFoodFactsFoods } from './openFoodFacts';

function readProducts(...products) {
  return runReader(readOpenFoodFactsFoods, writeOpenFoodFactsExport(products));
}

async function readFood(product) {
  return (await readProducts(product)).foods[0];
}

test('converts cholesterol and vitamins from grams', async () => {
  const { nutrients } = await readFood({ cholesterol_100g: 0.372, 'vitamin-d_100g': '2e-06' });
  assert.deepEqual([nutrients.cholesterolMg, nutrients.vitaminDMcg], [372, 2]);
});

test('30 g of cholesterol is unknown, never 30,000 mg', async () => {
  assert.equal((await readFood({ cholesterol_100g: 30 })).nutrients.cholesterolMg, undefined);
});

test('2 g of cholesterol in a yogurt is unknown', async () => {
  const { nutrients } = await readFood({ product_name: 'Plain yogurt', cholesterol_100g: 2 });
  assert.equal(nutrients.cholesterolMg, undefined);
});

test('derives energy from kJ and sodium from salt', async () => {
  const { nutrients } = await readFood({
    'energy-kcal_100g': '',
    energy_100g: 627.6,
    salt_100g: 1,
  });
  assert.deepEqual([nutrients.kcal, nutrients.sodiumMg], [150, 400]);
});

test('leaves out a figure that was estimated from the ingredients', async () => {
  const { nutrients } = await readFood({
    water_100g: 27.8,
    galactose_100g: 0.04,
    serving_quantity: 37,
    cholesterol_100g: 0.158641275,
  });
  assert.equal(nutrients.cholesterolMg, undefined);
});

test('keeps a printed figure in a row that also has estimates', async () => {
  const { nutrients } = await readFood({
    water_100g: 3.5,
    galactose_100g: 0.01,
    serving_quantity: 37,
    cholesterol_100g: 0.5 / 37,
  });
  assert.equal(nutrients.cholesterolMg, 13.51);
});

test('a product is per 100 ml if it is served, or else sold, by volume', async () => {
  assert.equal((await readFood({ serving_size: '1 can (330 ml)' })).basis, '100ml');
  assert.equal((await readFood({ quantity: '1,5 L' })).basis, '100ml');
  assert.equal((await readFood({ serving_size: '28 g', quantity: '24 fl oz' })).basis, '100g');
});

test('a quotation mark is ordinary text', async () => {
  const { foods } = await readProducts({ product_name: '"Big 7 cake' }, { product_name: 'Eggs' });
  assert.deepEqual(
    foods.map(({ name }) => name),
    ['"Big 7 cake', 'Eggs'],
  );
});

test('records why each unusable row is dropped', async () => {
  const { outcomes } = await readProducts(
    { code: '123' },
    { product_name: '' },
    { product_name: 'Two\tfields' },
    { data_quality_errors_tags: 'en:nutrition-value-total-over-105' },
  );
  assert.deepEqual(outcomes, [
    'dropped: invalid barcode',
    'dropped: no name',
    'dropped: wrong number of fields',
    'dropped: figures flagged as wrong by Open Food Facts',
  ]);
});

test('rejects a truncated file', async () => {
  const filePath = writeOpenFoodFactsExport([{}]);
  truncateSync(filePath, 120);
  await assert.rejects(runReader(readOpenFoodFactsFoods, filePath), /unexpected end of file/);
});
