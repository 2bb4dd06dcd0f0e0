import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findRangeIssues, resolveRange } from './periods';

const TODAY = '2027-01-09';
const LIMITS = { start: '1900-01-01', end: TODAY };

test('a preset period ends today and includes it', () => {
  assert.deepEqual(resolveRange('week', TODAY, LIMITS), { start: '2027-01-03', end: TODAY });
});

test('a custom range may be a single day', () => {
  const range = { start: '2027-01-05', end: '2027-01-05' };
  assert.deepEqual(resolveRange(range, TODAY, LIMITS), range);
});

test('an incomplete custom date selects no range', () => {
  assert.equal(resolveRange({ start: '', end: TODAY }, TODAY, LIMITS), null);
});

test('an end before the start is reported on the end date', () => {
  const issues = findRangeIssues({ start: '2027-01-05', end: '2027-01-04' }, LIMITS);
  assert.equal(issues.start, undefined);
  assert.equal(issues.end.range.start, '2027-01-05');
});
