import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFoodEntry } from '../../../test/support/foods';
import { createCholesterolGoalRecord } from '../../../test/support/logEntries';
import { createEggItem } from '../../../test/support/plans';
import { buildDayPlans, findMainItem } from './dayPlan';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };

function buildWeek(itemData, { loggedItemIds = [], goals = [] } = {}) {
  const items = itemData.map((data, index) => ({ ...data, id: `item-${index}` }));
  return buildDayPlans(WEEK, { items, loggedItemIds: new Set(loggedItemIds), goals });
}

test('an empty week has seven days of four meals', () => {
  assert.deepEqual(
    buildWeek([]).map(({ meals }) => meals.length),
    [4, 4, 4, 4, 4, 4, 4],
  );
});

test('each day is compared with the goal in force on that day', () => {
  const goals = [
    createCholesterolGoalRecord(300, '2027-01-01').data,
    createCholesterolGoalRecord(150, '2027-01-05').data,
  ];
  const items = [createEggItem(1), createEggItem(1, { date: '2027-01-05' })];
  const [monday, tuesday] = buildWeek(items, { goals });
  assert.deepEqual([monday.status, tuesday.status], ['under', 'over']);
});

test('a food without a cholesterol figure makes the total a lower bound', () => {
  const [monday] = buildWeek([createEggItem(1), createFoodEntry({ meal: 'lunch' })]);
  assert.deepEqual(monday.total, { amount: 186, knownCount: 1, unknownCount: 1 });
  assert.equal(monday.status, 'partial');
});

test('the main item of a meal is the one with the most energy', () => {
  const items = [createEggItem(1), createEggItem(3), createFoodEntry()];
  assert.equal(findMainItem(items), items[1]);
});

test('a meal is logged only when all of its items are', () => {
  const items = [createEggItem(1), createEggItem(1), createEggItem(1, { meal: 'lunch' })];
  const [monday] = buildWeek(items, { loggedItemIds: ['item-0', 'item-2'] });
  assert.deepEqual(
    monday.meals.map(({ status }) => status),
    ['planned', 'logged', 'empty', 'empty'],
  );
});
