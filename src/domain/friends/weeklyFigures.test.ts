import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFoodEntry, createQuickEntry } from '../../../test/support/foods';
import { calculateWeeklyFigures } from './weeklyFigures';

const TODAY = '2027-01-14';

function calculateFigures(records) {
  const empty = { entries: [], unreadableEntryCount: 0, weighIns: [] };
  return calculateWeeklyFigures({ ...empty, ...records }, TODAY);
}

function calculateCholesterol(mgByDate) {
  const entries = Object.entries(mgByDate).map(([date, mg]) => createQuickEntry(mg, { date }));
  return calculateFigures({ entries }).cholesterol;
}

function calculateWeightChange(kgByDate) {
  const createdAt = '2027-01-14T08:00:00.000Z';
  const weighIns = Object.entries(kgByDate).map(([date, kg]) => ({ date, kg, createdAt }));
  return calculateFigures({ weighIns }).weightChange;
}

test('a week without entries has no average rather than 0 mg', () => {
  assert.deepEqual(calculateCholesterol({}), { amount: null, dayCount: 0, isPartial: false });
});

test('the average counts a day of 0 mg but not an unlogged day', () => {
  const cholesterol = calculateCholesterol({
    '2027-01-10': 300,
    '2027-01-11': 0,
    '2027-01-13': 300,
  });
  assert.deepEqual(cholesterol, { amount: 200, dayCount: 3, isPartial: false });
});

test('the week is today and the six days before it', () => {
  const mgByDate = { '2027-01-07': 999, '2027-01-08': 100, [TODAY]: 200, '2027-01-15': 999 };
  assert.equal(calculateCholesterol(mgByDate).amount, 150);
});

test('a food without a cholesterol figure marks the average as partial', () => {
  const entries = [createQuickEntry(186, { date: TODAY }), createFoodEntry({ date: TODAY })];
  const { cholesterol } = calculateFigures({ entries });
  assert.deepEqual(cholesterol, { amount: 186, dayCount: 1, isPartial: true });
});

test('a sum that overflows has no average', () => {
  const mgByDate = { '2027-01-13': Number.MAX_VALUE, [TODAY]: Number.MAX_VALUE };
  assert.equal(calculateCholesterol(mgByDate).amount, null);
});

test("the weight change starts from the previous week's last weigh-in", () => {
  const kgByDate = { [TODAY]: 79, '2027-01-02': 85, '2027-01-10': 82, '2027-01-07': 80 };
  assert.deepEqual(calculateWeightChange(kgByDate), { kg: -1, dayCount: 7 });
});

test("without a weigh-in in the previous week, the change starts from the week's first", () => {
  const kgByDate = { '2026-12-31': 95, '2027-01-09': 80, '2027-01-12': 80.5 };
  assert.deepEqual(calculateWeightChange(kgByDate), { kg: 0.5, dayCount: 3 });
});

test('a single weigh-in gives no weight change rather than 0 kg', () => {
  assert.equal(calculateWeightChange({ [TODAY]: 80 }), null);
});

test('a week without a weigh-in gives no weight change', () => {
  assert.equal(calculateWeightChange({ '2027-01-02': 81, '2027-01-07': 80 }), null);
});
