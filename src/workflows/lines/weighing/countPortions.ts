import { createStemSet } from '@/catalog/names/wordClasses';
import type { Food, Portion } from '@/domain/food/food';
import { splitStems, stemWord } from '@/domain/search/words';

import type { FoodPhrase } from '../parsing/foodPhrase';
import { COUNT_UNITS } from '../parsing/vocabulary';
import { selectPortion } from './selectPortion';

interface PortionMatch {
  portion: Portion;
  /** Whether the portion differs from the typed unit or size. */
  isAssumed: boolean;
}

const SIZE_STEMS = createStemSet(
  'small medium large extra jumbo thin thick mini miniature baby cherry grape plum',
);
const USUAL_SIZE_STEMS = createStemSet('medium regular');
const WHOLE_ITEM_STEMS = createStemSet('regular whole item each unit fruit berry nut link patty');

/** What a bare count may mean for a food without a whole-item portion: "2 toast", "a yogurt". */
const IMPLIED_UNITS =
  'slice piece fillet container can bar spear stalk clove ear head cube roast'.split(' ');

export const MORSEL_G = 10;

const MEASURE_PATTERN = /\b(cup|tbsp|tsp|oz|ml|lb|pint|quart|inch)\b/;
const MENU_SIZE_PATTERN = /\b(serving|order|\w+ drink)\b/;

/** Returns the stems before any qualifier: `medium slice` for "medium slice, cooked". */
function listHeadStems({ name }: Portion): string[] {
  return splitStems(name.replace(/[,(].*/, ''));
}

export function listSizes(stems: Iterable<string>): string[] {
  return [...stems].filter((stem) => SIZE_STEMS.has(stem));
}

/** The words that tell which portion is one item of a food. */
interface ItemWords {
  /** The stems of the food's name and of its typed name. */
  nameStems: string[];
  typedSizes: string[];
}

function getItemWords(food: Food, phrase: FoodPhrase): ItemWords {
  // A remark such as "(includes mini-muffins)" does not give the food's size.
  const foodStems = splitStems(food.name.replace(/\(includes .*/i, ''));
  return {
    nameStems: [...foodStems, ...phrase.words.map(stemWord)],
    typedSizes: listSizes(phrase.stems).filter((size) => !foodStems.includes(size)),
  };
}

function isWholeItem(portion: Portion, { nameStems, typedSizes }: ItemWords): boolean {
  const headStems = listHeadStems(portion);
  if (MENU_SIZE_PATTERN.test(portion.name)) {
    return typedSizes.some((size) => portion.name.includes(size));
  }
  if (MEASURE_PATTERN.test(headStems.join(' '))) return false;
  const noun = headStems.at(-1) ?? '';
  // A poultry breast is sold as what the sources call a "breast half".
  const itemNoun = noun === 'half' ? (headStems.at(-2) ?? '') : noun;
  return SIZE_STEMS.has(noun) || WHOLE_ITEM_STEMS.has(noun) || nameStems.includes(itemNoun);
}

/** Scores above 1 for the typed size, 1 for an ordinary one and 0 for one such as "mini bagel". */
function scoreSize(portion: Portion, food: Food, { nameStems, typedSizes }: ItemWords): number {
  const stems = splitStems(portion.name);
  // `cherry` is a size of tomato, but not of cherries.
  const sizes = listSizes(stems).filter(
    (size) => typedSizes.includes(size) || !nameStems.includes(size),
  );
  const matchingCount = sizes.filter((size) => typedSizes.includes(size)).length;
  if (matchingCount > 0) return 1 + matchingCount + matchingCount / sizes.length;

  // A food's first portion is its usual size, as `large` is for an egg. Only a drink's is a small one.
  const canBeUsual = !/^(small|mini)/.test(portion.name) || food.category === 'drinks';
  const isFirstSize = canBeUsual && portion === food.portions[0] && SIZE_STEMS.has(portion.name);
  if (isFirstSize || stems.some((stem) => USUAL_SIZE_STEMS.has(stem))) return 1;
  const hasOtherModifier = listHeadStems(portion)
    .slice(0, -1)
    .some((stem) => !nameStems.includes(stem) && !WHOLE_ITEM_STEMS.has(stem));
  return sizes.length > 0 || (hasOtherModifier && !/ or |\//.test(portion.name)) ? 0 : 1;
}

function selectSize(portions: Portion[], food: Food, words: ItemWords): PortionMatch | null {
  const portion = selectPortion(portions, (candidate) => scoreSize(candidate, food, words));
  if (!portion) return null;
  const score = scoreSize(portion, food, words);
  // An item of no stated size is a medium one, unless it is a morsel: "medium fries" is not a fry.
  const isSizeMissing =
    score <= 1 && words.typedSizes.some((size) => size !== 'medium' || portion.size < MORSEL_G);
  return { portion, isAssumed: score === 0 || isSizeMissing };
}

/** Finds the portion of `food` that is one `unitName`, or one whole item if that is null. */
export function findCountPortion(
  food: Food,
  unitName: string | null,
  phrase: FoodPhrase,
): PortionMatch | null {
  const words = getItemWords(food, phrase);
  const listPortions = (unit: string): Portion[] =>
    food.portions.filter((portion) => listHeadStems(portion).includes(stemWord(unit)));

  const exactPortions =
    unitName === null
      ? food.portions.filter((portion) => isWholeItem(portion, words))
      : listPortions(unitName);
  if (exactPortions.length > 0) return selectSize(exactPortions, food, words);

  for (const substitute of unitName === null ? IMPLIED_UNITS : (COUNT_UNITS[unitName] ?? [])) {
    const match = selectSize(listPortions(substitute), food, words);
    if (match) return { ...match, isAssumed: true };
  }
  return null;
}
