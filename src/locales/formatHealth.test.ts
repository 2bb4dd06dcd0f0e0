import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVitalReading } from '../../test/support/healthRecords';
import { formatVital, formatWeight, formatWeightChange } from './formatHealth';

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
