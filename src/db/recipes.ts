import type { RecipeData } from '@/domain/recipes/recipe';
import { createRecipeFood } from '@/domain/recipes/recipeFood';
import type { RecordChange } from '@/domain/records/tables';

/** Returns the changes that write a recipe together with its food. `data: null` deletes both. */
export function createRecipeChanges(id: string, data: RecipeData | null): RecordChange[] {
  return [
    { table: 'recipes', id, data },
    { table: 'foods', id, data: data && createRecipeFood(data) },
  ];
}
