import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseInternationalBarcode, parseUsBarcode } from './sourceBarcodes';

test('eleven digits are not a barcode', () => {
  assert.equal(parseUsBarcode('03600029145'), null);
});

test('ambiguous eight digits are UPC-E in the US and EAN-8 elsewhere', () => {
  assert.equal(parseUsBarcode('01234558'), '00012345000058');
  assert.equal(parseInternationalBarcode('01234558'), '00000001234558');
});
