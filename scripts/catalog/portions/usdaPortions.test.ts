import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseUsdaPortion } from './usdaPortions';

const CASES = [
  ['1 tablespoon', 15, { name: 'tbsp', size: 15 }],
  ['.5 cup, chopped', 78, { name: 'cup, chopped', size: 156, defaultQuantity: 0.5 }],
  ['.75 cup,  (1 NLEA serving)', 30, { name: 'cup', size: 40, defaultQuantity: 0.75 }],
  ['1 serving,  2 slices', 56, { name: 'slice', size: 28, defaultQuantity: 2 }],
  ['1 medium (2-1/2" dia)', 110, { name: 'medium', size: 110 }],
  ['1 can,  (12 fl oz)', 370, { name: 'can (12 fl oz)', size: 370 }],
  ['1 cup, NFS', 240, { name: 'cup', size: 240 }],
  ['1 6 oz container', 170, { name: 'container, 6 oz', size: 170 }],
  ['3 oz', 85, { name: 'serving (3 oz)', size: 85 }],
  ['1 unit,  (yield from 1 lb ready-to-cook chicken)', 52, null],
  ['1 cup', 0, null],
];

for (const [description, grams, expected] of CASES) {
  test(`reads "${description}" of ${grams} g as ${expected?.name ?? 'no portion'}`, () => {
    assert.deepEqual(parseUsdaPortion(description, grams), expected);
  });
}
