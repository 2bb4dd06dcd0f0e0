import type { Database } from 'better-sqlite3';

import { getLetterMask, TRUSTED_FREQUENCY } from '@/catalog/format/spellings';
import type { TermUsage } from '@/catalog/format/postingCodec';

import { Counter } from './counter';
import type { StagedFood } from './stagedFood';

/** Product names and aliases contain misspellings, so USDA's own names count for more. */
const GENERIC_NAME_WEIGHT = TRUSTED_FREQUENCY;
const WORD_PATTERN = /^[a-z]{3,}$/;

interface SpellingTableWriter {
  countTerms(food: StagedFood, terms: ReadonlyMap<string, TermUsage>): void;
  writeTable(): void;
}

/** Collects the dictionary from which misspelled query words are corrected. */
export function createSpellingTableWriter(database: Database): SpellingTableWriter {
  const frequencies = new Counter<string>();
  return {
    countTerms(food, terms) {
      for (const [term, { role }] of terms) {
        const isGenericName = food.isGeneric && (role === 'head' || role === 'modifier');
        frequencies.increment(term, isGenericName ? GENERIC_NAME_WEIGHT : 1);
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
