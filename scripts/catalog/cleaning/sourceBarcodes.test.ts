import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseInternationalBarcode, parseUsBarcode } from './sourceBarcodes';

test('restores a missing check digit', () => {
  assert.equal(parseUsBarcode('03600029145'), '00036000291452');
});

test('restores a missing leading zero', () => {
  assert.equal(parseUsBarcode('36000291452'), '00036000291452');
});

test('ambiguous eight digits are UPC-E in the US and EAN-8 elsewhere', () => {
  assert.equal(parseUsBarcode('01234558'), '00012345000058');
  assert.equal(parseInternationalBarcode('01234558'), '00000001234558');
});
