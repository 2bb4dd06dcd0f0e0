import { splitStems, splitWords, stemWord } from '@/domain/search/words';

import { applyRewrites } from './rewrites';
import { TERM_REWRITES } from './termRewrites';
import {
  COOKING_FATS,
  COUNT_UNITS,
  EXCLUSION_PATTERN,
  FIXED_NAMES,
  FORM_WORDS,
  IGNORED_WORDS,
  REMARK_PATTERN,
  VARIETY_WORDS,
} from './vocabulary';

/** The part of a line that says what the food is. */
export interface FoodPhrase {
  /** The words of the food's name, with the head noun last. */
  words: string[];
  /** Those of `words` that name what the food is cooked or packed in: "in olive oil". */
  mediumWords: string[];
  /** The stems of every word, including those of notes such as "finely chopped". */
  stems: ReadonlySet<string>;
  /** A key of `COUNT_UNITS`: `clove` in both "cloves garlic" and "garlic cloves". */
  countUnit: string | null;
  /** Whether the line may mean a food other than `words`: "butter or oil", "burger, no bun". */
  hasAlternative: boolean;
}

const MEDIUM_PATTERN = new RegExp(` in ((?:[a-z]+ ){0,3}(?:${COOKING_FATS}|juice|syrup))\\b`);

const COUNT_UNITS_BY_STEM = new Map(Object.keys(COUNT_UNITS).map((unit) => [stemWord(unit), unit]));

function findCountUnit(word = ''): string | null {
  return COUNT_UNITS_BY_STEM.get(stemWord(word)) ?? null;
}

/** A number is a percentage of fat or the like. */
export function isFormWord(word: string): boolean {
  return FORM_WORDS.has(word) || /^\d/.test(word);
}

function isAdjective(word: string): boolean {
  return isFormWord(word) || VARIETY_WORDS.has(word);
}

/** Whether a food's name must contain `word` to be the food that was meant. */
export function isEssentialWord(word: string): boolean {
  return !isAdjective(word) && findCountUnit(word) === null;
}

function listNameWords(text: string): string[] {
  return splitWords(text).filter(
    (word, index, words) =>
      !IGNORED_WORDS.has(word) || FIXED_NAMES.has(`${word} ${words[index + 1]}`),
  );
}

/** Takes the first complete alternative: "vegetable stock" in "chicken or vegetable stock". */
function selectAlternative(segment: string): string[] {
  const countEssentialWords = (words: string[]): number => words.filter(isEssentialWord).length;
  return segment
    .split(' or ')
    .map(listNameWords)
    .reduce((best, words) =>
      countEssentialWords(words) > countEssentialWords(best) ? words : best,
    );
}

/** Drops parenthesized notes, except one that only gives the food's form: "(cooked)", "(85% lean)". */
function removeNotes(text: string): string {
  return text.replace(/\(([^)]*)\)?/g, (_match, note: string) => {
    const words = splitWords(note);
    return /[a-z%]/.test(note) && words.every(isAdjective) ? `, ${note},` : ' ';
  });
}

export function parseFoodPhrase(description: string): FoodPhrase {
  const fullText = applyRewrites(description.toLowerCase(), TERM_REWRITES);
  const text = fullText.replace(EXCLUSION_PATTERN, '');
  const nameText = removeNotes(text).replace(REMARK_PATTERN, ' ');
  const segments = nameText
    .replace(/, or\b.*/, '')
    // The medium becomes a qualifier, so that it is not taken for the head noun.
    .replace(MEDIUM_PATTERN, ', $1')
    .split(',')
    .map(selectAlternative);

  // "Boneless, skinless chicken" continues past its comma; "rice, brown" means "brown rice".
  const headIndex = Math.max(
    segments.findIndex((words) => words.some(isEssentialWord)),
    0,
  );
  const mainWords = segments.slice(0, headIndex + 1).flat();
  const qualifiers = segments.slice(headIndex + 1).flat();

  const firstNounIndex = mainWords.findIndex((word) => !isAdjective(word));
  const isFollowedByName = mainWords.slice(firstNounIndex + 1).some((word) => !findCountUnit(word));
  const isFixedName = FIXED_NAMES.has(mainWords.slice(firstNounIndex).join(' '));
  const leadingUnit =
    isFollowedByName && !isFixedName ? findCountUnit(mainWords[firstNounIndex]) : null;
  const trailingUnit = mainWords.some(isEssentialWord) ? findCountUnit(mainWords.at(-1)) : null;
  const words = [
    ...(leadingUnit === 'can' ? ['canned'] : []),
    // These are done to the food after it is measured.
    ...qualifiers.filter((word) => !/^(crushed|mashed|toasted)$/.test(word)),
    ...mainWords.filter((_, index) => !leadingUnit || index !== firstNounIndex),
  ];

  return {
    words,
    mediumWords: listNameWords(MEDIUM_PATTERN.exec(nameText)?.[1] ?? ''),
    stems: new Set([...splitStems(text.replace(REMARK_PATTERN, ' ')), ...words.map(stemWord)]),
    countUnit: leadingUnit ?? trailingUnit,
    hasAlternative: / or +\w/.test(nameText) || text !== fullText,
  };
}
