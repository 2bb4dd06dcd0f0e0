import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listSurveyPortions } from './surveyPortions';

function getFirstPortion(gramsByDescription) {
  return listSurveyPortions(
    Object.entries(gramsByDescription).map(([description, grams]) => ({ description, grams })),
  )[0];
}

test('expresses the usual amount as a round count of a portion', () => {
  assert.deepEqual(
    getFirstPortion({ '1 cup': 240, '1 tablespoon': 15, 'Quantity not specified': 30 }),
    { name: 'tbsp', size: 15, defaultQuantity: 2 },
  );
});

test('adds a serving when no portion comes near the usual amount', () => {
  assert.deepEqual(getFirstPortion({ '1 cake': 1200, 'Quantity not specified': 100 }), {
    name: 'serving',
    size: 100,
  });
});

test('ignores a usual amount of 0', () => {
  assert.deepEqual(getFirstPortion({ '1 cup': 246, 'Quantity not specified': 0 }), {
    name: 'cup',
    size: 246,
  });
});
