import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import Database from 'better-sqlite3';

import type { CatalogInfo } from '@/catalog/catalog';
import { FORMAT_VERSION, type CatalogMetadata } from '@/catalog/format/metadata';

import type { SourceFood } from '../sourceFood';
import { countValues } from './counter';
import { writeFoodTables } from './foodTables';
import { writeIndexTables } from './indexTables';
import { findCompounds } from './ranking/compounds';
import { getFoodTerms } from './ranking/foodTerms';
import { rankFoods } from './ranking/staticScores';
import { buildSynonymRules } from './ranking/synonyms';
import { buildVocabulary } from './ranking/vocabulary';
import { CREATE_DATA_TABLES, CREATE_INDEXES, CREATE_METADATA_TABLE } from './schema';
import { writeDictionary } from './spellingTable';
import { stageFood, STORED_NUTRIENT_KEYS, type StagedFood } from './stagedFood';

const VERSION_HASH_LENGTH = 16;

async function writeDatabase(
  database: Database.Database,
  stagedFoods: readonly StagedFood[],
  dictionaryWords: readonly string[],
): Promise<CatalogInfo> {
  const vocabulary = buildVocabulary(stagedFoods);
  const rankedFoods = rankFoods(stagedFoods, vocabulary);
  const foods = rankedFoods.map(({ food }) => food);
  const synonymRules = buildSynonymRules(findCompounds(foods, vocabulary));
  database.transaction(() => {
    database.exec(CREATE_DATA_TABLES);
    writeFoodTables(database, foods);
    writeIndexTables(database, foods, (food) => getFoodTerms(food, vocabulary, synonymRules));
    writeDictionary(database, dictionaryWords);
    database.exec(CREATE_INDEXES);
  })();
  database.exec('VACUUM');

  const hash = createHash('sha256');
  await pipeline(createReadStream(database.name), hash);
  const metadata: CatalogMetadata = {
    info: {
      version: `${FORMAT_VERSION}-${hash.digest('hex').slice(0, VERSION_HASH_LENGTH)}`,
      foodCount: foods.length,
      barcodeCount: foods.filter((food) => food.barcode !== null).length,
      sources: Object.fromEntries(countValues(foods.map((food) => food.sourceName))),
    },
    nutrientKeys: STORED_NUTRIENT_KEYS,
    staticScoreRuns: [...countValues(rankedFoods.map(({ staticScore }) => staticScore))],
  };
  // Created after VACUUM so that it occupies the final pages, where any truncation damages it.
  database.exec(CREATE_METADATA_TABLE);
  database
    .prepare('INSERT INTO catalog_metadata VALUES (?, ?)')
    .run(FORMAT_VERSION, JSON.stringify(metadata));
  return metadata.info;
}

/**
 * Writes a catalogue of `foods`, whose search never corrects any of `dictionaryWords`.
 * `outputPath` is replaced atomically, and only on success.
 */
export async function writeCatalog(
  foods: Iterable<SourceFood> | AsyncIterable<SourceFood>,
  outputPath: string,
  dictionaryWords: readonly string[] = [],
): Promise<CatalogInfo> {
  const stagedFoods: StagedFood[] = [];
  for await (const food of foods) stagedFoods.push(stageFood(food));

  await mkdir(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  const database = new Database(temporaryPath);
  try {
    const info = await writeDatabase(database, stagedFoods, dictionaryWords);
    database.close();
    await rename(temporaryPath, outputPath);
    return info;
  } finally {
    database.close();
    await rm(temporaryPath, { force: true });
  }
}
