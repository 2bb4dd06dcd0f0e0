import { SIGNIFICANCE, type NameWord } from '@/catalog/names/analyzeName';

import { Counter, countValues } from '../counter';
import type { StagedFood } from '../stagedFood';
import { getBaseScore } from './baseScore';
import { analyzeFoodName } from './foodTerms';
import { listTrademarkTerms } from './trademarkTerms';
import type { Vocabulary } from './vocabulary';

/** Scores that depend on the other foods, each per doubling of a count. */
const SCORES_PER_DOUBLING = {
  /** Foods that mention a generic food's family: far more mention cheddar cheese than gjetost. */
  familyMentions: 1.2,
  /** Better generic foods of the same family. */
  familyRank: -2,
  /** Better generic foods with the same name. */
  genericNameRank: -11,
  /** Products with the same name. Only the best of them receives the full score. */
  productNameCount: 1.5,
};
/**
 * A repeat of a name within one brand, such as another size. It is milder than the match score of
 * an absent descriptor, so that typing the size selects it.
 */
const BRANDED_DUPLICATE_SCORE = -36;
const MAX_STATIC_SCORE = 255;

interface ScoredFood {
  food: StagedFood;
  staticScore: number;
}

interface Candidate extends ScoredFood {
  /** Equal for names that differ only in word order and insignificant words. */
  nameKey: string;
  /** Equal for variants of one generic food, such as the preparations of chicken breast. */
  familyKey: string | null;
}

function getNameKey(words: readonly NameWord[]): string {
  return words
    .filter((word) => word.significance > SIGNIFICANCE.none)
    .map(({ stem, role }) => (role === 'head' ? stem.toUpperCase() : stem))
    .sort()
    .join(' ');
}

function getPairKey(first = '', second = ''): string {
  return first < second ? `${first} ${second}` : `${second} ${first}`;
}

/** A family is the head noun and the noun next to it. */
function getFamilyKey(nouns: readonly NameWord[]): string {
  const start = Math.max(nouns.findIndex((word) => word.role === 'head') - 1, 0);
  return getPairKey(nouns[start]?.stem, nouns[start + 1]?.stem);
}

/** Counts a mention of each family in `mentions` whose one or two stems are among `stems`. */
function countFamilyMentions(mentions: Counter<string>, stems: readonly string[]): void {
  stems.forEach((stem, index) => {
    for (const otherStem of ['', ...stems.slice(index + 1)]) {
      const familyKey = getPairKey(stem, otherStem);
      if (mentions.has(familyKey)) mentions.increment(familyKey);
    }
  });
}

function createCandidates(foods: readonly StagedFood[], vocabulary: Vocabulary): Candidate[] {
  const mentions = new Counter<string>();
  // Generic foods come first, so that every family is known before products are counted.
  const genericFirst = [...foods].sort(
    (left, right) => Number(right.isGeneric) - Number(left.isGeneric),
  );
  const candidates = genericFirst.map((food): Candidate => {
    const analysis = analyzeFoodName(food, vocabulary);
    const { words } = analysis;
    const nouns = words.filter((word) => word.significance > SIGNIFICANCE.minor);
    const familyKey = food.isGeneric ? getFamilyKey(nouns) : null;
    if (familyKey !== null && !mentions.has(familyKey)) mentions.set(familyKey, 1);
    if (!food.isGeneric)
      countFamilyMentions(
        mentions,
        nouns.map((word) => word.stem),
      );
    const staticScore = getBaseScore(food, {
      nameSignificance: analysis.totalSignificance,
      brandSize: vocabulary.brands.get(food.brand)?.foodCount ?? 1,
      hasTrademark: listTrademarkTerms(food, analysis, vocabulary).length > 0,
    });
    return { food, staticScore, nameKey: getNameKey(words), familyKey };
  });
  for (const candidate of candidates) {
    if (candidate.familyKey === null) continue;
    candidate.staticScore +=
      SCORES_PER_DOUBLING.familyMentions * Math.log2(mentions.getCount(candidate.familyKey));
  }
  return candidates;
}

/** Ties are broken by name length and id, so the order does not depend on the input order. */
function compareScoredFoods(left: ScoredFood, right: ScoredFood): number {
  return (
    right.staticScore - left.staticScore ||
    left.food.name.length - right.food.name.length ||
    (left.food.id < right.food.id ? -1 : 1)
  );
}

/** Separates the scores of foods that resemble each other. `candidates` are sorted best first. */
function spreadNearDuplicates(candidates: readonly Candidate[]): void {
  const nameCounts = countValues(candidates.map(({ nameKey }) => nameKey));
  const nameRanks = new Counter<string>();
  const scoresByBrandedKey = new Map<string, number>();
  const familyRanks = new Counter<string>();
  for (const candidate of candidates) {
    const { food, nameKey, familyKey } = candidate;
    const nameRank = nameRanks.increment(nameKey);
    if (familyKey !== null) {
      candidate.staticScore += SCORES_PER_DOUBLING.genericNameRank * Math.log2(nameRank);
      candidate.staticScore +=
        SCORES_PER_DOUBLING.familyRank * Math.log2(familyRanks.increment(familyKey));
      continue;
    }
    const brandedKey = `${food.brand}\n${nameKey}`;
    const originalScore = scoresByBrandedKey.get(brandedKey);
    if (originalScore === undefined) {
      candidate.staticScore +=
        SCORES_PER_DOUBLING.productNameCount * Math.log2(nameCounts.getCount(nameKey) / nameRank);
      scoresByBrandedKey.set(brandedKey, candidate.staticScore);
    } else {
      candidate.staticScore = Math.min(
        candidate.staticScore,
        originalScore + BRANDED_DUPLICATE_SCORE,
      );
    }
  }
}

/** Returns `foods` with their query-independent scores, in food number order (best first). */
export function rankFoods(foods: readonly StagedFood[], vocabulary: Vocabulary): ScoredFood[] {
  const candidates = createCandidates(foods, vocabulary).sort(compareScoredFoods);
  spreadNearDuplicates(candidates);
  return candidates
    .map(({ food, staticScore }) => ({
      food,
      staticScore: Math.min(Math.max(Math.round(staticScore), 0), MAX_STATIC_SCORE),
    }))
    .sort(compareScoredFoods);
}
