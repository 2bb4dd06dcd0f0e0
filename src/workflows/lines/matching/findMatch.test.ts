import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openStarterCatalog } from '../../../../test/support/starterCatalog';
import { createCatalogSources } from '../lineSources';
import { parseLine } from '../parsing/parseLine';
import { findMatch } from './findMatch';

const sourcesPromise = openStarterCatalog().then(({ catalog }) => createCatalogSources(catalog));

async function findMealMatch(text) {
  return findMatch(await sourcesPromise, parseLine(text), 'meal');
}

for (const [text, otherFood] of [
  ['a latte', 'late harvest wine'],
  ['a margarita', 'margarine'],
  ['1 cup oat milk', "cow's milk"],
  ['1 cup almond flour', 'wheat flour'],
  ['chicken curry', 'plain chicken'],
  ['chicken burrito', 'a beef burrito'],
  ['shepherds pie', 'pumpkin pie'],
  ['a flat white', 'white mushrooms'],
  ['spaghetti bolognese', 'pasta with "no meat"'],
  ['greek salad', 'taco salad'],
  ['meatloaf', 'vegetarian meatloaf'],
  ['tzatziki', 'a pizza of that flavor'],
]) {
  test(`"${text}", which the starter lacks, does not match ${otherFood}`, async () => {
    assert.equal((await findMealMatch(text))?.food.name, undefined);
  });
}

test('a food does not match a dish that only has it added', async () => {
  assert.doesNotMatch((await findMealMatch('3 oreos')).food.name, /McFlurry/);
});

test("a recipe's steak is not a restaurant's", async () => {
  const { food } = await findMatch(await sourcesPromise, parseLine('1 lb sirloin steak'), 'recipe');
  assert.match(food.name, /sirloin.*raw$/);
});

test('one of a plural name is not a single morsel', async () => {
  assert.equal((await findMealMatch('a small almonds')).weighing, null);
});

test('a match by a corrected spelling is doubtful', async () => {
  const { food, isDoubtful } = await findMealMatch('100 g brocoli');
  assert.deepEqual([food.name, isDoubtful], ['Broccoli, raw', true]);
});

for (const [description, text, expectedName] of [
  ['a fat percentage implies "reduced fat"', '1 cup 2% milk', /^Milk, reduced fat, fluid/],
  ['a form in parentheses is part of the name', '4 oz ground beef (85/15)', /85% lean/],
  ['an unknown two-word variety matches the plain food', '2 yukon gold potatoes', /^Potatoes/],
  ['a fixed name must be in the name whole', 'french toast', /french toast/i],
  ['a fixed name has no unit', 'pot roast', /pot roast/i],
  ['a dish can be named in a later segment', '2 fig bars', /^Cookies, fig bars/],
  ["a meal's cornbread is not the dry mix", 'cornbread', /prepared/],
  ['a dish is not its ingredient', 'beef stew', /^Beef stew/],
  ['a meatless dish has no meat', 'veggie burger', /^Veggie burger/],
  ['"nonfat" matches "fat free"', '1/2 cup nonfat sour cream', /^Sour cream, fat free/],
  ['a beef dish is the one "with meat", not baby food', 'beef lasagna', /^Lasagna with meat/],
  ['an abbreviation is expanded', '1 tbsp EVOO', /^Oil, olive/],
  ['an elliptical name is completed', 'hot chocolate', /hot cocoa/],
  ['a fixed name keeps its first word', 'shredded wheat', /shredded wheat/i],
  ["a meal's asparagus is cooked", 'asparagus', /^Asparagus, cooked/],
]) {
  test(description, async () => {
    assert.match((await findMealMatch(text)).food.name, expectedName);
  });
}
