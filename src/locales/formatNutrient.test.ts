import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatNutrientTotal } from './formatNutrient';

for (const [amount, unknownCount, expected] of [
  [186, 0, '186 mg'],
  [186, 1, 'at least 186 mg'],
  [0, 0, '0 mg'],
  [null, 1, '–'],
]) {
  test(`a total of ${amount} with ${unknownCount} unknown foods reads "${expected}"`, () => {
    assert.equal(formatNutrientTotal('cholesterolMg', { amount, unknownCount }), expected);
  });
}
