import type { FoodCategory } from '@/domain/food/categories';

import type { FoodPage, Subcategory } from './catalog';
import type { CatalogFile } from './catalogFile';
import { getSubcategoryTerm } from './format/metadata';
import { readPage } from './search/paging';
import type { Clause } from './search/postingQueries';

export function listSubcategories(file: CatalogFile): Promise<Subcategory[]> {
  return file.reader.selectRows<Subcategory>(
    `SELECT category, name, food_count AS foodCount FROM catalog_subcategories
     ORDER BY category, name COLLATE NOCASE`,
  );
}

/** Returns the clause that a subcategory's foods satisfy; null if there is no such subcategory. */
export async function createSubcategoryClause(
  file: CatalogFile,
  category: FoodCategory,
  subcategory: string,
): Promise<Clause | null> {
  const [row] = await file.reader.selectRows<{ id: number }>(
    'SELECT id FROM catalog_subcategories WHERE category = ? AND name = ?',
    [category, subcategory],
  );
  if (!row) return null;
  const term = getSubcategoryTerm(row.id);
  const range = { firstTerm: term, lastTerm: term, baseScore: 0, usageScores: [] };
  return { ranges: [range], absentScore: null };
}

/** Returns the foods of a subcategory in descending static score order. */
export async function browseFoods(
  file: CatalogFile,
  category: FoodCategory,
  subcategory: string,
  cursor?: string,
): Promise<FoodPage> {
  const clause = await createSubcategoryClause(file, category, subcategory);
  return clause ? readPage(file, [clause], cursor) : { foods: [], nextCursor: null };
}
