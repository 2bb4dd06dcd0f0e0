import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeAmountUnit, stepQuantity } from './amountEditing';

const SLICE = { name: 'slice', size: 14, defaultQuantity: 2 };

for (const [quantity, unit, direction, expected] of [
  [1, SLICE, 1, 2],
  [1.5, SLICE, -1, 1],
  [1, SLICE, -1, 0.75],
  [0.25, SLICE, -1, 0.25],
  [99, SLICE, 1, 99],
  [28, 'g', 1, 30],
  [100, 'g', 1, 110],
]) {
  test(`${quantity} ${unit.name ?? unit} stepped by ${direction} is ${expected}`, () => {
    assert.equal(stepQuantity({ quantity, unit }, direction), expected);
  });
}

test('changing to a measure keeps the weight', () => {
  assert.deepEqual(changeAmountUnit({ quantity: 3, unit: SLICE }, 'g'), {
    quantity: 42,
    unit: 'g',
  });
});

test('changing to a portion starts at its default count', () => {
  assert.equal(changeAmountUnit({ quantity: 150, unit: 'g' }, SLICE).quantity, 2);
});
