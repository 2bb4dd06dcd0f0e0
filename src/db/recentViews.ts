import type { Food } from '@/domain/food/food';
import type { SqlReader } from '@/sql/connection';

import type { Transaction } from './userDatabase';

const MAX_RECENT_VIEW_COUNT = 50;

/** Returns the stored copy of each recently viewed food, newest first. */
export async function listRecentCopies(reader: SqlReader): Promise<Food[]> {
  const rows = await reader.selectRows<{ food: string }>(
    'SELECT food FROM recent_views ORDER BY id DESC',
  );
  return rows.map((row) => JSON.parse(row.food));
}

export async function recordFoodView(transaction: Transaction, food: Food): Promise<void> {
  await transaction.runStatement(
    'INSERT OR REPLACE INTO recent_views (food_id, viewed_at, food) VALUES (?, ?, ?)',
    [food.id, transaction.getCurrentTime().toISOString(), JSON.stringify(food)],
  );
  await transaction.runStatement(
    'DELETE FROM recent_views WHERE id NOT IN (SELECT id FROM recent_views ORDER BY id DESC LIMIT ?)',
    [MAX_RECENT_VIEW_COUNT],
  );
  transaction.markChanged('recentViews');
}
