import type { SqlReader } from '@/sql/connection';

import { browseFoods, listSubcategories } from './browse';
import type { Catalog } from './catalog';
import { readCatalogFile } from './catalogFile';
import { findFoodByBarcode, findFoodsByIds } from './foodQueries';
import { listChainFoods, listGenericFoods } from './relatedFoods';
import { searchFoods } from './search/searchFoods';

/**
 * Opens the catalogue that is the main database of `reader` or is attached to it.
 * Rejects if the file is empty, truncated or in another format.
 */
export async function openCatalog(reader: SqlReader): Promise<Catalog> {
  const file = await readCatalogFile(reader);
  return {
    info: file.info,
    searchFoods: (query, cursor) => searchFoods(file, query, cursor),
    findFoodsByIds: (ids) => findFoodsByIds(file, ids),
    findFoodByBarcode: (barcode) => findFoodByBarcode(file, barcode),
    listSubcategories: () => listSubcategories(file),
    browseFoods: (category, subcategory, cursor) =>
      browseFoods(file, category, subcategory, cursor),
    listGenericFoods: (stems, preferredStems) => listGenericFoods(file, stems, preferredStems),
    listChainFoods: (chain, preferredStems) => listChainFoods(file, chain, preferredStems),
  };
}
