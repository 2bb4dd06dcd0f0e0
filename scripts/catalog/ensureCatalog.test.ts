import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import Database from 'better-sqlite3';

import { writeTestCatalog } from '../../test/support/catalog';
import { EGG } from '../../test/support/foods';
import { createSourceDirectory } from '../../test/support/sourceFiles';
import { getCatalogPath } from './catalogDirectory';
import { ensureCatalog } from './ensureCatalog';

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'manifest.json'), 'utf8'));
}

test('builds the starter and its manifest when there is no catalogue', async () => {
  const directory = path.join(createSourceDirectory(), 'catalog');
  const info = await ensureCatalog(directory);
  assert.deepEqual(info.sources, { sr28: 8789 });
  assert.deepEqual(readManifest(directory), info);
});

test('keeps a starter while the builder is unchanged', async () => {
  const directory = createSourceDirectory();
  await ensureCatalog(directory);
  const { mtimeMs } = statSync(getCatalogPath(directory));
  await ensureCatalog(directory);
  assert.equal(statSync(getCatalogPath(directory)).mtimeMs, mtimeMs);
});

test('rebuilds a starter that other builder code wrote', async () => {
  const directory = createSourceDirectory();
  await writeTestCatalog([EGG], getCatalogPath(directory));
  writeFileSync(path.join(directory, 'starter-builder.sha256'), 'another hash');
  assert.equal((await ensureCatalog(directory)).foodCount, 8789);
});

test('keeps a catalogue of other sources and restores its manifest', async () => {
  const directory = createSourceDirectory();
  await writeTestCatalog([{ ...EGG, sourceName: 'fndds' }], getCatalogPath(directory));
  await ensureCatalog(directory);
  assert.equal(readManifest(directory).foodCount, 1);
});

test('replaces a catalogue in an older format', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const directory = createSourceDirectory();
  const database = new Database(await writeTestCatalog([EGG], getCatalogPath(directory)));
  database.exec('UPDATE catalog_metadata SET format_version = 0').close();
  assert.equal((await ensureCatalog(directory)).foodCount, 8789);
});
