import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasTrend, listGoalSteps } from './timeSeries';

const RANGE = { start: '2027-01-01', end: '2027-01-05' };
const POINT = { date: '2027-01-01', value: 1 };

test('a trend needs two points in one series', () => {
  assert.equal(hasTrend({ series: [{ points: [POINT] }, { points: [POINT] }] }), false);
  assert.equal(hasTrend({ series: [{ points: [POINT, POINT] }] }), true);
});

test('a changed goal starts a new step on the day of the change', () => {
  assert.deepEqual(
    listGoalSteps(RANGE, (day) => (day < '2027-01-04' ? 300 : 200)),
    [
      { start: '2027-01-01', end: '2027-01-03', value: 300 },
      { start: '2027-01-04', end: '2027-01-05', value: 200 },
    ],
  );
});

test('a day without a goal separates two steps of the same value', () => {
  assert.deepEqual(
    listGoalSteps(RANGE, (day) => (day === '2027-01-03' ? null : 30)),
    [
      { start: '2027-01-01', end: '2027-01-02', value: 30 },
      { start: '2027-01-04', end: '2027-01-05', value: 30 },
    ],
  );
});
