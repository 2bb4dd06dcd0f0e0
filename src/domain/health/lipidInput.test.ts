import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { findUnitMismatch, formatLipidInput, getLipidRange } from './lipidInput';
import { convertLipidToMgDl, LIPID_KEYS, LIPID_UNITS } from './lipidResult';

const MG_DL_TEXTS = { totalMgDl: '120', ldlMgDl: '33', hdlMgDl: '24', trigMgDl: '40' };
const MMOL_TEXTS = { totalMgDl: '8,6', ldlMgDl: '6.6', hdlMgDl: '1.9', trigMgDl: '9.1' };

test('ordinary results in their own unit are not queried', () => {
  assert.equal(findUnitMismatch(MG_DL_TEXTS, 'mgDl'), undefined);
  assert.equal(findUnitMismatch(MMOL_TEXTS, 'mmolL'), undefined);
});

test('results in the other unit are queried', () => {
  assert.equal(findUnitMismatch(MMOL_TEXTS, 'mgDl'), 'totalMgDl');
  assert.equal(findUnitMismatch(MG_DL_TEXTS, 'mmolL'), 'totalMgDl');
});

test('the query names the one result in the other unit', () => {
  assert.equal(
    findUnitMismatch({ ...MG_DL_TEXTS, ldlMgDl: '', hdlMgDl: '1.2' }, 'mgDl'),
    'hdlMgDl',
  );
});

test('the accepted range in mmol/L lies within 1 to 1,000 mg/dL', () => {
  assert.deepEqual(getLipidRange('ldlMgDl', 'mmolL'), { min: 0.03, max: 25.85 });
  assert.deepEqual(getLipidRange('trigMgDl', 'mmolL'), { min: 0.02, max: 11.29 });
});

test('a stored value reopens as it was typed', () => {
  const values = fc.integer({ min: 1, max: 100_000 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(
      fc.constantFrom(...LIPID_KEYS),
      fc.constantFrom(...LIPID_UNITS),
      values,
      (key, unit, value) => {
        assert.equal(
          formatLipidInput(key, convertLipidToMgDl(key, value, unit), unit),
          String(value),
        );
      },
    ),
    { seed: 1 },
  );
});
