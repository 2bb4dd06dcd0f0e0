import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import {
  createGenericFood,
  openTestCatalog,
  writeTestCatalog,
} from '../../../test/support/catalog';
import { EGG } from '../../../test/support/foods';

const PRODUCT = createGenericFood('Oats', {
  sourceName: 'branded',
  brand: 'Acme',
  barcode: '00042100005264',
});

async function getVersion(foods) {
  return (await openTestCatalog(foods)).info.version;
}

test('counts foods, barcodes and sources', async () => {
  const { version, ...counts } = (await openTestCatalog([EGG, PRODUCT])).info;
  assert.deepEqual(counts, { foodCount: 2, barcodeCount: 1, sources: { sr28: 1, branded: 1 } });
});

test('the version does not depend on the input order', async () => {
  assert.equal(await getVersion([EGG, PRODUCT]), await getVersion([PRODUCT, EGG]));
});

test('the version changes with a nutrient amount', async () => {
  const changedEgg = { ...EGG, nutrients: { ...EGG.nutrients, cholesterolMg: 373 } };
  assert.notEqual(await getVersion([EGG]), await getVersion([changedEgg]));
});

test('a failed write keeps the previous file and leaves no temporary file', async () => {
  const outputPath = await writeTestCatalog([EGG]);
  const previousBytes = readFileSync(outputPath);
  const previousFileNames = readdirSync(path.dirname(outputPath));

  await assert.rejects(writeTestCatalog([EGG, EGG], outputPath), /UNIQUE/);

  assert.deepEqual(readFileSync(outputPath), previousBytes);
  assert.deepEqual(readdirSync(path.dirname(outputPath)), previousFileNames);
});
