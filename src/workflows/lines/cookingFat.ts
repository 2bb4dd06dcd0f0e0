import { isWeighedLine, type FoodLine } from '@/domain/recipes/foodLine';
import { splitWords } from '@/domain/search/words';

import { parseLine, type ParsedLine } from './parsing/parseLine';
import type { Rewrite } from './parsing/rewrites';
import { COOKING_FATS } from './parsing/vocabulary';

/** Captures the phrase after "in" and its fat: "a little olive oil" and "oil". */
const FAT_PHRASE_PATTERN = new RegExp(
  ` in ((?:[^ ,()]+ ){0,4}?(${COOKING_FATS})\\b(?: [a-z]{2,}\\b)*)`,
  'i',
);
/** The oil of these lines is from the can, and is not eaten as a food of its own. */
const PACKED_PATTERN = /\b(packed in|drained\W*$)/i;

/** The catalogue's fried foods are mostly battered or deep-fried, and include their fat. */
const FRYING_VERBS = '(?:(?:pan|stir|shallow)[ -])?(?<!deep[ -])fried|saut[eé]ed';
const FRYING_PATTERN = new RegExp(`\\b(?:${FRYING_VERBS})\\b`, 'i');

/** Reads "cod fried in 1 tbsp oil" as plain cod and oil, so that the oil counts once. */
export const MEASURED_FAT_REWRITE: Rewrite = [
  new RegExp(
    `,? (?:${FRYING_VERBS}|scrambled) in (?=[\\d½¼¾](?:[^ ,()]* ){1,4}(?:${COOKING_FATS})\\b)`,
    'gi',
  ),
  ', ',
];

/** A doubtful product may match only by its fat: sardines in oil for "chicken in oil". */
function includesFat(line: FoodLine, fatName: string): boolean {
  if (!('food' in line)) return false;
  const { name, brand } = line.food;
  const isDoubtfulProduct = brand !== null && isWeighedLine(line) && line.doubts.includes('food');
  return !isDoubtfulProduct && splitWords(name).includes(fatName.toLowerCase());
}

/**
 * Splits "2 eggs fried in butter" into the eggs and the butter. Returns null if `line` names no
 * cooking fat, or if its food includes the fat and the fat has no amount of its own.
 */
export function splitCookingFat(line: FoodLine): { food: ParsedLine; fat: ParsedLine } | null {
  const [phrase, fatText = '', fatName = ''] = FAT_PHRASE_PATTERN.exec(line.text) ?? [];
  if (!phrase || PACKED_PATTERN.test(line.text)) return null;
  const fat = parseLine(fatText);
  if (fat.measures.length === 0 && includesFat(line, fatName)) return null;

  const foodText = line.text.replace(phrase, '');
  const isEgg = /\beggs?\b/i.test(foodText);
  return { food: parseLine(isEgg ? foodText : foodText.replace(FRYING_PATTERN, 'cooked')), fat };
}
