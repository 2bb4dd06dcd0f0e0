import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { parseLabelServing } from './labelServing';

const CASES = [
  ['2 Tbsp', 32, 'g', { name: 'tbsp', size: 16, defaultQuantity: 2 }],
  ['1/4 cup (30g)', 30, 'g', { name: 'cup', size: 120, defaultQuantity: 0.25 }],
  ['about 1½ cups', 45, 'g', { name: 'cup', size: 30, defaultQuantity: 1.5 }],
  ['0.333 CUP DRY', 50, 'g', { name: 'cup, dry', size: 150, defaultQuantity: 1 / 3 }],
  ['3 COOKIES | ABOUT', 33, 'g', { name: 'cookie', size: 11, defaultQuantity: 3 }],
  ['2 PAN FRIED SLICES', 16, 'g', { name: 'slice', size: 8, defaultQuantity: 2 }],
  ['1oz (28g/about 14 chips)', 28, 'g', { name: 'chip', size: 2, defaultQuantity: 14 }],
  ['1 PUDDING CUP', 92, 'g', { name: 'container', size: 92 }],
  ['0.167 OF PIZZA', 130, 'g', { name: 'serving (1/6 pizza)', size: 130 }],
  ['dry mix (makes 1 cup)', 23, 'g', { name: 'serving', size: 23 }],
  ['1 ONZ', 28.350000381469727, 'g', { name: 'serving', size: 28.35 }],
  ['8 OZA', 240, 'ml', { name: 'serving', size: 240 }],
  ['8 OZA', 248, 'g', { name: 'fl oz', size: 31, defaultQuantity: 8 }],
  ['1 tsp', 240, 'g', { name: 'serving', size: 240 }],
  ['', 30, 'g', { name: 'serving', size: 30 }],
];

for (const [text, size, unit, expected] of CASES) {
  test(`reads "${text}" of ${size} ${unit} as ${expected.name}`, () => {
    assert.deepEqual(parseLabelServing({ text, size, unit }), [expected]);
  });
}

test('a serving without a size gives no portion', () => {
  assert.deepEqual(parseLabelServing({ text: '1 cup', size: undefined, unit: 'g' }), []);
});

test("the default amount always equals the label's serving size", () => {
  const token = fc.constantFrom(
    '1',
    '0',
    '1/0',
    '2/3',
    '.5',
    '250',
    'cup',
    'TBSP',
    'pieces',
    'of',
    'oz',
    '(',
    'constructor',
    '½',
  );
  fc.assert(
    fc.property(fc.array(token), fc.integer({ min: 1, max: 900 }), (tokens, size) => {
      const [portion] = parseLabelServing({ text: tokens.join(' '), size, unit: 'g' });
      assert.ok(Math.abs(portion.size * (portion.defaultQuantity ?? 1) - size) < 0.01);
    }),
    { seed: 1, numRuns: 500 },
  );
});
