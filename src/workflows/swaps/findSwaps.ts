import type { Catalog } from '@/catalog/catalog';
import type { FoodAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';

import type { Candidate } from './candidate';
import {
  createFoodProfile,
  hasSameWords,
  isMenuItem,
  listWords,
  subtractWords,
} from './foodProfile';
import { findGenericCandidates } from './genericCandidates';
import { assignChain, findMenuCandidates } from './menuCandidates';
import { isWorthSwapping } from './nutrientRules';
import { createSwap, type Swap } from './swap';

export const MAX_SWAP_COUNT = 3;

/** Two foods of one kind are both worth listing if their reductions differ by this much. */
const MIN_REDUCTION_DIFFERENCES = { sameVariety: 0.15, otherVariety: 0.001 };

/** A candidate that scores this much less than the best one would only fill the list. */
const MAX_SCORE_DIFFERENCE = 32;

function isSubsetOrSuperset(left: readonly string[], right: readonly string[]): boolean {
  return subtractWords(left, right).length === 0 || subtractWords(right, left).length === 0;
}

function isNearDuplicate(left: Candidate, right: Candidate): boolean {
  if (hasSameWords(listWords(left), listWords(right))) return true;
  const isSameVariety = hasSameWords(left.varietyWords, right.varietyWords);
  const minDifference = MIN_REDUCTION_DIFFERENCES[isSameVariety ? 'sameVariety' : 'otherVariety'];
  return (
    isSubsetOrSuperset(left.kindWords, right.kindWords) &&
    Math.abs(left.reduction - right.reduction) < minDifference
  );
}

/** Returns up to three better choices than `food`, best first. They do not depend on the amount. */
export async function findSwapFoods(catalog: Catalog, food: Food): Promise<Food[]> {
  if (!isWorthSwapping(food)) return [];
  const original = await assignChain(catalog, food);
  const profile = createFoodProfile(original);
  const candidates = isMenuItem(original)
    ? await findMenuCandidates(catalog, profile, original.brand)
    : await findGenericCandidates(catalog, profile);

  const selected: Candidate[] = [];
  for (const candidate of candidates) {
    const { score: bestScore } = selected[0] ?? candidate;
    if (selected.length === MAX_SWAP_COUNT || bestScore - candidate.score > MAX_SCORE_DIFFERENCE)
      break;
    if (!selected.some((other) => isNearDuplicate(candidate, other))) selected.push(candidate);
  }
  return selected.map((candidate) => candidate.food);
}

export async function findSwaps(catalog: Catalog, original: FoodAmount): Promise<Swap[]> {
  const foods = await findSwapFoods(catalog, original.food);
  return foods.flatMap((food) => createSwap(original, food) ?? []);
}
