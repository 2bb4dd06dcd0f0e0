import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { NUTRIENT_KEYS } from '@/domain/nutrients';

import { decodeNutrients, encodeNutrients } from './nutrientCodec';

function roundTripNutrients(nutrients) {
  return decodeNutrients(encodeNutrients(nutrients, NUTRIENT_KEYS), NUTRIENT_KEYS);
}

test('amounts with up to four decimals round-trip exactly', () => {
  const amount = fc
    .tuple(fc.nat(99_999_999), fc.nat(4))
    .map(([digits, decimals]) => Number(`${digits}e-${decimals}`));
  const nutrientSet = fc.dictionary(fc.constantFrom(...NUTRIENT_KEYS), amount, {
    noNullPrototype: true,
  });
  fc.assert(
    fc.property(nutrientSet, (nutrients) =>
      assert.deepEqual(roundTripNutrients(nutrients), nutrients),
    ),
    { seed: 1 },
  );
});

test('zero and unknown stay distinct', () => {
  assert.deepEqual(roundTripNutrients({ fatG: 0 }), { fatG: 0 });
});

test('further decimals are rounded', () => {
  assert.deepEqual(roundTripNutrients({ fatG: 100 / 28 }), { fatG: 3.5714 });
});

for (const amount of [-1, NaN, Infinity]) {
  test(`rejects an amount of ${amount}`, () => {
    assert.throws(() => encodeNutrients({ kcal: amount }, NUTRIENT_KEYS), /kcal must be between/);
  });
}
