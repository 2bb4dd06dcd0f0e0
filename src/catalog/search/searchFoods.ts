import { parseQuery } from '@/domain/search/query';

import type { FoodPage } from '../catalog';
import type { CatalogFile } from '../catalogFile';
import { createClauses } from './clauses';
import { readPage } from './paging';
import { scoreProductName } from './productName';
import { correctSpelling } from './spelling';

export async function searchFoods(
  file: CatalogFile,
  query: string,
  cursor?: string,
): Promise<FoodPage> {
  const words = parseQuery(query);
  if (words.length === 0) return { foods: [], nextCursor: null };
  const correctedQuery = await correctSpelling(file.reader, words);
  return readPage(file, createClauses(correctedQuery), cursor, (food) =>
    scoreProductName(food, correctedQuery.words),
  );
}
