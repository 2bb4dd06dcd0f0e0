import type { Catalog } from '@/catalog/catalog';
import { findOwnFoodsByBarcodes } from '@/db/foods';
import type { UserDatabase } from '@/db/userDatabase';
import type { Food } from '@/domain/food/food';
import { hasErrorCode, type Api } from '@/services/api/api';

interface BarcodeSources {
  database: UserDatabase;
  api: Api;
  /** Resolves to undefined if the catalogue cannot be loaded. */
  waitForCatalog(): Promise<Catalog | undefined>;
}

/** Stores the server's product, so that the next scan of `barcode` works offline. */
async function downloadProduct(
  { database, api }: BarcodeSources,
  barcode: string,
): Promise<Food | null> {
  try {
    const { id, ...reply } = await api.sendRequest('findProduct', { code: barcode });
    const data = { ...reply, source: 'scanned' } as const;
    await database.runTransaction((transaction) =>
      transaction.applyChanges([{ table: 'foods', id, data }]),
    );
    return { id, ...data };
  } catch (error) {
    if (hasErrorCode(error, 'notFound', 'noServer')) return null;
    throw error;
  }
}

/**
 * Finds the food for any of `barcodes`, which are the readings of one printed code. Tries the
 * user's custom foods, the catalogue, earlier downloads and the server, in that order.
 * Rejects with an `ApiError` if the server is needed and does not answer.
 */
export async function lookUpBarcode(
  sources: BarcodeSources,
  barcodes: readonly string[],
): Promise<Food | null> {
  const ownFoods = await findOwnFoodsByBarcodes(sources.database, barcodes);
  const customFood = ownFoods.find((food) => food.source !== 'scanned');
  if (customFood) return customFood;

  const catalog = await sources.waitForCatalog();
  for (const barcode of barcodes) {
    const product = await catalog?.findFoodByBarcode(barcode);
    if (product) return product;
  }

  const [downloadedProduct] = ownFoods;
  if (downloadedProduct) return downloadedProduct;

  for (const barcode of barcodes) {
    const product = await downloadProduct(sources, barcode);
    if (product) return product;
  }
  return null;
}
