import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findExcessComponents, getMaximumPer100g } from './plausibility';

test('the limits for energy and cholesterol are those of pure fat and brain', () => {
  assert.equal(getMaximumPer100g('kcal'), 902);
  assert.equal(getMaximumPer100g('cholesterolMg'), 3100);
});

test('other nutrients are limited to 100 g in their own unit', () => {
  assert.equal(getMaximumPer100g('fatG'), 100);
  assert.equal(getMaximumPer100g('vitaminCMg'), 100_000);
});

test('finds saturated fat above total fat', () => {
  assert.deepEqual(findExcessComponents({ fatG: 3, satFatG: 30 }, 0.5), [
    { component: 'satFatG', total: 'fatG' },
  ]);
});

test('accepts an excess within the tolerance', () => {
  assert.deepEqual(findExcessComponents({ fatG: 0, satFatG: 0.5 }, 0.5), []);
});

test('an unknown total limits nothing', () => {
  assert.deepEqual(findExcessComponents({ satFatG: 30 }, 0), []);
});
