import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createGenericFood } from '../../../../test/support/catalog';
import { parseLine } from '../parsing/parseLine';
import { createNameComparator } from './compareName';

function compareName(text, name) {
  return createNameComparator(parseLine(text))(createGenericFood(name));
}

test('an average of varieties does not match one of them', () => {
  const comparison = compareName('double cream', 'Cream, NS as to light, heavy, or half and half');
  assert.deepEqual(comparison.missingWords, ['double']);
});

for (const [text, name, expected] of [
  ['rice and beans', 'Beans and rice, with meat', true],
  ['rice and beans with meat', 'Beans and rice, with meat', false],
  ['peanut butter', 'Peanut butter, with salt', false],
]) {
  test(`hasAddedIngredient is ${expected} for "${text}" and "${name}"`, () => {
    assert.equal(compareName(text, name).hasAddedIngredient, expected);
  });
}
