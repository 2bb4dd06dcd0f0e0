import { splitStems } from '@/domain/search/words';

import type { TermRole } from '../format/postingCodec';
import {
  CLASSIFIER_PATTERN,
  DEFAULT_FORM_PATTERN,
  DIVISIBLE_STEMS,
  FORMER_STATE_PATTERN,
  KIND_STEMS,
  MINOR_STEMS,
  NEGATION_STEMS,
  NEUTRAL_STEMS,
  PART_STEMS,
  PREPOSITION_STEMS,
  STATE_STEMS,
} from './wordClasses';

/** How much a word narrows what the food is. A query should account for most of a name's total. */
export const SIGNIFICANCE = {
  none: 0,
  state: 0.05,
  minor: 0.25,
  /** A noun in the third or a later segment. */
  detail: 0.6,
  noun: 0.9,
  /** A noun in the same segment as the head. */
  headSegment: 1.2,
  head: 1.5,
};

/** A query needs only one of "chicken or turkey", so the second adds little to the total. */
const ALTERNATIVE_FACTOR = 0.25;

/** "Tomato products, canned, paste" means "Tomato paste, canned". */
const PRODUCT_GROUP_PATTERN = /^(\w+) products, (\w+), (\w+)/;
const PARENTHESES_PATTERN = /\(([^)]*)\)/g;

export interface NameWord {
  stem: string;
  role: TermRole;
  significance: number;
  /** Whether the word follows "or", so that it can replace the preceding word. */
  isAlternative: boolean;
}

export interface NameAnalysis {
  /** One entry per distinct stem, in name order. */
  words: NameWord[];
  totalSignificance: number;
  /** The parenthesized parts of the name. */
  remarks: string[];
}

function getSignificance(stem: string, isNegated: boolean): number {
  if (NEUTRAL_STEMS.has(stem)) return SIGNIFICANCE.none;
  if (STATE_STEMS.has(stem)) return SIGNIFICANCE.state;
  const isMinor = isNegated || MINOR_STEMS.has(stem) || /^\d/.test(stem);
  return isMinor ? SIGNIFICANCE.minor : SIGNIFICANCE.noun;
}

function analyzeSegment(segment: string, ignoredStems: ReadonlySet<string>): NameWord[] {
  const defaultForm = DEFAULT_FORM_PATTERN.exec(segment)?.[0];
  const defaultFormStems = defaultForm ? splitStems(defaultForm) : [];
  const stems = splitStems(segment.replaceAll(' / ', ' or ').replace('other than', 'except'));
  const negationIndex = FORMER_STATE_PATTERN.test(segment)
    ? 0
    : stems.findIndex((stem) => NEGATION_STEMS.has(stem));
  return stems.map((stem, index) => {
    const isNegated = negationIndex >= 0 && index >= negationIndex;
    const isIgnored = defaultFormStems.includes(stem) || ignoredStems.has(stem);
    return {
      stem,
      role: isNegated && index > negationIndex ? 'incidental' : 'modifier',
      significance: isIgnored ? SIGNIFICANCE.none : getSignificance(stem, isNegated),
      isAlternative: stems[index - 1] === 'or',
    };
  });
}

function isNoun(word: NameWord): boolean {
  return word.significance === SIGNIFICANCE.noun;
}

/** Returns the final noun of the segment's leading phrase, and the noun that it stands for. */
function findHeadWords(segment: readonly NameWord[]): NameWord[] {
  const phraseEnd = segment.findIndex(
    ({ stem }, index) => index > 0 && (PREPOSITION_STEMS.has(stem) || NEGATION_STEMS.has(stem)),
  );
  const nouns = segment.slice(0, phraseEnd < 0 ? undefined : phraseEnd).filter(isNoun);
  const lastNoun = nouns.at(-1);
  // "Vodka and lemonade" is neither vodka nor lemonade.
  if (!lastNoun || segment[segment.indexOf(lastNoun) - 1]?.stem === 'and') return [];
  const finalNouns = nouns.slice(lastNoun.isAlternative || PART_STEMS.has(lastNoun.stem) ? -2 : -1);
  // "Egg omelet or scrambled egg" has two phrases; "Chicken or turkey salad" has one.
  const alternativeIndex = nouns.findIndex((word) => word.isAlternative);
  return alternativeIndex > 1
    ? [...nouns.slice(alternativeIndex - 1, alternativeIndex), ...finalNouns]
    : finalNouns;
}

/** Returns the words of later segments that also say what the food is. */
function findSecondaryHeadWords(
  headWords: readonly NameWord[],
  laterSegments: readonly NameWord[][],
): NameWord[] {
  if (headWords.some(({ stem }) => DIVISIBLE_STEMS.has(stem))) {
    return laterSegments.flat().filter((word) => isNoun(word) && PART_STEMS.has(word.stem));
  }
  const [nextSegment = []] = laterSegments;
  const isKind = nextSegment.length === 1 && headWords.some(({ stem }) => KIND_STEMS.has(stem));
  return isKind ? nextSegment.filter(isNoun) : [];
}

/** Sets the role and the significance of each noun from its position. */
function weighNouns(segments: readonly NameWord[][]): void {
  const [headSegment = [], ...laterSegments] = segments.filter((segment) => segment.some(isNoun));
  const headWords = findHeadWords(headSegment);
  for (const word of [...headWords, ...findSecondaryHeadWords(headWords, laterSegments)])
    word.role = 'head';

  for (const word of headSegment.filter(isNoun)) {
    const isMainHead = word.role === 'head' && !PART_STEMS.has(word.stem);
    word.significance = isMainHead ? SIGNIFICANCE.head : SIGNIFICANCE.headSegment;
  }
  laterSegments.forEach((segment, index) => {
    for (const word of segment.filter(isNoun)) {
      word.significance = index === 0 ? SIGNIFICANCE.noun : SIGNIFICANCE.detail;
    }
  });
}

function keepMostSignificant(words: readonly NameWord[]): NameWord[] {
  const wordsByStem = new Map<string, NameWord>();
  for (const word of words) {
    const previousSignificance = wordsByStem.get(word.stem)?.significance ?? -1;
    if (word.significance > previousSignificance) wordsByStem.set(word.stem, word);
  }
  return [...wordsByStem.values()];
}

export function removeRemarks(name: string): string {
  return name.replace(PARENTHESES_PATTERN, ' ');
}

/** Classifies the words of a USDA name ("Milk, chocolate") or a label name ("Chocolate Milk"). */
export function analyzeName(name: string, ignoredStems: ReadonlySet<string>): NameAnalysis {
  const texts = removeRemarks(name)
    .replace(PRODUCT_GROUP_PATTERN, '$1 $3, $2')
    .split(/[,;]/)
    .map((text) => text.trim());
  const segments = texts.map((text) => analyzeSegment(text, ignoredStems));
  if (segments.length > 1 && CLASSIFIER_PATTERN.test(texts[0] ?? '')) {
    for (const word of segments[0] ?? []) {
      word.role = 'head';
      word.significance = Math.min(word.significance, SIGNIFICANCE.state);
    }
  }
  weighNouns(segments);

  const words = keepMostSignificant(segments.flat());
  return {
    words,
    totalSignificance: words.reduce(
      (sum, word) => sum + word.significance * (word.isAlternative ? ALTERNATIVE_FACTOR : 1),
      0,
    ),
    remarks: [...name.matchAll(PARENTHESES_PATTERN)].map(([, remark = '']) => remark),
  };
}
