import type { Catalog } from '@/catalog/catalog';
import { listRecords } from '@/db/recordQueries';
import type { FoodLibrary } from '@/domain/food/library';
import type { LineCorrection } from '@/domain/recipes/foodLine';

import { findCurrentFoods, type FoodSources } from '../foods/currentFoods';
import { readFoodLibrary } from '../foods/foodLibrary';

/** A recipe lists foods before they are cooked, and a meal lists them as they are eaten. */
export type LineContext = 'recipe' | 'meal';

/** What lines are matched against. */
export interface LineSources {
  catalog: Catalog | undefined;
  library: FoodLibrary;
  /** By record id, each with the current version of its food. */
  corrections: ReadonlyMap<string, LineCorrection>;
}

/** Returns the sources of a user who has no data yet. */
export function createCatalogSources(catalog: Catalog): LineSources {
  return { catalog, library: { history: [], favorites: [], ownFoods: [] }, corrections: new Map() };
}

export async function loadLineSources(sources: FoodSources): Promise<LineSources> {
  const records = await listRecords(sources.reader, 'lineCorrections');
  const currentFoods = await findCurrentFoods(
    sources,
    records.map(({ food }) => food),
  );
  const corrections = new Map<string, LineCorrection>();
  for (const { id, food: copy, unitAmounts } of records) {
    const food = currentFoods.get(copy.id);
    if (food) corrections.set(id, { food, unitAmounts });
  }
  return { catalog: sources.catalog, library: await readFoodLibrary(sources), corrections };
}
