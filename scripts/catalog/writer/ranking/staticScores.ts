import type { SourceName } from '../../sourceFood';
import { Counter, countValues } from '../counter';
import type { StagedFood } from '../stagedFood';
import { SIGNIFICANCE } from './analyzeName';
import { analyzeFoodName } from './foodTerms';
import type { Vocabulary } from './vocabulary';
import { COOKED_CATEGORIES, SPECIALIST_PATTERN, UNCOOKED_PATTERN } from './wordClasses';

/** On the same scale as the match scores in `src/catalog/search/clauses.ts`. */
const SCORES = {
  generic: 180,
  branded: 45,
  specialist: -30,
  uncooked: -12,
  knownCholesterol: 30,
  /** A repeat of a name within one brand, such as another package size. */
  brandedDuplicate: -45,
  /** The following apply per doubling of a count. */
  brandSize: 1,
  nameFrequency: 1.5,
  genericDuplicate: -14,
  genericVariant: -2,
};
const MAX_SCORE = 255;

/** Score per doubling of `popularity`, whose scale differs by source. */
const POPULARITY_SCORES: Record<SourceName, number> = {
  sr28: 12,
  fndds: 5,
  restaurantChains: 6,
  menuStat: 4,
  branded: 2,
  openFoodFacts: 1,
};
const MAX_POPULARITY_SCORE = 24;

export interface ScoredFood {
  food: StagedFood;
  staticScore: number;
}

interface Candidate extends ScoredFood {
  /** Equal for names that differ only in word order and insignificant words. */
  nameKey: string;
  /** Equal for variants of one food, such as the preparations of chicken breast. */
  familyKey: string;
}

/** Whether the food is in a state in which people do not eat it, such as dry pasta. */
function isUncooked({ name, category }: StagedFood): boolean {
  return COOKED_CATEGORIES.has(category) && UNCOOKED_PATTERN.test(name);
}

function getBaseScore(food: StagedFood, brandSizes: Counter<string | null>): number {
  const popularityScore = POPULARITY_SCORES[food.sourceName] * Math.log2(1 + food.popularity);
  const score =
    Math.min(popularityScore, MAX_POPULARITY_SCORE) +
    (food.hasCholesterol ? SCORES.knownCholesterol : 0);
  if (food.brand !== null) {
    return score + SCORES.branded + SCORES.brandSize * Math.log2(brandSizes.getCount(food.brand));
  }
  return (
    score +
    SCORES.generic +
    (SPECIALIST_PATTERN.test(food.name) ? SCORES.specialist : 0) +
    (isUncooked(food) ? SCORES.uncooked : 0)
  );
}

function createCandidate(food: StagedFood, staticScore: number, vocabulary: Vocabulary): Candidate {
  const { words } = analyzeFoodName(food, vocabulary);
  const listStems = (minSignificance: number): string[] =>
    words.filter((word) => word.significance >= minSignificance).map((word) => word.stem);
  return {
    food,
    staticScore,
    nameKey: listStems(SIGNIFICANCE.state).sort().join(' '),
    familyKey: listStems(SIGNIFICANCE.ordinary).slice(0, 2).sort().join(' '),
  };
}

/** Ties are broken by name length and id, so the order does not depend on the input order. */
function compareScoredFoods(left: ScoredFood, right: ScoredFood): number {
  return (
    right.staticScore - left.staticScore ||
    left.food.name.length - right.food.name.length ||
    (left.food.id < right.food.id ? -1 : 1)
  );
}

/** Lowers the score of each food that resembles a better one. `candidates` are sorted best first. */
function demoteNearDuplicates(candidates: readonly Candidate[]): void {
  const nameCounts = countValues(candidates.map(({ nameKey }) => nameKey));
  const nameRanks = new Counter<string>();
  const ranksWithinBrand = new Counter<string>();
  const familyRanks = new Counter<string>();
  for (const candidate of candidates) {
    const { food, nameKey, familyKey } = candidate;
    const nameRank = nameRanks.increment(nameKey);
    if (food.brand === null) {
      candidate.staticScore += SCORES.genericDuplicate * Math.log2(nameRank);
      candidate.staticScore += SCORES.genericVariant * Math.log2(familyRanks.increment(familyKey));
    } else if (ranksWithinBrand.increment(`${food.brand}\n${nameKey}`) > 1) {
      candidate.staticScore += SCORES.brandedDuplicate;
    } else {
      candidate.staticScore +=
        SCORES.nameFrequency * Math.log2(nameCounts.getCount(nameKey) / nameRank);
    }
  }
}

/** Returns `foods` with their query-independent scores, in food number order (best first). */
export function rankFoods(foods: readonly StagedFood[], vocabulary: Vocabulary): ScoredFood[] {
  const brandSizes = countValues(foods.map((food) => food.brand));
  const candidates = foods
    .map((food) => createCandidate(food, getBaseScore(food, brandSizes), vocabulary))
    .sort(compareScoredFoods);
  demoteNearDuplicates(candidates);
  return candidates
    .map(({ food, staticScore }) => ({
      food,
      staticScore: Math.min(Math.max(Math.round(staticScore), 0), MAX_SCORE),
    }))
    .sort(compareScoredFoods);
}
