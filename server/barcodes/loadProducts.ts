import type { Food } from '@/domain/food/food';

import type { ProductRow, Store } from '../store/store';

const BATCH_SIZE = 2000;

/**
 * Stores the `foods` that have a barcode, replacing stored products with the same barcodes, and
 * returns the number of rows written. Each batch commits separately, so look-ups keep working.
 */
export async function loadProducts(
  store: Store,
  foods: AsyncIterable<Food> | Iterable<Food>,
): Promise<number> {
  const batch = new Map<string, ProductRow>();
  let rowCount = 0;

  async function flushBatch(): Promise<void> {
    await store.products.upsert([...batch.values()]);
    rowCount += batch.size;
    batch.clear();
  }

  for await (const food of foods) {
    if (food.barcode === null) continue;
    const product: Food = { ...food, source: 'scanned' };
    batch.set(food.barcode, { barcode: food.barcode, json: JSON.stringify(product) });
    if (batch.size === BATCH_SIZE) await flushBatch();
  }
  if (batch.size > 0) await flushBatch();
  return rowCount;
}
