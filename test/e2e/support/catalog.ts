import path from 'node:path';

import { writeCatalogDirectory } from '../../../scripts/catalog/catalogDirectory';
import { readSr28Foods } from '../../../scripts/catalog/readers/sr28';
import { PROJECT_DIRECTORY } from '../../../scripts/projectDirectory';

export const TEST_CATALOG_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/test-catalog');

/** Writes the catalogue that browser tests use, whichever catalogue the app bundles. */
export function writeBrowserCatalog() {
  return writeCatalogDirectory(readSr28Foods(), TEST_CATALOG_DIRECTORY);
}
