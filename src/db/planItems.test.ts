import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLoggedEntryId } from '@/domain/planning/planItem';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createFood, createFoodEntry } from '../../test/support/foods';
import {
  commitWrite,
  createEggItem,
  createPlanRecords,
  createServings,
} from '../../test/support/plans';
import { createRecipe } from '../../test/support/recipes';
import { listLogEntries, saveLogEntry } from './logEntries';
import {
  copyPlanItems,
  listPlanItems,
  logPlannedMeal,
  readWeekPlan,
  savePlanItems,
} from './planItems';
import { createRecipeChanges } from './recipes';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };
const NEXT_WEEK = { start: '2027-01-11', end: '2027-01-17' };
const BREAKFAST = { date: WEEK.start, meal: 'breakfast' };
const OMELETTE = createRecipe({ id: 'omelette' });

async function openPlan(items, otherRecords = []) {
  const database = await openTestDatabase();
  await commitChanges(database, [...createPlanRecords(items), ...otherRecords]);
  return database;
}

function openRecipePlan() {
  const item = createFoodEntry(createServings(OMELETTE, 1));
  return openPlan([item], createRecipeChanges(OMELETTE.id, OMELETTE));
}

function halveRecipeServing(database) {
  return commitChanges(database, createRecipeChanges(OMELETTE.id, { ...OMELETTE, servings: 4 }));
}

async function readMonday(database) {
  return (await readWeekPlan(database, WEEK)).days[0];
}

function describeItems(items) {
  return items.map(({ date, meal, amount }) => `${date} ${meal} ${amount.quantity}`);
}

test('logging a meal logs only its items, in order', async () => {
  const database = await openPlan([
    createEggItem(2),
    createEggItem(1),
    createEggItem(3, { meal: 'lunch' }),
    createEggItem(4, { date: '2027-01-05' }),
  ]);
  await commitWrite(database, logPlannedMeal, BREAKFAST);
  assert.deepEqual(describeItems(await listLogEntries(database, WEEK)), [
    '2027-01-04 breakfast 2',
    '2027-01-04 breakfast 1',
  ]);
});

test('logging a meal again neither duplicates nor overwrites its edited entry', async () => {
  const database = await openPlan([createEggItem(2)]);
  await commitWrite(database, logPlannedMeal, BREAKFAST);
  await commitWrite(database, saveLogEntry, createEggItem(1, { id: getLoggedEntryId('item-0') }));
  await commitWrite(database, logPlannedMeal, BREAKFAST);
  assert.deepEqual(describeItems(await listLogEntries(database, WEEK)), ['2027-01-04 breakfast 1']);
});

test('a meal is logged only while its entry exists', async () => {
  const database = await openPlan([createEggItem(1)]);
  const undoChanges = await commitWrite(database, logPlannedMeal, BREAKFAST);
  assert.equal((await readMonday(database)).meals[0].status, 'logged');
  await commitChanges(database, undoChanges);
  assert.equal((await readMonday(database)).meals[0].status, 'planned');
});

test('deleting a logged item keeps its entry', async () => {
  const database = await openPlan([createEggItem(1)]);
  await commitWrite(database, logPlannedMeal, BREAKFAST);
  await commitChanges(database, [{ table: 'planItems', id: 'item-0', data: null }]);
  assert.equal((await listLogEntries(database, WEEK)).length, 1);
});

test('a copied week keeps weekdays and meals, and adds to the target', async () => {
  const database = await openPlan([
    createEggItem(1),
    createEggItem(2, { date: WEEK.end, meal: 'dinner' }),
    createEggItem(3, { date: '2027-01-12' }),
  ]);
  await commitWrite(database, copyPlanItems, { source: WEEK, targets: [NEXT_WEEK] });
  assert.deepEqual(describeItems(await listPlanItems(database, NEXT_WEEK)), [
    '2027-01-11 breakfast 1',
    '2027-01-12 breakfast 3',
    '2027-01-17 dinner 2',
  ]);
});

test('the copy of a logged item is not logged', async () => {
  const database = await openPlan([createEggItem(1)]);
  await commitWrite(database, logPlannedMeal, BREAKFAST);
  await commitWrite(database, copyPlanItems, { source: WEEK, targets: [NEXT_WEEK] });
  const { days } = await readWeekPlan(database, NEXT_WEEK);
  assert.equal(days[0].meals[0].status, 'planned');
});

test('deleting a custom food keeps its name and total in the plan', async () => {
  const food = createFood({ name: 'Pie', nutrients: { cholesterolMg: 100 } });
  const foodRecord = { table: 'foods', id: food.id, data: food };
  const database = await openPlan([createFoodEntry({ food })], [foodRecord]);
  await commitChanges(database, [{ ...foodRecord, data: null }]);
  const { items, total } = await readMonday(database);
  assert.deepEqual([items[0].food.name, total.amount], ['Pie', 100]);
});

test('deleting a recipe keeps its name and total in the plan', async () => {
  const database = await openRecipePlan();
  await commitChanges(database, createRecipeChanges(OMELETTE.id, null));
  const { items, total } = await readMonday(database);
  assert.deepEqual([items[0].food.name, total.amount], ['Omelette', 186]);
});

test('an unchanged recipe has no update', async () => {
  const { recipeUpdates } = await readWeekPlan(await openRecipePlan(), WEEK);
  assert.deepEqual(recipeUpdates, []);
});

test('an edited recipe changes the plan only once its update is saved', async () => {
  const database = await openRecipePlan();
  await halveRecipeServing(database);
  const { days, recipeUpdates } = await readWeekPlan(database, WEEK);
  assert.equal(days[0].total.amount, 186);
  await commitWrite(database, savePlanItems, recipeUpdates);
  assert.equal((await readMonday(database)).total.amount, 93);
});

test('a logged item has no recipe update', async () => {
  const database = await openRecipePlan();
  await commitWrite(database, logPlannedMeal, BREAKFAST);
  await halveRecipeServing(database);
  assert.deepEqual((await readWeekPlan(database, WEEK)).recipeUpdates, []);
});
