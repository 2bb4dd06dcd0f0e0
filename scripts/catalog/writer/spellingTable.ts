import type { Database } from 'better-sqlite3';

import { getLetterMask } from '@/catalog/format/letterMask';
import type { TermUsage } from '@/catalog/format/postingCodec';

import { Counter } from './counter';
import type { StagedFood } from './stagedFood';

/** Product names contain misspellings, so they count for less than brands and USDA's names. */
const FREQUENCY_WEIGHTS = { generic: 200, brand: 20, product: 1 };
const WORD_PATTERN = /^[a-z]{3,}$/;

export interface SpellingTableWriter {
  countTerms(food: StagedFood, terms: ReadonlyMap<string, TermUsage>): void;
  writeTable(): void;
}

/** Collects the dictionary from which misspelled query words are corrected. */
export function createSpellingTableWriter(database: Database): SpellingTableWriter {
  const frequencies = new Counter<string>();
  return {
    countTerms(food, terms) {
      for (const [term, { role }] of terms) {
        const brandedWeight = FREQUENCY_WEIGHTS[role === 'brand' ? 'brand' : 'product'];
        frequencies.increment(
          term,
          food.brand === null ? FREQUENCY_WEIGHTS.generic : brandedWeight,
        );
      }
    },
    writeTable() {
      const insert = database.prepare('INSERT INTO catalog_spellings VALUES (?, ?, ?)');
      for (const [term, frequency] of frequencies) {
        if (WORD_PATTERN.test(term)) insert.run(term, frequency, getLetterMask(term));
      }
    },
  };
}
