import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatPointValue } from '@/locales/formatChart';

import { createLipidChart } from './lipidChart';

const PANEL = { date: '2026-06-01', totalMgDl: 207, ldlMgDl: null, hdlMgDl: 36, trigMgDl: 250 };
const HISTORY = {
  range: { start: '2026-01-01', end: '2026-12-31' },
  panels: [PANEL],
  medicines: [],
  targets: {},
};

function formatFirstPoint(chart, seriesLabel) {
  return formatPointValue(chart, chart.series.find(({ label }) => label === seriesLabel).points[0]);
}

test('metric triglycerides use their own conversion factor', () => {
  assert.equal(
    formatFirstPoint(createLipidChart(HISTORY, 'metric'), 'Triglycerides'),
    '2.82 mmol/L',
  );
});

test('a calculated LDL is labelled as calculated', () => {
  assert.equal(formatFirstPoint(createLipidChart(HISTORY, 'us'), 'LDL'), '127 mg/dL (calculated)');
});

test('a non-HDL target adds that series and its goal line', () => {
  const chart = createLipidChart({ ...HISTORY, targets: { nonHdlMgDl: 130 } }, 'us');
  assert.equal(formatFirstPoint(chart, 'Non-HDL'), '171 mg/dL');
  assert.deepEqual(
    chart.goals.map(({ label }) => label),
    ['Non-HDL target ≤ 130 mg/dL'],
  );
});

test('only the medicine changes inside the range are marked', () => {
  const medicines = [
    { name: 'Ezetimibe', dose: null, startDate: '2025-03-01', stopDate: '2026-03-01' },
  ];
  assert.deepEqual(createLipidChart({ ...HISTORY, medicines }, 'us').events, [
    { date: '2026-03-01', label: 'Stopped Ezetimibe' },
  ]);
});
