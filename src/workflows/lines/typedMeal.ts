import { MAX_LINE_LENGTH, type FoodLine } from '@/domain/recipes/foodLine';

import type { LineSources } from './lineSources';
import { getDimension } from './parsing/measures';
import { hasLeadingQuantity, parseLine } from './parsing/parseLine';
import { readLines } from './readLines';
import { listSegments } from './splitLine';

function hasUnit(text: string): boolean {
  return parseLine(text).measures.some(
    ({ unitName }) => unitName !== null && getDimension(unitName) !== 'length',
  );
}

function hasAmount(text: string): boolean {
  return hasLeadingQuantity(text) || hasUnit(text);
}

function isFoodCertain(line: FoodLine): boolean {
  return line.status === 'weighed' && !line.doubts.includes('food');
}

/** A check without any query, so that an ordinary search costs nothing more. */
export function isPossibleMeal(text: string): boolean {
  const line = text.slice(0, MAX_LINE_LENGTH);
  return hasAmount(line) || listSegments(line).length > 1;
}

/** Whether `lines` are a meal, as opposed to a search for "7 up" or "salt and vinegar chips". */
function isMeal(lines: readonly FoodLine[]): boolean {
  const [firstLine] = lines;
  if (!firstLine || lines.every(({ status }) => status === 'unmatched')) return false;
  if (lines.length > 1)
    return lines.some(({ text }) => hasAmount(text)) || lines.every(isFoodCertain);
  return (
    hasUnit(firstLine.text) || (firstLine.status === 'weighed' && firstLine.doubts.length === 0)
  );
}

/** Reads the search field's text as a meal. Returns no lines if it is an ordinary search. */
export async function readTypedMeal(sources: LineSources, text: string): Promise<FoodLine[]> {
  const lines = isPossibleMeal(text) ? await readLines(sources, text, 'meal') : [];
  return isMeal(lines) ? lines : [];
}
