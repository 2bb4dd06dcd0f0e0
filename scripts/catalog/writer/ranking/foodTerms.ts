import type { TermRole, TermUsage } from '@/catalog/format/postingCodec';
import { splitStems, splitWords, stemWord } from '@/domain/search/words';

import type { StagedFood } from '../stagedFood';
import { analyzeName, type NameAnalysis } from './analyzeName';
import { listSynonymTerms, type SynonymRules } from './synonyms';
import { getBrandProbability, type Vocabulary } from './vocabulary';
import { CORPORATE_STEMS } from './wordClasses';

/** Above this, a word that is in both the name and the brand counts as part of the brand. */
const BRAND_PROBABILITY_THRESHOLD = 0.5;
const EPONYMOUS_PRODUCT_WEIGHT = 0.2;

type Term = [stem: string, usage: TermUsage];

/** Analyzes the name without the brand, which many names repeat. */
export function analyzeFoodName({ name, brand }: StagedFood, vocabulary: Vocabulary): NameAnalysis {
  const brandStems = splitStems(brand ?? '').filter(
    (stem) => getBrandProbability(vocabulary, stem) > BRAND_PROBABILITY_THRESHOLD,
  );
  return analyzeName(name, new Set(brandStems));
}

/**
 * The weights add up to `scale` times the probability that a person who types every word of
 * `brand` means the brand.
 */
function listBrandTerms(brand: string, scale: number, vocabulary: Vocabulary): Term[] {
  const stems = [...new Set(splitStems(brand))].filter((stem) => !CORPORATE_STEMS.has(stem));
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

/** Favors the product whose name is little more than its brand, for a query of the brand alone. */
function getBrandScale(brand: string, { words, totalSignificance }: NameAnalysis): number {
  const [firstBrandStem] = splitStems(brand);
  const brandShare = words.some(({ stem }) => stem === firstBrandStem)
    ? 1 / (1 + totalSignificance)
    : 0;
  return 1 - EPONYMOUS_PRODUCT_WEIGHT * (1 - brandShare);
}

function listAliasTerms(
  alias: string,
  getRole: (stem: string) => TermRole,
  nameSignificance: number,
): Term[] {
  const { words, totalSignificance } = analyzeName(alias, new Set());
  return words.map(({ stem, role, significance }) => [
    stem,
    {
      role: role === 'incidental' ? role : getRole(stem),
      weight: significance / (totalSignificance + nameSignificance || 1),
    },
  ]);
}

/** Aliases capitalize trademarks. The trademarked product should precede its generic equivalent. */
function getAliasRole(alias: string, stem: string): TermRole {
  const capitalizedText = alias.match(/\p{Lu}\S*/gu)?.join(' ') ?? '';
  return splitStems(capitalizedText).includes(stem) ? 'incidental' : 'alias';
}

function isWeakUsage({ role, weight }: TermUsage): boolean {
  return role === 'alias' || role === 'incidental' || weight === 0;
}

/** Returns every stem under which `food` is indexed. */
export function getFoodTerms(
  food: StagedFood,
  vocabulary: Vocabulary,
  synonymRules: SynonymRules,
): Map<string, TermUsage> {
  const analysis = analyzeFoodName(food, vocabulary);
  const { words, totalSignificance, remarks } = analysis;
  const terms = new Map<string, TermUsage>(
    words.map(({ stem, role, significance }) => [
      stem,
      { role, weight: significance / (totalSignificance || 1) },
    ]),
  );
  function addTerms(newTerms: readonly Term[]): void {
    for (const [stem, usage] of newTerms) {
      const previous = terms.get(stem);
      if (!previous || (isWeakUsage(previous) && !isWeakUsage(usage))) terms.set(stem, usage);
    }
  }
  if (food.brand !== null)
    addTerms(listBrandTerms(food.brand, getBrandScale(food.brand, analysis), vocabulary));
  for (const remark of remarks)
    addTerms(listAliasTerms(remark, () => 'modifier', totalSignificance));
  for (const alias of food.aliases) {
    addTerms(listAliasTerms(alias, (stem) => getAliasRole(alias, stem), totalSignificance));
  }
  addTerms(listSynonymTerms(synonymRules, terms));
  return terms;
}
