import type { Food } from '@/domain/food/food';
import type { SqlReader } from '@/sql/connection';

import { selectRecords } from './recordQueries';

export function findOwnFoodsByIds(reader: SqlReader, ids: readonly string[]): Promise<Food[]> {
  return selectRecords(reader, 'foods', 'AND id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
