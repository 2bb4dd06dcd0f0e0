import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatLipid, formatLipidChange } from './formatLipid';

test('200 and 130 mg/dL of cholesterol are 5.17 and 3.36 mmol/L', () => {
  assert.equal(formatLipid('totalMgDl', 200, 'metric'), '5.17 mmol/L');
  assert.equal(formatLipid('ldlMgDl', 130, 'metric'), '3.36 mmol/L');
});

test('triglycerides have their own conversion factor', () => {
  assert.equal(formatLipid('trigMgDl', 150, 'metric'), '1.69 mmol/L');
});

test('a missing lipid is a dash', () => {
  assert.equal(formatLipid('hdlMgDl', null, 'us'), '–');
});

test('a change is the difference of the two displayed figures', () => {
  assert.equal(formatLipidChange('ldlMgDl', 130.4, 120.6, 'us'), '−9 mg/dL');
});
