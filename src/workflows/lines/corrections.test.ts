import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLineGrams } from '@/domain/recipes/foodLine';

import { createGenericFood, openTestCatalog } from '../../../test/support/catalog';
import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { createFood, createFoodEntry, EGG } from '../../../test/support/foods';
import { saveLineCorrection } from './corrections';
import { loadLineSources } from './lineSources';
import { readLines } from './readLines';

const WHOLE_MILK = createGenericFood('Milk, whole');
const SKIM_MILK = createGenericFood('Milk, nonfat');
const BUTTER = createGenericFood('Butter, salted');
const PEANUT_BUTTER = createGenericFood('Peanut butter');
const GRANOLA = createFood({ name: "Ann's granola" });
const catalogPromise = openTestCatalog([EGG, WHOLE_MILK, SKIM_MILK, BUTTER, PEANUT_BUTTER]);

async function createUser(records = []) {
  const database = await openTestDatabase();
  await commitChanges(database, records);
  return {
    database,
    async readLine(text, context = 'meal') {
      const sources = await loadLineSources({ reader: database, catalog: await catalogPromise });
      return (await readLines(sources, text, context))[0];
    },
    correctLine(text, food, amount = { quantity: 100, unit: 'g' }) {
      return database.runTransaction((transaction) =>
        saveLineCorrection(transaction, { context: 'meal', text, selection: { food, amount } }),
      );
    },
  };
}

function createHistory(food) {
  return [{ table: 'logEntries', id: 'entry', data: createFoodEntry({ food }) }];
}

test('a corrected food applies to any amount of the same words', async () => {
  const user = await createUser();
  await user.correctLine('100 g milk', SKIM_MILK);
  const line = await user.readLine('30 g Milk');
  assert.deepEqual([line.food.name, getLineGrams(line)], [SKIM_MILK.name, 30]);
});

test("a meal's correction does not apply to recipes", async () => {
  const user = await createUser();
  await user.correctLine('100 g milk', SKIM_MILK);
  assert.equal((await user.readLine('100 g milk', 'recipe')).food.name, WHOLE_MILK.name);
});

test('the weight given to an unknown unit is remembered', async () => {
  const user = await createUser();
  await user.correctLine('a splash of milk', WHOLE_MILK, { quantity: 20, unit: 'g' });
  assert.equal(getLineGrams(await user.readLine('2 splashes of milk')), 40);
});

test('a changed count does not redefine the item', async () => {
  const user = await createUser();
  await user.correctLine('2 eggs', EGG, { quantity: 3, unit: EGG.portions[0] });
  assert.equal(getLineGrams(await user.readLine('2 eggs')), 100);
});

test('a correction to a deleted custom food is ignored', async () => {
  const user = await createUser([{ table: 'foods', id: GRANOLA.id, data: GRANOLA }]);
  await user.correctLine('100 g milk', GRANOLA);
  await commitChanges(user.database, [{ table: 'foods', id: GRANOLA.id, data: null }]);
  assert.equal((await user.readLine('100 g milk')).food.name, WHOLE_MILK.name);
});

test('a custom food is matched', async () => {
  const user = await createUser([{ table: 'foods', id: GRANOLA.id, data: GRANOLA }]);
  assert.equal((await user.readLine('40 g granola')).food.id, GRANOLA.id);
});

test('the variant that the user logs is preferred', async () => {
  const user = await createUser(createHistory(SKIM_MILK));
  assert.equal((await user.readLine('100 g milk')).food.name, SKIM_MILK.name);
});

test('a logged food of another kind is not preferred', async () => {
  const user = await createUser(createHistory(PEANUT_BUTTER));
  assert.equal((await user.readLine('10 g butter')).food.name, BUTTER.name);
});

test('a corrected line keeps its cooking fat as part of the chosen food', async () => {
  const user = await createUser();
  await user.correctLine('100 g eggs in butter', SKIM_MILK);
  assert.equal((await user.readLine('50 g eggs in butter')).food.name, SKIM_MILK.name);
});
