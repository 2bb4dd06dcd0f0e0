import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFoodEntry, createQuickEntry } from '../../../test/support/foods';
import { calculateMacroSplit } from './macroSplit';

test('1 g of each macronutrient splits 23.5, 23.5 and 52.9, whatever the stated calories', () => {
  const entry = createFoodEntry({ nutrients: { proteinG: 1, carbG: 1, fatG: 1, kcal: 20 } });
  const { percents } = calculateMacroSplit([entry]);
  assert.deepEqual(
    Object.values(percents).map((percent) => percent.toFixed(1)),
    ['23.5', '23.5', '52.9'],
  );
});

test('entries without macronutrient energy have no split', () => {
  const water = createFoodEntry({ nutrients: { proteinG: 0, carbG: 0, fatG: 0 } });
  assert.equal(calculateMacroSplit([water, createQuickEntry(150)]), null);
});

test('a food that lacks a macronutrient is counted as incomplete', () => {
  const entries = [createFoodEntry({ nutrients: { fatG: 1 } }), createQuickEntry(150)];
  assert.equal(calculateMacroSplit(entries).incompleteFoodCount, 1);
});
