import { splitStems, splitWords, stemWord } from '@/domain/search/words';

import { Counter } from '../counter';
import type { StagedFood } from '../stagedFood';
import { removeRemarks } from './analyzeName';

/** Generic foods are few, so one use in a generic name counts as this many uses by products. */
const GENERIC_USE_WEIGHT = 20;
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_COMPOUND_USE_COUNT = 3;

/** How the whole catalogue uses each stem. */
export interface Vocabulary {
  /** Weighted uses in names, apart from names that repeat their own brand. */
  nameUses: Counter<string>;
  brandUses: Counter<string>;
  /** Word pairs that are also written as one word, such as `corn flakes`. */
  compounds: [open: string, closed: string][];
}

function findCompounds(
  pairUses: Counter<string>,
  nameUses: Counter<string>,
): Vocabulary['compounds'] {
  const compounds: Vocabulary['compounds'] = [];
  for (const [open, openUseCount] of pairUses) {
    const closed = open.replace(' ', '');
    const useCount = Math.min(openUseCount, nameUses.getCount(stemWord(closed)));
    if (useCount >= MIN_COMPOUND_USE_COUNT) compounds.push([open, closed]);
  }
  return compounds;
}

function listWordPairs(words: readonly string[]): string[] {
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1] ?? '';
    const shortestLength = Math.min(word.length, nextWord.length);
    return shortestLength >= MIN_COMPOUND_PART_LENGTH ? [`${word} ${nextWord}`] : [];
  });
}

export function buildVocabulary(foods: readonly StagedFood[]): Vocabulary {
  const nameUses = new Counter<string>();
  const brandUses = new Counter<string>();
  const pairUses = new Counter<string>();
  for (const { name, brand, isGeneric } of foods) {
    const useWeight = isGeneric ? GENERIC_USE_WEIGHT : 1;
    const brandStems = splitStems(brand ?? '');
    const words = splitWords(removeRemarks(name));
    for (const stem of brandStems) brandUses.increment(stem);
    for (const stem of new Set(words.map(stemWord))) {
      if (!brandStems.includes(stem)) nameUses.increment(stem, useWeight);
    }
    for (const pair of listWordPairs(words)) pairUses.increment(pair, useWeight);
  }
  return { nameUses, brandUses, compounds: findCompounds(pairUses, nameUses) };
}

/** Returns the probability that a person who types `stem` means a brand. */
export function getBrandProbability({ nameUses, brandUses }: Vocabulary, stem: string): number {
  const brandUseCount = brandUses.getCount(stem);
  return brandUseCount / (brandUseCount + nameUses.getCount(stem));
}
