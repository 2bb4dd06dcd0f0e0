import type { Catalog } from '@/catalog/catalog';
import { findOwnFoodsByIds } from '@/db/foods';
import type { Food } from '@/domain/food/food';
import type { SqlReader } from '@/sql/connection';

/** Where foods are read from. `catalog` is undefined until it has been installed and opened. */
export interface FoodSources {
  reader: SqlReader;
  catalog: Catalog | undefined;
}

/**
 * Returns the current version of each of `copies`, by id. A catalogue food that is unavailable
 * falls back to its copy. Any other food is omitted unless it has a live record, which excludes
 * deleted custom foods and imported meal totals.
 */
export async function findCurrentFoods(
  { reader, catalog }: FoodSources,
  copies: readonly Food[],
): Promise<Map<string, Food>> {
  const ids = [...new Set(copies.map((food) => food.id))];
  const foodsByAscendingPriority = [
    ...copies.filter((food) => food.source === 'bundled'),
    ...(await findOwnFoodsByIds(reader, ids)),
    ...((await catalog?.findFoodsByIds(ids)) ?? []),
  ];
  return new Map(foodsByAscendingPriority.map((food) => [food.id, food]));
}

/** Like `findCurrentFoods`, as a list in the order of `copies`. */
export async function listCurrentFoods(
  sources: FoodSources,
  copies: readonly Food[],
): Promise<Food[]> {
  const currentFoods = await findCurrentFoods(sources, copies);
  return copies.flatMap((copy) => currentFoods.get(copy.id) ?? []);
}
