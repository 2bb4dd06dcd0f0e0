import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatFieldNumber, formatFixed, formatMeasurement, formatNumber } from './formatNumber';

test('groups thousands in the integer part only', () => {
  assert.equal(formatNumber(1234567.1234, 4), '1,234,567.1234');
});

test('rounds a half up despite its binary representation', () => {
  assert.equal(formatNumber(1.005, 2), '1.01');
});

test('never prints negative zero', () => {
  assert.equal(formatFixed(-0.01, 1), '0.0');
});

test('a positive measurement that rounds to 0 gains a decimal', () => {
  assert.equal(formatMeasurement(0.3, 0), '0.3');
});

test('a trace measurement reads as an upper bound', () => {
  assert.equal(formatMeasurement(0.004, 1), '<0.1');
});

test('a field reopens without the error of a unit conversion', () => {
  assert.equal(formatFieldNumber((5.17 * 38.67) / 38.67), '5.17');
});
