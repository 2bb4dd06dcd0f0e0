import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import {
  collectItems,
  createSourceDirectory,
  writeArchive,
  writeBrandedArchive,
  writeOpenFoodFactsExport,
} from '../../test/support/sourceFiles';
import { createBuildReport } from './buildReport';
import { selectCatalogFoods } from './selectFoods';
import { findSourceFiles } from './sources';

const SR28_FOOD_COUNT = 8789;

async function selectAddedFoods(directory, addedCount) {
  const foods = selectCatalogFoods(
    await findSourceFiles(directory),
    createBuildReport(),
    SR28_FOOD_COUNT + addedCount,
  );
  return (await collectItems(foods)).slice(SR28_FOOD_COUNT).map(({ food }) => food);
}

test('the most scanned complete products that USDA lacks fill the catalogue', async () => {
  const directory = createSourceDirectory();
  await writeBrandedArchive(
    [{ description: 'From USDA data', gtin_upc: '036000291452' }],
    directory,
  );
  writeOpenFoodFactsExport(
    [
      { code: '95012346', product_name: 'Rare', unique_scans_n: 1 },
      { code: '0036000291452', product_name: 'Duplicate', unique_scans_n: 90 },
      { code: '3017620422003', product_name: 'Incomplete', unique_scans_n: 80, sugars_100g: '' },
      { code: '9501101531000', product_name: 'Popular', unique_scans_n: 70 },
    ],
    directory,
  );
  assert.deepEqual(
    (await selectAddedFoods(directory, 2)).map(({ name }) => name),
    ['From USDA data', 'Popular'],
  );
});

test('the newer of two figures for a menu item wins', async () => {
  const directory = createSourceDirectory();
  await writeArchive(
    'restaurant-nutrition-data.zip',
    { 'wendys.csv': 'Name,Calories\nFries (Large),480' },
    directory,
  );
  writeFileSync(
    path.join(directory, 'menustat.csv'),
    "restaurant,item_name,calories,cholesterol\nWendy's,Large Fries,530,0",
  );
  assert.deepEqual(
    (await selectAddedFoods(directory, 0)).map(({ nutrients }) => nutrients.kcal),
    [480],
  );
});
