import assert from 'node:assert/strict';
import { test } from 'node:test';

import { baseGoalsFormSchema, findGoalOnDay, getBaseTarget } from './goals';

function createGoal(nutrientKey, startDate, dailyTarget) {
  return { nutrientKey, startDate, dailyTarget, direction: 'limit' };
}

const GOALS = [
  createGoal('cholesterolMg', '2027-02-01', 200),
  createGoal('cholesterolMg', '2027-01-01', 250),
];

test('a goal applies from its start date', () => {
  assert.equal(getBaseTarget(GOALS, 'cholesterolMg', '2027-02-01'), 200);
});

test('a new goal does not apply to earlier days', () => {
  assert.equal(getBaseTarget(GOALS, 'cholesterolMg', '2027-01-31'), 250);
});

test('the first goal covers all earlier days', () => {
  assert.equal(getBaseTarget(GOALS, 'cholesterolMg', '2020-01-01'), 250);
});

test('a base goal that was never set has its default target', () => {
  assert.equal(getBaseTarget(GOALS, 'kcal', '2027-01-01'), 2000);
});

test('a null target ends a goal', () => {
  const goals = [
    createGoal('sodiumMg', '2027-01-01', 2300),
    createGoal('sodiumMg', '2027-01-05', null),
  ];
  assert.equal(findGoalOnDay(goals, 'sodiumMg', '2027-01-05'), null);
});

for (const [key, min, max] of [
  ['cholesterolMg', 50, 1000],
  ['kcal', 800, 6000],
]) {
  test(`the ${key} goal ranges from ${min} to ${max}`, () => {
    const isAccepted = (value) => baseGoalsFormSchema.shape[key].safeParse(String(value)).success;
    assert.deepEqual([min - 1, min, max, max + 1].filter(isAccepted), [min, max]);
  });
}
