import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createBrandedFood,
  createGenericFood,
  openTestCatalog,
} from '../../../test/support/catalog';

/** Asserts that `query` returns `foods` in the given order. */
async function assertRanking(query, foods) {
  const catalog = await openTestCatalog([...foods].reverse());
  const page = await catalog.searchFoods(query);
  assert.deepEqual(
    page.foods.map((food) => food.id),
    foods.map((food) => food.id),
  );
}

test('the food itself precedes a dish made from it', () =>
  assertRanking('egg', [
    createGenericFood('Egg, whole, raw, fresh'),
    createGenericFood('Egg salad'),
  ]));

test('a whole word precedes a prefix', () =>
  assertRanking('pea', [createGenericFood('Peas, green, raw'), createGenericFood('Pears, raw')]));

test('the final query word selects the head noun', async () => {
  const drink = createGenericFood('Milk, chocolate');
  const candy = createGenericFood('Candies, milk chocolate');
  await assertRanking('chocolate milk', [drink, candy]);
  await assertRanking('milk chocolate', [candy, drink]);
});

test('a negated word ranks last', () =>
  assertRanking('rice with gravy', [
    createGenericFood('Rice, white, with gravy'),
    createGenericFood('Rice, no gravy'),
  ]));

test('"raw" does not select a food cooked from raw', () =>
  assertRanking('raw chicken', [
    createGenericFood('Chicken, ground, raw'),
    createGenericFood('Chicken, baked, from raw'),
  ]));

test('a cooked grain precedes the raw one', () =>
  assertRanking('rice', [
    createGenericFood('Rice, cooked', { category: 'grainsAndPasta' }),
    createGenericFood('Rice, raw', { category: 'grainsAndPasta' }),
  ]));

test('a generic food precedes a product', () =>
  assertRanking('cheddar', [
    createGenericFood('Cheese, cheddar'),
    createBrandedFood('Cheddar', 'Acme'),
  ]));

test('a product precedes a generic food when its brand is typed', () =>
  assertRanking('acme cola', [
    createBrandedFood('Cola', 'Acme'),
    createGenericFood('Soft drink, cola', { aliases: ['Acme'] }),
  ]));

test('known cholesterol precedes unknown cholesterol', () =>
  assertRanking('pesto', [
    createBrandedFood('Basil Pesto', 'Zenith'),
    createBrandedFood('Pesto', 'Acme', { nutrients: {} }),
  ]));

test('another package of the same product follows distinct products', () =>
  assertRanking('acme salsa', [
    createBrandedFood('Salsa', 'Acme'),
    createBrandedFood('Mango Salsa', 'Acme'),
    createBrandedFood('Salsa, Original', 'Acme'),
  ]));

test('typing a size selects it among the sizes of a menu item', () =>
  assertRanking('large fries', [
    createBrandedFood('Large Fries', 'Diner', { category: 'restaurants' }),
    createBrandedFood('Medium Fries', 'Diner', { category: 'restaurants' }),
  ]));

test("a trademark's own products precede a dish that contains one", () =>
  assertRanking('zorbo', [
    ...['Bar', 'Bite', 'Wafer', 'Cookie', 'Truffle'].map((kind) =>
      createBrandedFood(`Zorbo ${kind}`, 'Acme', { nutrients: {} }),
    ),
    createBrandedFood('Zorbo Shake', 'Diner', { category: 'restaurants' }),
  ]));

test('another grade of the same cut follows distinct foods', () =>
  assertRanking('brisket', [
    createGenericFood('Beef, brisket, choice, cooked'),
    createGenericFood('Beef, brisket, lean, roasted'),
    createGenericFood('Beef, brisket, select, cooked'),
  ]));

test("a trademark's own product precedes its owner's other foods", async () => {
  const products = ['Cola', 'Soda', 'Diet', 'Lime', 'Cherry'].map((kind) =>
    createBrandedFood(`Zorbo ${kind}`, 'Acme', { nutrients: {} }),
  );
  const otherFood = createBrandedFood('Energy drink', 'Zorbo', { sourceName: 'sr28' });
  const catalog = await openTestCatalog([otherFood, ...products]);
  assert.equal((await catalog.searchFoods('zorbo')).foods.at(-1).id, otherFood.id);
});

test('a menu item is also the dish in its parentheses', () =>
  assertRanking('brownie', [
    createBrandedFood('Fudge Brownie', 'Diner', { category: 'restaurants' }),
    createBrandedFood('Brownie (Milk Shake)', 'Diner', { category: 'restaurants' }),
  ]));

test("a chain's menu precedes its packaged product of the same kind", async () => {
  const menuItems = ['Vanilla', 'Caramel', 'Hazelnut', 'Chai', 'Maple'].map((flavor) =>
    createBrandedFood(`${flavor} Latte`, 'Diner', { category: 'restaurants' }),
  );
  const product = createBrandedFood('Instant Latte', 'Diner', { nutrients: {} });
  const catalog = await openTestCatalog([product, ...menuItems]);
  assert.equal((await catalog.searchFoods('diner latte')).foods.at(-1).id, product.id);
});

function createMarkedProduct(name, ...trademarks) {
  return createBrandedFood(name, 'Acme', { sourceName: 'sr28', trademarks });
}

test('a marked trademark precedes a generic food that mentions it', () =>
  assertRanking('zorbo', [
    createMarkedProduct('Candies, Zenith Snacks US, Zorbo Bar', 'ZENITH SNACKS US', 'ZORBO'),
    createGenericFood('Nutrition bar (Zorbo Protein Bar)'),
  ]));

test('a whole marked trademark precedes a longer one that contains it', () =>
  assertRanking('zorbo', [
    createMarkedProduct('Zorbo Peanut Butter Cups', 'ZORBO'),
    createMarkedProduct('Zorbo Puffs', 'ZORBO PUFFS'),
  ]));

test("a trademark's own product precedes a brand's many products made with it", async () => {
  const otherProducts = ['Cookie', 'Cake', 'Mix', 'Brownie', 'Pie'].map((kind) =>
    createBrandedFood(`${kind} Made with Zorbo`, 'Zenith'),
  );
  const product = createBrandedFood('Zorbo', 'Acme');
  const catalog = await openTestCatalog([...otherProducts, product]);
  assert.equal((await catalog.searchFoods('zorbo')).foods[0].id, product.id);
});

test("a product precedes its maker's product of another trademark", () =>
  assertRanking('acme zero', [
    createBrandedFood('Zero Soda', 'Acme'),
    createMarkedProduct('Acme, Zorbo Zero', 'ACME', 'ZORBO'),
  ]));

test('a product name in parentheses precedes the same words inside a dish', () =>
  assertRanking('wheat thins', [
    createGenericFood('Crackers, wheat, plain (Wheat Thins)'),
    createGenericFood('Pizza, with meat, whole wheat thin crust'),
  ]));

test('a product name after its brand precedes the same words in another order', () =>
  assertRanking('honey raisin bran', [
    createBrandedFood('Acme Honey Raisin Bran, Toasted Cereal Flakes', 'Acme'),
    createBrandedFood('Raisin Honey Bran', 'Zenith'),
  ]));

test('a product name may join two of the typed words', () =>
  assertRanking('franks red hot', [
    createBrandedFood("Frank's Redhot, Cayenne Pepper Sauce", 'Acme'),
    createBrandedFood("Crackers Frank's Redhot", 'Zenith'),
  ]));

test('a generic food precedes a product whose name is the query', () =>
  assertRanking('brown sugar', [
    createGenericFood('Sugars, brown'),
    createBrandedFood('Brown Sugar', 'Acme'),
  ]));
