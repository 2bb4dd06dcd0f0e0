import type { QueryWord } from '@/domain/search/query';
import { splitStems, stemWord } from '@/domain/search/words';

import { getScoreTables, MATCH_SCORES } from './matchScores';
import { getPrefixUpperBound, type Clause, type TermRange } from './postingQueries';
import type { CorrectedQuery } from './spelling';

/** Words that people add to a food's name and that its catalogue name may lack. */
const DESCRIPTOR_STEMS = new Set(
  splitStems(`
    small medium large fresh plain homemade ripe slice sliced chopped diced grated piece glass
    fillet boneless skinless steamed extra virgin
  `),
);

const MIN_COMPOUND_SUFFIX_LENGTH = 3;

function isDescriptor({ stem, isCount }: QueryWord): boolean {
  return isCount || DESCRIPTOR_STEMS.has(stem);
}

function createWholeWordRange(
  term: string,
  baseScore: number,
  usageScores: readonly number[],
): TermRange {
  return { firstTerm: term, lastTerm: term, baseScore, usageScores };
}

function listWordRanges(word: QueryWord, correction: string | undefined): TermRange[] {
  const { wholeWord, prefix } = getScoreTables(word.isHead);
  const ranges = [createWholeWordRange(word.stem, 0, wholeWord)];
  // An earlier one-letter word is complete, as in "vitamin d milk".
  if (word.isLast || word.text.length > 1) {
    ranges.push({
      // A space sorts before every letter, so appending one skips the whole-word term.
      firstTerm: word.text === word.stem ? `${word.text} ` : word.text,
      lastTerm: getPrefixUpperBound(word.text),
      baseScore: word.isLast ? MATCH_SCORES.finalPrefix : MATCH_SCORES.earlierPrefix,
      usageScores: prefix,
    });
  }
  if (correction) ranges.push(createWholeWordRange(correction, MATCH_SCORES.correction, wholeWord));
  return ranges;
}

/** Returns the stem of two adjacent words written as one, if they can form a compound. */
function joinWords(first?: QueryWord, second?: QueryWord): string[] {
  if (!first || !second || second.text.length < MIN_COMPOUND_SUFFIX_LENGTH) return [];
  return [stemWord(first.text + second.text)];
}

/** "Soymilk" satisfies both clauses of "soy milk", and scores in the second only. */
function listCompoundRanges(word: QueryWord, previous?: QueryWord, next?: QueryWord): TermRange[] {
  const { wholeWord } = getScoreTables(word.isHead);
  return [
    ...joinWords(word, next).map((term) => createWholeWordRange(term, 0, [])),
    ...joinWords(previous, word).map((term) => createWholeWordRange(term, 0, wholeWord)),
  ];
}

/** Returns one clause per word. */
export function createClauses({ words, corrections }: CorrectedQuery): Clause[] {
  const hasRequiredWord = !words.every(isDescriptor);
  return words.map((word, index) => ({
    ranges: [
      ...listWordRanges(word, corrections.get(word.stem)),
      ...listCompoundRanges(word, words[index - 1], words[index + 1]),
    ],
    absentScore: hasRequiredWord && isDescriptor(word) ? MATCH_SCORES.absentDescriptor : null,
  }));
}
