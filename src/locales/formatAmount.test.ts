import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood } from '../../test/support/foods';
import { formatFoodAmount } from './formatAmount';

for (const [basis, quantity, unit, expected] of [
  ['100g', 2, { name: 'large', size: 50 }, '2 large · 100 g'],
  ['100g', 3, { name: 'slice', size: 28 }, '3 slices · 84 g'],
  ['100g', 0.25, { name: 'cup', size: 244 }, '0.25 cup · 61 g'],
  ['100g', 2, { name: 'cup, chopped', size: 160 }, '2 cups, chopped · 320 g'],
  ['100g', 1, { name: '6 inch sub', size: 200 }, '1 × 6 inch sub · 200 g'],
  ['100g', 1, 'oz', '1 oz · 28.3 g'],
  ['100ml', 150, 'ml', '150 ml'],
  ['serving', 2, { name: 'sandwich', size: 1 }, '2 sandwiches'],
]) {
  test(`formats ${expected}`, () => {
    const food = createFood({ basis });
    assert.equal(formatFoodAmount({ food, amount: { quantity, unit } }), expected);
  });
}
