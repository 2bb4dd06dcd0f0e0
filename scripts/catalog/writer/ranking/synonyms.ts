import type { Term, TermRole, TermUsage } from '@/catalog/format/postingCodec';
import { SYNONYMS } from '@/catalog/names/synonymTable';
import { splitStems } from '@/domain/search/words';

import type { Compound } from './compounds';

/** A food that is named by the typed word precedes one that has it as a synonym. */
const SYNONYM_WEIGHT_FACTOR = 0.8;

/** A synonym that replaces less of the name than this names a variety, so it is only an alias. */
const MIN_REPLACED_WEIGHT = 0.05;

interface SynonymRule {
  sourceStems: string[];
  synonymStems: string[];
}

/** Rules by their first source stem. */
export type SynonymRules = Map<string, SynonymRule[]>;

export function buildSynonymRules(compounds: readonly Compound[]): SynonymRules {
  const pairs = [
    ...Object.entries(SYNONYMS).flatMap(([source, synonyms]) =>
      synonyms.map((synonym) => [source, synonym] as const),
    ),
    ...compounds,
  ];
  const rules: SynonymRules = new Map();
  for (const [source, synonym] of pairs) {
    const rule = { sourceStems: splitStems(source), synonymStems: splitStems(synonym) };
    const key = rule.sourceStems[0] ?? '';
    rules.set(key, [...(rules.get(key) ?? []), rule]);
  }
  return rules;
}

/** Of several added stems none is a head, since each alone is something else: "hot dog". */
function getSynonymRole(replaced: readonly TermUsage[], addedStemCount: number): TermRole {
  if (!replaced.some(({ role }) => role === 'head')) return replaced[0]?.role ?? 'alias';
  return addedStemCount === 1 ? 'head' : 'modifier';
}

/** The added stems share the weight of the stems that they replace. */
function applyRule(
  { sourceStems, synonymStems }: SynonymRule,
  terms: ReadonlyMap<string, TermUsage>,
): Term[] {
  if (!sourceStems.every((stem) => terms.has(stem))) return [];
  if (sourceStems.every((stem) => terms.get(stem)?.role === 'incidental')) return [];
  const addedStems = synonymStems.filter((stem) => !sourceStems.includes(stem));
  const replaced = sourceStems
    .filter((stem) => !synonymStems.includes(stem))
    .flatMap((stem) => terms.get(stem) ?? []);
  const replacedWeight = replaced.reduce((sum, { weight }) => sum + weight, 0);
  const usage: TermUsage = {
    role:
      replacedWeight < MIN_REPLACED_WEIGHT ? 'alias' : getSynonymRole(replaced, addedStems.length),
    weight: (SYNONYM_WEIGHT_FACTOR * replacedWeight) / addedStems.length,
  };
  return addedStems.map((stem) => [stem, usage]);
}

export function listSynonymTerms(
  rules: SynonymRules,
  terms: ReadonlyMap<string, TermUsage>,
): Term[] {
  return [...terms.keys()]
    .flatMap((stem) => rules.get(stem) ?? [])
    .flatMap((rule) => applyRule(rule, terms));
}
