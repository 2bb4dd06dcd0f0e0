import type { Term } from '@/catalog/format/postingCodec';
import type { NameAnalysis } from '@/catalog/names/analyzeName';
import { CORPORATE_STEMS } from '@/catalog/names/wordClasses';
import { splitWords, stemWord } from '@/domain/search/words';

import type { StagedFood } from '../stagedFood';
import { splitTrademarks } from './markedTrademarks';
import { getBrandProbability, type Vocabulary } from './vocabulary';

/** The share of a brand's weight that goes only to a product named by the brand alone. */
const EPONYMOUS_PRODUCT_WEIGHT = 0.25;

/** SR28 names include the brand on the pack, so any other company is only the owner. */
const PARENT_COMPANY_WEIGHT = 0.25;

/**
 * The weights add up to `scale` times the probability that a person who types every word of
 * `brand` means the brand.
 */
function listBrandWordTerms(brand: string, scale: number, vocabulary: Vocabulary): Term[] {
  const stems = [...new Set(vocabulary.brands.get(brand)?.stems ?? [])].filter(
    (stem) => !CORPORATE_STEMS.has(stem),
  );
  const probabilities = stems.map((stem) => getBrandProbability(vocabulary, stem));
  const probabilitySum = probabilities.reduce((sum, probability) => sum + probability, 0);
  const totalWeight =
    scale * (1 - probabilities.reduce((product, probability) => product * (1 - probability), 1));
  const terms = stems.map((stem, index): Term => [
    stem,
    { role: 'brand', weight: (totalWeight * (probabilities[index] ?? 0)) / probabilitySum },
  ]);
  // "Chick-fil-A" is also typed as "chickfila".
  for (const hyphenated of brand.match(/\S+-\S+/g) ?? []) {
    terms.push([stemWord(splitWords(hyphenated).join('')), { role: 'brand', weight: totalWeight }]);
  }
  return terms;
}

export function listBrandTerms(
  food: StagedFood,
  { words, totalSignificance }: NameAnalysis,
  vocabulary: Vocabulary,
): Term[] {
  const { brand, category, sourceName } = food;
  if (brand === null) return [];
  const [firstBrandStem = ''] = vocabulary.brands.get(brand)?.stems ?? [];
  const isParentCompany =
    sourceName === 'sr28' &&
    category !== 'restaurants' &&
    (!words.some(({ stem }) => stem === firstBrandStem) ||
      splitTrademarks(food).makerStems.includes(firstBrandStem));
  if (isParentCompany) return listBrandWordTerms(brand, PARENT_COMPANY_WEIGHT, vocabulary);
  const isEponymous = category !== 'restaurants' && words[0]?.stem === firstBrandStem;
  const brandShare = isEponymous ? 1 / (1 + totalSignificance) : 0;
  return listBrandWordTerms(brand, 1 - EPONYMOUS_PRODUCT_WEIGHT * (1 - brandShare), vocabulary);
}
