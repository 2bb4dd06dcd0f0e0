import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseTypedBarcode } from '@/domain/food/barcodes';
import { ApiError } from '@/services/api/api';

import { openTestCatalog } from '../../../test/support/catalog';
import { commitChanges, openTestDatabase } from '../../../test/support/database';
import { createFood, EGG } from '../../../test/support/foods';
import { HAM } from '../../../test/support/products';
import { lookUpBarcode } from './lookUpBarcode';

function createFailingApi(code) {
  return { sendRequest: () => Promise.reject(new ApiError(code, code)) };
}

/** The device is offline. */
async function openSources({ catalogFoods = [EGG], ownFoods = [] } = {}) {
  const database = await openTestDatabase();
  await commitChanges(
    database,
    ownFoods.map((data) => ({ table: 'foods', id: data.id, data })),
  );
  return {
    database,
    api: createFailingApi('offline'),
    waitForCatalog: () => openTestCatalog(catalogFoods),
  };
}

test('a catalogue product is found offline', async () => {
  const sources = await openSources({ catalogFoods: [HAM] });
  assert.deepEqual(await lookUpBarcode(sources, [HAM.barcode]), HAM);
});

test("the user's own food wins over the catalogue's", async () => {
  const ownFood = createFood({ barcode: HAM.barcode });
  const sources = await openSources({ catalogFoods: [HAM], ownFoods: [ownFood] });
  assert.deepEqual(await lookUpBarcode(sources, [HAM.barcode]), ownFood);
});

for (const digits of ['042100005264', '0042100005264', '04252614']) {
  test(`${digits} finds the food with barcode 00042100005264`, async () => {
    const ownFood = createFood({ barcode: '00042100005264' });
    const sources = await openSources({ ownFoods: [ownFood] });
    assert.deepEqual(await lookUpBarcode(sources, parseTypedBarcode(digits)), ownFood);
  });
}

test('a product that the server found is found again offline', async () => {
  const sources = await openSources();
  await lookUpBarcode({ ...sources, api: { sendRequest: async () => HAM } }, [HAM.barcode]);
  assert.deepEqual(await lookUpBarcode(sources, [HAM.barcode]), { ...HAM, source: 'scanned' });
});

for (const code of ['notFound', 'noServer']) {
  test(`a ${code} error means that the product was not found`, async () => {
    const sources = { ...(await openSources()), api: createFailingApi(code) };
    assert.equal(await lookUpBarcode(sources, [HAM.barcode]), null);
  });
}

test('being offline is not reported as not found', async () => {
  await assert.rejects(lookUpBarcode(await openSources(), [HAM.barcode]), { code: 'offline' });
});
