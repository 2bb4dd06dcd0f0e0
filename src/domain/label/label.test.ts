import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatFoodAmount } from '@/locales/formatAmount';
import { formatNutrient } from '@/locales/formatNutrient';

import { parseLabel } from '../../../test/support/labels';
import { calculateNutrients, getDefaultAmount, listAmountUnits } from '../food/amounts';
import { createCustomFood } from './label';

function createFoodFromLabel(format, fields) {
  return createCustomFood(parseLabel(format, fields));
}

function formatCholesterol(food, amount = getDefaultAmount(food)) {
  return formatNutrient('cholesterolMg', calculateNutrients({ food, amount }).cholesterolMg);
}

test('30 mg per 28 g serving is 30 mg in a serving and 107 mg in 100 g', () => {
  const food = createFoodFromLabel('us', { servingSize: '28', cholesterolMg: '30' });
  assert.equal(formatCholesterol(food), '30 mg');
  assert.equal(formatCholesterol(food, { quantity: 100, unit: 'g' }), '107 mg');
});

test('22 mg per 100 ml is 33 mg in 150 ml, and the food is measured only by volume', () => {
  const food = createFoodFromLabel('eu', { sizeUnit: 'ml', cholesterolMg: '22' });
  assert.equal(formatCholesterol(food, { quantity: 150, unit: 'ml' }), '33 mg');
  assert.deepEqual(listAmountUnits(food), ['ml', 'flOz']);
});

test('a serving without a weight is given no grams', () => {
  const food = createFoodFromLabel('us', { servingQuantity: '2', servingName: 'capsule' });
  assert.equal(formatFoodAmount({ food, amount: getDefaultAmount(food) }), '2 capsules');
});

test('one capsule of a two-capsule serving has half of its figures', () => {
  const fields = { servingQuantity: '2', servingName: 'capsule', cholesterolMg: '10' };
  const food = createFoodFromLabel('us', fields);
  assert.equal(formatCholesterol(food, { quantity: 1, unit: food.portions[0] }), '5 mg');
});

test('an empty figure is unknown and a typed 0 is known', () => {
  assert.deepEqual(createFoodFromLabel('us', { satFatG: '0' }).nutrients, { satFatG: 0 });
});

test('salt is stored as sodium', () => {
  assert.deepEqual(createFoodFromLabel('eu', { saltG: '1,5' }).nutrients, { sodiumMg: 600 });
});

test('kJ is converted when the label gives no kcal', () => {
  assert.equal(Math.round(createFoodFromLabel('eu', { energyKj: '1046' }).nutrients.kcal), 250);
});

test('printed kcal take precedence over kJ', () => {
  assert.equal(createFoodFromLabel('eu', { energyKj: '1046', kcal: '248' }).nutrients.kcal, 248);
});

test('a figure that only the other format shows is ignored', () => {
  assert.deepEqual(createFoodFromLabel('us', { saltG: '1' }).nutrients, {});
});

test('eight digits with two readings keep the reading that was scanned', () => {
  const label = parseLabel('us', { barcode: '01234565' });
  assert.equal(createCustomFood(label, { barcode: '00000001234565' }).barcode, '00000001234565');
});
