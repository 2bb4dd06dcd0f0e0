import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { createTestBackend } from '../../test/support/backend';
import { createFood } from '../../test/support/foods';
import { loadProducts } from './loadProducts';

let guest, store;

before(async () => {
  ({ guest, store } = await createTestBackend());
});

test('a guest finds a product by its UPC-A', async () => {
  const { nutrients } = await guest.call('findProduct', { code: '011110201065' });
  assert.equal(nutrients.cholesterolMg, 71);
});

test('every form of a barcode finds the same product', async () => {
  const food = createFood({ source: 'bundled', barcode: '00042100005264' });
  await loadProducts(store, [food]);
  for (const code of ['04252614', '042100005264', '0042100005264', '00042100005264']) {
    assert.deepEqual(await guest.call('findProduct', { code }), { ...food, source: 'scanned' });
  }
});

test('an unknown barcode gets a 404', async () => {
  assert.equal((await guest.send('findProduct', { code: '036000291452' })).status, 404);
});

test('a code with letters gets a 400', async () => {
  assert.equal((await guest.send('findProduct', { code: '03600029145x' })).status, 400);
});

test('loading stores several batches and skips foods without a barcode', async () => {
  const barcodes = Array.from({ length: 4001 }, (_, index) => String(index).padStart(14, '0'));
  const foods = [createFood(), ...barcodes.map((barcode) => createFood({ barcode }))];
  assert.equal(await loadProducts(store, foods), 4001);
  assert.ok((await Promise.all(barcodes.map(store.products.find))).every(Boolean));
});
