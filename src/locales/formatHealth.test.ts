import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVitalReading } from '../../test/support/healthRecords';
import {
  formatLipid,
  formatLipidChange,
  formatVital,
  formatWeight,
  formatWeightChange,
} from './formatHealth';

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

test('a change too small to display has no sign', () => {
  assert.equal(formatWeightChange(80.01, 80, 'metric'), '0.0 kg');
});

test('weight is shown in pounds under US units', () => {
  assert.equal(formatWeight(93.5, 'us'), '206.1 lb');
});

test('a vital follows the unit system', () => {
  assert.equal(formatVital(createVitalReading('hba1c', 48, 'mmolMol'), 'us'), '6.5%');
});

test('Lp(a) keeps its reported unit', () => {
  assert.equal(
    formatVital(createVitalReading('lipoproteinA', 42.5, 'mgDl'), 'metric'),
    '42.5 mg/dL',
  );
});
