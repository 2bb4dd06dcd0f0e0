import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { BuildReport, RecordOutcome } from './buildReport';
import type { Download } from './files/download';
import { readBrandedFoods } from './readers/branded';
import { readFnddsFoods } from './readers/fndds';
import { readMenuStatFoods } from './readers/menuStat';
import { readOpenFoodFactsFoods } from './readers/openFoodFacts';
import { readRestaurantChainFoods } from './readers/restaurantChains';
import type { SourceFood, SourceName } from './sourceFood';

/** A source that comes as a file. SR28 comes as an npm package instead. */
export interface Source extends Download {
  name: SourceName;
  /** Recognises the file in a directory, whichever release it is. */
  filePattern: RegExp;
  readFoods(filePath: string, record: RecordOutcome): AsyncIterable<SourceFood>;
}

export interface SourceFile {
  source: Source;
  filePath: string;
}

export const DOWNLOAD_DIRECTORY = path.resolve(__dirname, '../../.cache/food-sources');

const USDA_URL = 'https://fdc.nal.usda.gov/fdc-datasets';
const FNDDS_FILE = 'FoodData_Central_survey_food_csv_2024-10-31.zip';
const BRANDED_FILE = 'FoodData_Central_branded_food_csv_2026-10-29.zip';

/** In order of precedence: where two sources have the same food, the earlier one's is kept. */
export const SOURCES: readonly Source[] = [
  {
    name: 'fndds',
    url: `${USDA_URL}/${FNDDS_FILE}`,
    fileName: FNDDS_FILE,
    sha256: '5ccc25ec2777a8982fbb61378a42f415316173eb11e48c9a8ba4cb19f5a4f29c',
    filePattern: /survey_food_csv.*\.zip$/i,
    readFoods: readFnddsFoods,
  },
  {
    name: 'restaurantChains',
    url: 'https://github.com/ryanashcraft/restaurant-nutrition-data/archive/7df5413584ec0f6ddd1fe9fe7476216bfd011a86.zip',
    fileName: 'restaurant-nutrition-data.zip',
    filePattern: /^restaurant-nutrition-data.*\.zip$/i,
    readFoods: readRestaurantChainFoods,
  },
  {
    name: 'menuStat',
    url: 'https://dataverse.harvard.edu/api/access/datafile/6191167?format=original',
    fileName: 'menustat.csv',
    filePattern: /menustat.*\.csv$/i,
    readFoods: readMenuStatFoods,
  },
  {
    name: 'branded',
    url: `${USDA_URL}/${BRANDED_FILE}`,
    fileName: BRANDED_FILE,
    sha256: '17f1e52ea91854d8c6c266487597bf1dd6ce63441bfe27c9e61f64e2768440c7',
    filePattern: /branded_food_csv.*\.zip$/i,
    readFoods: readBrandedFoods,
  },
  {
    name: 'openFoodFacts',
    url: 'https://static.openfoodfacts.org/data/en.openfoodfacts.org.products.csv.gz',
    fileName: 'en.openfoodfacts.org.products.csv.gz',
    filePattern: /openfoodfacts.*\.csv\.gz$/i,
    readFoods: readOpenFoodFactsFoods,
  },
];

/** Finds each source's file in `directory`. Of several releases, the last by name is the newest. */
export async function findSourceFiles(directory: string): Promise<SourceFile[]> {
  const fileNames = (await readdir(directory)).sort();
  return SOURCES.flatMap((source) => {
    const fileName = fileNames.findLast((name) => source.filePattern.test(name));
    return fileName ? [{ source, filePath: path.join(directory, fileName) }] : [];
  });
}

export async function* readSourceFile(
  { source, filePath }: SourceFile,
  report: BuildReport,
): AsyncGenerator<SourceFood> {
  try {
    yield* source.readFoods(filePath, report.createRecorder(source.name));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error instanceof Error ? error.message : error}`, {
      cause: error,
    });
  }
}
