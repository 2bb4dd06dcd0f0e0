import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFoodEntry, createQuickEntry } from '../../../test/support/foods';
import { averageNutrient, sumNutrient } from './totals';

function createCholesterolEntry(cholesterolMg, date = '2027-01-04') {
  return createFoodEntry({ date, nutrients: { cholesterolMg } });
}

test('a food without the figure makes the total a lower bound', () => {
  const total = sumNutrient([createCholesterolEntry(186), createFoodEntry()], 'cholesterolMg');
  assert.deepEqual(total, { amount: 186, knownCount: 1, unknownCount: 1 });
});

test('a true zero is not counted as unknown', () => {
  const total = sumNutrient([createCholesterolEntry(0)], 'cholesterolMg');
  assert.deepEqual(total, { amount: 0, knownCount: 1, unknownCount: 0 });
});

test('a quick entry adds its cholesterol', () => {
  const entries = [createCholesterolEntry(186), createQuickEntry(150)];
  assert.equal(sumNutrient(entries, 'cholesterolMg').amount, 336);
});

test('a quick entry is not reported as lacking other nutrients', () => {
  const total = sumNutrient([createQuickEntry(150)], 'satFatG');
  assert.deepEqual(total, { amount: null, knownCount: 0, unknownCount: 0 });
});

test('an average counts a day of 0 mg and skips an unlogged day', () => {
  const entries = [
    createCholesterolEntry(300, '2027-01-01'),
    createCholesterolEntry(0, '2027-01-02'),
    createCholesterolEntry(300, '2027-01-04'),
  ];
  const { amount, dayCount } = averageNutrient(entries, 'cholesterolMg', '2027-01-04');
  assert.deepEqual({ amount, dayCount }, { amount: 200, dayCount: 3 });
});

test('an average skips a day with no known figure', () => {
  const entries = [createCholesterolEntry(300), createFoodEntry({ date: '2027-01-03' })];
  assert.equal(averageNutrient(entries, 'cholesterolMg', '2027-01-04').amount, 300);
});

test('an average skips days after today', () => {
  const entries = [createCholesterolEntry(300), createCholesterolEntry(10, '2027-01-05')];
  assert.equal(averageNutrient(entries, 'cholesterolMg', '2027-01-04').amount, 300);
});
