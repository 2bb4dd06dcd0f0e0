import { stemWord } from '@/domain/search/words';
import { formatPlaceholderRows } from '@/sql/batches';
import type { SqlReader } from '@/sql/connection';

const MIN_PART_LENGTH = 3;
const MIN_PART_FREQUENCY = 30;
/** Two consonants can be an abbreviation, as in "drpepper". */
const ABBREVIATION_PATTERN = /^[^aeiouy]{2}/;

/** Returns "peanut butter" for "peanutbutter", or null if `word` is not two common words. */
export async function splitJoinedWord(reader: SqlReader, word: string): Promise<string | null> {
  const splits: string[][] = [];
  const firstIndex = ABBREVIATION_PATTERN.exec(word)?.[0].length ?? MIN_PART_LENGTH;
  for (let index = firstIndex; index <= word.length - MIN_PART_LENGTH; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    splits.push([...parts.map(stemWord), parts.join(' ')]);
  }
  if (splits.length === 0) return null;
  const [best] = await reader.selectRows<{ text: string }>(
    `SELECT column3 AS text, min(head.frequency, tail.frequency) AS lowerFrequency
     FROM (VALUES ${formatPlaceholderRows(splits)})
     CROSS JOIN catalog_spellings AS head ON head.term = column1
     CROSS JOIN catalog_spellings AS tail ON tail.term = column2
     WHERE lowerFrequency >= ${MIN_PART_FREQUENCY} ORDER BY lowerFrequency DESC LIMIT 1`,
    splits.flat(),
  );
  return best?.text ?? null;
}
