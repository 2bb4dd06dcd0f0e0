import type { Term, TermRole, TermUsage } from '@/catalog/format/postingCodec';
import { analyzeName, type NameAnalysis } from '@/catalog/names/analyzeName';
import { SIZE_PATTERN } from '@/catalog/names/wordClasses';
import { splitStems } from '@/domain/search/words';

import type { StagedFood } from '../stagedFood';
import { listBrandTerms } from './brandTerms';
import { splitTrademarks } from './markedTrademarks';
import { listSynonymTerms, type SynonymRules } from './synonyms';
import { listTrademarkTerms } from './trademarkTerms';
import { getBrandProbability, type Vocabulary } from './vocabulary';

/** Above this, a word that is in both the name and the brand counts as part of the brand. */
const BRAND_PROBABILITY_THRESHOLD = 0.5;

type AliasRoles = Record<'lowercase' | 'capitalized', TermRole>;

/** USDA capitalizes trademarks. The trademarked product should precede its generic equivalent. */
const ALIAS_ROLES = {
  brandedRemark: { lowercase: 'modifier', capitalized: 'modifier' },
  genericRemark: { lowercase: 'modifier', capitalized: 'alias' },
  alias: { lowercase: 'alias', capitalized: 'incidental' },
} satisfies Record<string, AliasRoles>;

/** Analyzes the name without its size, its maker and its brand, which many names repeat. */
export function analyzeFoodName(food: StagedFood, vocabulary: Vocabulary): NameAnalysis {
  const { name, brand, isGeneric } = food;
  const { makerStems } = splitTrademarks(food);
  const sizeStems = isGeneric ? [] : (name.match(SIZE_PATTERN) ?? []).flatMap(splitStems);
  const brandStems = (vocabulary.brands.get(brand)?.stems ?? []).filter(
    (stem) => getBrandProbability(vocabulary, stem) > BRAND_PROBABILITY_THRESHOLD,
  );
  return analyzeName(name, new Set([...brandStems, ...makerStems, ...sizeStems]));
}

function listAliasTerms(alias: string, roles: AliasRoles, nameSignificance: number): Term[] {
  const { words, totalSignificance } = analyzeName(alias, new Set());
  const capitalizedStems = (alias.match(/\p{Lu}\S*/gu) ?? []).flatMap(splitStems);
  return words.map(({ stem, role, significance }) => {
    const aliasRole = capitalizedStems.includes(stem) ? roles.capitalized : roles.lowercase;
    const weight = significance / (totalSignificance + nameSignificance || 1);
    return [stem, { role: role === 'incidental' ? role : aliasRole, weight }];
  });
}

/** Menus put the dish in parentheses after its flavor, so "Oreo (Milk Shake)" is mostly a shake. */
function getMenuRemarkSignificance(
  { category, isGeneric }: StagedFood,
  remarks: readonly string[],
): number {
  if (isGeneric || category !== 'restaurants') return 0;
  return analyzeName(remarks.join().replace(SIZE_PATTERN, ''), new Set()).totalSignificance;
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
  const wholeSignificance = totalSignificance + getMenuRemarkSignificance(food, remarks);
  const terms = new Map<string, TermUsage>(
    words.map(({ stem, role, significance }) => [
      stem,
      { role, weight: significance / (wholeSignificance || 1) },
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
  const remarkRoles = food.isGeneric ? ALIAS_ROLES.genericRemark : ALIAS_ROLES.brandedRemark;
  addTerms(remarks.flatMap((remark) => listAliasTerms(remark, remarkRoles, totalSignificance)));
  addTerms(
    food.aliases.flatMap((alias) => listAliasTerms(alias, ALIAS_ROLES.alias, totalSignificance)),
  );
  addTerms(listSynonymTerms(synonymRules, terms));
  return terms;
}
