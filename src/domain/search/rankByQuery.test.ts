import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rankByQuery } from './rankByQuery';

function rankNames(names, query) {
  return rankByQuery(names, query, (name) => name);
}

test('requires every word, in any order', () => {
  assert.deepEqual(rankNames(['Lentil soup', 'Tomato soup'], 'soup lent'), ['Lentil soup']);
});

test('matches across plurals, accents and apostrophes', () => {
  assert.deepEqual(rankNames(['Mum’s berry crêpe'], 'mums berries crepes'), ['Mum’s berry crêpe']);
});

test('ranks a whole word before a prefix', () => {
  assert.deepEqual(rankNames(['Eggplant', 'Two fried eggs'], 'egg'), [
    'Two fried eggs',
    'Eggplant',
  ]);
});

test('ranks a shorter name first', () => {
  assert.deepEqual(rankNames(['Egg fried rice', 'Rice'], 'rice'), ['Rice', 'Egg fried rice']);
});

test('keeps the input order of ties', () => {
  assert.deepEqual(rankNames(['Oat milk', 'Cow milk'], 'milk'), ['Oat milk', 'Cow milk']);
});

test('returns every item for a query without words', () => {
  assert.deepEqual(rankNames(['Tea', 'Jam'], ' ( '), ['Tea', 'Jam']);
});
