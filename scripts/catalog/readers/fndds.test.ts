import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatCsv, runReader, writeArchive } from '../../../test/support/sourceFiles';
import { readFnddsFoods } from './fndds';

function formatFoodTable(...rows) {
  return formatCsv(rows.map((row) => ({ fdc_id: 7, ...row })));
}

async function readSalmon() {
  const archivePath = writeArchive('survey.zip', {
    'survey_fndds_food.csv': formatFoodTable({ food_code: 26137110, wweia_category_number: 2402 }),
    'food.csv': formatFoodTable({ description: 'Fish, salmon, NFS' }),
    'food_nutrient.csv': formatFoodTable(
      ...Object.entries({ 208: 200, 601: 70, 629: 0.5, 621: 0.75 }).map(
        ([nutrient_id, amount]) => ({ nutrient_id, amount }),
      ),
    ),
    'food_portion.csv': formatFoodTable(
      { seq_num: 1, portion_description: '1 cup', gram_weight: 135 },
      { seq_num: 2, portion_description: '1 fillet', gram_weight: 210 },
      { seq_num: 3, portion_description: 'Guideline amount in salad', gram_weight: 50 },
      { seq_num: 4, portion_description: 'Quantity not specified', gram_weight: 210 },
    ),
    'food_attribute.csv': formatFoodTable(
      { food_attribute_type_id: 1000, value: 'sockeye' },
      { food_attribute_type_id: 1001, value: 'NS as to cooking method' },
      { food_attribute_type_id: 1002, value: 'Moisture change: 0%' },
    ),
    'input_food.csv': formatFoodTable({ sr_code: 15236 }),
  });
  return (await runReader(readFnddsFoods, archivePath)).sourceFoods[0];
}

test('identifies and files a food by its survey codes', async () => {
  const { food, subcategory } = await readSalmon();
  assert.deepEqual([food.id, food.category, subcategory], ['fndds:26137110', 'seafood', 'Fish']);
});

test('reads amounts by nutrient number and adds EPA to DHA', async () => {
  assert.deepEqual((await readSalmon()).food.nutrients, {
    kcal: 200,
    cholesterolMg: 70,
    omega3G: 1.25,
  });
});

test("leads with the usual portion and omits the coders' portions", async () => {
  assert.deepEqual((await readSalmon()).food.portions, [
    { name: 'fillet', size: 210 },
    { name: 'cup', size: 135 },
  ]);
});

test('takes other names, but not coding notes, as aliases', async () => {
  assert.deepEqual((await readSalmon()).aliases, ['sockeye']);
});
