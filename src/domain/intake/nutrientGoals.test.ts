import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  countGoalDays,
  filterAvailableGoals,
  isThresholdCrossed,
  listPremiumGoals,
} from './nutrientGoals';

const CHOLESTEROL_GOAL = {
  nutrientKey: 'cholesterolMg',
  startDate: '2027-01-01',
  dailyTarget: 300,
  direction: 'limit',
};
const FIBER_GOAL = {
  nutrientKey: 'fiberG',
  startDate: '2027-01-01',
  dailyTarget: 30,
  direction: 'minimum',
};

test('without Premium only the base goals apply', () => {
  assert.deepEqual(filterAvailableGoals([CHOLESTEROL_GOAL, FIBER_GOAL], false), [CHOLESTEROL_GOAL]);
});

test('a removed goal still applies to the days before its removal', () => {
  const goals = [FIBER_GOAL, { ...FIBER_GOAL, startDate: '2027-01-05', dailyTarget: null }];
  assert.equal(listPremiumGoals(goals, '2027-01-04').length, 1);
  assert.equal(listPremiumGoals(goals, '2027-01-05').length, 0);
});

test('the exact target reaches a minimum but does not exceed a limit', () => {
  assert.equal(isThresholdCrossed(30, FIBER_GOAL), true);
  assert.equal(isThresholdCrossed(300, CHOLESTEROL_GOAL), false);
});

test('each day with a known total is counted against its own goal', () => {
  const totals = [
    { date: '2027-01-01', amount: 250 },
    { date: '2027-01-02', amount: 250 },
    { date: '2027-01-03', amount: null },
  ];
  const getGoal = (day) => ({ direction: 'limit', dailyTarget: day === '2027-01-01' ? 300 : 200 });
  assert.deepEqual(countGoalDays(totals, getGoal, 'limit'), { dayCount: 2, crossedCount: 1 });
});
