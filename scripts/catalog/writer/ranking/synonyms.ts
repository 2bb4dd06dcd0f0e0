import type { TermUsage } from '@/catalog/format/postingCodec';
import { splitStems } from '@/domain/search/words';

import { SYNONYMS } from './synonymTable';
import type { Vocabulary } from './vocabulary';

/** A food that is named by the typed word precedes one that has it as a synonym. */
const SYNONYM_WEIGHT_FACTOR = 0.8;

interface SynonymRule {
  sourceStems: string[];
  synonymStems: string[];
}

/** Rules by their first source stem. */
export type SynonymRules = Map<string, SynonymRule[]>;

export function buildSynonymRules({ compounds }: Vocabulary): SynonymRules {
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

/**
 * The added stems share the weight of the stems that they replace. When several are added, none is
 * a head, because each alone names something else: a frankfurter is a "hot dog", not a "dog".
 */
function applyRule(
  { sourceStems, synonymStems }: SynonymRule,
  terms: ReadonlyMap<string, TermUsage>,
): [string, TermUsage][] {
  if (!sourceStems.every((stem) => terms.has(stem))) return [];
  const addedStems = synonymStems.filter((stem) => !sourceStems.includes(stem));
  const replaced = sourceStems
    .filter((stem) => !synonymStems.includes(stem))
    .flatMap((stem) => terms.get(stem) ?? []);
  const replacedWeight = replaced.reduce((sum, { weight }) => sum + weight, 0);
  const replacedRole =
    (replaced.find(({ role }) => role === 'head') ?? replaced[0])?.role ?? 'modifier';
  const usage: TermUsage = {
    role: replacedRole === 'head' && addedStems.length > 1 ? 'modifier' : replacedRole,
    weight: (SYNONYM_WEIGHT_FACTOR * replacedWeight) / addedStems.length,
  };
  return addedStems.map((stem) => [stem, usage]);
}

export function listSynonymTerms(
  rules: SynonymRules,
  terms: ReadonlyMap<string, TermUsage>,
): [string, TermUsage][] {
  return [...terms.keys()]
    .flatMap((stem) => rules.get(stem) ?? [])
    .flatMap((rule) => applyRule(rule, terms));
}
