import path from 'node:path';

import { writeCatalogDirectory } from '../../../scripts/catalog/catalogDirectory';
import { readSr28Foods } from '../../../scripts/catalog/readers/sr28';
import { PROJECT_DIRECTORY } from '../../../scripts/projectDirectory';
import { HAM } from '../../support/products';

export const TEST_CATALOG_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/test-catalog');

async function* readBrowserFoods() {
  yield* readSr28Foods();
  yield {
    food: HAM,
    sourceName: 'branded',
    subcategory: 'Bacon and ham',
    aliases: [],
    popularity: 0,
  };
}

/** Writes the catalogue that browser tests use, whichever catalogue the app bundles. */
export function writeBrowserCatalog() {
  return writeCatalogDirectory(readBrowserFoods(), TEST_CATALOG_DIRECTORY);
}
