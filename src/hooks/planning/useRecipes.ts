import { createRecipeChanges } from '@/db/recipes';
import type { FoodLine } from '@/domain/recipes/foodLine';
import type { RecipeData } from '@/domain/recipes/recipe';
import { loadLineSources } from '@/workflows/lines/lineSources';
import { readLines } from '@/workflows/lines/readLines';

import { useServices } from '../app/useServices';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';
import { useWaitForCatalog } from '../foods/useCatalog';

/** Writes the recipe `id` and its food. It creates them without `id`; `data: null` deletes them. */
export function useWriteRecipe(): DatabaseWrite<{ id?: string; data: RecipeData | null }> {
  return useDatabaseWrite((transaction, { id = transaction.createId(), data }) =>
    transaction.applyChanges(createRecipeChanges(id, data)),
  );
}

export function useReadIngredients(): (text: string) => Promise<FoodLine[]> {
  const { database } = useServices();
  const waitForCatalog = useWaitForCatalog();
  return async (text) => {
    const sources = await loadLineSources({ reader: database, catalog: await waitForCatalog() });
    return readLines(sources, text, 'recipe');
  };
}
