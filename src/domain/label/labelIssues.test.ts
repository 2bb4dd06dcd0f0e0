import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseLabel } from '../../../test/support/labels';
import { findLabelIssues } from './labelIssues';

function listIssues(format, fields) {
  return findLabelIssues(parseLabel(format, fields)).map(({ field, kind }) => `${field} ${kind}`);
}

for (const [description, format, fields, expected] of [
  [
    'more fat than the serving weighs',
    'us',
    { servingSize: '28', fatG: '40' },
    ['fatG exceedsMaximum'],
  ],
  ['kJ typed as kcal', 'eu', { kcal: '1656' }, ['kcal exceedsMaximum']],
  ['salt typed in mg', 'eu', { saltG: '450' }, ['saltG exceedsMaximum']],
  ['saturated fat above total fat', 'us', { fatG: '2', satFatG: '5' }, ['satFatG exceedsTotal']],
  [
    'macronutrients above 100 g in sum',
    'eu',
    { fatG: '60', carbG: '60' },
    ['fatG exceedsWeight', 'carbG exceedsWeight'],
  ],
  ['swapped kJ and kcal', 'eu', { energyKj: '100', kcal: '418' }, ['energyKj energyMismatch']],
  [
    'a named serving of unknown size',
    'eu',
    { servingName: 'slice' },
    ['servingSize servingSizeRequired'],
  ],
  ['a wrong check digit', 'us', { barcode: '036000291453' }, ['barcode invalidBarcode']],
]) {
  test(`rejects ${description}`, () => assert.deepEqual(listIssues(format, fields), expected));
}

for (const [description, format, fields] of [
  ['the rounded figures of an oil', 'us', { servingSize: '13.6', fatG: '14', kcal: '130' }],
  ['a syrup with over 100 g of sugar per 100 ml', 'eu', { sizeUnit: 'ml', carbG: '115' }],
  ['a large meal of unknown weight', 'us', { kcal: '2400', cholesterolMg: '900' }],
]) {
  test(`accepts ${description}`, () => assert.deepEqual(listIssues(format, fields), []));
}
