import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sumNutrientByDay } from '@/domain/diary/totals';
import { describeChart } from '@/locales/formatChart';

import { createFoodEntry, createQuickEntry } from '../../../test/support/foods';
import { createNutrientChart } from './nutrientChart';

const RANGE = { start: '2027-01-03', end: '2027-01-09' };

function createChart(entries, goals = []) {
  return createNutrientChart(
    'cholesterolMg',
    sumNutrientByDay(entries, 'cholesterolMg'),
    goals,
    RANGE,
  );
}

test('a day of 0 mg is a point, and a day of unknown figures is not', () => {
  const chart = createChart([createQuickEntry(0), createFoodEntry({ date: '2027-01-05' })]);
  assert.deepEqual(chart.series[0].points, [{ date: '2027-01-04', value: 0 }]);
});

test('a partial day reads as a lower bound with its count of unknown foods', () => {
  const [point] = createChart([createQuickEntry(186), createFoodEntry()]).series[0].points;
  assert.equal(point.formatText(), 'at least 186 mg (1 food has no figure)');
});

test('the text equivalent gives the range, every value and each goal', () => {
  const goal = { nutrientKey: 'cholesterolMg', direction: 'limit' };
  const goals = [
    { ...goal, startDate: '2027-01-01', dailyTarget: 300 },
    { ...goal, startDate: '2027-01-06', dailyTarget: 200 },
  ];
  const chart = createChart(
    [createQuickEntry(186), createQuickEntry(250, { date: '2027-01-07' })],
    goals,
  );
  assert.deepEqual(describeChart(chart).split('. '), [
    'Cholesterol chart, 3 Jan 2027 to 9 Jan 2027',
    'Daily total: 186 mg on 4 Jan 2027, 250 mg on 7 Jan 2027',
    'Goal, latest 200 mg: 300 mg from 3 Jan 2027, 200 mg from 6 Jan 2027',
  ]);
});
