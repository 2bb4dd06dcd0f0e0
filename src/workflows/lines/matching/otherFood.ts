import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import { createStemSet } from '@/catalog/names/wordClasses';
import { listPrefixDistances } from '@/domain/search/editDistance';
import { stemWord } from '@/domain/search/words';

import { isEssentialWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import { FIXED_NAMES } from '../parsing/vocabulary';
import { hasExtraWord, type NameComparison } from './compareName';

const MAX_TYPO_DISTANCE = 1.5;

const DISH_STEMS = createStemSet(`
  bar burger burrito cake casserole curry fry pie pizza risotto salad sandwich shake smoothie soup
  stew taco wrap bolognese carbonara
`);

const MEAT_STEMS = createStemSet(
  'bacon beef chicken crab fish ham hamburger pork sausage shrimp tuna turkey',
);
const FILLING_STEMS: ReadonlySet<string> = new Set([...MEAT_STEMS, 'egg']);
const EGG_PART_STEMS = createStemSet('white yolk');

const FLAVORED_PRODUCT_STEMS = createStemSet('brownie cake pie pizza salsa soup');

/** Words that say that a food has no meat. */
const MEATLESS_STEMS = createStemSet('meatless plant tofu vegan vegetarian veggie');

/** Without one of these a name is another food: oat milk is not milk, nor chicken curry chicken. */
const DEFINING_STEMS: ReadonlySet<string> = new Set([
  ...DISH_STEMS,
  ...MEATLESS_STEMS,
  ...createStemSet('almond cashew coconut oat peanut soy soya butter flour juice milk oil peel'),
]);

/** Whether the name has no typed word, not even misspelled or unfinished as its head. */
function isUnrelated({ missingWords, extraWords }: NameComparison, line: ParsedLine): boolean {
  const essentialWords = line.words.filter(isEssentialWord);
  // A name of adjectives alone, such as "flat white", needs them all.
  if (essentialWords.length === 0) return missingWords.length > 0;
  const headStems = extraWords.filter(({ role }) => role === 'head').map(({ stem }) => stem);
  const isNearHead = (word: string): boolean =>
    headStems.some(
      (stem) =>
        stem.startsWith(word) ||
        (listPrefixDistances(stemWord(word), stem).at(-1) ?? Infinity) <= MAX_TYPO_DISTANCE,
    );
  return essentialWords.every((word) => missingWords.includes(word) && !isNearHead(word));
}

function lacksDefiningWord(
  { missingWords }: NameComparison,
  queryWords: readonly string[],
  { words, mediumWords }: ParsedLine,
): boolean {
  // The search may have matched the head noun by an alias, which the name does not show.
  const isAlias = (word: string): boolean => word === words.at(-1) && queryWords.includes(word);
  return missingWords.some(
    (word) => DEFINING_STEMS.has(stemWord(word)) && !isAlias(word) && !mediumWords.includes(word),
  );
}

/** Whether the name has another meat than the typed one: "Burrito, with beef" for "chicken burrito". */
function hasOtherFilling({ missingWords, extraWords }: NameComparison): boolean {
  return (
    missingWords.some((word) => FILLING_STEMS.has(stemWord(word))) &&
    extraWords.some(({ stem }) => FILLING_STEMS.has(stem))
  );
}

/** Whether a dish is typed and the name is another: "Salad dressing", or "Potato salad" for "greek salad". */
function isOtherDish(
  comparison: NameComparison,
  queryWords: readonly string[],
  { words }: ParsedLine,
): boolean {
  const dishStem = stemWord(words.at(-1) ?? '');
  if (!DISH_STEMS.has(dishStem) || comparison.containsPhrase) return false;
  const { nameStems, missingWords, extraWords, hasTypedHead } = comparison;
  // "Beef, chuck for stew" is an ingredient.
  if (nameStems[nameStems.indexOf(dishStem) - 1] === 'for') return true;
  const omittedWords = missingWords.filter((word) => !queryWords.includes(word));
  if (omittedWords.some((word) => FILLING_STEMS.has(stemWord(word)))) return true;
  if (omittedWords.some(isEssentialWord) && hasExtraWord(comparison, SIGNIFICANCE.noun))
    return true;
  return extraWords.some(({ stem, significance }) => {
    if (significance === SIGNIFICANCE.head) return !hasTypedHead;
    if (significance !== SIGNIFICANCE.headSegment) return false;
    return omittedWords.length > 0 || FILLING_STEMS.has(stem);
  });
}

/** Whether the typed words are only the flavor of a product: "Pizza, Greek Tzatziki" for "tzatziki". */
function isProductFlavor({ hasUntypedBrand, hasTypedHead, extraWords }: NameComparison): boolean {
  return (
    hasUntypedBrand &&
    !hasTypedHead &&
    extraWords.some(({ stem, role }) => role === 'head' && FLAVORED_PRODUCT_STEMS.has(stem))
  );
}

/** "Vegetarian meatloaf" is not meatloaf, but "Beans, baked, plain or vegetarian" are baked beans. */
function isUntypedMeatlessVersion({ extraWords }: NameComparison, { stems }: ParsedLine): boolean {
  return (
    extraWords.some(
      ({ stem, significance }) =>
        MEATLESS_STEMS.has(stem) && significance === SIGNIFICANCE.headSegment,
    ) && ![...stems].some((stem) => MEATLESS_STEMS.has(stem))
  );
}

/** "Hamburger, with vegetables" is not a veggie burger. */
function isMeatForMeatless({ nameStems }: NameComparison, { words }: ParsedLine): boolean {
  return (
    MEATLESS_STEMS.has(stemWord(words[0] ?? '')) &&
    !nameStems.some((stem) => MEATLESS_STEMS.has(stem)) &&
    nameStems.some((stem) => MEAT_STEMS.has(stem))
  );
}

/** "Egg, whole, cooked, omelet" is not an egg white omelette. */
function lacksEggPart({ missingWords }: NameComparison, { words }: ParsedLine): boolean {
  return missingWords.some(
    (word) => EGG_PART_STEMS.has(stemWord(word)) && words[words.indexOf(word) - 1] === 'egg',
  );
}

/** Whether the name is what the food is cooked or packed in: "Tomato juice" for "tomatoes in juice". */
function isMedium({ headStems }: NameComparison, { mediumWords }: ParsedLine): boolean {
  return headStems.includes(stemWord(mediumWords.at(-1) ?? ''));
}

function lacksFixedName({ containsPhrase }: NameComparison, { words }: ParsedLine): boolean {
  return FIXED_NAMES.has(words.join(' ')) && !containsPhrase;
}

/** Whether the name cannot be the food of `line`, in which case no match is better than this one. */
export function isOtherFood(
  comparison: NameComparison,
  queryWords: readonly string[],
  line: ParsedLine,
): boolean {
  return (
    lacksDefiningWord(comparison, queryWords, line) ||
    lacksEggPart(comparison, line) ||
    lacksFixedName(comparison, line) ||
    hasOtherFilling(comparison) ||
    comparison.hasNegatedHead ||
    comparison.isOnlyAdditionTyped ||
    isMedium(comparison, line) ||
    isOtherDish(comparison, queryWords, line) ||
    isProductFlavor(comparison) ||
    isUntypedMeatlessVersion(comparison, line) ||
    isMeatForMeatless(comparison, line) ||
    isUnrelated(comparison, line)
  );
}
