import { parseQuery, type QueryWord } from './query';
import { splitWords, stemWord } from './words';

const WHOLE_WORD_SCORE = 2;
const PREFIX_SCORE = 1;

function scoreWord({ text, stem }: QueryWord, words: readonly string[]): number {
  if (words.some((word) => word[0] === stem[0] && stemWord(word) === stem)) return WHOLE_WORD_SCORE;
  return words.some((word) => word.startsWith(text)) ? PREFIX_SCORE : 0;
}

/** Returns 0 unless every query word matches. The fractional part favors shorter texts. */
function scoreText(queryWords: readonly QueryWord[], text: string): number {
  const words = splitWords(text);
  const scores = queryWords.map((queryWord) => scoreWord(queryWord, words));
  if (scores.includes(0)) return 0;
  return scores.reduce((sum, score) => sum + score, 1 / (words.length + 1));
}

/**
 * Returns the `items` whose text contains every word of `query`, in any order. Whole-word matches
 * precede prefix matches and shorter texts precede longer ones; ties keep their input order.
 * A `query` without words returns every item.
 */
export function rankByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const queryWords = parseQuery(query);
  if (queryWords.length === 0) return [...items];
  return items
    .map((item, index) => ({ item, index, score: scoreText(queryWords, getText(item)) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .map(({ item }) => item);
}
