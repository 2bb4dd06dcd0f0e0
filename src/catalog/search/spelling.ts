import { listPrefixDistances } from '@/domain/search/editDistance';
import { parseQuery, type QueryWord } from '@/domain/search/query';
import { formatPlaceholderRows } from '@/sql/batches';
import type { SqlReader } from '@/sql/connection';

import { getDictionaryTerm, getLetterMask, TRUSTED_FREQUENCY } from '../format/spellings';
import { getPrefixUpperBound } from './postingQueries';
import { splitJoinedWord } from './wordSplitting';

const CORRECTABLE_PATTERN = /^[a-z]{4,20}$/;
const MAX_CORRECTED_WORD_COUNT = 3;
const MAX_CANDIDATE_COUNT = 30;

/** A rare word may be a misspelling on a label, but a short one is more often a product name. */
const SHORT_WORD = { maxLength: 5, trustedFrequency: 3 };
const MIN_LONG_WORD_LENGTH = 8;
/** Almost any five letters are one edit from the start of a word: "laksa" from "lasagna". */
const MIN_MISSPELLED_PREFIX_LENGTH = 6;
const MAX_DISTANCES = { default: 1, lenient: 2 };
const MIN_FREQUENCY_RATIO = 30;
const MIN_CANDIDATE_FREQUENCY = 10;
/** A short word is one edit from many others by chance ("nori", "noir"), so only a common one counts. */
const MIN_SHORT_WORD_CANDIDATE_FREQUENCY = 3 * TRUSTED_FREQUENCY;

/** In units of edit distance. */
const INCOMPLETE_WORD_COST = 0.6;
const FREQUENCY_DISCOUNT_PER_DECADE = 0.2;

/** Initial letters that are confused because they can sound alike. Others are assumed correct. */
const SIMILAR_INITIALS: Record<string, string> = { k: 'c', s: 'c', j: 'g', e: 'a', a: 'o', h: 'j' };

export interface CorrectedQuery {
  words: readonly QueryWord[];
  /** Index terms by misspelled stem. */
  corrections: ReadonlyMap<string, string>;
}

interface SuspectWord extends QueryWord {
  /** The highest frequency among the terms that the word matches as typed. */
  frequency: number;
}

interface Candidate {
  term: string;
  frequency: number;
}

function isShortWord({ text }: QueryWord): boolean {
  return text.length <= SHORT_WORD.maxLength;
}

async function findSuspectWords(
  reader: SqlReader,
  words: readonly QueryWord[],
): Promise<SuspectWord[]> {
  if (words.length === 0) return [];
  const bounds = words.map(({ stem, text }) => [stem, text, getPrefixUpperBound(text)]);
  const rows = await reader.selectRows<{ frequency: number | null }>(
    `SELECT (
       SELECT max(frequency) FROM catalog_spellings WHERE term = column1 OR term BETWEEN column2 AND column3
     ) AS frequency FROM (VALUES ${formatPlaceholderRows(bounds)})`,
    bounds.flat(),
  );
  return words
    .map((word, index) => ({ ...word, frequency: rows[index]?.frequency ?? 0 }))
    .filter(
      (word) =>
        word.frequency < (isShortWord(word) ? SHORT_WORD.trustedFrequency : TRUSTED_FREQUENCY),
    );
}

/**
 * Selects terms that lack at most one of the word's letters; `mask & (mask - 1)` clears one bit.
 * Terms that also add at most one letter come first. A dictionary word has no candidates.
 */
function selectCandidates(reader: SqlReader, word: SuspectWord): Promise<Candidate[]> {
  const { stem, frequency } = word;
  const minFrequency = isShortWord(word)
    ? MIN_SHORT_WORD_CANDIDATE_FREQUENCY
    : MIN_CANDIDATE_FREQUENCY;
  const initial = stem.charAt(0);
  const mask = getLetterMask(stem);
  const missingLetters = `(${mask} & ~letter_mask)`;
  const addedLetters = `(letter_mask & ~${mask})`;
  return reader.selectRows<Candidate>(
    `SELECT term, frequency FROM json_each(?) AS initial
     CROSS JOIN catalog_spellings ON term BETWEEN initial.value AND initial.value || '~'
     WHERE ${missingLetters} & (${missingLetters} - 1) = 0 AND frequency >= ? AND length(term) >= ?
       AND NOT EXISTS (SELECT 1 FROM catalog_spellings AS dictionary WHERE dictionary.term = ?)
     ORDER BY (${missingLetters} > 0) + (${addedLetters} & (${addedLetters} - 1) > 0), frequency DESC
     LIMIT ${MAX_CANDIDATE_COUNT}`,
    [
      JSON.stringify([initial, ...(SIMILAR_INITIALS[initial] ?? '')]),
      Math.max(frequency * MIN_FREQUENCY_RATIO, minFrequency),
      stem.length - 2,
      getDictionaryTerm(stem),
    ],
  );
}

function isAnagram(left: string, right: string): boolean {
  return left.length === right.length && [...left].sort().join() === [...right].sort().join();
}

/** Two edits make "burrata" into "burrito", so they need a long word or swapped letters: "vinager". */
function getMaxDistance(word: SuspectWord, term: string): number {
  if (word.frequency > 0 || isShortWord(word)) return MAX_DISTANCES.default;
  const isLenient = word.text.length >= MIN_LONG_WORD_LENGTH || isAnagram(word.stem, term);
  return isLenient ? MAX_DISTANCES.lenient : MAX_DISTANCES.default;
}

/** Returns Infinity if `candidate` is too different to be what was meant. */
function getCorrectionCost(word: SuspectWord, { term, frequency }: Candidate): number {
  const maxDistance = getMaxDistance(word, term);
  const distances = listPrefixDistances(word.stem, term);
  const wholeWordDistance = distances[term.length] ?? Infinity;
  const mayBeIncomplete = word.frequency === 0 && word.text.length >= MIN_MISSPELLED_PREFIX_LENGTH;
  const prefixDistance = mayBeIncomplete ? Math.min(...distances) : Infinity;
  const cost = Math.min(
    wholeWordDistance <= maxDistance ? wholeWordDistance : Infinity,
    prefixDistance <= MAX_DISTANCES.default ? prefixDistance + INCOMPLETE_WORD_COST : Infinity,
  );
  return cost - FREQUENCY_DISCOUNT_PER_DECADE * Math.log10(frequency);
}

async function findClosestTerm(reader: SqlReader, word: SuspectWord): Promise<string | undefined> {
  const [best] = (await selectCandidates(reader, word))
    .map((candidate) => ({ term: candidate.term, cost: getCorrectionCost(word, candidate) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((left, right) => left.cost - right.cost);
  return best?.term;
}

/** Finds a correction for each misspelled word, and separates words that lack a space. */
export async function correctSpelling(
  reader: SqlReader,
  words: readonly QueryWord[],
): Promise<CorrectedQuery> {
  const correctableWords = words.filter(({ text }) => CORRECTABLE_PATTERN.test(text));
  const suspectWords = await findSuspectWords(reader, correctableWords);
  const corrections = new Map<string, string>();
  const splitTexts = new Map<string, string>();
  for (const word of suspectWords.slice(0, MAX_CORRECTED_WORD_COUNT)) {
    const term = await findClosestTerm(reader, word);
    if (term) {
      corrections.set(word.stem, term);
    } else if (word.frequency < MIN_CANDIDATE_FREQUENCY) {
      const splitText = await splitJoinedWord(reader, word.text);
      if (splitText) splitTexts.set(word.text, splitText);
    }
  }
  if (splitTexts.size === 0) return { words, corrections };
  const splitQuery = words.map(({ text }) => splitTexts.get(text) ?? text).join(' ');
  return { words: parseQuery(splitQuery), corrections };
}
