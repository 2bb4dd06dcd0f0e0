import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rateLipid } from './lipidRating';

const CUT_POINTS = [
  ['totalMgDl', 200, 'desirable', 'borderlineHigh'],
  ['totalMgDl', 240, 'borderlineHigh', 'high'],
  ['ldlMgDl', 100, 'optimal', 'nearOptimal'],
  ['ldlMgDl', 130, 'nearOptimal', 'borderlineHigh'],
  ['ldlMgDl', 160, 'borderlineHigh', 'high'],
  ['ldlMgDl', 190, 'high', 'veryHigh'],
  ['hdlMgDl', 40, 'low', 'midRange'],
  ['hdlMgDl', 60, 'midRange', 'favorable'],
  ['trigMgDl', 150, 'normal', 'borderlineHigh'],
  ['trigMgDl', 200, 'borderlineHigh', 'high'],
  ['trigMgDl', 500, 'high', 'veryHigh'],
  ['nonHdlMgDl', 130, 'optimal', 'nearOptimal'],
  ['nonHdlMgDl', 220, 'high', 'veryHigh'],
];

for (const [key, cutPoint, lowerBand, upperBand] of CUT_POINTS) {
  test(`${key} changes from ${lowerBand} to ${upperBand} at ${cutPoint}`, () => {
    assert.equal(rateLipid(key, cutPoint - 0.6, {}, 'mgDl').band, lowerBand);
    assert.equal(rateLipid(key, cutPoint, {}, 'mgDl').band, upperBand);
  });
}

test('a personal target outranks an optimal band', () => {
  assert.deepEqual(rateLipid('ldlMgDl', 95, { ldlMgDl: 70 }, 'mgDl'), {
    kind: 'target',
    targetMgDl: 70,
    status: 'above',
  });
});

test('the HDL target is a minimum', () => {
  assert.equal(rateLipid('hdlMgDl', 49, { hdlMgDl: 50 }, 'mgDl').status, 'below');
  assert.equal(rateLipid('hdlMgDl', 80, { hdlMgDl: 50 }, 'mgDl').status, 'within');
});

test('a derived value that equals its target is within it despite floating-point error', () => {
  const nonHdlMgDl = 4.2 * 38.67 - 1.6 * 38.67;
  assert.equal(
    rateLipid('nonHdlMgDl', nonHdlMgDl, { nonHdlMgDl: 2.6 * 38.67 }, 'mmolL').status,
    'within',
  );
});

test('an LDL displayed as 70 mg/dL is within a target of 70', () => {
  assert.equal(rateLipid('ldlMgDl', 70.3, { ldlMgDl: 70 }, 'mgDl').status, 'within');
});

test('an LDL displayed as 190 mg/dL is in the band that starts at 190', () => {
  assert.equal(rateLipid('ldlMgDl', 189.6, {}, 'mgDl').band, 'veryHigh');
});

test('an LDL of 1.81 mmol/L is above a target of 1.80', () => {
  assert.equal(
    rateLipid('ldlMgDl', 1.81 * 38.67, { ldlMgDl: 1.8 * 38.67 }, 'mmolL').status,
    'above',
  );
});
