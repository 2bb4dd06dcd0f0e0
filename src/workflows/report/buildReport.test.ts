import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { createFood, createFoodEntry, createQuickEntry, EGG } from '../../../test/support/foods';
import { createExerciseEntry, createVitalReading } from '../../../test/support/healthRecords';
import { buildReport, canIncludeDiary } from './buildReport';

const OPTIONS = {
  range: { start: '2027-01-03', end: '2027-01-09' },
  today: '2027-01-09',
  unitSystem: 'us',
  includesDiary: false,
  includesNotes: false,
};

function createPanel(date, totalMgDl) {
  const lipids = { totalMgDl, ldlMgDl: null, hdlMgDl: null, trigMgDl: null };
  return { date, ...lipids, enteredUnit: 'mgDl', isFasting: null, note: null };
}

function createMedicine(name, overrides = {}) {
  return {
    kind: 'medicine',
    name,
    dose: null,
    startDate: '2026-01-01',
    stopDate: null,
    ...overrides,
  };
}

function extractText(html) {
  return html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

/** Stores `recordsByTable` and returns the report's HTML, with the text of page one and the rest. */
async function buildTestReport(recordsByTable, options = {}) {
  const database = await openTestDatabase();
  const changes = Object.entries(recordsByTable).flatMap(([table, records]) =>
    records.map(({ id, ...data }, index) => ({ table, id: id ?? String(index), data })),
  );
  await commitChanges(database, changes);
  const { html } = await buildReport(database, { ...OPTIONS, ...options });
  const [summary, details] = html.split('<div class="details">').map(extractText);
  return { html, summary, details };
}

test('the lipid history runs from the last panel before the range to the end of the range', async () => {
  const dates = ['2026-03-01', '2026-09-01', '2027-01-05', '2027-01-10'];
  const { summary } = await buildTestReport({
    lipidResults: dates.map((date) => createPanel(date, 234)),
  });
  assert.deepEqual(summary.match(/\d+ \w+ \d+(?= 234)/g), ['1 Sep 2026', '5 Jan 2027']);
});

test('panels that do not fit page one are listed after it', async () => {
  const lipidResults = [3, 4, 5, 6, 7, 8].map((day) => createPanel(`2027-01-0${day}`, 230 + day));
  const { summary, details } = await buildTestReport({ lipidResults });
  assert.deepEqual(summary.match(/23\d/g), ['233', '235', '236', '237', '238']);
  assert.match(details, /4 Jan 2027 234/);
});

test('a medicine stopped between the baseline panel and the range is listed', async () => {
  const { summary } = await buildTestReport({
    lipidResults: [createPanel('2026-09-01', 234)],
    medicines: [createMedicine('Simvastatin', { stopDate: '2026-10-01' })],
  });
  assert.match(summary, /Simvastatin 1 Jan 2026 to 1 Oct 2026/);
});

test('current supplements do not displace a stopped medicine from page one', async () => {
  const supplements = ['A', 'B', 'C', 'D'].map((name) =>
    createMedicine(name, { kind: 'supplement' }),
  );
  const statin = createMedicine('Atorvastatin', { stopDate: '2027-01-05' });
  const { summary } = await buildTestReport({ medicines: [...supplements, statin] });
  assert.match(summary, /Atorvastatin/);
});

test('lipids and their targets follow the unit system', async () => {
  const { summary } = await buildTestReport(
    {
      lipidResults: [createPanel('2027-01-05', 200)],
      healthTargets: [{ id: 'ldlMgDl', value: 130 }],
    },
    { unitSystem: 'metric' },
  );
  assert.match(summary, /Blood lipids \(mmol\/L\).* 5\.17 .*Target ≤ 3\.36/);
});

test('the average counts a day of 0 mg and skips unlogged days', async () => {
  const logEntries = [
    createQuickEntry(300, { date: '2027-01-04' }),
    createQuickEntry(0, { date: '2027-01-05' }),
    createQuickEntry(300, { date: '2027-01-07' }),
  ];
  const { summary } = await buildTestReport({ logEntries });
  assert.match(summary, /3 of 7 days logged.* Cholesterol 200 mg/);
});

test('a range of one day is counted in the singular', async () => {
  const logEntries = [createQuickEntry(300, { date: '2027-01-04' })];
  const range = { start: '2027-01-04', end: '2027-01-04' };
  const { summary } = await buildTestReport({ logEntries }, { range });
  assert.match(summary, /1 of 1 day logged/);
});

test('a partial total is a lower bound in the average and in the daily totals', async () => {
  const logEntries = [createFoodEntry({ nutrients: { cholesterolMg: 186 } }), createFoodEntry()];
  const { summary, details } = await buildTestReport({ logEntries });
  assert.match(summary, /Cholesterol at least 186 mg .* 1 of 2 foods has no figure/);
  assert.match(details, /4 Jan 2027 at least 186 \[1\]/);
});

test('120 g of a food with a 50 g serving is reported by its weight', async () => {
  const logEntries = [createFoodEntry({ food: EGG, amount: { quantity: 120, unit: 'g' } })];
  const { details } = await buildTestReport({ logEntries }, { includesDiary: true });
  assert.match(details, /4 Jan 2027 446 .*Egg, whole, raw, fresh 120 g 446 /);
});

test("a health store's total is not added to logged exercise", async () => {
  const date = '2027-01-04';
  const run = { exerciseId: 'run', name: 'Running', met: 8, createdAt: `${date}T08:00:00.000Z` };
  const { details } = await buildTestReport({
    exerciseEntries: [
      { ...run, source: 'manual', date, minutes: 30, kcal: 300 },
      { source: 'healthStore', store: 'appleHealth', date, minutes: 45, kcal: 550 },
    ],
  });
  assert.match(details, /Total 30 min 300 kcal .*Apple Health 45 min 550 kcal/);
});

test('90 minutes of exercise in 14 days average 45 minutes a week', async () => {
  const { details } = await buildTestReport(
    { exerciseEntries: [createExerciseEntry({ date: '2027-01-04', minutes: 90 })] },
    { range: { start: '2026-12-27', end: '2027-01-09' } },
  );
  assert.match(details, /Exercise \(45 min a week/);
});

test('a vital with no reading in the range is reported by its last earlier one', async () => {
  const { details } = await buildTestReport({
    vitalReadings: [
      createVitalReading('lipoproteinA', 180, 'nmolL', { date: '2024-03-01' }),
      createVitalReading('lipoproteinA', 175, 'nmolL', { date: '2027-02-01' }),
    ],
  });
  assert.deepEqual(details.match(/Lp\(a\) .*? nmol\/L/g), ['Lp(a) 1 Mar 2024 180.0 nmol/L']);
});

test('notes are included only by choice', async () => {
  const records = { dayNotes: [{ date: '2027-01-04', text: 'Private remark' }] };
  assert.doesNotMatch((await buildTestReport(records)).html, /Private remark/);
  assert.match((await buildTestReport(records, { includesNotes: true })).html, /Private remark/);
});

test("the user's text is escaped wherever it appears", async () => {
  const text = '<i>Fish & chips';
  const food = createFood({ name: text, brand: text, nutrients: { cholesterolMg: 1 } });
  const { html } = await buildTestReport(
    {
      profileFields: [{ id: 'name', value: text }],
      medicines: [createMedicine(text, { dose: text })],
      dayNotes: [{ date: '2027-01-04', text }],
      logEntries: [
        createFoodEntry({ food, amount: { quantity: 1, unit: { name: text, size: 1 } } }),
      ],
    },
    { includesDiary: true, includesNotes: true },
  );
  assert.doesNotMatch(html, /<i>/);
  assert.match(html, /&lt;i&gt;Fish &amp; chips/);
});

test('the food diary is available for a leap year but not for a longer range', () => {
  assert.equal(canIncludeDiary({ start: '2024-01-01', end: '2024-12-31' }), true);
  assert.equal(canIncludeDiary({ start: '2024-01-01', end: '2025-01-01' }), false);
});
