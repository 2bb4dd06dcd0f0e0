import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createGenericFood, openTestCatalog } from '../../test/support/catalog';
import { EGG } from '../../test/support/foods';

const PRODUCT = createGenericFood('Crème Fraîche', {
  id: 'gtin:00042100005264',
  brand: 'Acme',
  barcode: '00042100005264',
  basis: '100ml',
  portions: [{ name: 'tbsp', size: 100 / 7, defaultQuantity: 2 }],
});
const MENU_ITEM = createGenericFood('Burger', {
  id: 'menu:1',
  brand: 'Diner',
  basis: 'serving',
  nutrients: {},
});
const catalogPromise = openTestCatalog([EGG, PRODUCT, MENU_ITEM]);

for (const food of [EGG, PRODUCT, MENU_ITEM]) {
  test(`${food.id} round-trips unchanged`, async () => {
    const catalog = await catalogPromise;
    assert.deepEqual(await catalog.findFoodsByIds([food.id]), [food]);
  });
}

test('findFoodsByIds omits unknown ids', async () => {
  const catalog = await catalogPromise;
  assert.deepEqual(await catalog.findFoodsByIds(['sr28:0', 'other:00042100005264']), []);
});

test('findFoodsByIds returns a repeated id once', async () => {
  const catalog = await catalogPromise;
  assert.deepEqual(await catalog.findFoodsByIds([PRODUCT.id, PRODUCT.id]), [PRODUCT]);
});

test('findFoodByBarcode finds a product', async () => {
  const catalog = await catalogPromise;
  assert.deepEqual(await catalog.findFoodByBarcode(PRODUCT.barcode), PRODUCT);
});

for (const barcode of ['00011110201065', 'egg', '']) {
  test(`findFoodByBarcode returns null for "${barcode}"`, async () => {
    const catalog = await catalogPromise;
    assert.equal(await catalog.findFoodByBarcode(barcode), null);
  });
}
