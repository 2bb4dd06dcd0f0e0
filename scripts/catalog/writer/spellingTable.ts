import type { Database } from 'better-sqlite3';

import { getDictionaryTerm, getLetterMask, TRUSTED_FREQUENCY } from '@/catalog/format/spellings';
import type { TermUsage } from '@/catalog/format/postingCodec';
import { stemWord } from '@/domain/search/words';

import { Counter } from './counter';
import { splitTrademarks } from './ranking/markedTrademarks';
import type { StagedFood } from './stagedFood';

/** Labels and aliases contain misspellings, so USDA's own names and trademarks count for more. */
const TRUSTED_USE_WEIGHT = TRUSTED_FREQUENCY;
const WORD_PATTERN = /^[a-z]{2,}$/;
/** A shorter word is never corrected, and a longer one is seldom near an unrelated term. */
const DICTIONARY_WORD_PATTERN = /^[a-z]{4,9}$/;

interface SpellingTableWriter {
  countTerms(food: StagedFood, terms: ReadonlyMap<string, TermUsage>): void;
  writeTable(): void;
}

/** Collects the terms to which misspelled query words are corrected. */
export function createSpellingTableWriter(database: Database): SpellingTableWriter {
  const frequencies = new Counter<string>();
  return {
    countTerms(food, terms) {
      const { productStems } = splitTrademarks(food);
      for (const [term, { role }] of terms) {
        const isGenericName = food.isGeneric && (role === 'head' || role === 'modifier');
        const isTrusted = isGenericName || productStems.includes(term);
        frequencies.increment(term, isTrusted ? TRUSTED_USE_WEIGHT : 1);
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

/** Marks `words` as correctly spelled, so that "latte" is not corrected to "late". */
export function writeDictionary(database: Database, words: readonly string[]): void {
  const insert = database.prepare('INSERT OR IGNORE INTO catalog_spellings VALUES (?, 0, 0)');
  for (const word of words) {
    if (DICTIONARY_WORD_PATTERN.test(word)) insert.run(getDictionaryTerm(stemWord(word)));
  }
}
