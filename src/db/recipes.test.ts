import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createFood } from '../../test/support/foods';
import { createRecipe, createWeighedLine } from '../../test/support/recipes';
import { createRecipeChanges } from './recipes';
import { findRecord } from './recordQueries';

test("deleting a custom food leaves a recipe's names and totals", async () => {
  const database = await openTestDatabase();
  const food = createFood({ name: 'Farm cheese', nutrients: { cholesterolMg: 100 } });
  const recipe = createRecipe({ lines: [createWeighedLine(food, 100)] });
  await commitChanges(database, [
    { table: 'foods', id: food.id, data: food },
    ...createRecipeChanges('recipe', recipe),
  ]);
  await commitChanges(database, [{ table: 'foods', id: food.id, data: null }]);

  const { lines } = await findRecord(database, 'recipes', 'recipe');
  assert.equal(lines[0].food.name, 'Farm cheese');
  assert.equal((await findRecord(database, 'foods', 'recipe')).nutrients.cholesterolMg, 50);
});

test('deleting a recipe deletes its food', async () => {
  const database = await openTestDatabase();
  await commitChanges(database, createRecipeChanges('recipe', createRecipe()));
  await commitChanges(database, createRecipeChanges('recipe', null));
  assert.equal(await findRecord(database, 'foods', 'recipe'), null);
});
