import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createSourceDirectory } from '../../test/support/sourceFiles';
import { buildCatalog } from './buildCatalog';
import { getCatalogPath } from './catalogDirectory';
import { findSourceFiles } from './sources';

test('a build with too few foods fails and leaves the previous catalogue', async () => {
  const outputDirectory = createSourceDirectory();
  writeFileSync(getCatalogPath(outputDirectory), 'previous');
  await assert.rejects(
    buildCatalog({ files: [], outputDirectory, minimumFoodCount: 600_000 }),
    /gave 8789 foods; expected at least 600000/,
  );
  assert.equal(readFileSync(getCatalogPath(outputDirectory), 'utf8'), 'previous');
});

test('names a source file that cannot be read', async () => {
  const directory = createSourceDirectory();
  writeFileSync(path.join(directory, 'restaurant-nutrition-data.zip'), 'not an archive');
  await assert.rejects(
    buildCatalog({ files: await findSourceFiles(directory), outputDirectory: directory }),
    /Cannot read .*restaurant-nutrition-data\.zip/,
  );
});
