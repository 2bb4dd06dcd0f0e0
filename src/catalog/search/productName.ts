import type { Food } from '@/domain/food/food';
import { parseQuery, type QueryWord } from '@/domain/search/query';
import { splitStems } from '@/domain/search/words';

import { MATCH_SCORES } from './matchScores';

const SEGMENT_PATTERN = /[^,()]+/g;
/** A generic food names a product only in parentheses: "Crackers, wheat (Wheat Thins)". */
const PARENTHESIZED_SEGMENT_PATTERN = /(?<=\()[^,()]+/g;

/** Omits the spaces, so that "red hot" equals "RedHot". */
function joinStems(words: readonly QueryWord[]): string {
  return words.map(({ stem }) => stem).join('');
}

/** Whether `segment`, with or without the words of `brand`, is `queryWords` in their order. */
function isSameName(
  segment: string,
  brand: string | null,
  queryWords: readonly QueryWord[],
): boolean {
  // Parsing every segment of a page would slow each keystroke, and few segments pass this check.
  const lastWord = queryWords.at(-1)?.text ?? '';
  if (!segment.trimEnd().toLowerCase().endsWith(lastWord)) return false;

  const words = parseQuery(segment);
  const brandStems = splitStems(brand ?? '');
  const wordsWithoutBrand = words.filter(({ stem }) => !brandStems.includes(stem));
  return [words, wordsWithoutBrand].map(joinStems).includes(joinStems(queryWords));
}

/**
 * Returns the score for a product name that equals `queryWords`, or 0. The index has no word order,
 * so it cannot tell "Wheat Thins" from "whole wheat thin crust".
 */
export function scoreProductName({ name, brand }: Food, queryWords: readonly QueryWord[]): number {
  if (queryWords.length < 2) return 0;
  const segments = name.match(brand === null ? PARENTHESIZED_SEGMENT_PATTERN : SEGMENT_PATTERN);
  const isMatch = segments?.some((segment) => isSameName(segment, brand, queryWords));
  return isMatch ? MATCH_SCORES.productName : 0;
}
