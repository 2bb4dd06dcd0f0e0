import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import Papa from 'papaparse';

import { writeZipArchive } from '../../scripts/bench/catalog/zipWriter';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'lipidary-sources-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true, force: true }));

export function createSourceDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'case-'));
}

/** Formats rows as CSV with every column that any of them has. */
export function formatCsv(rows, options = {}) {
  return Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))], ...options });
}

/** `contents` maps each file name in the archive to its text or bytes. */
export async function writeArchive(fileName, contents, directory = createSourceDirectory()) {
  const archivePath = path.join(directory, fileName);
  const entries = Object.entries(contents).map(([name, content]) => [`data/${name}`, [content]]);
  await writeZipArchive(archivePath, Object.fromEntries(entries));
  return archivePath;
}

const NUTRIENT_NUMBERS_BY_ID = {
  1003: 203,
  1004: 204,
  1005: 205,
  1008: 208,
  1062: 268,
  1104: 318,
  1110: 324,
  1253: 601,
  2047: 957,
  2048: 958,
};

/** Each product overrides columns of a default row; `amounts` is by FoodData Central nutrient id. */
export function writeBrandedArchive(products, directory) {
  const rows = products.map((product, index) => ({
    fdc_id: index + 1,
    description: 'SHARP CHEDDAR CHEESE',
    amounts: { 1008: 400, 1004: 33, 1253: 100 },
    brand_owner: 'Hilltop Dairy, Inc.',
    gtin_upc: '036000291452',
    serving_size: 28,
    serving_size_unit: 'g',
    household_serving_fulltext: '1 SLICE',
    modified_date: '2024-01-01',
    available_date: '2024-02-01',
    ...product,
  }));
  const amountRows = rows.flatMap(({ fdc_id, amounts }) =>
    Object.entries(amounts).map(([nutrient_id, amount]) => ({ fdc_id, nutrient_id, amount })),
  );
  return writeArchive(
    'FoodData_Central_branded_food_csv_test.zip',
    {
      'food_nutrient.csv': formatCsv(amountRows.reverse()),
      'food.csv': formatCsv(rows, { columns: ['fdc_id', 'description'] }),
      'branded_food.csv': formatCsv(rows.map(({ description, amounts, ...columns }) => columns)),
      'nutrient.csv': formatCsv(
        Object.entries(NUTRIENT_NUMBERS_BY_ID).map(([id, nutrient_nbr]) => ({ id, nutrient_nbr })),
      ),
    },
    directory,
  );
}

/** Each product overrides columns of a default row that has a complete label. */
export function writeOpenFoodFactsExport(products, directory = createSourceDirectory()) {
  const rows = products.map((product) => ({
    code: '9501101531000',
    product_name: 'Free range eggs',
    brands: 'Meadow Farm',
    energy_100g: 598,
    'energy-kcal_100g': 143,
    fat_100g: 9.5,
    'saturated-fat_100g': 3.1,
    carbohydrates_100g: 0.7,
    sugars_100g: 0.4,
    proteins_100g: 12.6,
    salt_100g: 0.35,
    ...product,
  }));
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  const filePath = path.join(directory, 'en.openfoodfacts.org.products.csv.gz');
  writeFileSync(filePath, gzipSync(lines.map((fields) => `${fields.join('\t')}\n`).join('')));
  return filePath;
}

export async function collectItems(iterable) {
  const items = [];
  for await (const item of iterable) items.push(item);
  return items;
}

/** Runs a source reader and returns its foods and the outcomes that it recorded. */
export async function runReader(readFoods, filePath) {
  const outcomes = [];
  const sourceFoods = await collectItems(
    readFoods(await filePath, (outcome, reason) => outcomes.push(`${outcome}: ${reason}`)),
  );
  return { sourceFoods, foods: sourceFoods.map(({ food }) => food), outcomes };
}
