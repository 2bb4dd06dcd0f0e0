import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readImportText } from '../../../../test/support/dataFiles';

async function readRoundedValues(text, key) {
  const { records } = await readImportText(text);
  return records.filter(({ data }) => key in data).map(({ data }) => Math.round(data[key]));
}

test("a Unit column gives each row's weight its own unit", async () => {
  const text = 'Date,Weight,Unit\n2024-03-04,180,lb\n2024-03-05,81,kg\n';
  assert.deepEqual(await readRoundedValues(text, 'kg'), [82, 81]);
});

test("a Units column gives each row's lipids their own unit", async () => {
  const text = 'Date,LDL,Units\n2020-03-04,3.1,mmol/L\n2024-03-04,110,mg/dL\n';
  assert.deepEqual(await readRoundedValues(text, 'ldlMgDl'), [120, 110]);
});

test("a weight's Unit column does not apply to the lipids beside it", async () => {
  const text = 'Date,LDL,Weight,Unit\n2024-03-04,110,81,kg\n';
  assert.deepEqual(await readRoundedValues(text, 'ldlMgDl'), [110]);
});

test("a laboratory's range flag after a result is ignored", async () => {
  const rows = ['160 H', '161*', '162 mg/dL (High)'].map((cell) => `2024-03-04,${cell}\n`);
  const text = `Date,LDL Chol Calc (NIH)\n${rows.join('')}`;
  assert.deepEqual(await readRoundedValues(text, 'ldlMgDl'), [160, 161, 162]);
});

for (const text of ['<40', '> 400', '≤40', 'pending']) {
  test(`an LDL of "${text}" is unknown, and the row's other figures are read`, async () => {
    const { records } = await readImportText(`Date,Total,LDL\n2024-03-04,110,${text}\n`);
    assert.deepEqual([records[0].data.totalMgDl, records[0].data.ldlMgDl], [110, null]);
  });
}

test("an omitted cell's text is added to the panel's note", async () => {
  const { records } = await readImportText('Date,Total,LDL,Note\n2024-03-04,110,<40,New lab\n');
  assert.equal(records[0].data.note, 'New lab\nLDL: <40');
});

test('an omitted cell is listed even if its row gives only a weight', async () => {
  const { omittedCells } = await readImportText('Date,LDL,kg\n2024-03-04,pending,80\n');
  assert.deepEqual(omittedCells, [
    { rowNumber: 2, reason: 'invalidNumber', column: 'LDL', text: 'pending' },
  ]);
});

test('a header that states the date order raises no question', async () => {
  const { records } = await readImportText('Date (MM/DD/YYYY),Weight (kg)\n04/03/2024,80\n');
  assert.equal(records[0].data.date, '2024-04-03');
});

test('a weight in stones and pounds is converted', async () => {
  const rows = ['12 st 7', '12st 7lbs', '13 Stone'].map((cell) => `2024-03-04,${cell}\n`);
  assert.deepEqual(await readRoundedValues(`Date,Weight\n${rows.join('')}`, 'kg'), [79, 79, 83]);
});

test('a weight in decimal stones is skipped, because its decimals may be pounds', async () => {
  const { skippedRows } = await readImportText('Date,Weight (st)\n2024-03-04,12.7\n');
  assert.equal(skippedRows[0].reason, 'unsupportedUnit');
});

test('beside diet columns, LDL is read and a cholesterol with no unit is not', async () => {
  const { records } = await readImportText('Date,Fat,Cholesterol,LDL\n2024-03-04,62,210,130\n');
  assert.deepEqual([records[0].data.totalMgDl, records[0].data.ldlMgDl], [null, 130]);
});

test('beside diet columns, a cholesterol in mg/dL is a blood result', async () => {
  const text = 'Date,Fat (%),Cholesterol (mg/dL)\n2024-03-04,22,210\n';
  assert.deepEqual(await readRoundedValues(text, 'totalMgDl'), [210]);
});
