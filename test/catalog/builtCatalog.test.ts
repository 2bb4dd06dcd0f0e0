import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { before, describe, test } from 'node:test';

import { openCatalog } from '@/catalog/openCatalog';
import { calculateNutrients, getDefaultAmount } from '@/domain/food/amounts';
import { isBarcode } from '@/domain/food/barcodes';
import { FOOD_CATEGORIES } from '@/domain/food/categories';
import { foodSchema } from '@/domain/food/food';

import { getCatalogPath } from '../../scripts/catalog/catalogDirectory';
import { openNodeConnection } from '../../scripts/sqlite/nodeConnection';

async function browseAllFoods(catalog) {
  const foods = [];
  for (const { category, name } of await catalog.listSubcategories()) {
    let cursor;
    do {
      const page = await catalog.browseFoods(category, name, cursor);
      foods.push(...page.foods);
      cursor = page.nextCursor;
    } while (cursor !== null);
  }
  return foods;
}

describe('the catalogue built by `npm run catalog`', () => {
  let catalog;
  let foods;

  function assertNoFood(predicate) {
    assert.equal(foods.find(predicate), undefined);
  }

  before(async () => {
    catalog = await openCatalog(openNodeConnection(getCatalogPath(), { readonly: true }));
    foods = await browseAllFoods(catalog);
  });

  test('has over 450,000 foods from six sources', () => {
    assert.ok(catalog.info.foodCount > 450_000, `foodCount is ${catalog.info.foodCount}`);
    assert.equal(Object.keys(catalog.info.sources).length, 6);
  });

  test('takes at most 150 bytes a food', () => {
    const bytesPerFood = statSync(getCatalogPath()).size / catalog.info.foodCount;
    assert.ok(bytesPerFood <= 150, `bytesPerFood is ${bytesPerFood}`);
  });

  test('browsing reaches every food once', () => {
    assert.equal(foods.length, catalog.info.foodCount);
    assert.equal(new Set(foods.map(({ id }) => id)).size, foods.length);
  });

  test('every food satisfies the schema', () => {
    assertNoFood((food) => !foodSchema.safeParse(food).success);
  });

  test('every barcode is valid and belongs to one food', () => {
    const barcodes = foods.flatMap(({ barcode }) => barcode ?? []);
    assert.equal(new Set(barcodes.filter(isBarcode)).size, barcodes.length);
  });

  test('no food has an impossible figure', () => {
    assertNoFood(
      ({ basis, nutrients: { kcal, cholesterolMg, fatG } }) =>
        basis !== 'serving' && (kcal > 902 || cholesterolMg > 3100 || fatG > 100),
    );
  });

  test('no name is in capitals', () => {
    assertNoFood(({ name }) => /[A-Z]{5}/.test(name) && name === name.toUpperCase());
  });

  test('every category has foods', () => {
    assert.deepEqual(new Set(foods.map(({ category }) => category)), new Set(FOOD_CATEGORIES));
  });

  test('under 1% of foods are in the category "other"', () => {
    assert.ok(foods.filter(({ category }) => category === 'other').length < foods.length / 100);
  });

  test('restaurant items are browsed by chain', async () => {
    const page = await catalog.browseFoods('restaurants', "McDonald's");
    assert.deepEqual(new Set(page.foods.map(({ brand }) => brand)), new Set(["McDonald's"]));
  });

  test("keeps both SR28's and FNDDS's egg", async () => {
    const eggs = await catalog.findFoodsByIds(['sr28:01123', 'fndds:31101010']);
    assert.deepEqual(eggs.map(({ nutrients }) => nutrients.cholesterolMg).sort(), [372, 411]);
  });

  test('finds a known product by its barcode', async () => {
    assert.equal((await catalog.findFoodByBarcode('00011110201065')).nutrients.cholesterolMg, 71);
  });

  test("one serving of a weighed menu item has the chain's published cholesterol", () => {
    const food = foods.find(({ id, name }) => id.startsWith('menu:') && name === 'Egg McMuffin');
    assert.equal(
      Math.round(calculateNutrients({ food, amount: getDefaultAmount(food) }).cholesterolMg),
      260,
    );
  });
});
