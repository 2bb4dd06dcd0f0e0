import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  calculateCheckDigit,
  formatBarcode,
  isBarcode,
  isRestrictedBarcode,
  parseScannedBarcode,
  parseTypedBarcode,
} from './barcodes';

test('the UPC-A, EAN-13 and UPC-E forms of a product give one barcode', () => {
  for (const text of ['042100005264', '0042100005264', '04252614']) {
    assert.deepEqual(parseTypedBarcode(text), ['00042100005264']);
  }
});

test('expands every UPC-E layout', () => {
  const expansions = {
    '03456703': '034000005673',
    '06397126': '063200009716',
    '09847531': '098400000751',
    '04567840': '045670000080',
    '01234558': '012345000058',
    '12345670': '123456000070',
  };
  for (const [upcE, upcA] of Object.entries(expansions)) {
    assert.deepEqual(parseScannedBarcode(upcE, 'upc_e'), [`00${upcA}`]);
  }
});

test('typed digits that are valid as UPC-E and as EAN-8 give both barcodes', () => {
  assert.deepEqual(parseTypedBarcode('01234558'), ['00012345000058', '00000001234558']);
});

test('a scanned EAN-8 is never expanded', () => {
  assert.deepEqual(parseScannedBarcode('01234558', 'ean8'), ['00000001234558']);
});

test('accepts 12 or 13 digits under either scanner type', () => {
  assert.deepEqual(parseScannedBarcode('036000291452', 'ean13'), ['00036000291452']);
  assert.deepEqual(parseScannedBarcode('0036000291452', 'upc_a'), ['00036000291452']);
});

test('ignores spaces and hyphens in typed digits', () => {
  assert.deepEqual(parseTypedBarcode(' 0 36000-29145 2'), ['00036000291452']);
});

test('rejects a wrong check digit, a wrong length, letters and all zeros', () => {
  for (const text of ['036000291453', '36000291452', '03600029145x', '000000000000', '']) {
    assert.deepEqual(parseTypedBarcode(text), []);
  }
});

test('isBarcode accepts only the stored form', () => {
  assert.deepEqual(['00036000291452', '036000291452', '00036000291453'].map(isBarcode), [
    true,
    false,
    false,
  ]);
});

test('in-store and company-internal codes are restricted', () => {
  for (const barcode of ['00212345678909', '00412345678903', '02012345678903', '00000020123451']) {
    assert.equal(isRestrictedBarcode(barcode), true, barcode);
  }
});

test('global codes are not restricted', () => {
  for (const barcode of ['00036000291452', '00042100005264', '03017620422003', '00000095012346']) {
    assert.equal(isRestrictedBarcode(barcode), false, barcode);
  }
});

test('formats a barcode at its printed length', () => {
  assert.deepEqual(['00000095012346', '00036000291452', '03017620422003'].map(formatBarcode), [
    '95012346',
    '036000291452',
    '3017620422003',
  ]);
});

test('a formatted barcode parses back to itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9_999_999_999_999 }), (payloadNumber) => {
      const payload = String(payloadNumber).padStart(13, '0');
      const barcode = payload + calculateCheckDigit(payload);
      assert.ok(parseTypedBarcode(formatBarcode(barcode)).includes(barcode));
    }),
    { seed: 1 },
  );
});
