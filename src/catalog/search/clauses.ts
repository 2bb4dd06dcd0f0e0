import type { QueryWord } from '@/domain/search/query';
import { splitStems, stemWord } from '@/domain/search/words';

import { TERM_USAGES, type TermUsage } from '../format/postingCodec';
import { getPrefixUpperBound, type Clause, type TermRange } from './postingQueries';

/** A food's score is its static score plus one match score per query word. */
const SCORES = {
  /** Shared among the words of a name by their weights. */
  wholeName: 60,
  /** Shared among the words of a brand. It outweighs the static advantage of generic foods. */
  wholeBrand: 150,
  matchingHead: 22,
  alias: -25,
  incidental: -60,
  /** The final word is often incomplete; an earlier one seldom is. */
  finalPrefix: -35,
  earlierPrefix: -70,
  correction: -30,
  absentDescriptor: -45,
};

/** Words that people add to a food's name and that its catalogue name may lack. */
const DESCRIPTOR_STEMS = new Set(
  splitStems(`
    small medium large fresh plain homemade ripe slice sliced chopped diced grated piece glass
    fillet boneless skinless steamed extra virgin
  `),
);

const MIN_COMPOUND_SUFFIX_LENGTH = 3;

/** Match scores by usage code. */
type ScoreTables = Record<'wholeWord' | 'prefix', number[]>;

function scoreUsage({ role, weight }: TermUsage, isQueryHead: boolean): number {
  const nameScore = SCORES.wholeName * weight;
  switch (role) {
    case 'head':
      return nameScore + (isQueryHead ? SCORES.matchingHead : 0);
    case 'modifier':
      return nameScore;
    case 'brand':
      return SCORES.wholeBrand * weight;
    default:
      return nameScore + SCORES[role];
  }
}

/** A prefix of a brand ("chic") is weak evidence that the brand is meant, so it scores as a name. */
function scorePrefixUsage(usage: TermUsage, isQueryHead: boolean): number {
  return scoreUsage(usage.role === 'brand' ? { ...usage, role: 'modifier' } : usage, isQueryHead);
}

function createScoreTables(isQueryHead: boolean): ScoreTables {
  return {
    wholeWord: TERM_USAGES.map((usage) => Math.round(scoreUsage(usage, isQueryHead))),
    prefix: TERM_USAGES.map((usage) => Math.round(scorePrefixUsage(usage, isQueryHead))),
  };
}

const HEAD_SCORE_TABLES = createScoreTables(true);
const MODIFIER_SCORE_TABLES = createScoreTables(false);

function getScoreTables({ isHead }: QueryWord): ScoreTables {
  return isHead ? HEAD_SCORE_TABLES : MODIFIER_SCORE_TABLES;
}

function createWholeWordRange(
  term: string,
  baseScore: number,
  usageScores: readonly number[],
): TermRange {
  return { firstTerm: term, lastTerm: term, baseScore, usageScores };
}

function listWordRanges(word: QueryWord, correction: string | undefined): TermRange[] {
  const { wholeWord, prefix } = getScoreTables(word);
  const ranges = [createWholeWordRange(word.stem, 0, wholeWord)];
  // An earlier one-letter word is complete, as in "vitamin d milk".
  if (word.isLast || word.text.length > 1) {
    ranges.push({
      // A space sorts before every letter, so appending one skips the whole-word term.
      firstTerm: word.text === word.stem ? `${word.text} ` : word.text,
      lastTerm: getPrefixUpperBound(word.text),
      baseScore: word.isLast ? SCORES.finalPrefix : SCORES.earlierPrefix,
      usageScores: prefix,
    });
  }
  if (correction) ranges.push(createWholeWordRange(correction, SCORES.correction, wholeWord));
  return ranges;
}

/** Returns the stem of two adjacent words written as one, if they can form a compound. */
function joinWords(first?: QueryWord, second?: QueryWord): string[] {
  if (!first || !second || second.text.length < MIN_COMPOUND_SUFFIX_LENGTH) return [];
  return [stemWord(first.text + second.text)];
}

/** "Soymilk" satisfies both clauses of "soy milk", and scores in the second only. */
function listCompoundRanges(word: QueryWord, previous?: QueryWord, next?: QueryWord): TermRange[] {
  const { wholeWord } = getScoreTables(word);
  return [
    ...joinWords(word, next).map((term) => createWholeWordRange(term, 0, [])),
    ...joinWords(previous, word).map((term) => createWholeWordRange(term, 0, wholeWord)),
  ];
}

/** Returns one clause per word. `corrections` maps misspelled stems to index terms. */
export function createClauses(
  words: readonly QueryWord[],
  corrections: ReadonlyMap<string, string>,
): Clause[] {
  const hasRequiredWord = words.some(({ stem }) => !DESCRIPTOR_STEMS.has(stem));
  return words.map((word, index) => ({
    ranges: [
      ...listWordRanges(word, corrections.get(word.stem)),
      ...listCompoundRanges(word, words[index - 1], words[index + 1]),
    ],
    absentScore:
      hasRequiredWord && DESCRIPTOR_STEMS.has(word.stem) ? SCORES.absentDescriptor : null,
  }));
}
