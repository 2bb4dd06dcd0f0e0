import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateReferencePercent, isReferenceEstimated } from './referenceIntakes';

const TODAY = '2027-01-09';
const EMPTY_PROFILE = { sex: null, age: null };
const WOMAN_AGED_50 = { sex: 'female', age: { years: 50, statedOn: TODAY } };
const REFERENCE = { kind: 'RDA', amount: 20 };

test('references are estimated until both sex and age are set', () => {
  const profiles = [EMPTY_PROFILE, { ...WOMAN_AGED_50, age: null }, WOMAN_AGED_50];
  assert.deepEqual(profiles.map(isReferenceEstimated), [true, true, false]);
});

test('a shortfall has a percentage when nearly every food gives the nutrient', () => {
  assert.equal(
    calculateReferencePercent({ amount: 5, knownCount: 9, unknownCount: 1 }, REFERENCE),
    25,
  );
});

test('a shortfall has no percentage when many foods lack the nutrient', () => {
  assert.equal(
    calculateReferencePercent({ amount: 5, knownCount: 5, unknownCount: 5 }, REFERENCE),
    null,
  );
});

test('a reference that is met has a percentage however many foods lack the nutrient', () => {
  assert.equal(
    calculateReferencePercent({ amount: 30, knownCount: 1, unknownCount: 9 }, REFERENCE),
    150,
  );
});
