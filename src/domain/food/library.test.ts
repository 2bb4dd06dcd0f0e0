import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood, EGG } from '../../../test/support/foods';
import { HAM } from '../../../test/support/products';
import { excludeListedFoods, searchLibrary } from './library';

const EMPTY_LIBRARY = { history: [], favorites: [], ownFoods: [] };

function createSoups(source) {
  return Array.from({ length: 8 }, (_, index) =>
    createFood({ id: `soup-${index}`, name: 'Soup', source }),
  );
}

test('a recipe is searchable', () => {
  const recipe = createFood({ name: 'Lentil soup', source: 'recipe' });
  assert.deepEqual(searchLibrary({ ...EMPTY_LIBRARY, ownFoods: [recipe] }, 'lentils'), [recipe]);
});

test('a brand is searchable', () => {
  assert.deepEqual(searchLibrary({ ...EMPTY_LIBRARY, favorites: [EGG, HAM] }, 'kroger'), [HAM]);
});

test('a logged food precedes a closer match that was never logged, and is listed once', () => {
  const customEgg = createFood({ name: 'Egg' });
  const library = { history: [{ food: EGG, count: 3 }], favorites: [EGG], ownFoods: [customEgg] };
  assert.deepEqual(searchLibrary(library, 'egg'), [EGG, customEgg]);
});

test('a favourite that only the catalogue matched is promoted', () => {
  assert.deepEqual(searchLibrary({ ...EMPTY_LIBRARY, favorites: [EGG] }, 'egss', [HAM, EGG]), [
    EGG,
  ]);
});

test('at most five catalogue foods are promoted', () => {
  const library = { ...EMPTY_LIBRARY, favorites: createSoups('bundled') };
  assert.equal(searchLibrary(library, 'soup').length, 5);
});

test('every matching custom food is listed', () => {
  const library = { ...EMPTY_LIBRARY, ownFoods: createSoups('custom') };
  assert.equal(searchLibrary(library, 'soup').length, 8);
});

test('a corrected copy hides the catalogue product with its barcode', () => {
  assert.deepEqual(excludeListedFoods([HAM, EGG], [createFood({ barcode: HAM.barcode })]), [EGG]);
});
