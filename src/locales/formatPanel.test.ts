import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatAverageChange, formatAverageCoverage } from './formatPanel';

const COMPLETE = { amount: 300, knownCount: 50, unknownCount: 0, dayCount: 20 };
const PARTIAL = { amount: 215, knownCount: 50, unknownCount: 2, dayCount: 26 };

test('two complete averages have a change', () => {
  assert.equal(
    formatAverageChange('cholesterolMg', COMPLETE, { ...COMPLETE, amount: 215 }),
    '−85 mg',
  );
});

test('no change is claimed against a lower bound', () => {
  assert.equal(formatAverageChange('cholesterolMg', COMPLETE, PARTIAL), null);
});

test('the coverage gives both day counts and the foods without a figure', () => {
  assert.equal(
    formatAverageCoverage([COMPLETE, PARTIAL]),
    'Averages of 20 and 26 days · 2 foods have no figure',
  );
});
