import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood } from '../../../test/support/foods';
import { createRecipe, createWeighedLine, SALT } from '../../../test/support/recipes';
import { sumNutrient } from '../diary/totals';
import { listAmountUnits } from '../food/amounts';
import { createRecipeFood, createServingEntry, listLinesLackingNutrient } from './recipeFood';

const LINE_WITHOUT_CHOLESTEROL = createWeighedLine(createFood({ nutrients: { kcal: 50 } }), 100);
const UNWEIGHED_SALT = { status: 'unweighed', text: 'salt to taste', food: SALT };

function sumServing(extraLines, key) {
  return sumNutrient([createServingEntry(createRecipe({ extraLines }))], key);
}

test('a serving is the sum of the ingredients divided by the servings', () => {
  assert.equal(createRecipeFood(createRecipe({ servings: 4 })).nutrients.cholesterolMg, 93);
});

test('a recipe cannot be logged by weight', () => {
  assert.deepEqual(listAmountUnits(createRecipeFood(createRecipe())), [
    { name: 'serving', size: 1 },
  ]);
});

for (const [cause, line] of [
  ['an ingredient without the figure', LINE_WITHOUT_CHOLESTEROL],
  ['an unmatched line', { status: 'unmatched', text: 'xqzzyv' }],
]) {
  test(`${cause} makes a logged serving a lower bound`, () => {
    assert.deepEqual(sumServing([line], 'cholesterolMg'), {
      amount: 186,
      knownCount: 0,
      unknownCount: 1,
    });
  });
}

test('an unweighed food leaves complete the nutrients of which it has none', () => {
  assert.equal(sumServing([UNWEIGHED_SALT], 'cholesterolMg').unknownCount, 0);
});

test('an unweighed food makes the nutrients that it has partial', () => {
  assert.equal(sumServing([UNWEIGHED_SALT], 'sodiumMg').unknownCount, 1);
});

test('a trace of seasoning leaves totals complete', () => {
  const food = createFood({ nutrients: { kcal: 251 } });
  const line = { status: 'unweighed', text: 'pepper to taste', food, isTrace: true };
  assert.equal(sumServing([line], 'kcal').unknownCount, 0);
});

test('a heading leaves totals complete', () => {
  assert.equal(sumServing([{ status: 'heading', text: 'Sauce' }], 'kcal').unknownCount, 0);
});

test('a partial recipe stays partial as an ingredient of another', () => {
  const { food, amount } = createServingEntry(
    createRecipe({ extraLines: [LINE_WITHOUT_CHOLESTEROL] }),
  );
  const line = { status: 'weighed', text: '1 omelette', food, amount, doubts: [] };
  assert.deepEqual(sumServing([line], 'cholesterolMg'), {
    amount: 279,
    knownCount: 0,
    unknownCount: 1,
  });
});

test('the line that lacks a nutrient is identified', () => {
  const { lines } = createRecipe({ extraLines: [LINE_WITHOUT_CHOLESTEROL, UNWEIGHED_SALT] });
  assert.deepEqual(listLinesLackingNutrient(lines, 'cholesterolMg'), [LINE_WITHOUT_CHOLESTEROL]);
});
