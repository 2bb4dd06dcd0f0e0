import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFoodEntry, createQuickEntry } from '../../../test/support/foods';
import { averageFoodNutrients } from './foodAverages';

test('a nutrient is averaged over the days that have a figure for it', () => {
  const entries = [
    createFoodEntry({ date: '2027-01-04', nutrients: { ironMg: 2 } }),
    createFoodEntry({ date: '2027-01-04', nutrients: { ironMg: 4 } }),
    createFoodEntry({ date: '2027-01-05', nutrients: { ironMg: 10 } }),
    createFoodEntry({ date: '2027-01-06', nutrients: {} }),
  ];
  assert.deepEqual(averageFoodNutrients(entries, ['ironMg']), {
    loggedDayCount: 3,
    byNutrient: { ironMg: { amount: 8, knownCount: 3, unknownCount: 1, dayCount: 2 } },
  });
});

test('a day with only quick entries is not a logged day', () => {
  assert.equal(averageFoodNutrients([createQuickEntry(150)], ['ironMg']).loggedDayCount, 0);
});
