import type { Food, Portion } from '@/domain/food/food';

import { EVERYDAY_PORTIONS } from './everydayPortions';
import { removeDuplicatePortions } from './usdaPortions';

type PublishedFood = Pick<Food, 'name' | 'category' | 'nutrients' | 'portions'>;

const MAX_HELPING_GRAMS = 400;
const MAX_HELPING_KCAL = 550;
const MAX_SINGLE_PACK_GRAMS = 100;
/** A liquid with more energy per 100 g than this is a spirit, a syrup or a concentrate. */
const MAX_LONG_DRINK_KCAL = 70;

/** The most that one person's portion supplies. A dish is a restaurant's plate or a whole meal. */
const MAX_INDIVIDUAL_KCAL = { dish: 1300, otherFood: 700 };

/** The weight that USDA gives every food's figures for. */
const REFERENCE_PORTION: Portion = { name: 'serving (100 g)', size: 100 };

/** Makes a quarter cup of nuts, or a glass of a drink, the usual amount instead of one unit. */
function setUsualQuantity(
  portion: Portion,
  { name, category, nutrients: { kcal = 0 } }: PublishedFood,
): Portion {
  if (portion.defaultQuantity !== undefined) return portion;
  if (portion.name.startsWith('cup') && (portion.size * kcal) / 100 > MAX_HELPING_KCAL) {
    return { ...portion, defaultQuantity: 0.25 };
  }
  if (portion.name !== 'fl oz' || category !== 'drinks') return portion;
  if (name.includes('wine, table')) return { ...portion, defaultQuantity: 5 };
  const isLongDrink = kcal <= MAX_LONG_DRINK_KCAL && !/espresso|(lemon|lime) juice/i.test(name);
  return isLongDrink ? { ...portion, defaultQuantity: 8 } : portion;
}

/** Ranks how unlikely a portion is to be what one person eats; 0 is the likeliest. */
function rankPortion(
  { name, size, defaultQuantity = 1 }: Portion,
  { nutrients: { kcal = 0 } }: PublishedFood,
): number {
  const grams = size * defaultQuantity;
  if (grams > MAX_HELPING_GRAMS) return 3;
  const isTooLarge =
    (grams * kcal) / 100 > MAX_HELPING_KCAL ||
    (/^(bag|package|box|roast|bunch|head)/.test(name) && grams > MAX_SINGLE_PACK_GRAMS);
  const isTooSmall = /^(fl oz|cubic inch)/.test(name) && defaultQuantity === 1;
  if (isTooLarge || isTooSmall) return 2;
  return name.startsWith('serving (') ? 1 : 0;
}

/** Whether the usual amount of `portion` feeds several people, as a roast or a pie crust does. */
function isSharedPortion(
  { name, size, defaultQuantity = 1 }: Portion,
  { category, nutrients: { kcal = 0 } }: PublishedFood,
): boolean {
  const grams = size * defaultQuantity;
  const portionKcal = (grams * kcal) / 100;
  if (category === 'restaurants' || category === 'meals')
    return portionKcal > MAX_INDIVIDUAL_KCAL.dish;
  if (name.startsWith('serving') || grams <= REFERENCE_PORTION.size) return false;
  const isLiquid = category === 'drinks' || category === 'soups';
  return portionKcal > MAX_INDIVIDUAL_KCAL.otherFood || (grams > MAX_HELPING_GRAMS && !isLiquid);
}

/** Returns a food's portions, the usual one first. `food.portions` are the package's two. */
export function listSr28Portions(foodNumber: string, food: PublishedFood): Portion[] {
  const everydayPortions = EVERYDAY_PORTIONS[foodNumber];
  if (everydayPortions) {
    return everydayPortions.map(([name, size, defaultQuantity]) =>
      defaultQuantity ? { name, size, defaultQuantity } : { name, size },
    );
  }
  const portions = removeDuplicatePortions(food.portions)
    .sort((left, right) => rankPortion(left, food) - rankPortion(right, food))
    .map((portion) => setUsualQuantity(portion, food));
  const [likeliestPortion] = portions;
  const hasOnlySharedPortions = likeliestPortion && isSharedPortion(likeliestPortion, food);
  return hasOnlySharedPortions ? [REFERENCE_PORTION, ...portions] : portions;
}
