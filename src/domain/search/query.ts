import { splitWords, stemWord } from './words';

/** Characters and words past these limits are ignored, which bounds the cost of a query. */
const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_WORD_COUNT = 16;

const LEADING_COUNT_PATTERN = /^(\d{1,2}) (?!percent)\p{L}{3}/u;
const PREPOSITIONS = new Set(['with', 'in', 'on']);
const STOP_WORDS = new Set([...PREPOSITIONS, 'a', 'an', 'and', 'n', 'of', 'or', 'percent', 'the']);

export interface QueryWord {
  /** The normalized word, which matches as a prefix. */
  text: string;
  /** The stem, which matches a whole word. */
  stem: string;
  /** Whether this is the head noun: `milk` in "chocolate milk", `tuna` in "tuna in oil". */
  isHead: boolean;
  /** Whether this is the final word, which may be incomplete. A repeated word is not: "m&m". */
  isLast: boolean;
  /** Whether this is a leading number that may be a count: "2 eggs", but not "2% milk" or "7 up". */
  isCount: boolean;
}

/** Returns the distinct words that a match must contain. Punctuation has no special meaning. */
export function parseQuery(query: string): QueryWord[] {
  const words = splitWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT);
  const lastWord = words[words.length - 1];
  const prepositionIndex = words.slice(0, -1).findIndex((word) => PREPOSITIONS.has(word));
  const headWord = words[prepositionIndex - 1] ?? lastWord;
  const leadingCount = LEADING_COUNT_PATTERN.exec(query)?.[1];
  // A query that starts with a preposition is a proper name: "in n out".
  const isProperName = prepositionIndex === 0;
  // A final stop word is kept because it may be a prefix: "green on" for "green onion".
  return [...new Set(words)]
    .filter((text) => isProperName || text === lastWord || !STOP_WORDS.has(text))
    .map((text) => ({
      text,
      stem: stemWord(text),
      isHead: text === headWord,
      isLast: words.indexOf(text) === words.length - 1,
      isCount: text === leadingCount,
    }));
}
