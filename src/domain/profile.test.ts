import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assembleProfile, getAgeYears, restateAge } from './profile';

test('an empty profile has default values', () => {
  const { sex, age, saturatedFatGuide } = assembleProfile([]);
  assert.deepEqual([sex, age, saturatedFatGuide], [null, null, 'dietaryGuidelines']);
});

test('age advances by the whole years since it was stated', () => {
  const profile = assembleProfile([{ id: 'age', value: { years: 50, statedOn: '2025-03-01' } }]);
  assert.equal(getAgeYears(profile, '2027-02-28'), 51);
});

test('saving an unchanged age keeps the date on which it was stated', () => {
  const profile = assembleProfile([{ id: 'age', value: { years: 50, statedOn: '2025-03-01' } }]);
  assert.deepEqual(restateAge(profile, 51, '2027-02-28'), profile.age);
});
