import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseNumber } from './parseNumber';

const VALID_CASES = [
  ['93,5', 93.5],
  ['5,17', 5.17],
  ['1,656', 1656],
  ['0,125', 0.125],
  ['1,656.5', 1656.5],
  ['1.656,5', 1656.5],
  ['1.125', 1.125],
  ['.5', 0.5],
  ['2.', 2],
  [' 7 ', 7],
  ['-3', -3],
  ['1/2', 0.5],
  ['1/3', 1 / 3],
  ['1 1/2', 1.5],
  ['1 ½', 1.5],
  ['1½', 1.5],
  ['¾', 0.75],
];

for (const [text, expected] of VALID_CASES) {
  test(`parses "${text}" as ${expected}`, () => {
    assert.equal(parseNumber(text), expected);
  });
}

for (const text of ['', '-', 'abc', '12 mg', '1e3', '1/0', '1,2,3', '1 2', '0x10', 'Infinity']) {
  test(`rejects "${text}"`, () => {
    assert.equal(parseNumber(text), null);
  });
}
