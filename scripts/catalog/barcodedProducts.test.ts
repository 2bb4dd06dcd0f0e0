import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  collectItems,
  createSourceDirectory,
  writeBrandedArchive,
  writeOpenFoodFactsExport,
} from '../../test/support/sourceFiles';
import { readBarcodedProducts } from './barcodedProducts';
import { createBuildReport } from './buildReport';
import { findSourceFiles } from './sources';

async function readNames(brandedProducts, openFoodFactsProducts) {
  const directory = createSourceDirectory();
  await writeBrandedArchive(brandedProducts, directory);
  writeOpenFoodFactsExport(openFoodFactsProducts, directory);
  const products = readBarcodedProducts(await findSourceFiles(directory), createBuildReport());
  return (await collectItems(products)).map(({ name }) => name);
}

test("USDA's product wins a shared barcode", async () => {
  assert.deepEqual(
    await readNames(
      [{ description: 'Cheese', gtin_upc: '036000291452' }],
      [{ code: '0036000291452' }],
    ),
    ['Cheese'],
  );
});

test('includes incomplete products but none without a barcode', async () => {
  assert.deepEqual(
    await readNames([{ gtin_upc: '123' }], [{ product_name: 'Eggs', brands: '', sugars_100g: '' }]),
    ['Eggs'],
  );
});
