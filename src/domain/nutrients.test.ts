import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EGG } from '../../test/support/foods';
import { foodSchema } from './food/food';
import { nutrientSetSchema } from './nutrients';

test('a nutrient set keeps a key from a newer release', () => {
  const nutrients = { cholesterolMg: 0, futureMg: 1.5 };

  assert.deepEqual(nutrientSetSchema.parse(nutrients), nutrients);
});

test('a nutrient set must be an object of finite, non-negative numbers', () => {
  const invalidSets = [-1, NaN, Infinity, '1', null].map((kcal) => ({ kcal }));

  for (const value of [...invalidSets, null, [], 1]) {
    assert.equal(nutrientSetSchema.safeParse(value).success, false);
  }
});

test('a food without a nutrient set is invalid', () => {
  const { nutrients, ...food } = EGG;

  assert.equal(foodSchema.safeParse(food).success, false);
});
