import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listSr28Portions } from './sr28Portions';

function getFirstPortion(category, kcal, ...portions) {
  return listSr28Portions('00000', { name: 'Food', category, nutrients: { kcal }, portions })[0];
}

test('a serving comes before a family-size pack', () => {
  const serving = { name: 'serving (1 oz)', size: 28.35 };
  assert.deepEqual(getFirstPortion('snacks', 450, { name: 'bag', size: 170 }, serving), serving);
});

test('the usual amount of nuts is a quarter of a cup', () => {
  assert.equal(
    getFirstPortion('nutsAndSeeds', 600, { name: 'cup', size: 140 }).defaultQuantity,
    0.25,
  );
});

test('the usual amount of tea is 8 fl oz', () => {
  assert.equal(getFirstPortion('drinks', 1, { name: 'fl oz', size: 29.6 }).defaultQuantity, 8);
});

test('the usual amount of a spirit stays 1 fl oz', () => {
  assert.equal(
    getFirstPortion('drinks', 250, { name: 'fl oz', size: 27.8 }).defaultQuantity,
    undefined,
  );
});

test('a food whose only portion is a whole roast defaults to 100 g and keeps the roast', () => {
  const portions = [{ name: 'roast', size: 569 }];
  const food = { name: 'Beef', category: 'meat', nutrients: { kcal: 211 }, portions };
  assert.deepEqual(
    listSr28Portions('00000', food).map(({ size }) => size),
    [100, 569],
  );
});

test("a restaurant's large sandwich stays the usual portion", () => {
  assert.equal(getFirstPortion('restaurants', 266, { name: 'item', size: 399 }).name, 'item');
});

test('a large bottle of a drink stays the usual portion', () => {
  assert.equal(getFirstPortion('drinks', 38, { name: 'bottle', size: 500 }).name, 'bottle');
});
