import { removeRemarks } from '@/catalog/names/analyzeName';
import { splitStems } from '@/domain/search/words';

import { Counter } from '../counter';
import type { StagedFood } from '../stagedFood';
import { splitTrademarks } from './markedTrademarks';

const GENERIC_USE_WEIGHT = 20;

/** A stem is a brand's trademark if the brand has this many of its uses, and this share of them. */
const MIN_TRADEMARK_USE_COUNT = 5;
const MIN_TRADEMARK_SHARE = 0.2;
/** Licensees use a trademark too, but a word that more brands use is an ordinary one: "organic". */
const MAX_TRADEMARK_BRAND_COUNT = 100;

interface BrandProfile {
  stems: string[];
  foodCount: number;
  /** Whether most of the brand's foods are menu items. */
  isChain: boolean;
  /** Stems that name the brand's product lines, as "oreo" does where the brand is its maker. */
  trademarks: Set<string>;
}

/** How the whole catalogue uses each stem. */
export interface Vocabulary {
  brands: Map<string | null, BrandProfile>;
  /** Weighted uses in names, apart from names that repeat their own brand. */
  nameUses: Counter<string>;
  /** The part of `nameUses` in which the stem is a trademark. */
  trademarkUses: Counter<string>;
  brandUses: Counter<string>;
  /** Stems that a source marks as a product's trademark and that no generic name has: "snickers". */
  markedTrademarks: Set<string>;
}

/** Generic foods are few, so a use in a generic name counts for more than a use by a product. */
export function getUseWeight(food: StagedFood): number {
  return food.isGeneric ? GENERIC_USE_WEIGHT : 1;
}

function groupByBrand(foods: readonly StagedFood[]): Map<string | null, StagedFood[]> {
  const groups = new Map<string | null, StagedFood[]>();
  for (const food of foods) {
    const group = groups.get(food.brand) ?? [];
    group.push(food);
    groups.set(food.brand, group);
  }
  return groups;
}

function countNameUses(
  foods: readonly StagedFood[],
  brandStems: readonly string[],
): Counter<string> {
  const uses = new Counter<string>();
  for (const food of foods) {
    for (const stem of new Set(splitStems(removeRemarks(food.name))))
      uses.increment(stem, getUseWeight(food));
  }
  for (const stem of brandStems) uses.delete(stem);
  return uses;
}

/** `brandCounts` has, for each stem, the number of brands that use it in a name. */
function findMarkedTrademarks(
  foods: readonly StagedFood[],
  brandCounts: Counter<string>,
): Set<string> {
  const genericFoods = foods.filter(({ isGeneric }) => isGeneric);
  const genericUses = countNameUses(genericFoods, []);
  const stems = foods
    .filter(({ category }) => category !== 'restaurants')
    .flatMap((food) => splitTrademarks(food).productStems)
    .filter(
      (stem) => !genericUses.has(stem) && brandCounts.getCount(stem) <= MAX_TRADEMARK_BRAND_COUNT,
    );
  return new Set(stems);
}

export function buildVocabulary(foods: readonly StagedFood[]): Vocabulary {
  const vocabulary: Vocabulary = {
    brands: new Map(),
    nameUses: new Counter(),
    trademarkUses: new Counter(),
    brandUses: new Counter(),
    markedTrademarks: new Set(),
  };
  const trademarkCandidates: [profile: BrandProfile, stem: string, useCount: number][] = [];
  const brandCounts = new Counter<string>();
  for (const [brand, brandFoods] of groupByBrand(foods)) {
    const profile = {
      stems: splitStems(brand ?? ''),
      foodCount: brandFoods.length,
      isChain:
        brandFoods.filter(({ category }) => category === 'restaurants').length >
        brandFoods.length / 2,
      trademarks: new Set<string>(),
    };
    if (brand !== null) vocabulary.brands.set(brand, profile);
    for (const stem of profile.stems) vocabulary.brandUses.increment(stem, profile.foodCount);
    for (const [stem, useCount] of countNameUses(brandFoods, profile.stems)) {
      vocabulary.nameUses.increment(stem, useCount);
      if (!profile.isChain) brandCounts.increment(stem);
      if (brand !== null && useCount >= MIN_TRADEMARK_USE_COUNT)
        trademarkCandidates.push([profile, stem, useCount]);
    }
  }
  for (const [profile, stem, useCount] of trademarkCandidates) {
    if (useCount < MIN_TRADEMARK_SHARE * vocabulary.nameUses.getCount(stem)) continue;
    // A menu's hundreds of lattes do not make "latte" a trademark of the chain's bottled drinks.
    if (!profile.isChain) profile.trademarks.add(stem);
    vocabulary.trademarkUses.increment(stem, useCount);
  }
  vocabulary.markedTrademarks = findMarkedTrademarks(foods, brandCounts);
  return vocabulary;
}

/** Returns the probability that a person who types `stem` means a brand. */
export function getBrandProbability(
  { nameUses, trademarkUses, brandUses }: Vocabulary,
  stem: string,
): number {
  const brandUseCount = brandUses.getCount(stem);
  return (brandUseCount + trademarkUses.getCount(stem)) / (brandUseCount + nameUses.getCount(stem));
}
