import type { Term } from '@/catalog/format/postingCodec';
import type { NameAnalysis, NameWord } from '@/catalog/names/analyzeName';

import type { StagedFood } from '../stagedFood';
import { splitTrademarks } from './markedTrademarks';
import type { Vocabulary } from './vocabulary';

/** A trademark's weight, and the addition if it is the product's whole name. */
const TRADEMARK_WEIGHTS = { base: 0.52, wholeName: 0.35 };

/**
 * Discounts the words outside a marked trademark, which only describe the product: "Reese's" means
 * "REESE'S Peanut Butter Cups" rather than "REESE'S PUFFS".
 */
const DESCRIPTION_FACTOR = 0.2;

/** A trademark after "with" names an ingredient: "Cookies Made with M&M's". */
function listOwnWords(words: readonly NameWord[]): NameWord[] {
  const endIndex = words.findIndex(({ stem }) => stem === 'with');
  return words
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter((word) => word.significance > 0);
}

function getMarkedNameSignificance(
  { words }: NameAnalysis,
  productStems: readonly string[],
): number {
  return words.reduce(
    (sum, { stem, significance }) =>
      sum + significance * (productStems.includes(stem) ? 1 : DESCRIPTION_FACTOR),
    0,
  );
}

/** Only the first trademark of a name counts, so that "Kit Kat" does not score twice. */
export function listTrademarkTerms(
  food: StagedFood,
  analysis: NameAnalysis,
  { brands, markedTrademarks }: Vocabulary,
): Term[] {
  const brandTrademarks = brands.get(food.brand)?.trademarks;
  if (!brandTrademarks || food.category === 'restaurants') return [];
  const { productStems, joinedStem } = splitTrademarks(food);
  // A label has no marks, but its first segment may be a trademark: "Oreo, Sandwich Cookies".
  const word = listOwnWords(analysis.words).find(
    ({ stem, role }, index) =>
      brandTrademarks.has(stem) ||
      (markedTrademarks.has(stem) &&
        ((index === 0 && role === 'head') || productStems.includes(stem))),
  );
  if (!word) return [];
  const isMarked = productStems.includes(word.stem);
  const nameSignificance = isMarked
    ? getMarkedNameSignificance(analysis, productStems)
    : analysis.totalSignificance;
  const nameShare = word.significance / nameSignificance;
  const weight = TRADEMARK_WEIGHTS.base + TRADEMARK_WEIGHTS.wholeName * nameShare;
  const stems = isMarked ? [word.stem, joinedStem] : [word.stem];
  return stems.map((stem) => [stem, { role: 'brand', weight }]);
}
