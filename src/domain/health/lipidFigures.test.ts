import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPanel } from '../../../test/support/healthRecords';
import { calculateLipidFigures, hasPartAboveTotal } from './lipidFigures';

/** Total, HDL, triglycerides, and the Sampson LDL that the CDC published for NHANES 2017-2020. */
const NHANES_PANELS = [
  [166, 72, 40, 85, '85.18'],
  [165, 40, 102, 106, '106.19'],
  [333, 50, 138, 257, '257.14'],
  [120, 53, 217, 33, '33.34'],
  [207, 36, 250, 127, '126.54'],
  [246, 24, 394, 148, '148.08'],
  [268, 49, 479, 132, '132.07'],
  [265, 26, 708, 113, '112.67'],
];

function calculateFigures(totalMgDl, hdlMgDl, trigMgDl, ldlMgDl = null) {
  return calculateLipidFigures({ totalMgDl, hdlMgDl, trigMgDl, ldlMgDl });
}

for (const [total, hdl, trig, publishedLdl, expectedLdl] of NHANES_PANELS) {
  test(`total ${total}, HDL ${hdl} and triglycerides ${trig} give LDL ${publishedLdl}`, () => {
    const { ldlMgDl, isLdlCalculated } = calculateFigures(total, hdl, trig);
    assert.equal(Math.round(ldlMgDl), publishedLdl);
    assert.equal(ldlMgDl.toFixed(2), expectedLdl);
    assert.equal(isLdlCalculated, true);
  });
}

for (const trig of [800, 807]) {
  test(`LDL is not calculated from triglycerides of ${trig}`, () => {
    const { ldlMgDl, isLdlCalculated } = calculateFigures(246, 28, trig);
    assert.deepEqual([ldlMgDl, isLdlCalculated], [null, false]);
  });
}

test('a negative calculated LDL is not shown', () => {
  assert.equal(calculateFigures(80, 60, 200).ldlMgDl, null);
});

test('a measured LDL is never replaced', () => {
  const { ldlMgDl, isLdlCalculated } = calculateFigures(165, 40, 102, 99);
  assert.deepEqual([ldlMgDl, isLdlCalculated], [99, false]);
});

test('non-HDL and the ratio come from total and HDL', () => {
  const { nonHdlMgDl, totalToHdlRatio } = calculateFigures(200, 50, null);
  assert.deepEqual([nonHdlMgDl, totalToHdlRatio], [150, 4]);
});

test('nothing is derived from an HDL above the total', () => {
  const { nonHdlMgDl, totalToHdlRatio, ldlMgDl } = calculateFigures(50, 200, 100);
  assert.deepEqual([nonHdlMgDl, totalToHdlRatio, ldlMgDl], [null, null, null]);
});

test('an LDL above the total is detected', () => {
  assert.equal(hasPartAboveTotal(createPanel({ totalMgDl: 130, ldlMgDl: 200 })), true);
  assert.equal(hasPartAboveTotal(createPanel({ totalMgDl: 200, ldlMgDl: 130 })), false);
});
