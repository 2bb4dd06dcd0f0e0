import {
  analyzeName,
  removeRemarks,
  SIGNIFICANCE,
  type NameWord,
} from '@/catalog/names/analyzeName';
import type { Food } from '@/domain/food/food';
import { splitStems } from '@/domain/search/words';

import { MEAL_ROLES, type MealRole } from './mealRoles';
import { DETAIL_STEMS, QUANTITY_STEMS, SIZE_STEMS, VERSION_STEMS } from './swapWords';

/** What a food's name says about it. Every word is a stem. */
export interface FoodProfile {
  food: Food;
  role: MealRole | null;
  /** The nouns that say what the food is: `cheese`. */
  kindWords: string[];
  /** The other nouns: `swiss`. */
  varietyWords: string[];
  /** The words of `VERSION_STEMS`, and percentages: `reduced`, `2%`. */
  versionWords: string[];
}

/** Menus coin names such as "McMuffin" and "Thickburger". */
const COINED_NAME_PATTERN = /(burger|muffin|nugget)$/;

const NO_STEMS: ReadonlySet<string> = new Set();
const phrasesByRole = new Map<MealRole, string[][]>();

/** Returns the stems of each phrase of `role`. */
export function listRolePhrases(role: MealRole): string[][] {
  const phrases = phrasesByRole.get(role) ?? role.phrases.split(',').map(splitStems);
  phrasesByRole.set(role, phrases);
  return phrases;
}

export function isMenuItem(food: Food): food is Food & { brand: string } {
  return food.category === 'restaurants' && food.brand !== null;
}

export function isGenericFood({ source, brand, barcode }: Food): boolean {
  return source === 'bundled' && brand === null && barcode === null;
}

/** Custom foods are in `other`, and `restaurants` holds every kind of food. */
export function hasSpecificCategory({ category }: Food): boolean {
  return category !== 'other' && category !== 'restaurants';
}

export function isInRoleCategory(food: Food, role: MealRole): boolean {
  return !hasSpecificCategory(food) || role.categories.includes(food.category);
}

function isNoun({ stem, significance }: NameWord): boolean {
  const isDetail = [DETAIL_STEMS, SIZE_STEMS, QUANTITY_STEMS].some((stems) => stems.has(stem));
  return significance > SIGNIFICANCE.minor && !isDetail;
}

/** USDA names the food first. A label may name it in any segment: "Nabisco, Oreo, Cookies". */
function listHeadStems(food: Food, words: readonly NameWord[]): string[] {
  const segments = removeRemarks(food.name).split(',');
  const headCandidates =
    isGenericFood(food) || segments.length === 1
      ? words
      : segments.flatMap((segment) => analyzeName(segment, NO_STEMS).words);
  const heads = headCandidates.filter((word) => word.role === 'head' && isNoun(word));
  // "Macaroni and cheese" has no head noun, and that of "Ground beef patty" is only a shape.
  return (heads.length > 0 ? heads : words.filter(isNoun).slice(0, 1)).map(({ stem }) => stem);
}

function addCoinedNouns(stems: readonly string[]): string[] {
  return [...stems, ...stems.flatMap((stem) => COINED_NAME_PATTERN.exec(stem)?.[0] ?? [])];
}

function matchRole(
  food: Food,
  words: readonly NameWord[],
): Pick<FoodProfile, 'role' | 'kindWords'> {
  const headStems = addCoinedNouns(listHeadStems(food, words));
  const statedWords = words.filter(({ role }) => role !== 'incidental');
  const stems = new Set(addCoinedNouns(statedWords.map(({ stem }) => stem)));
  for (const role of MEAL_ROLES) {
    if (!isInRoleCategory(food, role)) continue;
    const phrases = listRolePhrases(role).filter(
      (phrase) =>
        phrase.every((stem) => stems.has(stem)) && phrase.some((stem) => headStems.includes(stem)),
    );
    if (phrases.length > 0) return { role, kindWords: [...new Set(phrases.flat())] };
  }
  return { role: null, kindWords: headStems };
}

export function createFoodProfile(food: Food): FoodProfile {
  const { words } = analyzeName(food.name, NO_STEMS);
  const { role, kindWords } = matchRole(food, words);
  const nouns = words.filter((word) => isNoun(word) && !word.isAlternative).map(({ stem }) => stem);
  return {
    food,
    role,
    kindWords,
    varietyWords: nouns.filter((stem) => !kindWords.includes(stem) && !VERSION_STEMS.has(stem)),
    versionWords: [
      ...words.map(({ stem }) => stem).filter((stem) => VERSION_STEMS.has(stem)),
      ...(food.name.match(/[\d.]+%/g) ?? []),
    ],
  };
}

export function listWords({ kindWords, varietyWords, versionWords }: FoodProfile): string[] {
  return [...new Set([...kindWords, ...varietyWords, ...versionWords])];
}

export function hasSameKind(left: FoodProfile, right: FoodProfile): boolean {
  return left.kindWords.some((word) => right.kindWords.includes(word));
}

export function hasSameWords(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((word) => right.includes(word));
}

export function subtractWords(words: readonly string[], excluded: readonly string[]): string[] {
  return words.filter((word) => !excluded.includes(word));
}

/** Returns the fraction of the original's nouns that the candidate's name also has. */
export function calculateNounOverlap(original: FoodProfile, candidate: FoodProfile): number {
  const nouns = [...original.kindWords, ...original.varietyWords];
  return 1 - subtractWords(nouns, listWords(candidate)).length / (nouns.length || 1);
}
