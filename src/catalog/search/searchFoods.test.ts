import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  createBrandedFood,
  createGenericFood,
  openTestCatalog,
} from '../../../test/support/catalog';

const catalogPromise = openTestCatalog([
  ...[
    'Broccoli, raw',
    'Strawberries, raw',
    'Peppers, jalapeño',
    'Rice, brown, cooked',
    'Soymilk',
    'Cereal, corn flakes',
    'Eggplant, raw',
    'Cream, heavy',
    'Spices, cinnamon',
    'Milk, whole',
    'Submarine sandwich, 6"',
  ].map((name) => createGenericFood(name)),
  createGenericFood('Mung bean noodles', { aliases: ['cellophane noodles'] }),
  createBrandedFood('Big Mac', "McDonald's"),
  createBrandedFood('Nuggets', 'Chick-fil-A'),
  createBrandedFood('Brocoli Bites', 'Acme'),
  ...['Milka Bar', 'Milka Wafer', 'Milka Truffle'].map((name) => createBrandedFood(name, 'Acme')),
]);

async function searchNames(query) {
  const catalog = await catalogPromise;
  return (await catalog.searchFoods(query)).foods.map((food) => food.name);
}

for (const [feature, query, expectedName] of [
  ['words in another order', 'cooked brown rice', 'Rice, brown, cooked'],
  ['prefixes', 'bro ri', 'Rice, brown, cooked'],
  ['a singular for a plural', 'strawberry', 'Strawberries, raw'],
  ['an incomplete plural', 'strawberrie', 'Strawberries, raw'],
  ['a word without its accent', 'jalapenos', 'Peppers, jalapeño'],
  ['a chain without its apostrophe', 'mcdonalds', 'Big Mac'],
  ['a chain without its hyphens', 'chickfila', 'Nuggets'],
  ['a compound typed as two words', 'soy milk', 'Soymilk'],
  ['a compound typed as one word', 'cornflakes', 'Cereal, corn flakes'],
  ['a British word', 'aubergines', 'Eggplant, raw'],
  ['a British phrase', 'double cream', 'Cream, heavy'],
  ['an alias from the source', 'cellophane', 'Mung bean noodles'],
  ['a descriptor that the name lacks', 'large strawberries', 'Strawberries, raw'],
  ['a leading count that the name lacks', '6 strawberries', 'Strawberries, raw'],
  ['a misspelling', 'strawbery', 'Strawberries, raw'],
  ['a misspelled prefix', 'starwb', 'Strawberries, raw'],
  ['a misspelled initial', 'sinnamon', 'Spices, cinnamon'],
  ['a misspelling that a product shares', 'brocoli', 'Broccoli, raw'],
  ['a short product name that resembles a word', 'milka', 'Milka Bar'],
  ['a quotation mark as text', '6" sub', 'Submarine sandwich, 6"'],
]) {
  test(`matches ${feature}`, async () => {
    assert.equal((await searchNames(query))[0], expectedName);
  });
}

for (const query of [
  '',
  '(',
  '50%',
  '#0',
  'xyzzy rice',
  'rice NOT broccoli',
  "'; DROP TABLE catalog_foods; --",
]) {
  test(`finds nothing for ${JSON.stringify(query)}`, async () => {
    assert.deepEqual(await searchNames(query), []);
  });
}

test('an asterisk is not a wildcard', async () => {
  assert.deepEqual(await searchNames('a*'), await searchNames('a'));
});

test('no query is rejected', async () => {
  const query = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ size: 'large' }),
    fc.lorem({ maxCount: 40 }),
  );
  await fc.assert(
    fc.asyncProperty(query, (text) => assert.doesNotReject(searchNames(text))),
    { seed: 1 },
  );
});

test('an absent four-letter word is not taken for the start of a longer one', async () => {
  assert.deepEqual(await searchNames('pepo'), []);
});

test('splits an abbreviation from the word that it is joined to', async () => {
  const catalog = await openTestCatalog([createGenericFood('Dr Pepper')]);
  assert.equal((await catalog.searchFoods('drpepper')).foods.length, 1);
});
