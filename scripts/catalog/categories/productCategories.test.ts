import assert from 'node:assert/strict';
import { test } from 'node:test';

import { classifyProduct } from './productCategories';

const CASES = [
  ['Cheese', 'Chocolate Spread', 'Cheese'],
  ['Popcorn, Peanuts, Seeds & Related Snacks', 'Kettle Corn', 'Popcorn'],
  ['Popcorn, Peanuts, Seeds & Related Snacks', 'Party Mix', 'Nuts'],
  ['Meat/Poultry/Other Animals - Prepared/Processed', 'Chicken Wings', 'Chicken'],
  ['Ketchup, Mustard, BBQ & Cheese Sauce', 'Original', 'Table sauces'],
  ['', 'Chicken Noodle Soup', 'Soups'],
  ['', 'Chocolate Chip Cookies', 'Cookies and biscuits'],
  ['', 'Tuna in Olive Oil', 'Fish'],
  ['unknown', 'Original', 'Other foods'],
];

for (const [sourceCategory, name, expected] of CASES) {
  test(`files "${name}" of category "${sourceCategory}" under ${expected}`, () => {
    assert.equal(classifyProduct(sourceCategory, name).subcategory, expected);
  });
}
