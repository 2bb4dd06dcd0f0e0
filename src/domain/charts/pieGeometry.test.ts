import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPiePaths } from './pieGeometry';

test('a value of 0 has no slice', () => {
  assert.deepEqual(createPiePaths([0, 100, 0], 50).map(Boolean), [false, true, false]);
});

test('the first slice starts at the top even when it is the smallest', () => {
  const [firstPath] = createPiePaths([10, 60, 30], 50);
  const [, startY] = firstPath.slice(1).split(',').map(parseFloat);
  assert.equal(Math.round(startY), -50);
});
