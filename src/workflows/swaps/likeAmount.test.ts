import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood } from '../../../test/support/foods';
import { findLikeAmount } from './likeAmount';

const CUP = { name: 'cup', size: 245 };
const SKIM_MILK = createFood({ portions: [CUP] });

function createOriginal(quantity, unit, basis = '100g') {
  return { food: createFood({ basis }), amount: { quantity, unit } };
}

test('keeps the count of a portion of nearly the same size', () => {
  const original = createOriginal(2, { name: 'cup', size: 244 });
  assert.deepEqual(findLikeAmount(original, SKIM_MILK), { quantity: 2, unit: CUP });
});

test('keeps the weight if the portion of that name is smaller', () => {
  const original = createOriginal(2, { name: 'slice', size: 28 });
  const food = createFood({ portions: [{ name: 'slice', size: 21 }] });
  assert.deepEqual(findLikeAmount(original, food), { quantity: 56, unit: 'g' });
});

test('keeps a unit of weight', () => {
  assert.deepEqual(findLikeAmount(createOriginal(3, 'oz'), SKIM_MILK), { quantity: 3, unit: 'oz' });
});

test("converts a volume through the swap's own cup", () => {
  assert.deepEqual(findLikeAmount(createOriginal(200, 'ml', '100ml'), SKIM_MILK), {
    quantity: 207,
    unit: 'g',
  });
});

test('does not compare a volume with a food of unknown density', () => {
  assert.equal(findLikeAmount(createOriginal(200, 'ml', '100ml'), createFood()), null);
});

test('matches servings of unknown weight with as many usual portions', () => {
  const original = createOriginal(2, { name: 'serving', size: 1 }, 'serving');
  assert.deepEqual(findLikeAmount(original, SKIM_MILK), { quantity: 2, unit: CUP });
});
