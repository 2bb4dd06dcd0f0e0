import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateNutrients } from '@/domain/food/amounts';
import { LIPID_KEYS } from '@/domain/health/lipidResult';
import { TABLE_SCHEMAS } from '@/domain/records/tables';
import { roundToDecimals } from '@/domain/text/formatNumber';
import { formatFoodAmount } from '@/locales/formatAmount';

import { readImportText, readSample } from '../../../../test/support/dataFiles';

function readSampleFile(name, answers) {
  return readImportText(readSample(`imports/${name}.csv`), answers);
}

function listData({ records }, table) {
  return records
    .filter((record) => record.table === table)
    .map(({ data }) => TABLE_SCHEMAS[table].parse(data));
}

function listAmounts(reading, key) {
  return listData(reading, 'logEntries')
    .map((entry) => calculateNutrients(entry)[key])
    .map((amount) => (amount === undefined ? null : roundToDecimals(amount, 4)));
}

function listPanels(reading) {
  return listData(reading, 'lipidResults').map((panel) =>
    LIPID_KEYS.map((key) => panel[key] && Math.round(panel[key])),
  );
}

function listWeights(reading) {
  return listData(reading, 'weightEntries').map(({ kg }) => roundToDecimals(kg, 1));
}

function listSkips({ skippedRows }) {
  return skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason]);
}

test('the headers tell which kind a file is', async () => {
  const expectedKinds = {
    'cronometer-servings': 'cronometer',
    'cronometer-biometrics': 'cronometer',
    'myfitnesspal-nutrition': 'myFitnessPal',
    'myfitnesspal-measurements': 'spreadsheet',
    'loseit-food-logs': 'loseIt',
    'loseit-weekly-summary': 'loseIt',
    'loseit-weights': 'loseIt',
    'lipid-spreadsheet': 'spreadsheet',
    'weight-spreadsheet': 'spreadsheet',
  };
  for (const [name, kind] of Object.entries(expectedKinds)) {
    assert.equal((await readSampleFile(name)).kind, kind, name);
  }
});

test('Cronometer: blank is unknown and 0.00 is zero', async () => {
  const reading = await readSampleFile('cronometer-servings');
  assert.deepEqual(listAmounts(reading, 'cholesterolMg'), [373, 170.5, 0, null]);
  assert.deepEqual(listAmounts(reading, 'vitaminB12Mcg'), [1.11, 0.4, 0, null]);
});

test('Cronometer: vitamin D in IU is converted', async () => {
  assert.equal(listAmounts(await readSampleFile('cronometer-servings'), 'vitaminDMcg')[0], 2.2);
});

test('Cronometer: vitamin A in IU and total omega-3 are reported and left unknown', async () => {
  const reading = await readSampleFile('cronometer-servings');
  assert.deepEqual(listAmounts(reading, 'vitaminAMcg'), [null, null, null, null]);
  assert.deepEqual(listAmounts(reading, 'omega3G'), [null, null, null, null]);
  assert.match(reading.ignoredColumns.join(), /Vitamin A \(IU\).*Omega-3 \(g\)/);
});

test('Cronometer: an amount without a weight gets no invented grams', async () => {
  const entries = listData(await readSampleFile('cronometer-servings'), 'logEntries');
  assert.deepEqual(entries.map(formatFoodAmount), [
    '2 large',
    '200 g',
    '2 × 0.25 Cup',
    '1 Serving',
  ]);
});

test('Cronometer: a file without nutrient columns gives entries of unknown figures', async () => {
  const reading = await readImportText(
    'Day,Group,Food Name,Amount\n2024-03-04,Lunch,Soup,1.00 cup\n',
  );
  assert.deepEqual(listAmounts(reading, 'kcal'), [null]);
});

test("Cronometer: biometrics give weights in each row's unit and one panel a day", async () => {
  const reading = await readSampleFile('cronometer-biometrics');
  assert.deepEqual(listWeights(reading), [90, 89.5]);
  assert.deepEqual(listPanels(reading), [[221, 142, null, null]]);
  assert.deepEqual(listSkips(reading), [[3, 'unsupportedMetric']]);
});

test('Cronometer: VLDL is not total cholesterol from a device', async () => {
  const text = 'Day,Metric,Unit,Amount\n2024-03-04,Cholesterol (VLDL),mg/dL,30\n';
  assert.deepEqual(listSkips(await readImportText(text)), [[2, 'unsupportedMetric']]);
});

test("Cronometer: an LDL above the same day's total is skipped", async () => {
  const text = 'Day,Metric,Unit,Amount\n2024-03-04,Total,mg/dL,121\n2024-03-04,LDL,mg/dL,242\n';
  assert.deepEqual(listSkips(await readImportText(text)), [[3, 'partAboveTotal']]);
});

test("Cronometer: an amount whose unit contradicts the row's is skipped", async () => {
  const text = 'Day,Metric,Unit,Amount\n2024-03-04,Weight,lbs,90 kg\n';
  assert.deepEqual(listSkips(await readImportText(text)), [[2, 'unitMismatch']]);
});

test('MyFitnessPal: zero cholesterol is unknown, whereas zero fat is zero', async () => {
  const reading = await readSampleFile('myfitnesspal-nutrition');
  assert.deepEqual(listAmounts(reading, 'cholesterolMg'), [372.5, null, null]);
  assert.deepEqual(listAmounts(reading, 'fatG'), [21.5, 28, 0]);
});

test('MyFitnessPal: percentages of the Daily Value are not read as amounts', async () => {
  const reading = await readSampleFile('myfitnesspal-nutrition');
  for (const key of ['vitaminAMcg', 'vitaminCMg', 'calciumMg', 'ironMg']) {
    assert.deepEqual(listAmounts(reading, key), [null, null, null]);
  }
});

test("MyFitnessPal: the notes on a day's meals become its note", async () => {
  assert.deepEqual(listData(await readSampleFile('myfitnesspal-nutrition'), 'dayNotes'), [
    { date: '2024-03-04', text: 'Café\nLate, hungry' },
  ]);
});

test('a weight without a unit is asked about, and nothing is read until it is answered', async () => {
  const reading = await readSampleFile('myfitnesspal-measurements');
  assert.deepEqual(reading.questions, [{ id: 'weightUnit', example: '198.4' }]);
  assert.deepEqual(reading.records, []);
});

test('Lose It!: "1,656" is thousands and n/a is unknown', async () => {
  const reading = await readSampleFile('loseit-food-logs');
  assert.deepEqual(listAmounts(reading, 'kcal'), [72, 72, 1656, 190]);
  assert.deepEqual(listAmounts(reading, 'sodiumMg'), [71, 71, 3720, 45]);
  assert.deepEqual(listAmounts(reading, 'cholesterolMg'), [186, 186, 140.5, null]);
});

test('Lose It!: dates are month first, and afternoon snacks are snacks', async () => {
  const { date, meal } = listData(await readSampleFile('loseit-food-logs'), 'logEntries').at(-1);
  assert.deepEqual([date, meal], ['2024-03-05', 'snacks']);
});

test('Lose It!: deleted foods and weights are skipped', async () => {
  const weights = await readSampleFile('loseit-weights', { weightUnit: 'lb' });
  assert.deepEqual(listSkips(await readSampleFile('loseit-food-logs')), [[4, 'deleted']]);
  assert.deepEqual(listWeights(weights), [90, 89.6]);
});

test('Lose It!: exercise is not food', async () => {
  const reading = await readSampleFile('loseit-weekly-summary');
  assert.deepEqual(listAmounts(reading, 'kcal'), [354]);
  assert.deepEqual(listSkips(reading), [[3, 'exercise']]);
});

test("spreadsheet: one column's mmol/L covers the others when their values fit it", async () => {
  const reading = await readSampleFile('lipid-spreadsheet');
  assert.deepEqual(listPanels(reading)[1], [200, 130, 50, null]);
});

test("spreadsheet: values that can only be mg/dL ignore another column's mmol/L", async () => {
  const text =
    'Date, Total Cholesterol, LDL-C, HDL (mmol/L), Trigs\n2024-03-04, 200, 130, 1.3, 150\n';
  assert.deepEqual(listPanels(await readImportText(text)), [[200, 130, 50, 150]]);
});

test('spreadsheet: small lipid values with no unit anywhere are asked about', async () => {
  const text = 'Date,Total,LDL\n2024-03-04,5.17,3.36\n';
  assert.deepEqual((await readImportText(text)).questions, [{ id: 'lipidUnit', example: '5.17' }]);
  assert.deepEqual(listPanels(await readImportText(text, { lipidUnit: 'mmolL' })), [
    [200, 130, null, null],
  ]);
});

test('spreadsheet: non-HDL, VLDL and ratios are not taken for lipids', async () => {
  const text = 'Date,Non-HDL,VLDL,Total/HDL,LDL\n2024-03-04,150,20,4,130\n';
  assert.deepEqual(listPanels(await readImportText(text)), [[null, 130, null, null]]);
});

test('spreadsheet: eaten cholesterol is not taken for a blood result', async () => {
  const reading = await readImportText(
    'Date,Weight (kg),Calories,Cholesterol\n2024-03-04,80,1900,210\n',
  );
  assert.deepEqual([listPanels(reading), listWeights(reading)], [[], [80]]);
});

test('spreadsheet: each unusable row is skipped with its reason', async () => {
  const reasonsByRow = {
    'soon,200,130,': 'invalidDate',
    '2024-02-30,200,130,': 'invalidDate',
    '2124-03-04,200,130,': 'dateOutOfRange',
    ',200,130,': 'emptyCell',
    '2024-03-04,,,': 'noFigures',
    '2024-03-04,high,,': 'invalidNumber',
    '2024-03-04,200/50,<40,': 'invalidNumber',
    '2024-03-04,2000,130,': 'outOfRange',
    '2024-03-04,5.2,3.4,': 'unitMismatch',
    '2024-03-04,130,200,': 'partAboveTotal',
    '2024-03-04,,,13.5 st': 'unsupportedUnit',
    '2024-03-04,200,130,93,5': 'extraCells',
  };
  const text = ['Date,Total (mg/dL),LDL (mg/dL),Weight (kg)', ...Object.keys(reasonsByRow)].join(
    '\n',
  );
  assert.deepEqual(
    listSkips(await readImportText(text)),
    Object.values(reasonsByRow).map((reason, index) => [index + 2, reason]),
  );
});

test('a Lose It! quantity may be a fraction', async () => {
  const text = 'Date,Name,Meal,Quantity,Units,Calories\n03/04/2024,Rice,Lunch,1 1/2,Cups,300\n';
  const { records } = await readImportText(text);
  assert.equal(records[0].data.amount.quantity, 1.5);
});
