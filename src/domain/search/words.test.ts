import assert from 'node:assert/strict';
import { test } from 'node:test';

import { splitWords, stemWord } from './words';

test('splitWords removes case and accents', () => {
  assert.deepEqual(splitWords('Crème BRÛLÉE, Jalapeño, Smørrebrød'), [
    'creme',
    'brulee',
    'jalapeno',
    'smorrebrod',
  ]);
});

test('splitWords removes straight and curly apostrophes', () => {
  assert.deepEqual(splitWords("Wendy's McDonald’s"), ['wendys', 'mcdonalds']);
});

test('splitWords reads an ampersand as "and"', () => {
  assert.deepEqual(splitWords('Mac&Cheese'), ['mac', 'and', 'cheese']);
});

test('splitWords separates numbers from letters and keeps decimals whole', () => {
  assert.deepEqual(splitWords('7Up 3.25%'), ['7', 'up', '3.25']);
});

test('splitWords keeps words in other scripts', () => {
  assert.deepEqual(splitWords('Борщ 豆腐'), ['борщ', '豆腐']);
});

for (const [singular, plural] of [
  ['egg', 'eggs'],
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['tomato', 'tomatoes'],
  ['peach', 'peaches'],
  ['quiche', 'quiches'],
  ['loaf', 'loaves'],
  ['olive', 'olives'],
  ['fry', 'fries'],
  ['pie', 'pies'],
]) {
  test(`stemWord gives "${singular}" and "${plural}" the same stem`, () => {
    assert.equal(stemWord(singular), stemWord(plural));
  });
}

test('stemWord keeps different foods distinct', () => {
  assert.notEqual(stemWord('pate'), stemWord('pat'));
});
