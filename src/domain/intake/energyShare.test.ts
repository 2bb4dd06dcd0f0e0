import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFoodEntry } from '../../../test/support/foods';
import { calculateEnergyShare } from './energyShare';

function calculateShare(...nutrientSets) {
  return calculateEnergyShare(
    nutrientSets.map((nutrients) => createFoodEntry({ nutrients })),
    'satFatG',
  );
}

test('a food with a true 0 g lowers the share', () => {
  assert.equal(calculateShare({ satFatG: 10, kcal: 450 }, { satFatG: 0, kcal: 450 }).percent, 10);
});

test('a food that gives calories but lacks the fat does not lower the share', () => {
  assert.deepEqual(calculateShare({ satFatG: 10, kcal: 450 }, { kcal: 450 }), {
    percent: 20,
    unknownCount: 1,
  });
});

test('a food that gives the fat but lacks calories does not raise the share', () => {
  assert.equal(calculateShare({ satFatG: 10, kcal: 450 }, { satFatG: 10 }).percent, 20);
});

test('there is no share of 0 kcal', () => {
  assert.equal(calculateShare({ satFatG: 0, kcal: 0 }), null);
});
