import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseQuery } from './query';

function listWords(query) {
  return parseQuery(query).map((word) => word.text);
}

function getHeadWord(query) {
  return parseQuery(query).find((word) => word.isHead).text;
}

test('drops stop words and repeated words', () => {
  assert.deepEqual(listWords('the half and half'), ['half']);
});

test('a repeated final word is complete', () => {
  assert.equal(parseQuery('m&m')[0].isLast, false);
});

test('keeps a final stop word, which may be a prefix', () => {
  assert.deepEqual(listWords('green on'), ['green', 'on']);
});

test('keeps the stop words of a name that starts with a preposition', () => {
  assert.deepEqual(listWords('In-N-Out'), ['in', 'n', 'out']);
});

for (const [query, isCount] of [
  ['2 eggs', true],
  ['2% milk', false],
  ['7 up', false],
]) {
  test(`isCount is ${isCount} for the number in "${query}"`, () => {
    assert.equal(parseQuery(query)[0].isCount, isCount);
  });
}

test('the head is the final word', () => {
  assert.equal(getHeadWord('chocolate milk'), 'milk');
});

test('the head precedes a preposition', () => {
  assert.equal(getHeadWord('canned tuna in oil'), 'tuna');
});

test('limits the word count of a long query', () => {
  const query = Array.from({ length: 10_000 }, (_, index) => index).join(' ');
  assert.equal(parseQuery(query).length, 16);
});
