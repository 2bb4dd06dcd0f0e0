import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatCholesterolBalance } from './formatProgress';

const CASES = [
  { amount: null, unknownCount: 0, expected: '300 mg remaining' },
  { amount: 186, unknownCount: 0, expected: '114 mg remaining' },
  { amount: 46.5, unknownCount: 0, expected: '253 mg remaining' },
  { amount: 300, unknownCount: 0, expected: '0 mg remaining' },
  { amount: 300.3, unknownCount: 0, expected: 'over by 0.3 mg' },
  { amount: 336, unknownCount: 0, expected: 'over by 36 mg' },
  { amount: 186, unknownCount: 1, expected: 'at most 114 mg remaining' },
  { amount: 336, unknownCount: 1, expected: 'over by at least 36 mg' },
  { amount: null, unknownCount: 2, expected: 'Cholesterol not known' },
];

for (const { expected, ...total } of CASES) {
  test(`${total.amount} of 300 mg with ${total.unknownCount} unknown reads "${expected}"`, () => {
    assert.equal(formatCholesterolBalance(total, 300), expected);
  });
}
