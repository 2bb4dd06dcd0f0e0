import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createGenericFood } from '../../../../test/support/catalog';
import { parseLine } from '../parsing/parseLine';
import { findCountPortion } from './countPortions';

function findItemPortion(text, name, portions) {
  return findCountPortion(createGenericFood(name, { portions }), null, parseLine(text));
}

test('the amount is assumed if the only portion is a miniature', () => {
  const portions = [{ name: 'mini', size: 17 }];
  const match = findItemPortion('1 muffin', 'Muffins (Includes mini-muffins)', portions);
  assert.equal(match.isAssumed, true);
});

test('an item of no stated size is medium, even if small is listed first', () => {
  const portions = [
    { name: 'small', size: 80 },
    { name: 'medium', size: 150 },
  ];
  assert.equal(findItemPortion('1 sweet potato', 'Sweet potato', portions).portion.name, 'medium');
});
