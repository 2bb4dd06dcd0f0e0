import { parseQuery, type QueryWord } from '@/domain/search/query';

import type { FoodPage } from '../catalog';
import type { CatalogFile } from '../catalogFile';
import { TERM_USAGES } from '../format/postingCodec';
import { readPage } from './paging';
import type { Clause } from './postingQueries';

const WHOLE_WORD_SCORES = TERM_USAGES.map(({ weight }) => 30 + 60 * weight);
const PREFIX_SCORES = TERM_USAGES.map(({ weight }) => 60 * weight);

function createClause({ text, stem }: QueryWord): Clause {
  return [
    { firstTerm: stem, lastTerm: stem, scoresByUsage: WHOLE_WORD_SCORES },
    { firstTerm: text, lastTerm: `${text}\uffff`, scoresByUsage: PREFIX_SCORES },
  ];
}

export async function searchFoods(
  file: CatalogFile,
  query: string,
  cursor?: string,
): Promise<FoodPage> {
  const words = parseQuery(query);
  if (words.length === 0) return { foods: [], nextCursor: null };
  return readPage(file, words.map(createClause), cursor);
}
