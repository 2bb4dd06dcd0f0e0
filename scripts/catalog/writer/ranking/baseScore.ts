import {
  COOKED_CATEGORIES,
  SPECIALIST_PATTERN,
  UNCOOKED_PATTERN,
} from '@/catalog/names/wordClasses';

import type { SourceName } from '../../sourceFood';
import type { StagedFood } from '../stagedFood';

/** On the same scale as the match scores in `src/catalog/search/matchScores.ts`. */
const SCORES = {
  generic: 165,
  branded: 35,
  knownCholesterol: 45,
  specialist: -30,
  uncooked: -12,
  genericRestaurantFood: -6,
  sideDish: -12,
  usualSize: 1,
  trademark: 6,
  perNameSignificance: -0.7,
  perBrandSizeDoubling: 1,
};

const MAX_POPULARITY_SCORE = 27;
const USUAL_SIZE_PATTERN = /\b(medium|regular|grande)\b/i;

/** Each source has its own scale of `popularity`. Every FNDDS food is one that people reported. */
const POPULARITY_SCALES: Record<SourceName, (popularity: number) => number> = {
  sr28: (level) => 9 * level,
  fndds: (recipeCount) => 10 + 4 * Math.log2(1 + recipeCount),
  restaurantChains: (level) => 8 * level,
  menuStat: (level) => 6 * level,
  branded: (revisionCount) => 2 * Math.log2(1 + revisionCount),
  openFoodFacts: (scanCount) => Math.log2(1 + scanCount),
};

interface FoodSignals {
  nameSignificance: number;
  /** The number of foods of the same brand. */
  brandSize: number;
  hasTrademark: boolean;
}

function getGenericScore({ name, category }: StagedFood): number {
  let score = SCORES.generic;
  if (SPECIALIST_PATTERN.test(name)) score += SCORES.specialist;
  if (COOKED_CATEGORIES.has(category) && UNCOOKED_PATTERN.test(name)) score += SCORES.uncooked;
  if (category === 'restaurants') score += SCORES.genericRestaurantFood;
  return score;
}

function getBrandedScore({ name, category, isMainDish }: StagedFood, signals: FoodSignals): number {
  let score = SCORES.branded + SCORES.perBrandSizeDoubling * Math.log2(signals.brandSize);
  if (signals.hasTrademark) score += SCORES.trademark;
  if (category !== 'restaurants') return score;
  if (!isMainDish) score += SCORES.sideDish;
  if (USUAL_SIZE_PATTERN.test(name)) score += SCORES.usualSize;
  return score;
}

/** Scores a food by its own properties, without regard to its near-duplicates. */
export function getBaseScore(food: StagedFood, signals: FoodSignals): number {
  return (
    (food.isGeneric ? getGenericScore(food) : getBrandedScore(food, signals)) +
    (food.hasCholesterol ? SCORES.knownCholesterol : 0) +
    SCORES.perNameSignificance * signals.nameSignificance +
    Math.min(POPULARITY_SCALES[food.sourceName](food.popularity), MAX_POPULARITY_SCORE)
  );
}
