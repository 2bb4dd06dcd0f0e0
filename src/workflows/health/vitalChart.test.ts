import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVitalReading } from '../../../test/support/healthRecords';
import { createVitalChart } from './vitalChart';

const RANGE = { start: '2026-01-01', end: '2026-12-31' };

function listValues(chart) {
  return chart.series.map(({ points }) => points.map(({ value }) => value));
}

test('readings in either unit are drawn in that of the unit system', () => {
  const readings = [createVitalReading('apoB', 120, 'mgDl'), createVitalReading('apoB', 0.9, 'gL')];
  const chart = createVitalChart({ vital: 'apoB', readings, target: null }, RANGE, 'metric');
  assert.deepEqual([chart.unit, listValues(chart)], ['g/L', [[1.2, 0.9]]]);
});

test('Lp(a) draws only what is in the unit of its latest reading', () => {
  const massReading = createVitalReading('lipoproteinA', 50, 'mgDl');
  const readings = [massReading, createVitalReading('lipoproteinA', 110, 'nmolL')];
  const chart = createVitalChart(
    { vital: 'lipoproteinA', readings, target: massReading },
    RANGE,
    'us',
  );
  assert.deepEqual([chart.unit, listValues(chart)], ['nmol/L', [[110]]]);
  assert.deepEqual([chart.omittedCount, chart.goals], [1, []]);
});
