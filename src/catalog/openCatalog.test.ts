import assert from 'node:assert/strict';
import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { openNodeConnection } from '../../scripts/sqlite/nodeConnection';
import { writeTestCatalog } from '../../test/support/catalog';
import { EGG } from '../../test/support/foods';
import { openCatalog } from './openCatalog';

test('opens a catalog that is attached to another database', async () => {
  const connection = openNodeConnection(':memory:');
  await connection.runStatement('ATTACH ? AS foods', [await writeTestCatalog([EGG])]);
  const catalog = await openCatalog(connection);
  assert.deepEqual((await catalog.searchFoods('eggs')).foods, [EGG]);
});

test('rejects an empty database', async () => {
  await assert.rejects(openCatalog(openNodeConnection(':memory:')), /catalog_metadata/);
});

test('rejects a file that is not a database', async () => {
  const path = await writeTestCatalog([]);
  writeFileSync(path, '<!doctype html>'.repeat(100));
  await assert.rejects(openCatalog(openNodeConnection(path)), /not a database/);
});

for (const missingByteCount of [1, 4096, 20_000]) {
  test(`rejects a file truncated by ${missingByteCount} bytes`, async () => {
    const path = await writeTestCatalog([EGG]);
    truncateSync(path, statSync(path).size - missingByteCount);
    await assert.rejects(openCatalog(openNodeConnection(path)));
  });
}

test('rejects another format version', async () => {
  const connection = openNodeConnection(await writeTestCatalog([EGG]));
  await connection.runStatement('UPDATE catalog_metadata SET format_version = 99');
  await assert.rejects(openCatalog(connection), /format version is 99/);
});
