import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runReader, writeBrandedArchive } from '../../../test/support/sourceFiles';
import { readBrandedFoods } from './branded';

/** Has the company prefix 036000, as `BARCODE` does. */
const SIBLING = { description: 'Sibling', gtin_upc: '036000241457' };
const BARCODE = '00036000291452';

async function readBarcodesByName(...products) {
  const { foods } = await runReader(readBrandedFoods, writeBrandedArchive(products));
  return Object.fromEntries(foods.map(({ name, barcode }) => [name, barcode]));
}

test('restores a missing check digit', async () => {
  const barcodes = await readBarcodesByName(SIBLING, {
    description: 'Brie',
    gtin_upc: '03600029145',
  });
  assert.equal(barcodes.Brie, BARCODE);
});

test('restores a missing leading zero', async () => {
  const barcodes = await readBarcodesByName(SIBLING, {
    description: 'Brie',
    gtin_upc: '36000291452',
  });
  assert.equal(barcodes.Brie, BARCODE);
});

test('the brand decides between two valid completions', async () => {
  const barcodes = await readBarcodesByName(
    { description: 'Sibling', gtin_upc: '722252100900' },
    { description: 'Brie', gtin_upc: '72225216030' },
  );
  assert.match(barcodes.Brie, /^0072225216030\d$/);
});

test("does not complete a code with another company's prefix", async () => {
  const barcodes = await readBarcodesByName(SIBLING, {
    description: 'Brie',
    gtin_upc: '03600029145',
    brand_owner: 'Valley Creamery',
  });
  assert.equal(barcodes.Brie, null);
});

test('a completed code never takes the barcode of another product', async () => {
  const barcodes = await readBarcodesByName(
    { description: 'Gouda' },
    { description: 'Brie', gtin_upc: '03600029145', available_date: '2025-01-01' },
  );
  assert.deepEqual(barcodes, { Gouda: BARCODE, Brie: null });
});

test('a completed code with a related name is a revision of that product', async () => {
  const laterLabel = {
    description: 'Cheddar',
    gtin_upc: '03600029145',
    available_date: '2025-01-01',
    serving_size: 30,
  };
  const { foods } = await runReader(readBrandedFoods, writeBrandedArchive([{}, laterLabel]));
  assert.deepEqual(
    foods.map(({ barcode, portions }) => [barcode, portions[0].size]),
    [[BARCODE, 30]],
  );
});
