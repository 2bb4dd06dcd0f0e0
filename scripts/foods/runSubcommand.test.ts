import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';

import { writeTestCatalog } from '../../test/support/catalog';
import { createFood, EGG } from '../../test/support/foods';
import { runSubcommand } from './runSubcommand';

const PRODUCT = createFood({
  id: 'gtin:00042100005264',
  source: 'bundled',
  brand: 'Acme',
  barcode: '00042100005264',
});
const catalogPathPromise = writeTestCatalog([EGG, PRODUCT]);

async function collectOutput(...commandLine) {
  const values = [];
  for await (const line of runSubcommand(await catalogPathPromise, commandLine))
    values.push(JSON.parse(line));
  return values;
}

test('search prints an array of foods per query', async () => {
  assert.deepEqual(await collectOutput('search', 'eggs', 'zzz'), [[EGG], []]);
});

test('barcode finds a product by its UPC-A, EAN-13 and UPC-E forms', async () => {
  const foods = await collectOutput('barcode', '042100005264', '0042100005264', '04252614');
  assert.deepEqual(foods, [PRODUCT, PRODUCT, PRODUCT]);
});

test('barcode prints null for an unknown or invalid code', async () => {
  assert.deepEqual(await collectOutput('barcode', '011110201065', 'egg'), [null, null]);
});

test('line prints the food and grams of each item, with null for what it cannot read', async () => {
  assert.deepEqual(await collectOutput('line', '2 eggs and 1 zzz'), [
    [
      { food: EGG, grams: 100 },
      { food: null, grams: null },
    ],
  ]);
});

test('swaps prints an empty array for a food without swaps and for no match', async () => {
  assert.deepEqual(await collectOutput('swaps', 'eggs', 'zzz'), [[], []]);
});

test('stats prints the food count, barcode count and file size', async () => {
  const bytes = statSync(await catalogPathPromise).size;
  assert.deepEqual(await collectOutput('stats'), [{ foods: 2, barcodes: 1, bytes }]);
});

test('an unknown subcommand is rejected with the usage text', async () => {
  await assert.rejects(collectOutput('find'), /Unknown subcommand "find".\nUsage:/);
});

test('a missing argument is rejected', async () => {
  await assert.rejects(collectOutput('search'), /Wrong number of arguments for "search"/);
});
