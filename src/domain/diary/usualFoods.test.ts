import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFood, createFoodEntry } from '../../../test/support/foods';
import { listUsualFoods } from './usualFoods';

function listUsualLunchIds(lunchCountsById, mealEntries = []) {
  const history = Object.entries(lunchCountsById).map(([id, lunch]) => ({
    food: createFood({ id }),
    countByMeal: { breakfast: 9, lunch, dinner: 0, snacks: 0 },
  }));
  return listUsualFoods(history, 'lunch', mealEntries).map((item) => item.food.id);
}

test('the four foods most often logged to the meal are listed, most often first', () => {
  assert.deepEqual(listUsualLunchIds({ a: 1, b: 5, c: 2, d: 4, e: 3 }), ['b', 'd', 'e', 'c']);
});

test('a food logged only to other meals is excluded', () => {
  assert.deepEqual(listUsualLunchIds({ a: 0, b: 1 }), ['b']);
});

test('a food already in the meal is excluded', () => {
  assert.deepEqual(
    listUsualLunchIds({ a: 2, b: 1 }, [createFoodEntry({ food: createFood({ id: 'a' }) })]),
    ['b'],
  );
});
