import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVitalReading } from '../../../test/support/healthRecords';
import { roundToDecimals } from '../text/formatNumber';
import { convertVital, getVitalStatus, VITALS } from './vitals';

const EQUIVALENT_VALUES = [
  ['glucose', 126, 7],
  ['hba1c', 6.5, 48],
  ['waist', 40, 101.6],
  ['apoB', 90, 0.9],
];

function convertValue(vital, value, from, to) {
  return roundToDecimals(
    convertVital(createVitalReading(vital, value, from.unit), to.unit).value,
    to.decimals,
  );
}

function createPressure(systolic, diastolic) {
  return createVitalReading('bloodPressure', systolic, 'mmHg', { diastolic });
}

for (const [vital, usValue, metricValue] of EQUIVALENT_VALUES) {
  const { us, metric } = VITALS[vital];
  test(`${vital} of ${usValue} ${us.unit} is ${metricValue} ${metric.unit}`, () => {
    assert.equal(convertValue(vital, usValue, us, metric), metricValue);
    assert.equal(convertValue(vital, metricValue, metric, us), usValue);
  });
}

test('Lp(a) is never converted', () => {
  const reading = createVitalReading('lipoproteinA', 125, 'nmolL');
  assert.deepEqual(convertVital(reading, 'mgDl'), reading);
});

test('Lp(a) is not rated against a target in the other unit', () => {
  const target = createVitalReading('lipoproteinA', 50, 'mgDl');
  assert.equal(getVitalStatus(createVitalReading('lipoproteinA', 75, 'nmolL'), target), null);
});

test('a reading that converts to its target is within it', () => {
  const target = createVitalReading('hba1c', 6.5, 'percent');
  assert.equal(getVitalStatus(createVitalReading('hba1c', 48, 'mmolMol'), target), 'within');
});

test('blood pressure is above its target if either pressure is', () => {
  const target = createPressure(130, 80);
  assert.equal(getVitalStatus(createPressure(130, 80), target), 'within');
  assert.equal(getVitalStatus(createPressure(131, 70), target), 'above');
  assert.equal(getVitalStatus(createPressure(120, 81), target), 'above');
});
