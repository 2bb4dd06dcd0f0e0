import type { RankedFood } from '@/catalog/catalog';

import {
  calculateNounOverlap,
  createFoodProfile,
  listWords,
  subtractWords,
  type FoodProfile,
} from './foodProfile';
import { createReductionCalculator } from './nutrientRules';

/** On the scale of the catalogue's static score, to which they are added. */
const SCORES = {
  nounOverlap: 50,
  reduction: 35,
  perNewVarietyWord: -14,
  perNewWord: -2,
  namedVersion: 8,
  vagueName: -10,
  perNameCharacter: -0.15,
};

/** A larger reduction scores no more, so that the familiar comes before the extreme. */
const MAX_SCORED_REDUCTION = 0.8;

/** A food whose figures make it a better choice. Its name may still rule it out. */
export interface Candidate extends FoodProfile {
  /** The fraction of saturated fat and cholesterol that it saves. */
  reduction: number;
  score: number;
}

function scoreName(original: FoodProfile, candidate: FoodProfile): number {
  const countNewWords = (words: readonly string[]): number =>
    subtractWords(words, listWords(original)).length;
  return (
    SCORES.nounOverlap * calculateNounOverlap(original, candidate) +
    SCORES.perNewVarietyWord * countNewWords(candidate.varietyWords) +
    SCORES.perNameCharacter * candidate.food.name.length +
    SCORES.perNewWord * countNewWords(listWords(candidate)) +
    (countNewWords(candidate.versionWords) > 0 ? SCORES.namedVersion : 0) +
    (candidate.food.name.includes('NFS') ? SCORES.vagueName : 0)
  );
}

/** Returns the best first: the commonest foods, with the closest names and the largest savings. */
export function listCandidates(original: FoodProfile, foods: readonly RankedFood[]): Candidate[] {
  const calculateReduction = createReductionCalculator(original.food);
  const candidates = foods.flatMap(({ food, staticScore }) => {
    const reduction = calculateReduction(food);
    if (reduction === null) return [];
    const profile = createFoodProfile(food);
    const reductionScore = SCORES.reduction * Math.min(reduction, MAX_SCORED_REDUCTION);
    return {
      ...profile,
      reduction,
      score: staticScore + reductionScore + scoreName(original, profile),
    };
  });
  return candidates.sort((left, right) => right.score - left.score);
}
