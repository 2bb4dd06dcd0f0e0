import { MILLILITERS_PER_FLUID_OUNCE } from '@/domain/units';

import type { RecordOutcome } from '../buildReport';
import { getChainFromFileName } from '../categories/chains';
import { cleanMenuItems, type RawMenuItem } from '../cleaning/menuItems';
import { readCsvTable, type GetField, type Table } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';
import { openCsvArchive } from '../files/zipArchive';
import type { LabelServing } from '../portions/labelServing';
import type { SourceFood } from '../sourceFood';
import { readMenuNutrients, type NutrientColumns } from './menuNutrients';

const NUTRIENT_COLUMNS: NutrientColumns = {
  kcal: 'calories',
  fatG: 'total fat (g)',
  satFatG: 'saturated fat (g)',
  transFatG: 'trans fat (g)',
  cholesterolMg: 'cholesterol (mg)',
  sodiumMg: 'sodium (mg)',
  carbG: 'carbohydrates (g)',
  fiberG: 'fiber (g)',
  sugarG: 'sugars (g)',
  addedSugarG: 'sugars added (g)',
  proteinG: 'protein (g)',
  potassiumMg: 'potassium (mg)',
  calciumMg: 'calcium (mg)',
  ironMg: 'iron (mg)',
  zincMg: 'zinc (mg)',
  vitaminAMcg: 'vitamin a (μg)',
  vitaminCMg: 'vitamin c (mg)',
  vitaminDMcg: 'vitamin d (μg)',
  vitaminEMg: 'vitamin e (mg)',
  thiaminMg: 'thiamin (mg)',
  riboflavinMg: 'riboflavin (mg)',
};

/** The download is pinned to one commit, in which these files are not UTF-8. */
const LATIN1_FILES = new Set(['dairy-queen.csv', 'dennys.csv']);

function readServing(getField: GetField): LabelServing {
  const text = getField('serving size description').replace('amount per ', '');
  const grams = parseAmount(getField('serving size (g)'));
  if (grams) return { text, size: grams, unit: 'g' };
  const fluidOunces = parseAmount(/^([\d.]+) fl oz/.exec(text)?.[1]);
  const size =
    parseAmount(getField('serving size (ml)')) ??
    (fluidOunces && Math.round(fluidOunces * MILLILITERS_PER_FLUID_OUNCE));
  return { text, size, unit: 'ml' };
}

async function readChain(table: Table, record: RecordOutcome): Promise<SourceFood[]> {
  const chain = getChainFromFileName(table.name.replace(/\.csv$/, ''));
  const encoding = LATIN1_FILES.has(table.name) ? 'latin1' : 'utf8';
  const items: RawMenuItem[] = [];
  await readCsvTable({ ...table, encoding }, ['name', 'calories'], record, (getField) => {
    items.push({
      chain,
      name: getField('name'),
      serving: readServing(getField),
      nutrients: readMenuNutrients(getField, NUTRIENT_COLUMNS),
      sourceName: 'restaurantChains',
      popularity: 1,
    });
  });
  return cleanMenuItems(items, record);
}

/** Reads the restaurant-nutrition-data archive, which has a CSV file per chain. */
export async function* readRestaurantChainFoods(
  archivePath: string,
  record: RecordOutcome,
): AsyncGenerator<SourceFood> {
  const archive = await openCsvArchive(archivePath);
  try {
    for (const table of archive.tables) yield* await readChain(table, record);
  } finally {
    archive.close();
  }
}
