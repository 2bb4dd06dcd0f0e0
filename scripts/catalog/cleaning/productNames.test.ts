import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_FOOD_NAME_LENGTH } from '@/domain/food/food';

import { cleanProductName } from './productNames';

const CASES = {
  "MRS. O'MALLEY'S BBQ SAUCE WITH HONEY": "Mrs. O'Malley's BBQ Sauce with Honey",
  'GRADE A LOW-FAT MILK WITH VITAMIN A & D': 'Grade A Low-Fat Milk with Vitamin A & D',
  'JALAPEÑO DIP': 'Jalapeño Dip',
  'WILD CHERRY BITES, WILD CHERRY': 'Wild Cherry Bites',
  'YOGURT, VANILLA, VANILLA': 'Yogurt, Vanilla',
  'VEGGIE BURGERS 3OZ 48CT': 'Veggie Burgers',
  'HILLTOP, SOUR CREAM': 'Sour Cream',
  'Mac &#38; Cheese®': 'Mac & Cheese',
  'Mixed case stays OK': 'Mixed case stays OK',
  '???': '',
};

for (const [text, expected] of Object.entries(CASES)) {
  test(`cleans "${text}"`, () => {
    assert.equal(cleanProductName(text, 'Hilltop'), expected);
  });
}

test('shortens an overlong name at a word boundary', () => {
  const name = cleanProductName('ASSORTED CHOCOLATES '.repeat(20), null);
  assert.ok(name.length <= MAX_FOOD_NAME_LENGTH);
  assert.match(name, /(Assorted|Chocolates)…$/);
});
