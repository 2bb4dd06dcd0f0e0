import assert from 'node:assert/strict';
import { test } from 'node:test';

import Papa from 'papaparse';

import { readImportText, readSample } from '../../../test/support/dataFiles';
import { listAnswerChoices } from './questions';
import { splitTables } from './splitTables';

const SAMPLE_NAMES = [
  'cronometer-biometrics',
  'myfitnesspal-nutrition',
  'loseit-weekly-summary',
  'lipid-spreadsheet',
];

/** Omits `createdAt`, which depends on the row number. */
async function readData(text, answers) {
  const { records } = await readImportText(text, answers);
  return records.map(({ data: { createdAt, ...data } }) => data);
}

async function readDates(cells, answers) {
  const text = Papa.unparse([['Date', 'Weight (kg)'], ...cells.map((cell) => [cell, 80])]);
  return (await readData(text, answers)).map(({ date }) => date);
}

function convertToDecimalCommas(rows) {
  return rows.map((cells) => cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')));
}

for (const [name, formatRows] of Object.entries({
  'semicolons and decimal commas': (rows) =>
    Papa.unparse(convertToDecimalCommas(rows), { delimiter: ';' }),
  'quoted decimal commas': (rows) => Papa.unparse(convertToDecimalCommas(rows)),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'upper-case headers': ([titles, ...rows]) =>
    Papa.unparse([titles.map((title) => title.toUpperCase()), ...rows]),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((cells) => [cells, [''], cells.map(() => '')])),
  'a title above the header': (rows) => `My results; 2024\nDate:,today\n\n${Papa.unparse(rows)}`,
  'a byte-order mark': (rows) => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
  'reversed columns': (rows) => Papa.unparse(rows.map((cells) => [...cells].reverse())),
})) {
  test(`a file with ${name} gives the clean file's result`, async () => {
    for (const sampleName of SAMPLE_NAMES) {
      const text = readSample(`imports/${sampleName}.csv`);
      const expected = await readData(text);
      assert.notDeepEqual(expected, []);
      assert.deepEqual(await readData(formatRows(Papa.parse(text.trim()).data)), expected);
    }
  });
}

test('a date may be spelled in many ways', async () => {
  // prettier-ignore
  const spellings = [
    '2024-03-15', '2024/3/15', '20240315', '15/03/2024', '15.3.2024', '3/15/24', '15-Mar-24', '45366',
    'March 15th, 2024', 'Fri 15 Mar 2024', '2024-03-15T23:30:00-08:00', '3/15/2024 9:51 PM',
  ];
  assert.deepEqual(await readDates(spellings), Array(spellings.length).fill('2024-03-15'));
});

test('one unambiguous date settles the order of day and month', async () => {
  assert.deepEqual(await readDates(['04/03/2024', '15/03/2024']), ['2024-03-04', '2024-03-15']);
  assert.deepEqual(await readDates(['04/03/2024', '03/15/2024']), ['2024-04-03', '2024-03-15']);
});

test('an order of day and month that the file cannot tell is asked about', async () => {
  const { questions } = await readImportText('Date,Weight (kg)\n04/03/2024,80\n');
  assert.deepEqual(questions, [{ id: 'dateOrder', example: '04/03/2024' }]);
  assert.deepEqual(await readDates(['04/03/2024'], { dateOrder: 'monthFirst' }), ['2024-04-03']);
});

test('a date that may start with a two-digit year is asked about', async () => {
  const { questions } = await readImportText('Date,Weight (kg)\n24-03-04,80\n');
  assert.deepEqual(questions, [{ id: 'dateOrder', example: '24-03-04' }]);
});

test('a two-digit year is read at the answered position', async () => {
  assert.deepEqual(await readDates(['24-03-04'], { dateOrder: 'yearFirst' }), ['2024-03-04']);
  assert.deepEqual(await readDates(['24-03-04'], { dateOrder: 'dayFirst' }), ['2004-03-24']);
});

test('a date that cannot start with its year settles the order of the others', async () => {
  assert.deepEqual(await readDates(['24/03/04', '5/03/04']), ['2004-03-24', '2004-03-05']);
});

test('a mistyped date does not settle the order', async () => {
  const { hasOpenQuestions } = await readImportText('Date,kg\n24-03-04,80\n24-02-30,81\n');
  assert.equal(hasOpenQuestions, true);
});

test('the answers about a date order are the orders that give a date', () => {
  const choices = listAnswerChoices({ id: 'dateOrder', example: '24-03-04' });
  assert.deepEqual(
    choices.map(({ value }) => value),
    ['dayFirst', 'yearFirst'],
  );
});

test("all of a file's questions are asked at once", async () => {
  const { questions } = await readImportText('Date;Weight\n04/03/2024;93,500\n');
  assert.deepEqual(questions.map(({ id }) => id).sort(), [
    'dateOrder',
    'decimalMark',
    'weightUnit',
  ]);
});

test("the file's other numbers settle whether 1,250 is a decimal", async () => {
  const [panel] = await readData('Date;LDL (mmol/L);HDL (mmol/L)\n2024-03-04;3,4;1,250\n');
  assert.equal(Math.round(panel.hdlMgDl), 48);
});

test('a note that looks like a number does not settle the decimal mark', async () => {
  const [panel] = await readData('Date,LDL (mmol/L),Note\n2024-03-04,3.125,"5,2"\n');
  assert.equal(Math.round(panel.ldlMgDl), 121);
});

test('3,720 is asked about if the file uses commas for both decimals and thousands', async () => {
  const { questions } = await readImportText(
    'Date;Name;Meal;Quantity;Calories;Sodium (mg)\n03/15/2024;Pizza;Dinner;1,5;1,656;3,720\n',
  );
  assert.deepEqual(questions, [{ id: 'decimalMark', example: '3,720' }]);
});

test("the answers about a decimal mark are the number's two readings", () => {
  assert.deepEqual(listAnswerChoices({ id: 'decimalMark', example: '3,720' }), [
    { value: 'point', label: '3720' },
    { value: 'comma', label: '3.72' },
  ]);
});

test("a cell's own unit overrides the header's", async () => {
  const [weighIn] = await readData('Date;Weight (lb)\n2024-03-04;93,5 kg\n');
  assert.equal(weighIn.kg, 93.5);
});

test('a row of units below the header gives the columns their units', async () => {
  assert.deepEqual(await readData('Date,Weight\n,kg\n2024-03-04,93.5\n'), [
    { date: '2024-03-04', kg: 93.5 },
  ]);
});

test('a row of units may also describe the other columns', async () => {
  assert.deepEqual(await readData('Date,Weight,Scale\nyyyy-mm-dd,kg,name\n2024-03-04,93.5,\n'), [
    { date: '2024-03-04', kg: 93.5 },
  ]);
});

test('a row of symbols below the header is not listed as skipped', async () => {
  const { skippedRows } = await readImportText('Date,kg,Fee\n===,===,$\n2024-03-04,93.5,2\n');
  assert.deepEqual(skippedRows, []);
});

test('full-width letters are read in a header and a meal', async () => {
  const [entry] = await readData('Ｄａｔｅ,Meal,Calories\n2024-03-04,Ｌｕｎｃｈ,500\n');
  assert.equal(entry.meal, 'lunch');
});

test('full-width digits are read as digits', async () => {
  assert.deepEqual(await readData('Date,kg\n２０２４-03-04,９３.５\n'), [
    { date: '2024-03-04', kg: 93.5 },
  ]);
});

test("rows under an unknown header are not read as the previous table's", async () => {
  const text = 'Date,Weight (kg)\n2024-03-04,80\n\nPulse\nDate,Pulse\n2024-03-04,62\n';
  const { records, skippedRows } = await readImportText(text);
  assert.deepEqual(
    [records.length, skippedRows.map(({ reason }) => reason)],
    [1, ['unknownTable']],
  );
});

test('the rows of an unknown table above the first known header are listed as skipped', async () => {
  const text = 'Date,Pulse\n2024-03-04,62\n\nWeights\nDate,Weight (kg)\n2024-03-04,80\n';
  const { skippedRows } = await readImportText(text);
  assert.deepEqual(
    skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason]),
    [[2, 'unknownTable']],
  );
});

test('a row that is cut off inside a number is skipped', async () => {
  const text = readSample('imports/loseit-food-logs.csv');
  const { records, skippedRows } = await readImportText(text.slice(0, text.indexOf('186') + 2));
  assert.deepEqual([records, skippedRows[0].reason], [[], 'truncated']);
});

test('quoted line breaks survive in a file of several chunks', async () => {
  const note = 'First, "quoted"\nsecond';
  const rows = Array.from({ length: 15_000 }, () => ['2024-03-04', note]);
  const { records } = await readImportText(Papa.unparse([['Date', 'Day note'], ...rows]));
  assert.equal(records.filter(({ data }) => data.text === note).length, rows.length);
  assert.equal(records.at(-1).rowNumber, rows.length + 1);
});

test('a file over 50 MB is refused without being read', async () => {
  const file = { name: 'large.csv', byteCount: 50_000_001, readText: assert.fail };
  await assert.rejects(splitTables(file), /larger than 50 MB/);
});

for (const [name, text, expectedMessage] of [
  ['an empty file', '\uFEFF\n', /is empty/],
  ['an unknown header', 'Date,Steps\n2024-03-04,9000\n', /No known header/],
  ['a workbook', 'PK\x03\x04content', /ZIP or Excel/],
  ['an unclosed quotation mark', 'Date,LDL,Note\n2024-03-04,130,"a\n2024-04-04,120,b\n', /Row 2/],
]) {
  test(`${name} is refused with its cause`, () =>
    assert.rejects(readImportText(text), expectedMessage));
}
