import type { Catalog } from '@/catalog/catalog';
import { SPECIALIST_PATTERN } from '@/catalog/names/wordClasses';
import type { Food } from '@/domain/food/food';

import { listCandidates, type Candidate } from './candidate';
import { getFoodForm } from './foodForm';
import {
  calculateNounOverlap,
  hasSameKind,
  hasSpecificCategory,
  isInRoleCategory,
  listRolePhrases,
  listWords,
  subtractWords,
  type FoodProfile,
} from './foodProfile';
import { BRAND_REMARK_PATTERN, FAT_CLAIM_STEMS, UNSUITABLE_PATTERN } from './swapWords';

const MAX_NEW_VARIETY_WORD_COUNT = 2;

/** Search lowers these as specialist foods, but they are made to replace another food. */
const REPLACEMENT_PATTERN = /\b(egg substitute|meatless)\b/i;

function isEverydayFood({ name }: Food): boolean {
  return (
    !SPECIALIST_PATTERN.test(name.replace(REPLACEMENT_PATTERN, '')) &&
    !UNSUITABLE_PATTERN.test(name) &&
    !BRAND_REMARK_PATTERN.test(name)
  );
}

function isInLikeCategory({ food: original, role }: FoodProfile, food: Food): boolean {
  if (role) return isInRoleCategory(food, role);
  return !hasSpecificCategory(original) || original.category === food.category;
}

/** Without a role, another head noun makes another food: "Sauce, worcestershire" is no tartar sauce. */
function hasSameRole(original: FoodProfile, candidate: FoodProfile): boolean {
  if (original.role || candidate.role) return original.role === candidate.role;
  return (
    hasSameKind(original, candidate) &&
    subtractWords(candidate.kindWords, listWords(original)).length === 0
  );
}

/**
 * The name must say what to choose instead. One that does not is the same food from another source,
 * or a vaguer entry for it.
 */
function isNamedAlternative(original: FoodProfile, candidate: FoodProfile): boolean {
  const newWords = subtractWords(listWords(candidate), listWords(original));
  const newVarietyWordCount = candidate.varietyWords.filter((word) =>
    newWords.includes(word),
  ).length;
  if (newVarietyWordCount === 0) return newWords.length > 0;
  if (!original.role?.hasInterchangeableVarieties) return false;
  const isOtherVariety = calculateNounOverlap(original, candidate) < 1;
  return (
    newVarietyWordCount <= MAX_NEW_VARIETY_WORD_COUNT &&
    (isOtherVariety || newWords.some((word) => FAT_CLAIM_STEMS.has(word)))
  );
}

function selectLikeForms(original: FoodProfile, candidates: readonly Candidate[]): Candidate[] {
  const form = getFoodForm(original);
  const matches = candidates.filter((candidate) => getFoodForm(candidate) === form);
  const acceptsRaw =
    matches.length === 0 && form === 'ready' && original.role?.keepsWeightWhenCooked;
  return acceptsRaw ? candidates.filter((candidate) => getFoodForm(candidate) === 'raw') : matches;
}

/**
 * Returns the generic foods that can replace `original`. Products are never suggested: the user's
 * shop may not stock them, and choosing the lowest figures among labels would select their errors.
 */
export async function findGenericCandidates(
  catalog: Catalog,
  original: FoodProfile,
): Promise<Candidate[]> {
  const { role, kindWords, varietyWords } = original;
  const stems = role
    ? [...new Set(listRolePhrases(role).flatMap((phrase) => phrase.slice(-1)))]
    : kindWords;
  const foods = await catalog.listGenericFoods(stems, [...kindWords, ...varietyWords]);
  const likeFoods = foods.filter(({ food }) => isInLikeCategory(original, food));
  const candidates = listCandidates(original, likeFoods).filter(
    (candidate) =>
      hasSameRole(original, candidate) &&
      isNamedAlternative(original, candidate) &&
      isEverydayFood(candidate.food),
  );
  return selectLikeForms(original, candidates);
}
