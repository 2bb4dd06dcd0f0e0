import assert from 'node:assert/strict';
import { constants, copyFile, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { mock, test } from 'node:test';

import { saveFavorite } from '@/db/favorites';
import { recordFoodView } from '@/db/recentViews';
import { findRecord } from '@/db/recordQueries';

import { openNodeConnection } from '../../../scripts/sqlite/nodeConnection';
import { openTestCatalog, writeTestCatalog } from '../../../test/support/catalog';
import { openTestDatabase } from '../../../test/support/database';
import { createFoodEntry, EGG } from '../../../test/support/foods';
import { HAM } from '../../../test/support/products';
import { listFavoriteFoods, listRecentFoods } from '../foods/foodLibrary';
import { loadCatalog } from './loadCatalog';

const ENTRY_CHANGE = { table: 'logEntries', id: 'entry', data: createFoodEntry({ food: EGG }) };

/** Returns a device that has a catalogue of `EGG` installed and bundles one of `bundledFoods`. */
async function createDevice(bundledFoods = [EGG]) {
  const database = await openTestDatabase();
  const installedPath = await writeTestCatalog([EGG]);
  const bundledPath = await writeTestCatalog(bundledFoods);
  const asset = {
    info: (await openTestCatalog(bundledFoods)).info,
    installedPath,
    installFile: mock.fn(() => copyFile(bundledPath, installedPath, constants.COPYFILE_EXCL)),
    deleteFile: () => rm(installedPath, { force: true }),
  };
  const onDamage = mock.fn();
  const listeners = { onProgress: mock.fn(), onDamage };
  return {
    ...asset,
    database,
    onDamage,
    loadCatalog: () => loadCatalog(database, asset, listeners),
  };
}

/** Overwrites the first page of the foods table, which opening the catalogue does not read. */
async function corruptFoodsTable(path) {
  const connection = openNodeConnection(path);
  const [{ page, pageSize }] = await connection.selectRows(
    `SELECT rootpage AS page, page_size AS pageSize FROM sqlite_schema, pragma_page_size
     WHERE name = 'catalog_foods'`,
  );
  await connection.close();
  await writeFile(path, (await readFile(path)).fill(0xff, (page - 1) * pageSize, page * pageSize));
}

async function assertHasEgg(catalog) {
  assert.deepEqual(await catalog.findFoodsByIds([EGG.id]), [EGG]);
}

test('an intact catalogue is not installed again', async () => {
  const device = await createDevice();
  await assertHasEgg(await device.loadCatalog());
  assert.equal(device.installFile.mock.callCount(), 0);
});

for (const [description, damageFile] of [
  ['a missing file', (path) => rm(path)],
  ['an empty file', (path) => truncate(path)],
  ['a partly copied file', async (path) => truncate(path, (await stat(path)).size / 2)],
  ['a file that is not a database', (path) => writeFile(path, 'x'.repeat(10_000))],
]) {
  test(`${description} is replaced`, async () => {
    const device = await createDevice();
    await damageFile(device.installedPath);
    await assertHasEgg(await device.loadCatalog());
  });
}

test('damage that a later query finds is reported once, and the next load repairs it', async () => {
  const device = await createDevice();
  await corruptFoodsTable(device.installedPath);
  const damagedCatalog = await device.loadCatalog();

  await assert.rejects(damagedCatalog.searchFoods('egg'));
  await assert.rejects(damagedCatalog.searchFoods('egg'));

  assert.equal(device.onDamage.mock.callCount(), 1);
  await assertHasEgg(await device.loadCatalog());
});

test('a failed installation can be retried', async () => {
  const device = await createDevice();
  await rm(device.installedPath);
  device.installFile.mock.mockImplementationOnce(() => Promise.reject(new Error('Disk full')));
  await assert.rejects(device.loadCatalog(), /Disk full/);
  await assertHasEgg(await device.loadCatalog());
});

test('the log can be written during an installation', async () => {
  const device = await createDevice([HAM]);
  device.installFile.mock.mockImplementationOnce(async () => {
    await device.database.runTransaction((transaction) => transaction.applyChanges([ENTRY_CHANGE]));
    await writeTestCatalog([HAM], device.installedPath);
  });
  await device.loadCatalog();
  assert.ok(await findRecord(device.database, 'logEntries', 'entry'));
});

test('a new catalogue keeps favourites, recents and entries of a food that it drops', async () => {
  const device = await createDevice([HAM]);
  await device.database.runTransaction(async (transaction) => {
    await saveFavorite(transaction, { food: EGG, isFavorite: true });
    await recordFoodView(transaction, EGG);
    await transaction.applyChanges([ENTRY_CHANGE]);
  });

  const sources = { reader: device.database, catalog: await device.loadCatalog() };

  assert.deepEqual(await sources.catalog.findFoodsByIds([EGG.id, HAM.id]), [HAM]);
  assert.deepEqual(await listFavoriteFoods(sources), [EGG]);
  assert.deepEqual(await listRecentFoods(sources), [EGG]);
  assert.deepEqual((await findRecord(device.database, 'logEntries', 'entry')).food, EGG);
});
