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
    assert.equal(rateLipid(key, cutPoint - 0.6, {}).band, lowerBand);
    assert.equal(rateLipid(key, cutPoint, {}).band, upperBand);
  });
}

test('a personal target outranks an optimal band', () => {
  assert.deepEqual(rateLipid('ldlMgDl', 95, { ldlMgDl: 70 }), {
    kind: 'target',
    targetMgDl: 70,
    status: 'above',
  });
});

test('the HDL target is a minimum', () => {
  assert.equal(rateLipid('hdlMgDl', 49, { hdlMgDl: 50 }).status, 'below');
  assert.equal(rateLipid('hdlMgDl', 80, { hdlMgDl: 50 }).status, 'within');
});

test('a derived value that equals its target is within it despite floating-point error', () => {
  const nonHdlMgDl = 4.2 * 38.67 - 1.6 * 38.67;
  assert.equal(rateLipid('nonHdlMgDl', nonHdlMgDl, { nonHdlMgDl: 2.6 * 38.67 }).status, 'within');
});
