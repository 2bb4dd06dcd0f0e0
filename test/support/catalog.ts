import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openCatalog } from '@/catalog/openCatalog';

import { writeCatalog } from '../../scripts/catalog/writer/writeCatalog';
import { openNodeConnection } from '../../scripts/sqlite/nodeConnection';
import { createFood } from './foods';

/** The first `writeCatalog` creates it, so a file whose tests are all skipped leaves nothing. */
const temporaryDirectory = path.join(tmpdir(), `lipidary-catalog-${randomUUID()}`);
let catalogCount = 0;

/** jest never emits `exit` in a test file's sandbox, so its tests call this in `afterAll`. */
export function deleteTestCatalogs() {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}

process.on('exit', deleteTestCatalogs);

function createCatalogPath() {
  catalogCount += 1;
  return path.join(temporaryDirectory, `${catalogCount}.db`);
}

function createSourceFood({
  sourceName = 'sr28',
  subcategory = 'Other',
  aliases = [],
  trademarks = [],
  popularity = 0,
  ...food
}) {
  return { food, sourceName, subcategory, aliases, trademarks, popularity };
}

/**
 * Writes a real catalogue file and returns its path. Each of `foods` is a `Food` that may also
 * have `sourceName`, `subcategory`, `aliases`, `trademarks` and `popularity`.
 */
export async function writeTestCatalog(foods, outputPath = createCatalogPath()) {
  await writeCatalog(foods.map(createSourceFood), outputPath);
  return outputPath;
}

/** Writes and opens a real catalogue. Its foods have `source: 'bundled'`. */
export async function openTestCatalog(foods, dictionaryWords = []) {
  const catalogPath = createCatalogPath();
  await writeCatalog(foods.map(createSourceFood), catalogPath, dictionaryWords);
  return openCatalog(openNodeConnection(catalogPath, { readonly: true }));
}

export function createGenericFood(name, overrides = {}) {
  return createFood({
    id: `sr28:${name}`,
    source: 'bundled',
    name,
    nutrients: { cholesterolMg: 0 },
    ...overrides,
  });
}

export function createBrandedFood(name, brand, overrides = {}) {
  return createGenericFood(name, {
    id: `branded:${brand}:${name}`,
    sourceName: 'branded',
    brand,
    ...overrides,
  });
}
