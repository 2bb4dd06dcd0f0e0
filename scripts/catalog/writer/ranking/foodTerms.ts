import type { Term, TermRole, TermUsage } from '@/catalog/format/postingCodec';
import { splitStems } from '@/domain/search/words';

import type { StagedFood } from '../stagedFood';
import { analyzeName, type NameAnalysis } from './analyzeName';
import { listBrandTerms, listTrademarkTerms } from './brandTerms';
import { listSynonymTerms, type SynonymRules } from './synonyms';
import { getBrandProbability, type Vocabulary } from './vocabulary';
import { SIZE_PATTERN } from './wordClasses';

/** Above this, a word that is in both the name and the brand counts as part of the brand. */
const BRAND_PROBABILITY_THRESHOLD = 0.5;

/** Analyzes the name without its size and its brand, which many names repeat. */
export function analyzeFoodName(
  { name, brand, isGeneric }: StagedFood,
  vocabulary: Vocabulary,
): NameAnalysis {
  const sizeStems = isGeneric ? [] : (name.match(SIZE_PATTERN) ?? []).flatMap(splitStems);
  const brandStems = splitStems(brand ?? '').filter(
    (stem) => getBrandProbability(vocabulary, stem) > BRAND_PROBABILITY_THRESHOLD,
  );
  return analyzeName(name, new Set([...brandStems, ...sizeStems]));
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
  for (const [stem, usage] of listTrademarkTerms(food, analysis, vocabulary))
    terms.set(stem, usage);
  addTerms(listBrandTerms(food, analysis, vocabulary));
  for (const remark of remarks)
    addTerms(listAliasTerms(remark, () => 'modifier', totalSignificance));
  for (const alias of food.aliases) {
    addTerms(listAliasTerms(alias, (stem) => getAliasRole(alias, stem), totalSignificance));
  }
  addTerms(listSynonymTerms(synonymRules, terms));
  return terms;
}
