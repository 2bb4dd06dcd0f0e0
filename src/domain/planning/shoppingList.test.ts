import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood, EGG } from '../../../test/support/foods';
import { createEggItem, createServings } from '../../../test/support/plans';
import { createRecipe, createWeighedLine } from '../../../test/support/recipes';
import { getFoodItemId } from './shoppingItem';
import { buildShoppingRows, groupBySection } from './shoppingList';

/** 2 servings from 100 g of egg. */
const OMELETTE = createRecipe({ id: 'omelette' });

function buildRows(plannedFoods, records = {}) {
  return buildShoppingRows({ plannedFoods, recipes: [], ownItems: [], checks: [], ...records });
}

/** Returns the rows for `servingCount` servings of a 2-serving recipe that consists of `lines`. */
function buildRecipeRows(lines, servingCount = 2) {
  const recipe = createRecipe({ id: 'brunch', name: 'Brunch', lines });
  return buildRows([createServings(recipe, servingCount)], { recipes: [recipe, OMELETTE] });
}

function createRecipeLine(recipe, servingCount) {
  return {
    status: 'weighed',
    text: recipe.name,
    doubts: [],
    ...createServings(recipe, servingCount),
  };
}

function listQuantities(rows) {
  return rows.map(({ name, quantity }) => [name, quantity]);
}

test('amounts of one food are summed per unit', () => {
  const weighedEgg = { food: EGG, amount: { quantity: 30, unit: 'g' } };
  const [row] = buildRows([createEggItem(2), weighedEgg, createEggItem(1)]);
  assert.deepEqual(row.amounts, [createEggItem(3).amount, weighedEgg.amount]);
  assert.equal(row.quantity, 180);
});

test('summing does not mutate the plan items', () => {
  const item = createEggItem(2);
  buildRows([item, item]);
  assert.equal(item.amount.quantity, 2);
});

test('a mass and a volume of one food are not summed', () => {
  const rows = buildRows([
    { food: createFood({ basis: '100g' }), amount: { quantity: 100, unit: 'g' } },
    { food: createFood({ basis: '100ml' }), amount: { quantity: 100, unit: 'ml' } },
  ]);
  assert.equal(rows.length, 2);
});

test('a recipe is scaled to the planned servings', () => {
  const rows = buildRows([createServings(OMELETTE, 3)], { recipes: [OMELETTE] });
  assert.deepEqual(listQuantities(rows), [[EGG.name, 150]]);
});

test('an ingredient is summed with the same food planned directly', () => {
  const rows = buildRows([createServings(OMELETTE, 2), createEggItem(1)], { recipes: [OMELETTE] });
  assert.deepEqual(listQuantities(rows), [[EGG.name, 150]]);
  assert.deepEqual(rows[0].recipeNames, ['Omelette']);
});

test('a nested recipe is scaled by both recipes', () => {
  const rows = buildRecipeRows([createRecipeLine(OMELETTE, 3)], 1);
  assert.deepEqual(listQuantities(rows), [[EGG.name, 75]]);
});

test('a recipe that contains itself is expanded once', () => {
  const recipe = createRecipe({ id: OMELETTE.id, extraLines: [createRecipeLine(OMELETTE, 1)] });
  const rows = buildRows([createServings(recipe, 2)], { recipes: [recipe] });
  assert.deepEqual(listQuantities(rows), [
    [EGG.name, 100],
    ['Omelette', 1],
  ]);
});

test('a deleted recipe is listed by its servings and flagged', () => {
  const rows = buildRows([createServings(OMELETTE, 3)]);
  assert.deepEqual(listQuantities(rows), [['Omelette', 3]]);
  assert.equal(rows[0].isDeletedRecipe, true);
});

test('an unmatched line keeps its text and gets a multiplier', () => {
  const rows = buildRecipeRows([{ status: 'unmatched', text: '2 sprigs lovage' }], 3);
  assert.deepEqual(listQuantities(rows), [['2 sprigs lovage', 1.5]]);
});

test('an unweighed line keeps its text in the category of its food', () => {
  const [row] = buildRecipeRows([{ status: 'unweighed', text: 'egg, to glaze', food: EGG }]);
  assert.deepEqual([row.name, row.section], ['egg, to glaze', 'dairyAndEggs']);
});

test('an inexactly matched line keeps its text', () => {
  const line = { ...createWeighedLine(EGG, 100), text: '100 g gull egg', doubts: ['food'] };
  assert.deepEqual(listQuantities(buildRecipeRows([line])), [['100 g gull egg', 1]]);
});

test('a heading is not an item', () => {
  assert.deepEqual(buildRecipeRows([{ status: 'heading', text: 'For the sauce:' }]), []);
});

test('a checked item is flagged only if its quantity has increased', () => {
  const checks = [{ id: getFoodItemId(EGG), quantity: 100 }];
  const flags = [1, 2, 3].map(
    (eggCount) => buildRows([createEggItem(eggCount)], { checks })[0].hasIncreased,
  );
  assert.deepEqual(flags, [false, false, true]);
});

test('own items precede the categories', () => {
  const fruit = { food: createFood({ category: 'fruit' }), amount: { quantity: 1, unit: 'g' } };
  const rows = buildRows([createEggItem(1), fruit], {
    ownItems: [{ id: 'own:foil', text: 'Foil' }],
  });
  assert.deepEqual(
    groupBySection(rows).map(({ key }) => key),
    ['own', 'fruit', 'dairyAndEggs'],
  );
});
