import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood, EGG } from '../../../test/support/foods';
import {
  calculateNutrients,
  getDefaultAmount,
  isQuantityInRange,
  listAmountUnits,
  SINGLE_SERVING,
} from './amounts';

test('one large egg has 186 mg of cholesterol', () => {
  assert.equal(calculateNutrients({ food: EGG, amount: getDefaultAmount(EGG) }).cholesterolMg, 186);
});

test('150 ml at 22 mg per 100 ml is 33 mg', () => {
  const food = createFood({ basis: '100ml', nutrients: { cholesterolMg: 22 } });
  assert.deepEqual(calculateNutrients({ food, amount: { quantity: 150, unit: 'ml' } }), {
    cholesterolMg: 33,
  });
});

test('a per-serving food scales by the count of servings', () => {
  const food = createFood({ basis: 'serving', nutrients: { cholesterolMg: 85 } });
  assert.deepEqual(calculateNutrients({ food, amount: { quantity: 2, unit: SINGLE_SERVING } }), {
    cholesterolMg: 170,
  });
});

test('a food measured by volume offers no mass unit', () => {
  assert.deepEqual(listAmountUnits(createFood({ basis: '100ml' })), ['ml', 'flOz']);
});

test('a per-serving food offers only servings', () => {
  assert.deepEqual(listAmountUnits(createFood({ basis: 'serving' })), [SINGLE_SERVING]);
});

test('the default amount is the label serving', () => {
  const tablespoon = { name: 'tbsp', size: 16, defaultQuantity: 2 };
  assert.deepEqual(getDefaultAmount(createFood({ portions: [tablespoon] })), {
    quantity: 2,
    unit: tablespoon,
  });
});

test('a count of portions ranges from 0.01 to 99', () => {
  const isAccepted = (quantity) => isQuantityInRange({ quantity, unit: SINGLE_SERVING });
  assert.deepEqual([0.009, 0.01, 99, 99.1].filter(isAccepted), [0.01, 99]);
});
