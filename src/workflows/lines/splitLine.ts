import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import type { Food } from '@/domain/food/food';
import { searchLibrary } from '@/domain/food/library';
import { splitStems, splitWords } from '@/domain/search/words';

import { MEASURED_FAT_REWRITE } from './cookingFat';
import type { LineContext, LineSources } from './lineSources';
import { createNameComparator, hasExtraWord } from './matching/compareName';
import { findMatch } from './matching/findMatch';
import { isEssentialWord } from './parsing/foodPhrase';
import { hasLeadingQuantity, parseLine, type ParsedLine } from './parsing/parseLine';
import { applyRewrites, type Rewrite } from './parsing/rewrites';

interface Segment {
  /** What precedes `text` in the line, such as ", " or " and ". */
  separator: string;
  text: string;
}

/** Matches outside parentheses only, and neither a decimal comma nor within "half and half". */
const SEPARATOR_PATTERN =
  /((?:(?:;|,(?!\d)|(?<!\d),) ?(?:(?:and|with|plus) )?| (?!(?<=half )(?:and|&) half)(?:and|with|plus|on|&|\+) )(?![^(]*\)))/i;
/** The space before a further amount in dictation without punctuation: "2 eggs 2 sausages". */
const AMOUNT_BOUNDARY_PATTERN =
  /(?<=[a-z])(?<! of)( )(?=(?:\d+ ?|(?:an?|one|two|three|four|five|six) )(?!inch|piece|grain|layer|percent|up\b)[a-z])(?![^(]*\))/i;
const CONJUNCTION_PATTERN = /\b(and|with(?! (added )?salt)|plus|on|n)\b|[&+]/i;

/** Spells out what a line shortens between its foods. */
const SEPARATOR_REWRITES: Rewrite[] = [
  [/ w\/o(ut)? /gi, ' without '],
  [/ w\/ ?/gi, ' with '],
  MEASURED_FAT_REWRITE,
  [/, (?=(fried|cooked|scrambled|roasted|saut[eé]ed) in )/gi, ' '],
  [/\b(eggs?), ((?:white|yolk)s? only)\b/gi, '$1 ($2)'],
  [
    /(^|, | and )(avocado|(?:peanut|almond) butter|(?:smoked )?salmon) (?=toast\b|bagel\b)/gi,
    '$1$2 on ',
  ],
  [/^(zest|juice) (?:and|&) (zest|juice) ((?:of|from) [^,(]+)/i, '$1 $3 and $2 $3'],
];

/** A dish is looked up as up to this many segments: "bacon, egg and cheese biscuit". */
const MAX_DISH_SEGMENT_COUNT = 3;
const MAX_DISH_RANK = 8;

function joinSegments(segments: readonly Segment[]): Segment {
  return segments.reduce((joined, { separator, text }) => ({
    ...joined,
    text: joined.text + separator + text,
  }));
}

function hasFoodName({ separator, text }: Segment): boolean {
  // With its separator, "stems removed" or "more for frying" is recognized as a remark.
  const { words } = parseLine(hasLeadingQuantity(text) ? text : separator + text);
  // In "chicken and 2 wedges" the unit is the food.
  const isCounted = CONJUNCTION_PATTERN.test(separator) && hasLeadingQuantity(text);
  return words.some((word) => isCounted || isEssentialWord(word));
}

/** Splits at every separator, except around a part that names no food: "peeled", "a cup". */
export function listSegments(line: string, separatorPattern = SEPARATOR_PATTERN): Segment[] {
  const parts = applyRewrites(line, SEPARATOR_REWRITES).split(separatorPattern);
  const segments: Segment[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const segment = { separator: parts[index - 1] ?? '', text: parts[index] ?? '' };
    const previous = segments.pop();
    if (!previous) segments.push(segment);
    else if (hasFoodName(previous) && hasFoodName(segment)) segments.push(previous, segment);
    else segments.push(joinSegments([previous, segment]));
  }
  return segments;
}

function splitAtAmounts(segment: Segment): Segment[] {
  const parts = listSegments(segment.text, AMOUNT_BOUNDARY_PATTERN);
  if (!parts.every(({ text }) => hasLeadingQuantity(text))) return [segment];
  return parts.map(({ separator, text }) => ({
    separator: separator || segment.separator,
    text,
  }));
}

/** "Cheese, cheddar" is one food, but "eggs, toast" is not "Bread, egg, toasted". */
function isNameStart(text: string, { name }: Food): boolean {
  const { stems } = parseLine(text);
  return splitStems(name.replace(/,.*/, '')).every((stem) => stems.has(stem));
}

/** Shortens "Macaroni and cheese, frozen entree" to the segment with the conjunction. */
function removeDishDetails(food: Food): Food {
  const commaIndex = food.name.indexOf(',', food.name.search(CONJUNCTION_PATTERN));
  return commaIndex < 0 ? food : { ...food, name: food.name.slice(0, commaIndex) };
}

/** Whether `segments` together are the name of a generic food, a typed brand or a user's food. */
async function isOneFood(sources: LineSources, segments: readonly Segment[]): Promise<boolean> {
  const line = parseLine(joinSegments(segments).text);
  const compareName = createNameComparator(line);
  const query = line.words.join(' ');
  const page = await sources.catalog?.searchFoods(query);
  const foods = [
    ...searchLibrary(sources.library, query),
    ...(page?.foods.slice(0, MAX_DISH_RANK) ?? []),
  ];
  const hasConjunction = CONJUNCTION_PATTERN.test(
    segments
      .slice(1)
      .map(({ separator }) => separator)
      .join(),
  );

  return [...(hasConjunction ? foods.map(removeDishDetails) : []), ...foods].some((food) => {
    const comparison = compareName(food);
    const isUnfinished = (word: string): boolean =>
      !hasConjunction &&
      splitWords(food.name).some((nameWord) => nameWord !== word && nameWord.startsWith(word));
    return (
      (food.source !== 'bundled' || !comparison.hasUntypedBrand) &&
      !hasExtraWord(comparison, hasConjunction ? SIGNIFICANCE.detail : SIGNIFICANCE.noun) &&
      comparison.missingWords.filter(isEssentialWord).every(isUnfinished) &&
      (hasConjunction
        ? CONJUNCTION_PATTERN.test(`${food.name} ${food.brand ?? ''}`)
        : isNameStart(segments[0]?.text ?? '', food))
    );
  });
}

/** Returns how many of `segments`, from the first, name one food. */
async function countFoodSegments(sources: LineSources, segments: Segment[]): Promise<number> {
  const amountIndex = segments.findIndex(
    ({ text }, index) => index > 0 && hasLeadingQuantity(text),
  );
  const maxCount = amountIndex < 0 ? segments.length : amountIndex;
  for (const count of new Set([maxCount, MAX_DISH_SEGMENT_COUNT, 2])) {
    const isPossible = count > 1 && count <= maxCount;
    if (isPossible && (await isOneFood(sources, segments.slice(0, count)))) return count;
  }
  return 1;
}

/** In a recipe, free text follows a comma. It is a further food only if it clearly names one. */
async function classifyRecipeText(
  sources: LineSources,
  text: string,
): Promise<'food' | 'note' | 'unclear'> {
  if (hasLeadingQuantity(text)) return 'food';
  if (/^(or|from|in|packed)\b/i.test(text)) return 'note';
  const match = await findMatch(sources, parseLine(text), 'recipe');
  if (!match) return 'note';
  return match.isDoubtful ? 'unclear' : 'food';
}

/** Splits `line` into one parsed line per food. */
export async function splitLine(
  sources: LineSources,
  line: string,
  context: LineContext,
): Promise<ParsedLine[]> {
  const segments =
    context === 'meal' ? listSegments(line).flatMap(splitAtAmounts) : listSegments(line);
  const parsedLines: ParsedLine[] = [];
  while (segments.length > 0) {
    const segmentCount = await countFoodSegments(sources, segments);
    const { separator, text } = joinSegments(segments.splice(0, segmentCount));
    const previous = parsedLines.at(-1);
    const followsComma = previous !== undefined && /[,;]/.test(previous.text + separator);
    const kind =
      context === 'recipe' && followsComma ? await classifyRecipeText(sources, text) : 'food';
    if (previous && kind !== 'food') {
      previous.text += separator + text;
      previous.hasAlternative ||= kind === 'unclear';
    } else {
      parsedLines.push(parseLine(text));
    }
  }
  return parsedLines;
}
