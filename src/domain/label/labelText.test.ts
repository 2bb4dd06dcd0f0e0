import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLabelText } from '../../../test/support/labels';
import { HAM } from '../../../test/support/products';
import { createCustomFood, labelSchema } from './label';
import { convertLabelText, getLabelText, omitEmptyFields } from './labelText';

test('a saved food reopens with its text as typed', () => {
  const text = createLabelText('eu', { servingSize: '1 ½', sizeUnit: 'oz', saltG: '0,75' });
  const food = { ...createCustomFood(labelSchema.parse(text)), labelText: omitEmptyFields(text) };
  assert.deepEqual(getLabelText(food), text);
});

test('a product with a UPC opens per serving', () => {
  const { format, servingSize, fatG } = getLabelText(HAM);
  assert.deepEqual({ format, servingSize, fatG }, { format: 'us', servingSize: '28', fatG: '7' });
});

test('a product with an EAN opens per 100 g', () => {
  const { format, fatG, saltG } = getLabelText({ ...HAM, barcode: '03017620422003' });
  assert.deepEqual({ format, fatG, saltG }, { format: 'eu', fatG: '25', saltG: '4.91' });
});

test('an unedited copy has the figures of the product', () => {
  const copy = createCustomFood(labelSchema.parse(getLabelText(HAM)), HAM);
  for (const [key, expected] of Object.entries(HAM.nutrients)) {
    assert.ok(Math.abs(copy.nutrients[key] - expected) < 0.005, key);
  }
});

test('changing the format converts the figures', () => {
  assert.equal(convertLabelText(getLabelText(HAM), 'eu').cholesterolMg, '71');
});

test('changing the format keeps the figures of a serving without a size', () => {
  const text = createLabelText('us', { cholesterolMg: '10' });
  assert.deepEqual(convertLabelText(text, 'eu'), { ...text, format: 'eu' });
});
