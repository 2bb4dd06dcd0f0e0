import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EGG } from '../../../test/support/foods';
import { createAmountParams, parseAmountParams } from './amountParams';

test('an amount round-trips exactly', () => {
  const amount = { quantity: 1 / 3, unit: EGG.portions[0] };
  assert.deepEqual(parseAmountParams(EGG, createAmountParams(amount)), amount);
});

test('rejects a unit that the food lacks', () => {
  assert.equal(parseAmountParams(EGG, { quantity: '100', unit: 'ml' }), null);
});

for (const quantity of [undefined, '', 'two', '-1', '1e9']) {
  test(`rejects the quantity ${JSON.stringify(quantity)}`, () => {
    assert.equal(parseAmountParams(EGG, { quantity, unit: 'g' }), null);
  });
}
