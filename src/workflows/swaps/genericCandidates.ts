import type { Catalog } from '@/catalog/catalog';
import { SPECIALIST_PATTERN } from '@/catalog/names/wordClasses';
import type { Food } from '@/domain/food/food';

import { listCandidates, type Candidate } from './candidate';
import { getFoodForm } from './foodForm';
import {
  calculateNounOverlap,
  hasSameKind,
  hasSpecificCategory,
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

function hasSameRole(original: FoodProfile, candidate: FoodProfile): boolean {
  if (original.role || candidate.role) return original.role === candidate.role;
  const hasSameCategory =
    !hasSpecificCategory(original.food) || original.food.category === candidate.food.category;
  return hasSameCategory && hasSameKind(original, candidate);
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

/**
 * Returns the generic foods that can replace `original`. Products are never suggested: the user's
 * shop may not stock them, and choosing the lowest figures among labels would select their errors.
 */
export async function findGenericCandidates(
  catalog: Catalog,
  original: FoodProfile,
): Promise<Candidate[]> {
  const { role, kindWords, varietyWords } = original;
  const stems = role ? [...new Set(listRolePhrases(role).flat())] : kindWords;
  const foods = await catalog.listGenericFoods(stems, [...kindWords, ...varietyWords]);
  const form = getFoodForm(original);
  return listCandidates(original, foods).filter(
    (candidate) =>
      hasSameRole(original, candidate) &&
      isNamedAlternative(original, candidate) &&
      isEverydayFood(candidate.food) &&
      getFoodForm(candidate) === form,
  );
}
