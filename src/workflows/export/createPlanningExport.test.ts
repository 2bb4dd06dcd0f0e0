import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRecipeChanges } from '@/db/recipes';

import { openDatabaseWith, readImportText } from '../../../test/support/dataFiles';
import {
  createEggItem,
  createPlanRecords,
  createShoppingRangeRecord,
} from '../../../test/support/plans';
import { createRecipe } from '../../../test/support/recipes';
import { RejectedFileError } from '../readFileText';
import { createPlanningExport } from './createPlanningExport';

async function createPlanningText() {
  const recipe = createRecipe({ extraLines: [{ status: 'unmatched', text: '2 sprigs lovage' }] });
  const database = await openDatabaseWith([
    ...createRecipeChanges('omelette', recipe),
    ...createPlanRecords([createEggItem(2)]),
    createShoppingRangeRecord('2027-01-04'),
  ]);
  return (await createPlanningExport(database, 'metric')).chunks.join('');
}

for (const [subject, expectedRow] of [
  ['a weighed recipe line', /^Omelette,2,"?100 g Egg.*,100 g,$/m],
  ['an unmatched recipe line', /^Omelette,2,2 sprigs lovage,,,Not counted/m],
  ['a planned food', /^2027-01-04,Breakfast,"?Egg.*,2 large · 100 g$/m],
  ['a shopping item', /^Dairy and eggs,"?Egg.*,2 large · 100 g,No$/m],
]) {
  test(`the file has a row for ${subject}`, async () => {
    assert.match(await createPlanningText(), expectedRow);
  });
}

test('planned foods cannot be imported as eaten', async () => {
  await assert.rejects(readImportText(await createPlanningText()), RejectedFileError);
});
