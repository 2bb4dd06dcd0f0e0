import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { addDays } from '../days';
import { calculateTimeSeriesGeometry, findNearestDate } from './timeSeriesGeometry';

const START = '2027-01-01';
const SIZE = { width: 316, height: 200, fontSize: 12 };

/** `values` are on consecutive days; null is a day without a point. */
function createChart(values, overrides = {}) {
  const points = values
    .map((value, index) => ({ date: addDays(START, index), value }))
    .filter(({ value }) => value !== null);
  return {
    unit: 'mg',
    range: { start: START, end: addDays(START, values.length - 1) },
    series: [{ points }],
    formatValue: (value) => `${value} mg`,
    ...overrides,
  };
}

function calculateGeometry(values, overrides) {
  return calculateTimeSeriesGeometry(createChart(values, overrides), SIZE, (day) => day.slice(5));
}

function countSubpaths(path) {
  return path.split('M').length - 1;
}

function listLabelTexts({ labels }) {
  return labels.map(({ text }) => text);
}

test('the axes are labelled with the unit, round values and evenly spaced dates', () => {
  const geometry = calculateGeometry([120, 280, 90, 100, 150, 10, 200], { isDaily: true });
  assert.deepEqual(listLabelTexts(geometry), [
    'mg',
    '0',
    '100',
    '200',
    '300',
    '01-01',
    '01-03',
    '01-05',
    '01-07',
  ]);
});

test('a single point has a marker and no line', () => {
  const [series] = calculateGeometry([80]).series;
  assert.equal(series.linePath, '');
  assert.equal(countSubpaths(series.solidMarkerPath), 1);
});

test('equal measurements lie inside the plot, not on its edge', () => {
  const { plot } = calculateGeometry([80, 80, 80]);
  assert.ok(plot.getY(80) > plot.top && plot.getY(80) < plot.bottom);
});

test('daily totals of 0 lie on the baseline', () => {
  const { plot } = calculateGeometry([0, 0], { isDaily: true });
  assert.equal(plot.getY(0), plot.bottom);
});

test('an unlogged day breaks the line of daily totals', () => {
  const [series] = calculateGeometry([1, 2, null, 3, 4], { isDaily: true }).series;
  assert.equal(countSubpaths(series.linePath), 2);
});

test('measurements are joined across days without one', () => {
  const [series] = calculateGeometry([1, 2, null, 3, 4]).series;
  assert.equal(countSubpaths(series.linePath), 1);
});

test('an outlier is labelled with its value and does not stretch the axis', () => {
  const { labels, plot } = calculateGeometry([200, 250, 5000, 300, 100], { isDaily: true });
  assert.equal(plot.getY(300), plot.top);
  assert.equal(labels.at(-1).text, '↑ 5000 mg');
});

test('the axis includes a goal above every point', () => {
  const goals = [{ steps: [{ start: START, end: addDays(START, 1), value: 300 }] }];
  assert.ok(listLabelTexts(calculateGeometry([10, 20], { isDaily: true, goals })).includes('300'));
});

test('the goal line steps between the last day of one goal and the first of the next', () => {
  const steps = [
    { start: START, end: '2027-01-02', value: 300 },
    { start: '2027-01-03', end: '2027-01-07', value: 200 },
  ];
  const { goals, plot } = calculateGeometry([1, 2, 3, 4, 5, 6, 7], { goals: [{ steps }] });
  const [, stepEndX, nextStartX] = goals[0].path.slice(1).split('L').map(parseFloat);
  const expectedX = (plot.getX('2027-01-02') + plot.getX('2027-01-03')) / 2;
  // Path coordinates are rounded to one decimal.
  assert.ok([stepEndX, nextStartX].every((x) => Math.abs(x - expectedX) < 0.1));
});

test('an inexact point has a hollow marker', () => {
  const points = [
    { date: START, value: 1 },
    { date: addDays(START, 1), value: 2, isInexact: true },
  ];
  const [series] = calculateGeometry([1, 2], { series: [{ points }] }).series;
  assert.deepEqual([series.solidMarkerPath, series.hollowMarkerPath].map(countSubpaths), [1, 1]);
});

test('among thousands of points only an isolated one keeps its marker', () => {
  const values = [...Array(3650).fill(200), null, 250];
  const [series] = calculateGeometry(values, { isDaily: true }).series;
  assert.equal(countSubpaths(series.solidMarkerPath), 1);
});

test('events on nearby days share one label', () => {
  const events = [10, 11, 60].map((offset) => ({ date: addDays(START, offset) }));
  const geometry = calculateGeometry(Array(90).fill(1), { events });
  assert.deepEqual(listLabelTexts(geometry).slice(-2), ['1–2', '3']);
});

test('a tap on an unlogged day selects the nearest point', () => {
  const values = [1, null, null, 4];
  const { plot } = calculateGeometry(values);
  assert.equal(findNearestDate(createChart(values), plot, plot.getX('2027-01-03')), '2027-01-04');
});

test('any series gives finite paths, and labels inside the chart', () => {
  const value = fc.option(fc.nat(100_000_000).map((thousandths) => thousandths / 1000));
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), fc.boolean(), (values, isDaily) => {
      const { series, gridPath, labels } = calculateGeometry(values, { isDaily });
      assert.doesNotMatch(JSON.stringify([series, gridPath]), /NaN|Infinity/);
      assert.ok(labels.every(({ x, y }) => x >= 0 && x <= SIZE.width && y > 0 && y < SIZE.height));
    }),
    { seed: 1 },
  );
});
