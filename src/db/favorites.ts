import type { Food } from '@/domain/food/food';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { selectRecords } from './recordQueries';
import type { Transaction } from './userDatabase';

export interface FavoriteChange {
  food: Food;
  isFavorite: boolean;
}

/** Returns the stored copy of each favourite, most recently added first. */
export async function listFavoriteCopies(reader: SqlReader): Promise<Food[]> {
  const favorites = await selectRecords(reader, 'favorites', "ORDER BY data ->> 'addedAt' DESC");
  return favorites.map((favorite) => favorite.food);
}

export function saveFavorite(
  transaction: Transaction,
  { food, isFavorite }: FavoriteChange,
): Promise<RecordChange[]> {
  const addedAt = transaction.getCurrentTime().toISOString();
  return transaction.applyChanges([
    { table: 'favorites', id: food.id, data: isFavorite ? { food, addedAt } : null },
  ]);
}
