import type { TermUsage } from '@/catalog/format/postingCodec';
import { splitStems, splitWords, stemWord } from '@/domain/search/words';

import type { StagedFood } from '../stagedFood';
import { analyzeName, type NameAnalysis } from './analyzeName';
import { listSynonymTerms, type SynonymRules } from './synonyms';
import { getBrandProbability, type Vocabulary } from './vocabulary';
import { CORPORATE_STEMS } from './wordClasses';

/** Above this, a word that is in both the name and the brand counts as part of the brand. */
const BRAND_PROBABILITY_THRESHOLD = 0.5;

type Term = [stem: string, usage: TermUsage];

/** Analyzes the name without the brand, which many names repeat. */
export function analyzeFoodName({ name, brand }: StagedFood, vocabulary: Vocabulary): NameAnalysis {
  const brandStems = splitStems(brand ?? '').filter(
    (stem) => getBrandProbability(vocabulary, stem) > BRAND_PROBABILITY_THRESHOLD,
  );
  return analyzeName(name, new Set(brandStems));
}

/** The weights add up to the probability that a person who types every word means the brand. */
function listBrandTerms(brand: string, vocabulary: Vocabulary): Term[] {
  const stems = splitStems(brand).filter((stem) => !CORPORATE_STEMS.has(stem));
  const probabilities = stems.map((stem) => getBrandProbability(vocabulary, stem));
  const probabilitySum = probabilities.reduce((sum, probability) => sum + probability, 0);
  const totalWeight =
    1 - probabilities.reduce((product, probability) => product * (1 - probability), 1);
  const terms = stems.map((stem, index): Term => [
    stem,
    { role: 'brand', weight: (totalWeight * (probabilities[index] ?? 0)) / probabilitySum },
  ]);
  // "Chick-fil-A" is also typed as "chickfila".
  const joinedStems = (brand.match(/\S+-\S+/g) ?? []).map((text) =>
    stemWord(splitWords(text).join('')),
  );
  return [
    ...terms,
    ...joinedStems.map((stem): Term => [stem, { role: 'brand', weight: totalWeight }]),
  ];
}

function listAliasTerms(alias: string, role: TermUsage['role'], nameSignificance: number): Term[] {
  const { words, totalSignificance } = analyzeName(alias, new Set());
  return words.map((word) => [
    word.stem,
    {
      role: word.role === 'incidental' ? word.role : role,
      weight: word.significance / (totalSignificance + nameSignificance || 1),
    },
  ]);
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
  const { words, totalSignificance, remarks } = analyzeFoodName(food, vocabulary);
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
  addTerms(listBrandTerms(food.brand ?? '', vocabulary));
  addTerms(remarks.flatMap((remark) => listAliasTerms(remark, 'modifier', totalSignificance)));
  addTerms(food.aliases.flatMap((alias) => listAliasTerms(alias, 'alias', totalSignificance)));
  addTerms(listSynonymTerms(synonymRules, terms));
  return terms;
}
