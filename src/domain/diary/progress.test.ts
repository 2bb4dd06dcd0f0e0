import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateProgress, getDayStatus } from './progress';

test('186 of 300 leaves 114', () => {
  assert.deepEqual(calculateProgress(186, 300), { fill: 0.62, remaining: 114, excess: 0 });
});

test('336 of 300 caps the fill and exceeds by 36', () => {
  assert.deepEqual(calculateProgress(336, 300), { fill: 1, remaining: 0, excess: 36 });
});

test('floating-point error does not exceed the goal', () => {
  assert.equal(calculateProgress(300.00000000000006, 300).excess, 0);
});

for (const [amount, unknownCount, expected] of [
  [null, 0, 'none'],
  [null, 1, 'unknown'],
  [300, 0, 'under'],
  [100, 1, 'partial'],
  [301, 1, 'over'],
]) {
  test(`a day with amount ${amount} and ${unknownCount} unknown foods is "${expected}"`, () => {
    const knownCount = amount === null ? 0 : 1;
    assert.equal(getDayStatus({ amount, knownCount, unknownCount }, 300), expected);
  });
}
