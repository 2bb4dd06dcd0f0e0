import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SINGLE_SERVING } from '@/domain/food/amounts';
import { buildShoppingRows } from '@/domain/planning/shoppingList';

import { createFood, EGG } from '../../test/support/foods';
import { createEggItem } from '../../test/support/plans';
import { formatShoppingList, formatShoppingQuantity } from './formatShopping';

const [LARGE] = EGG.portions;

const QUANTITY_CASES = [
  ['metric', '100g', [[6, LARGE]], '6 large · 300 g'],
  ['us', '100g', [[6, LARGE]], '6 large · 10.6 oz'],
  [
    'metric',
    '100g',
    [
      [2, LARGE],
      [30, 'g'],
    ],
    '2 large + 30 g · 130 g in all',
  ],
  ['metric', '100g', [[1250, 'g']], '1.25 kg'],
  ['us', '100g', [[24, 'oz']], '1.5 lb'],
  ['us', '100g', [[0.5, 'g']], '0.5 g · <0.1 oz'],
  ['metric', '100ml', [[1500, 'ml']], '1.5 L'],
  ['us', '100ml', [[48, 'flOz']], '1.5 qt'],
  ['metric', 'serving', [[2, SINGLE_SERVING]], '2 servings'],
];

function buildRows(records) {
  return buildShoppingRows({ recipes: [], ownItems: [], checks: [], ...records });
}

for (const [unitSystem, basis, amounts, expected] of QUANTITY_CASES) {
  test(`a ${unitSystem} quantity is formatted as "${expected}"`, () => {
    const food = createFood({ basis });
    const plannedFoods = amounts.map(([quantity, unit]) => ({ food, amount: { quantity, unit } }));
    const [row] = buildRows({ plannedFoods });
    assert.equal(formatShoppingQuantity(row, unitSystem), expected);
  });
}

test('a drink planned in portions has no weight', () => {
  const food = createFood({ category: 'drinks' });
  const amount = { quantity: 4, unit: { name: 'cup', size: 248 } };
  const [row] = buildRows({ plannedFoods: [{ food, amount }] });
  assert.equal(formatShoppingQuantity(row, 'us'), '4 cups');
});

test('the shared text lists unchecked items by section and counts the others', () => {
  const rows = buildRows({
    plannedFoods: [createEggItem(2)],
    ownItems: [
      { id: 'own:foil', text: 'Foil' },
      { id: 'own:soap', text: 'Soap' },
    ],
    checks: [{ id: 'own:soap', quantity: 1 }],
  });
  const range = { start: '2027-01-04', end: '2027-01-10' };
  assert.deepEqual(formatShoppingList({ range, rows }, 'metric').split('\n\n'), [
    'Shopping List\n4 Jan 2027 to 10 Jan 2027',
    'Your items\n- Foil',
    'Dairy and eggs\n- Egg, whole, raw, fresh: 2 large · 100 g',
    '1 ticked item is not shown.',
  ]);
});
