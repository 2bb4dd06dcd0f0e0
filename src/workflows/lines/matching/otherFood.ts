import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import { createStemSet } from '@/catalog/names/wordClasses';
import { listPrefixDistances } from '@/domain/search/editDistance';
import { stemWord } from '@/domain/search/words';

import { isEssentialWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import type { NameComparison } from './compareName';

const MAX_TYPO_DISTANCE = 1.5;

const DISH_STEMS = createStemSet(`
  bar burger burrito cake casserole curry fry pie pizza risotto salad sandwich shake smoothie soup
  stew taco wrap
`);

const FILLING_STEMS = createStemSet(
  'bacon beef chicken crab egg fish ham pork sausage shrimp tuna turkey',
);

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
  const headStems = extraWords.filter(({ role }) => role === 'head').map(({ stem }) => stem);
  const isNearHead = (word: string): boolean =>
    headStems.some(
      (stem) =>
        stem.startsWith(word) ||
        (listPrefixDistances(stemWord(word), stem).at(-1) ?? Infinity) <= MAX_TYPO_DISTANCE,
    );
  return (
    essentialWords.length > 0 &&
    essentialWords.every((word) => missingWords.includes(word) && !isNearHead(word))
  );
}

function lacksDefiningWord(
  { missingWords }: NameComparison,
  queryWords: readonly string[],
  { words }: ParsedLine,
): boolean {
  // The search may have matched the head noun by an alias, which the name does not show.
  const isAlias = (word: string): boolean => word === words.at(-1) && queryWords.includes(word);
  return missingWords.some((word) => DEFINING_STEMS.has(stemWord(word)) && !isAlias(word));
}

/** Whether the name has another meat than the typed one: "Burrito, with beef" for "chicken burrito". */
function hasOtherFilling({ missingWords, extraWords }: NameComparison): boolean {
  return (
    missingWords.some((word) => FILLING_STEMS.has(stemWord(word))) &&
    extraWords.some(({ stem }) => FILLING_STEMS.has(stem))
  );
}

/** Whether a dish is typed and the name is another: "Salad dressing", or "Potato salad" for "greek salad". */
function isOtherDish(comparison: NameComparison, { words }: ParsedLine): boolean {
  if (!DISH_STEMS.has(stemWord(words.at(-1) ?? ''))) return false;
  return comparison.extraWords.some(({ stem, significance }) => {
    if (significance === SIGNIFICANCE.head) return !comparison.hasTypedHead;
    if (significance !== SIGNIFICANCE.headSegment) return false;
    return comparison.missingWords.length > 0 || FILLING_STEMS.has(stem) || DISH_STEMS.has(stem);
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

/** Whether the name cannot be the food of `line`, in which case no match is better than this one. */
export function isOtherFood(
  comparison: NameComparison,
  queryWords: readonly string[],
  line: ParsedLine,
): boolean {
  return (
    lacksDefiningWord(comparison, queryWords, line) ||
    hasOtherFilling(comparison) ||
    comparison.hasNegatedHead ||
    comparison.isOnlyAdditionTyped ||
    isOtherDish(comparison, line) ||
    isProductFlavor(comparison) ||
    isUntypedMeatlessVersion(comparison, line) ||
    isUnrelated(comparison, line)
  );
}
