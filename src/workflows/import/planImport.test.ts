import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listRecords } from '@/db/recordQueries';

import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { importText, openDatabaseWith, undoLatestTransfer } from '../../../test/support/dataFiles';
import { createChanges, createPanel } from '../../../test/support/healthRecords';

const EGG_ROW = '2024-03-04,Breakfast,Egg,1.00 large,186';
const TOAST_ROW = '2024-03-04,Breakfast,Toast,1.00 slice,0';
const SOUP_ROW = '2024-03-05,Lunch,Soup,1.00 cup,12';

function importRows(database, ...rows) {
  return importText(database, ['Day,Group,Food Name,Amount,Cholesterol (mg)', ...rows].join('\n'));
}

async function openWithImportedRows(...rows) {
  const database = await openTestDatabase();
  await importRows(database, ...rows);
  return database;
}

async function listNames(database) {
  return (await listRecords(database, 'logEntries')).map(({ food }) => food.name).sort();
}

async function moveFirstEntry(database) {
  const [{ id, ...entry }] = await listRecords(database, 'logEntries');
  await commitChanges(database, [
    { table: 'logEntries', id, data: { ...entry, date: '2024-03-09' } },
  ]);
}

test('two identical rows of one file both count', async () => {
  assert.deepEqual(await listNames(await openWithImportedRows(EGG_ROW, EGG_ROW)), ['Egg', 'Egg']);
});

test('importing a file twice doubles nothing, also across batches', async () => {
  const rows = Array(600).fill(EGG_ROW);
  const database = await openWithImportedRows(...rows);

  const { skippedRows } = await importRows(database, ...rows);

  assert.equal((await listNames(database)).length, rows.length);
  assert.equal(skippedRows.filter(({ reason }) => reason === 'duplicate').length, rows.length);
});

test('an overlapping file adds only its further rows', async () => {
  const database = await openWithImportedRows(TOAST_ROW, EGG_ROW);
  await importRows(database, SOUP_ROW, EGG_ROW, EGG_ROW);
  assert.deepEqual(await listNames(database), ['Egg', 'Egg', 'Soup', 'Toast']);
});

test('an overlapping file with other columns doubles nothing', async () => {
  const database = await openWithImportedRows(EGG_ROW);
  await importText(
    database,
    'Day,Time,Group,Food Name,Amount,Energy (kcal)\n2024-03-04,08:00,Breakfast,EGG,1 large,72\n',
  );
  assert.deepEqual(await listNames(database), ['Egg']);
});

test('an imported entry that was then edited is not imported again', async () => {
  const database = await openWithImportedRows(EGG_ROW);
  await moveFirstEntry(database);

  const { skippedRows } = await importRows(database, EGG_ROW);

  assert.deepEqual(skippedRows, [{ rowNumber: 2, reason: 'changed' }]);
  assert.deepEqual(await listNames(database), ['Egg']);
});

test('a lipid result that was typed in by hand is not imported again', async () => {
  const lipidResults = [createPanel({ date: '2024-03-04', totalMgDl: 200, ldlMgDl: 130 })];
  const database = await openDatabaseWith(createChanges({ lipidResults }));

  const plan = await importText(database, 'Date,LDL (mmol/L)\n2024-03-04,3.36\n2024-03-04,3.1\n');

  assert.deepEqual(plan.skippedRows, [{ rowNumber: 2, reason: 'duplicate' }]);
  assert.deepEqual(plan.summary.countsByTable, { lipidResults: 1 });
});

test('a lipid result that gained a figure in a later file is not doubled', async () => {
  const database = await openTestDatabase();
  await importText(database, 'Date,LDL\n2024-03-04,130\n');

  const plan = await importText(database, 'Date,LDL,HDL\n2024-03-04,130,50\n');

  assert.deepEqual(plan.skippedRows, [{ rowNumber: 2, reason: 'changed' }]);
});

test('the omitted cells of a repeated row are not listed', async () => {
  const database = await openTestDatabase();
  const text = 'Date,Total,LDL\n2024-03-04,110,<40\n';
  await importText(database, text);
  assert.deepEqual((await importText(database, text)).omittedCells, []);
});

test('undoing an import removes only what it added', async () => {
  const database = await openWithImportedRows(EGG_ROW);
  await importRows(database, EGG_ROW, SOUP_ROW);
  await undoLatestTransfer(database, 'import');
  assert.deepEqual(await listNames(database), ['Egg']);
});

test('undoing an import keeps the entries that were edited since', async () => {
  const database = await openWithImportedRows(EGG_ROW, SOUP_ROW);
  await moveFirstEntry(database);
  await undoLatestTransfer(database, 'import');
  assert.deepEqual(await listNames(database), ['Egg']);
});

test('a file can be imported again after an undo', async () => {
  const database = await openWithImportedRows(EGG_ROW);
  await undoLatestTransfer(database, 'import');
  await importRows(database, EGG_ROW);
  assert.deepEqual(await listNames(database), ['Egg']);
});
