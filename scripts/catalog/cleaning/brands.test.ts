import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cleanBrand } from './brands';

const CASES = {
  'The Kroger Co.': 'Kroger',
  'GENERAL MILLS SALES INC.': 'General Mills',
  'MCCORMICK & COMPANY, INC.': 'McCormick & Company',
  'THE LAUGHING COW': 'The Laughing Cow',
  'Wal-Mart Stores, Inc.': 'Walmart',
  nutella: 'Nutella',
  'NOT A BRANDED ITEM': null,
  '': null,
};

for (const [text, expected] of Object.entries(CASES)) {
  test(`reads "${text}" as ${expected ?? 'no brand'}`, () => {
    assert.equal(cleanBrand(text), expected);
  });
}
