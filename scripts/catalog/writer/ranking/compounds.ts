import { splitWords, stemWord } from '@/domain/search/words';

import { Counter } from '../counter';
import type { StagedFood } from '../stagedFood';
import { getUseWeight, type Vocabulary } from './vocabulary';

const MIN_PART_LENGTH = 3;
const MIN_USE_COUNT = 3;

/** Every common word pair occurs among this many of the best-ranked foods. */
const SAMPLE_SIZE = 80_000;

export type Compound = [open: string, closed: string];

function listWordPairs(name: string): string[] {
  const words = splitWords(name);
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1] ?? '';
    return Math.min(word.length, nextWord.length) >= MIN_PART_LENGTH ? [`${word} ${nextWord}`] : [];
  });
}

/** Returns the word pairs that the catalogue also writes as one word, such as `corn flakes`. */
export function findCompounds(
  rankedFoods: readonly StagedFood[],
  { nameUses }: Vocabulary,
): Compound[] {
  const pairUses = new Counter<string>();
  for (const food of rankedFoods.slice(0, SAMPLE_SIZE)) {
    for (const pair of listWordPairs(food.name)) pairUses.increment(pair, getUseWeight(food));
  }
  return [...pairUses]
    .filter(([, useCount]) => useCount >= MIN_USE_COUNT)
    .map(([open]): Compound => [open, open.replace(' ', '')])
    .filter(([, closed]) => nameUses.getCount(stemWord(closed)) >= MIN_USE_COUNT);
}
