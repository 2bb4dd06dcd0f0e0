import { listFavoriteCopies } from '@/db/favorites';
import { listRecentCopies } from '@/db/recentViews';
import { findRecord, listRecords } from '@/db/recordQueries';
import type { Food } from '@/domain/food/food';
import type { FoodLibrary } from '@/domain/food/library';

import { listCurrentFoods, type FoodSources } from './currentFoods';
import { readFoodHistory } from './foodHistory';

export async function listFavoriteFoods(sources: FoodSources): Promise<Food[]> {
  return listCurrentFoods(sources, await listFavoriteCopies(sources.reader));
}

export async function listRecentFoods(sources: FoodSources): Promise<Food[]> {
  return listCurrentFoods(sources, await listRecentCopies(sources.reader));
}

/** Returns the foods that the user made, recipes included, by name. */
export async function listCustomFoods({ reader }: FoodSources): Promise<Food[]> {
  const ownFoods = await listRecords(reader, 'foods');
  return ownFoods
    .filter((food) => food.source !== 'scanned')
    .sort((left, right) => left.name.localeCompare(right.name));
}

export type SavedFoods = Omit<FoodLibrary, 'history'>;

export async function readSavedFoods(sources: FoodSources): Promise<SavedFoods> {
  const [favorites, ownFoods] = await Promise.all([
    listFavoriteFoods(sources),
    listRecords(sources.reader, 'foods'),
  ]);
  return { favorites, ownFoods };
}

export async function readFoodLibrary(sources: FoodSources): Promise<FoodLibrary> {
  return { history: await readFoodHistory(sources), ...(await readSavedFoods(sources)) };
}

/** Falls back to a stored copy if the catalogue is unavailable or no longer has `id`. */
export async function findFoodById(sources: FoodSources, id: string): Promise<Food | null> {
  const [catalogFood] = (await sources.catalog?.findFoodsByIds([id])) ?? [];
  const food = catalogFood ?? (await findRecord(sources.reader, 'foods', id));
  if (food) return food;

  const copies = [
    ...(await listRecentFoods(sources)),
    ...(await listFavoriteFoods(sources)),
    ...(await readFoodHistory(sources)).map((item) => item.food),
  ];
  return copies.find((copy) => copy.id === id) ?? null;
}
