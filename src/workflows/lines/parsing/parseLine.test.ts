import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseLine } from './parseLine';

for (const [text, quantity, unitName] of [
  ['1½ cups milk', 1.5, 'cup'],
  ['1-1/2 cups milk', 1.5, 'cup'],
  ['1,5 l milk', 1.5, 'liter'],
  ['1,500 g flour', 1500, 'gram'],
  ['200g/7oz flour', 200, 'gram'],
  ['1 cup (120 g) flour', 120, 'gram'],
  ['1 lb 8 oz beef', 1.5, 'pound'],
  ['1 cup plus 2 tbsp flour', 1.125, 'cup'],
  ['2 T. oil', 2, 'tablespoon'],
  ['2 t oil', 2, 'teaspoon'],
  ['2 (15 oz) cans beans', 30, 'ounce'],
  ['2 x 400g tins tomatoes', 800, 'gram'],
  ['2 steaks (8 oz each)', 16, 'ounce'],
  ['2 steaks (1 lb total)', 1, 'pound'],
  ['chicken breast 200g', 200, 'gram'],
  ['eggs x2', 2, null],
  ['3 garlic cloves', 3, 'clove'],
  ['2-3 cloves garlic', 2.5, 'clove'],
  ['half a banana', 0.5, null],
  ['half a dozen eggs', 6, null],
  ['a couple of eggs', 2, null],
  ['a cup and a half of milk', 1.5, 'cup'],
  ['three quarters of a cup of milk', 0.75, 'cup'],
  ['a hundred and seventy-five grams of yogurt', 175, 'gram'],
]) {
  test(`"${text}" is ${quantity} ${unitName ?? 'items'}`, () => {
    assert.deepEqual(parseLine(text).measures[0], { quantity, unitName });
  });
}

for (const text of ['2% milk', 'salt to taste', 'half and half', '80/20 ground beef']) {
  test(`"${text}" has no amount`, () => {
    assert.deepEqual(parseLine(text).measures, []);
  });
}

for (const text of ['2-3 eggs', '1 heaped tbsp flour', '1 (15 oz) can beans, drained']) {
  test(`the amount of "${text}" is approximate`, () => {
    assert.equal(parseLine(text).isApproximate, true);
  });
}

for (const [text, expectedName] of [
  ['1 large onion, finely chopped', 'onion'],
  ['1 cup rice, brown', 'brown rice'],
  ['1 lb boneless, skinless chicken', 'boneless skinless chicken'],
  ['2 tbsp oil, plus more for the pan', 'oil'],
  ['1 cup chicken or vegetable stock', 'vegetable stock'],
  ['1 tin tuna', 'canned tuna'],
  ['juice of half a lemon', 'lemon juice'],
]) {
  test(`"${text}" names ${expectedName}`, () => {
    assert.equal(parseLine(text).words.join(' '), expectedName);
  });
}
