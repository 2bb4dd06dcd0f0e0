import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import Papa from 'papaparse';

import { listRecords } from '@/db/recordQueries';
import { isReadable } from '@/db/recordVersions';
import { sumNutrient, sumNutrientByDay } from '@/domain/diary/totals';
import { NUTRIENT_KEYS } from '@/domain/nutrients';
import { UNIT_SYSTEMS } from '@/domain/units';
import { formatFoodAmount } from '@/locales/formatAmount';
import { formatNutrientTotal } from '@/locales/formatNutrient';

import { commitChanges, openTestDatabase } from '../../../test/support/database';
import {
  createExportText,
  importText,
  listLiveVersions,
  openDatabaseWith,
} from '../../../test/support/dataFiles';
import { diaryArbitrary } from '../../../test/support/diaryArbitraries';
import { createFood, createFoodEntry, createQuickEntry, EGG } from '../../../test/support/foods';
import {
  createChanges,
  createExerciseEntry,
  createPanel,
  createVitalReading,
  createWeighIn,
} from '../../../test/support/healthRecords';
import { buildReport } from '../report/buildReport';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 45 };
const unitSystemArbitrary = fc.constantFrom(...UNIT_SYSTEMS);

/** Exports `recordsByTable` and returns the rows under `title`, as objects by header. */
async function exportTable(title, recordsByTable, options) {
  const database = await openDatabaseWith(createChanges(recordsByTable));
  const { data } = Papa.parse(await createExportText(database, options), { delimiter: ',' });
  const [headers, ...rows] = data.slice(data.findIndex(([cell]) => cell.startsWith(title)) + 1);
  return rows
    .slice(
      0,
      rows.findIndex((cells) => cells.length === 1),
    )
    .map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]])));
}

async function listDisplayedTotals(database) {
  const entries = await listRecords(database, 'logEntries');
  return NUTRIENT_KEYS.flatMap((key) =>
    sumNutrientByDay(entries, key).map(
      (total) => `${total.date} ${key} ${formatNutrientTotal(key, total)} ${total.unknownCount}`,
    ),
  );
}

async function importOnNewDevice(original, options) {
  const database = await openTestDatabase();
  const plan = await importText(database, await createExportText(original, options));
  assert.deepEqual([...plan.skippedRows, ...plan.questions], []);
  return database;
}

test('any diary keeps its daily totals through export and import', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (changes) => {
    const original = await openDatabaseWith(changes);
    const imported = await importOnNewDevice(original);
    assert.deepEqual(await listDisplayedTotals(imported), await listDisplayedTotals(original));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('every record of any export is imported as a valid record', async () => {
  const property = fc.asyncProperty(
    diaryArbitrary,
    unitSystemArbitrary,
    async (changes, unitSystem) => {
      const imported = await importOnNewDevice(await openDatabaseWith(changes), { unitSystem });
      assert.equal((await listLiveVersions(imported)).filter(isReadable).length, changes.length);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('importing any export on the device that made it adds nothing', async () => {
  const property = fc.asyncProperty(
    diaryArbitrary,
    unitSystemArbitrary,
    async (changes, unitSystem) => {
      const database = await openDatabaseWith(changes);
      const plan = await importText(database, await createExportText(database, { unitSystem }));
      assert.deepEqual(plan.newRecords, []);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('an entry that was edited after the export is not doubled by importing it', async () => {
  const database = await openDatabaseWith(createChanges({ logEntries: [createQuickEntry(100)] }));
  const text = await createExportText(database);
  await commitChanges(database, createChanges({ logEntries: [createQuickEntry(50)] }));

  assert.deepEqual((await importText(database, text)).newRecords, []);
});

test('an exported row that was copied in a spreadsheet counts twice', async () => {
  const original = await openDatabaseWith(createChanges({ logEntries: [createQuickEntry(100)] }));
  const text = (await createExportText(original)).replace(/.*Quick entry.*\r\n/, '$&$&');
  const database = await openTestDatabase();

  await importText(database, text);
  await importText(database, text);

  assert.equal((await listRecords(database, 'logEntries')).length, 2);
});

test('rows that each round to nothing keep their total', async () => {
  const logEntries = Array(3).fill(createFoodEntry({ nutrients: { satFatG: 0.05 / 3 } }));
  const original = await openDatabaseWith(createChanges({ logEntries }));
  const totals = await listDisplayedTotals(await importOnNewDevice(original));
  assert.ok(totals.includes('2027-01-04 satFatG 0.1 g 0'));
});

test('portions, weights and volumes survive export and import', async () => {
  const logEntries = [
    createFoodEntry({ amount: { quantity: 3, unit: { name: 'slice', size: 28 } } }),
    createFoodEntry({ amount: { quantity: 2, unit: 'oz' } }),
    createFoodEntry({
      food: createFood({ basis: '100ml' }),
      amount: { quantity: 150, unit: 'ml' },
    }),
  ];
  const imported = await importOnNewDevice(await openDatabaseWith(createChanges({ logEntries })));
  assert.deepEqual((await listRecords(imported, 'logEntries')).map(formatFoodAmount), [
    '3 slices · 84 g',
    '2 oz · 56.7 g',
    '150 ml',
  ]);
});

test('screen, CSV and PDF agree on a weight that is not a whole number of servings', async () => {
  const entry = createFoodEntry({ food: EGG, amount: { quantity: 120, unit: 'g' } });
  const records = { logEntries: [entry] };
  const range = { start: entry.date, end: entry.date };
  const options = { range, today: entry.date, unitSystem: 'us', includesDiary: true };

  const [totalRow] = await exportTable('Daily totals', records);
  const [entryRow] = await exportTable('Food entries', records);
  const { html } = await buildReport(await openDatabaseWith(createChanges(records)), options);

  assert.equal(
    formatNutrientTotal('cholesterolMg', sumNutrient([entry], 'cholesterolMg')),
    '446 mg',
  );
  assert.equal(totalRow['Cholesterol (mg)'], '446');
  assert.deepEqual([entryRow['Amount (g)'], entryRow['Cholesterol (mg)']], ['120', '446.4']);
  assert.match(html.replace(/<[^>]+>/g, ' '), /120 g\s+446\b/);
});

test('an unknown figure is empty, and a partial total counts the foods that lack it', async () => {
  const logEntries = [
    createFoodEntry({ nutrients: { cholesterolMg: 186, kcal: 1656, fiberG: 0 } }),
    createFoodEntry({ nutrients: { kcal: 0, fiberG: 0 } }),
    createQuickEntry(14),
  ];
  const [row] = await exportTable('Daily totals', { logEntries });
  const getCells = (name, unit) => [row[`${name} (${unit})`], row[`${name}: foods with no figure`]];

  assert.deepEqual(getCells('Cholesterol', 'mg'), ['200', '1']);
  assert.deepEqual(getCells('Calories', 'kcal'), ['1656', '0']);
  assert.deepEqual(getCells('Fibre', 'g'), ['0', '0']);
  assert.deepEqual(getCells('Sodium', 'mg'), ['', '2']);
});

test('text that looks like a formula stays text', async () => {
  const labels = ['=1+1', '+1 egg', '-2', '@home', '=A1\nsecond line'];
  const logEntries = labels.map((label) => createQuickEntry(1, { label }));
  const rows = await exportTable('Food entries', { logEntries });
  assert.deepEqual(
    rows.map((row) => row.Food),
    labels.map((label) => `'${label}`),
  );
});

test('the file starts with the byte-order mark that Excel needs for accents', async () => {
  const logEntries = [createQuickEntry(1, { label: 'Crème brûlée' })];
  const text = await createExportText(await openDatabaseWith(createChanges({ logEntries })));
  assert.match(text, /^\uFEFF.*Crème brûlée/s);
});

test('only the days in the range are exported', async () => {
  const weightEntries = ['01', '02', '03', '04'].map((day) =>
    createWeighIn({ date: `2026-06-${day}` }),
  );
  const range = { start: '2026-06-02', end: '2026-06-03' };
  assert.deepEqual(await exportTable('Weigh-ins', { weightEntries }, { range }), [
    { Date: '2026-06-02', 'Weight (lb)': '176.4', 'Lipidary ID': 'weightEntries-1' },
    { Date: '2026-06-03', 'Weight (lb)': '176.4', 'Lipidary ID': 'weightEntries-2' },
  ]);
});

test('lipids are in the unit on screen', async () => {
  const lipidResults = [createPanel({ totalMgDl: 200, ldlMgDl: 130 })];
  const [row] = await exportTable('Lipid results', { lipidResults }, { unitSystem: 'metric' });
  assert.deepEqual([row['Total cholesterol (mmol/L)'], row['LDL (mmol/L)']], ['5.17', '3.36']);
});

test('a calculated LDL is not imported as a measured one', async () => {
  const lipidResults = [createPanel({ totalMgDl: 200, hdlMgDl: 50, trigMgDl: 150 })];
  const [row] = await exportTable('Lipid results', { lipidResults });
  const imported = await importOnNewDevice(await openDatabaseWith(createChanges({ lipidResults })));

  assert.equal(row['LDL (calculated) (mg/dL)'], '123');
  assert.equal((await listRecords(imported, 'lipidResults'))[0].ldlMgDl, null);
});

test('Lp(a) stays in the unit that it was reported in', async () => {
  const vitalReadings = [createVitalReading('lipoproteinA', 75, 'nmolL')];
  const [row] = await exportTable('Vitals', { vitalReadings });
  assert.deepEqual([row['Lp(a) (mg/dL)'], row['Lp(a) (nmol/L)']], ['', '75.0']);
});

test("the health store's daily total stays apart from exercise logged by hand", async () => {
  const total = {
    source: 'healthStore',
    store: 'appleHealth',
    date: '2026-06-02',
    minutes: null,
    kcal: 550,
  };
  const original = await openDatabaseWith(
    createChanges({ exerciseEntries: [createExerciseEntry(), total] }),
  );

  const [manual, daily] = await listRecords(await importOnNewDevice(original), 'exerciseEntries');

  assert.deepEqual([manual.source, manual.kcal], ['manual', 192]);
  assert.deepEqual(daily, { ...total, id: 'appleHealth:2026-06-02' });
});
