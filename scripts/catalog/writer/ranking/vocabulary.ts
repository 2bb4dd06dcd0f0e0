import { splitStems, splitWords, stemWord } from '@/domain/search/words';

import { Counter } from '../counter';
import type { StagedFood } from '../stagedFood';
import { removeRemarks } from './analyzeName';

/** Generic foods are few, so one use in a generic name counts as this many uses by products. */
const GENERIC_USE_WEIGHT = 20;
/** A stem is a brand's trademark if the brand has this many of its uses, and this share of them. */
const MIN_TRADEMARK_USE_COUNT = 5;
const MIN_TRADEMARK_SHARE = 0.2;
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_COMPOUND_USE_COUNT = 3;

/** How the whole catalogue uses each stem. */
export interface Vocabulary {
  stemsByBrand: Map<string | null, string[]>;
  /** Weighted uses in names, apart from names that repeat their own brand. */
  nameUses: Counter<string>;
  brandUses: Counter<string>;
  /** Uses in the names of packaged products, by brand. */
  productNameUses: Map<string, Counter<string>>;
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
  const brands = new Set(foods.map((food) => food.brand));
  const stemsByBrand = new Map([...brands].map((brand) => [brand, splitStems(brand ?? '')]));
  const nameUses = new Counter<string>();
  const brandUses = new Counter<string>();
  const pairUses = new Counter<string>();
  const productNameUses = new Map<string, Counter<string>>();
  for (const { name, brand, isGeneric, category } of foods) {
    const useWeight = isGeneric ? GENERIC_USE_WEIGHT : 1;
    const brandStems = stemsByBrand.get(brand) ?? [];
    const words = splitWords(removeRemarks(name));
    for (const stem of brandStems) brandUses.increment(stem);
    const nameStems = [...new Set(words.map(stemWord))].filter(
      (stem) => !brandStems.includes(stem),
    );
    for (const stem of nameStems) nameUses.increment(stem, useWeight);
    if (brand !== null && category !== 'restaurants') {
      const uses = productNameUses.get(brand) ?? new Counter();
      productNameUses.set(brand, uses);
      for (const stem of nameStems) uses.increment(stem);
    }
    for (const pair of listWordPairs(words)) pairUses.increment(pair, useWeight);
  }
  return {
    stemsByBrand,
    nameUses,
    brandUses,
    productNameUses,
    compounds: findCompounds(pairUses, nameUses),
  };
}

export function getBrandStems({ stemsByBrand }: Vocabulary, brand: string | null): string[] {
  return stemsByBrand.get(brand) ?? [];
}

/** Returns the probability that a person who types `stem` means a brand. */
export function getBrandProbability({ nameUses, brandUses }: Vocabulary, stem: string): number {
  const brandUseCount = brandUses.getCount(stem);
  return brandUseCount / (brandUseCount + nameUses.getCount(stem));
}

/** Whether `stem` names a product line of `brand`, as "oreo" does where the brand is its maker. */
export function isTrademark(
  { nameUses, productNameUses }: Vocabulary,
  brand: string,
  stem: string,
): boolean {
  const useCount = productNameUses.get(brand)?.get(stem) ?? 0;
  return (
    useCount >= MIN_TRADEMARK_USE_COUNT && useCount >= MIN_TRADEMARK_SHARE * nameUses.getCount(stem)
  );
}
