import type { SourceName } from '../../sourceFood';
import type { StagedFood } from '../stagedFood';
import { COOKED_CATEGORIES, SPECIALIST_PATTERN, UNCOOKED_PATTERN } from './wordClasses';

/** On the same scale as the match scores in `src/catalog/search/matchScores.ts`. */
const SCORES = {
  generic: 175,
  branded: 45,
  knownCholesterol: 30,
  specialist: -30,
  uncooked: -12,
  genericRestaurantFood: -6,
  mainDish: 10,
  perBrandSizeDoubling: 1,
};

const MAX_POPULARITY_SCORE = 24;

/** Each source has its own scale of `popularity`. Every FNDDS food is one that people reported. */
const POPULARITY_SCALES: Record<SourceName, (popularity: number) => number> = {
  sr28: (level) => 8 * level,
  fndds: (recipeCount) => 9 + 5 * Math.log2(1 + recipeCount),
  restaurantChains: (level) => 8 * level,
  menuStat: (level) => 6 * level,
  branded: (revisionCount) => 2 * Math.log2(1 + revisionCount),
  openFoodFacts: (scanCount) => Math.log2(1 + scanCount),
};

function getGenericScore({ name, category }: StagedFood): number {
  let score = SCORES.generic;
  if (SPECIALIST_PATTERN.test(name)) score += SCORES.specialist;
  if (COOKED_CATEGORIES.has(category) && UNCOOKED_PATTERN.test(name)) score += SCORES.uncooked;
  if (category === 'restaurants') score += SCORES.genericRestaurantFood;
  return score;
}

function getBrandedScore(food: StagedFood, brandSize: number): number {
  const score = SCORES.branded + SCORES.perBrandSizeDoubling * Math.log2(brandSize);
  return food.isMainDish ? score + SCORES.mainDish : score;
}

/** Scores a food by its own properties. `brandSize` is the number of foods of its brand. */
export function getBaseScore(food: StagedFood, brandSize: number): number {
  return (
    (food.isGeneric ? getGenericScore(food) : getBrandedScore(food, brandSize)) +
    (food.hasCholesterol ? SCORES.knownCholesterol : 0) +
    Math.min(POPULARITY_SCALES[food.sourceName](food.popularity), MAX_POPULARITY_SCORE)
  );
}
