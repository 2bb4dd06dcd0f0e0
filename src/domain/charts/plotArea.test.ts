import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPlotArea } from './plotArea';

const AXIS = { min: 100, max: 200, ticks: [100, 150, 200], outlier: null };
const SIZE = { width: 300, height: 200, fontSize: 12 };
const WEEK = { start: '2026-03-01', end: '2026-03-07' };

test('places a value in proportion between the bottom and top edges', () => {
  const { getY, top, bottom } = createPlotArea(WEEK, AXIS, SIZE);

  assert.equal(getY(125), bottom - (bottom - top) / 4);
});

test('clamps a value outside the axis to the nearest edge', () => {
  const { getY, top, bottom } = createPlotArea(WEEK, AXIS, SIZE);

  assert.deepEqual([getY(50), getY(900)], [bottom, top]);
});

test('centers the day of a one-day range', () => {
  const { getX, left, right } = createPlotArea({ start: WEEK.start, end: WEEK.start }, AXIS, SIZE);

  assert.equal(getX(WEEK.start), (left + right) / 2);
});
