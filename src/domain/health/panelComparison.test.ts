import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFoodEntry, createQuickEntry } from '../../../test/support/foods';
import { createMedicine, createWeighIn } from '../../../test/support/healthRecords';
import { listDays } from '../days';
import { compareMedicines, summarizePanelContext } from './panelComparison';

const PANEL_DATE = '2026-06-29';
const WEEK = listDays({ start: '2026-06-01', end: '2026-06-07' });

function summarizeRecords({ entries = [], weighIns = [], today = '2026-12-01' }) {
  return summarizePanelContext(PANEL_DATE, { entries, weighIns }, today);
}

function createQuickEntries(days, cholesterolMg = 200) {
  return days.map((date) => createQuickEntry(cholesterolMg, { date }));
}

test('the average covers the logged days of the 28 before the panel', () => {
  const entries = [
    ...createQuickEntries(WEEK),
    ...createQuickEntries(['2026-05-31', PANEL_DATE], 900),
  ];
  const { loggedDayCount, averages } = summarizeRecords({ entries });
  assert.deepEqual([loggedDayCount, averages.cholesterolMg.amount], [7, 200]);
});

test('six logged days give no average', () => {
  const { loggedDayCount, averages } = summarizeRecords({
    entries: createQuickEntries(WEEK.slice(1)),
  });
  assert.deepEqual([loggedDayCount, averages.cholesterolMg], [6, null]);
});

test('a nutrient known on only one of seven logged days gives no average', () => {
  const food = createFoodEntry({ date: WEEK[0], nutrients: { satFatG: 5 } });
  assert.equal(
    summarizeRecords({ entries: [...createQuickEntries(WEEK), food] }).averages.satFatG,
    null,
  );
});

test('days after today are not counted', () => {
  const context = summarizeRecords({ entries: createQuickEntries(WEEK), today: WEEK[2] });
  assert.equal(context.loggedDayCount, 3);
});

test('the weight is the last one up to the day of the panel', () => {
  const weighIns = [
    createWeighIn({ date: '2026-06-30', kg: 79 }),
    createWeighIn({ date: PANEL_DATE, kg: 80 }),
    createWeighIn({ date: '2026-06-10', kg: 81 }),
  ];
  assert.equal(summarizeRecords({ weighIns }).weightKg, 80);
});

test('a weigh-in from before the period is not used', () => {
  assert.equal(
    summarizeRecords({ weighIns: [createWeighIn({ date: '2026-05-31' })] }).weightKg,
    null,
  );
});

test('medicines are split into those that changed and those taken throughout', () => {
  const medicines = [
    createMedicine({ id: 'stopped', startDate: '2020-01-01', stopDate: '2026-04-01' }),
    createMedicine({ id: 'startedJustBefore', startDate: '2026-01-29' }),
    createMedicine({ id: 'throughout', startDate: '2020-01-01' }),
    createMedicine({ id: 'past', startDate: '2020-01-01', stopDate: '2021-01-01' }),
    createMedicine({ id: 'future', startDate: '2026-07-01' }),
  ];
  const { events, unchanged } = compareMedicines(medicines, '2026-02-01', PANEL_DATE);
  assert.deepEqual(
    events.map(({ type, medicine }) => [type, medicine.id]),
    [
      ['started', 'startedJustBefore'],
      ['stopped', 'stopped'],
    ],
  );
  assert.deepEqual(
    unchanged.map(({ id }) => id),
    ['throughout'],
  );
});

test('a change of dose lists the stop before the start', () => {
  const medicines = [
    createMedicine({ id: 'a', dose: '40 mg', startDate: '2026-04-01' }),
    createMedicine({ id: 'b', dose: '20 mg', startDate: '2025-01-01', stopDate: '2026-04-01' }),
  ];
  const { events } = compareMedicines(medicines, '2026-02-01', PANEL_DATE);
  assert.deepEqual(
    events.map(({ type }) => type),
    ['stopped', 'started'],
  );
});
