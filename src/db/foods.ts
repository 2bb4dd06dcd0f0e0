import type { Food } from '@/domain/food/food';
import type { SqlReader } from '@/sql/connection';

import { findRecordsByIds, selectRecords } from './recordQueries';

export function findOwnFoodsByIds(reader: SqlReader, ids: readonly string[]): Promise<Food[]> {
  return findRecordsByIds(reader, 'foods', ids);
}

/** Returns the stored foods whose barcode is among `barcodes`, most recently saved first. */
export function findOwnFoodsByBarcodes(
  reader: SqlReader,
  barcodes: readonly string[],
): Promise<Food[]> {
  return selectRecords(
    reader,
    'foods',
    "AND data ->> 'barcode' IN (SELECT value FROM json_each(?)) ORDER BY updated_at DESC",
    [JSON.stringify(barcodes)],
  );
}
