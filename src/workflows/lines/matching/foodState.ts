import { COOKED_CATEGORIES, UNCOOKED_PATTERN } from '@/catalog/names/wordClasses';
import type { Food } from '@/domain/food/food';

import type { LineContext } from '../lineSources';
import type { FoodPhrase } from '../parsing/foodPhrase';
import {
  CONCENTRATE_PATTERN,
  COOKED_WORDS,
  PRESERVED_WORDS,
  RAW_WORDS,
  SERVING_UNITS,
} from '../parsing/vocabulary';

/**
 * `asEaten` is cooked for rice or meat, and either state for a carrot. `asSold` is the content of
 * a can or a packet.
 */
export type ExpectedState = 'raw' | 'cooked' | 'asEaten' | 'asSold';
type StateFit = 'matching' | 'unstated' | 'conflicting';

const COOKED_NAME_PATTERN =
  /\b(cooked|boiled|baked|roasted|grilled|broiled|fried|sauteed|steamed|poached|scrambled|braised|stewed|rotisserie|microwaved|heated|prepared with [\w ]*(water|milk)|from canned)\b/i;
const RAW_NAME_PATTERN = /(?<!from )\b(raw|dry|uncooked|unprepared)\b/i;

/** Vegetables that a meal has cooked. SR28 names green beans "Beans, snap, green". */
const COOKED_VEGETABLE_PATTERN =
  /^(artichoke|asparagus|beans|green beans|beets|brussels|corn|edamame|eggplant|leek|okra|parsnip|(green )?peas|(sweet )?potato|pumpkin|rutabaga|squash|turnip|yam)/i;

export function getExpectedState(phrase: FoodPhrase, context: LineContext): ExpectedState {
  const hasWordOf = (words: ReadonlySet<string>): boolean =>
    phrase.words.some((word) => words.has(word));
  if (hasWordOf(COOKED_WORDS) || phrase.stems.has('cooked')) return 'cooked';
  if (hasWordOf(RAW_WORDS) || phrase.stems.has('uncooked')) return 'raw';
  const isServed = SERVING_UNITS.has(phrase.countUnit ?? '');
  if (context === 'meal' || isServed) return 'asEaten';
  const isConcentrate = CONCENTRATE_PATTERN.test(phrase.words.join(' '));
  return hasWordOf(PRESERVED_WORDS) || isConcentrate ? 'asSold' : 'raw';
}

export function isRawFood({ name }: Food): boolean {
  return RAW_NAME_PATTERN.test(name) && !COOKED_NAME_PATTERN.test(name);
}

export function getStateFit(food: Food, expectedState: ExpectedState): StateFit {
  const { name, category } = food;
  // A recipe's stock or coffee is the liquid, not the powder.
  if ((category === 'soups' || category === 'drinks') && expectedState !== 'asSold') {
    return UNCOOKED_PATTERN.test(name) ? 'unstated' : 'matching';
  }
  const isCooked = COOKED_NAME_PATTERN.test(name) || category === 'restaurants';
  const isRaw = isRawFood(food);
  const needsCooking = COOKED_CATEGORIES.has(category);
  switch (expectedState) {
    case 'asEaten':
      return isRaw &&
        (needsCooking || COOKED_VEGETABLE_PATTERN.test(name) || name.includes('dry mix'))
        ? 'conflicting'
        : 'matching';
    case 'asSold':
      return isCooked ? 'conflicting' : 'matching';
    case 'cooked':
      return isRaw ? 'conflicting' : 'matching';
    case 'raw':
      if (isCooked) return 'conflicting';
      // Survey foods such as "Beef, ground" are cooked without saying so.
      return !isRaw && (needsCooking || ['vegetables', 'cereals'].includes(category))
        ? 'unstated'
        : 'matching';
  }
}

/** A recipe's "1 cup black beans" is read as dry, but cooks as often mean cooked. */
export function isStateAmbiguous(food: Food, { words }: FoodPhrase): boolean {
  return food.name.includes('mature seeds, raw') && !words.some((word) => RAW_WORDS.has(word));
}

/** Whether the typed `word` holds for `food`, although its name lacks that word. */
export function isImpliedWord(word: string, { name, category }: Food): boolean {
  switch (word) {
    case 'dried':
      return (
        /\b(dry|dehydrated|spices)\b/i.test(name) ||
        (category === 'legumes' && /\braw\b/.test(name))
      );
    case 'fresh':
      return !/\b(dried|dehydrated|spices|canned|frozen|powder|bottled)\b/i.test(name);
    case 'ground':
      return name.startsWith('Spices');
    case 'skinless':
      return !/\bskin\b/i.test(name);
    case 'smoked':
      return /^spices|\b(bacon|ham)\b/i.test(name);
    case 'plain':
      return !name.startsWith('Yogurt');
    case 'beef':
      return category === 'meals' && name.includes('with meat');
    case 'canned':
      return category === 'drinks' || category === 'soups';
    default:
      // `getStateFit` accounts for the state, which names express in many ways.
      return RAW_WORDS.has(word) || ['cooked', 'leftover', 'boneless'].includes(word);
  }
}
