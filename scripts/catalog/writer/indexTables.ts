import type { Database } from 'better-sqlite3';

import { getSubcategoryTerm } from '@/catalog/format/metadata';
import { encodePosting, FOODS_PER_BLOCK, type TermUsage } from '@/catalog/format/postingCodec';
import { splitIntoBatches } from '@/sql/batches';

import { createSpellingTableWriter } from './spellingTable';
import type { StagedFood } from './stagedFood';

/** A row of more than about 1,000 bytes would occupy a mostly empty overflow page. */
const POSTINGS_PER_ROW = 260;

const SUBCATEGORY_USAGE: TermUsage = { role: 'modifier', weight: 0 };

function getSubcategoryKey({ category, subcategory }: StagedFood): string {
  return `${category}/${subcategory}`;
}

/** Returns subcategory ids by subcategory key. */
function writeSubcategories(database: Database, foods: readonly StagedFood[]): Map<string, number> {
  const groups = new Map<string, { food: StagedFood; foodCount: number }>();
  for (const food of foods) {
    const key = getSubcategoryKey(food);
    groups.set(key, { food, foodCount: (groups.get(key)?.foodCount ?? 0) + 1 });
  }
  const insert = database.prepare('INSERT INTO catalog_subcategories VALUES (?, ?, ?, ?)');
  [...groups.values()].forEach(({ food, foodCount }, id) => {
    insert.run(id, food.category, food.subcategory, foodCount);
  });
  return new Map([...groups.keys()].map((key, id) => [key, id]));
}

/** Writes the inverted index that serves both search and browsing. */
export function writeIndexTables(
  database: Database,
  foods: readonly StagedFood[],
  getTerms: (food: StagedFood) => Map<string, TermUsage>,
): void {
  const subcategoryIds = writeSubcategories(database, foods);
  const spellingTable = createSpellingTableWriter(database);
  const insertBlock = database.prepare('INSERT INTO catalog_blocks VALUES (?)');
  const insertTerm = database.prepare('INSERT INTO catalog_terms VALUES (?, ?, ?, ?)');

  splitIntoBatches(foods, FOODS_PER_BLOCK).forEach((blockFoods, block) => {
    const postingsByTerm = new Map<string, string[]>();
    blockFoods.forEach((food, offset) => {
      const terms = getTerms(food);
      spellingTable.countTerms(food, terms);
      const subcategoryTerm = getSubcategoryTerm(subcategoryIds.get(getSubcategoryKey(food)) ?? 0);
      for (const [term, usage] of terms.set(subcategoryTerm, SUBCATEGORY_USAGE)) {
        const postings = postingsByTerm.get(term) ?? [];
        postings.push(encodePosting(offset, usage));
        postingsByTerm.set(term, postings);
      }
    });
    insertBlock.run(block);
    for (const [term, postings] of postingsByTerm) {
      splitIntoBatches(postings, POSTINGS_PER_ROW).forEach((chunk, chunkIndex) => {
        insertTerm.run(block, term, chunkIndex, chunk.join(''));
      });
    }
  });
  spellingTable.writeTable();
}
