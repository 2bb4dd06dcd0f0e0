import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listPrefixDistances } from './editDistance';

for (const [edit, typed, word, expectedDistance] of [
  ['no edit', 'salmon', 'salmon', 0],
  ['an undoubled letter', 'buter', 'butter', 0.4],
  ['a substituted vowel', 'spinich', 'spinach', 0.7],
  ['a transposition', 'salomn', 'salmon', 0.7],
  ['an omitted consonant', 'samon', 'salmon', 1],
]) {
  test(`${edit} has distance ${expectedDistance}`, () => {
    assert.equal(listPrefixDistances(typed, word).at(-1), expectedDistance);
  });
}

test('returns the distance to each prefix by its length', () => {
  assert.equal(listPrefixDistances('sal', 'salmon').indexOf(0), 3);
});
