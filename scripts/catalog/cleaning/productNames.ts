import { MAX_FOOD_NAME_LENGTH } from '@/domain/food/food';

import {
  capitalizeFirstLetter,
  convertToOrdinaryCase,
  getComparisonKey,
  listWords,
  normalizeText,
} from './text';

/** A closing pack size or count, such as `, 32 OZ`, `48CT` or `1X7.5 OZ`. */
const PACK_SIZE_PATTERN =
  /[ ,-]*(?<![\d./])(\d+ ?[x/-] ?)*\d*\.?\d+ ?(fl\.? ?oz|fluid ounces?|oz|ounces?|lbs?|pounds?|ct|count|pk|pack|ea|ml)\.?$/i;

/** Removes closing phrases that add no word: "WILD CHERRY BITES, WILD CHERRY", and pack sizes. */
function removeRedundantEnding(name: string): string {
  const withoutPackSize = name.replace(PACK_SIZE_PATTERN, '');
  if (withoutPackSize !== name && withoutPackSize) return removeRedundantEnding(withoutPackSize);

  const commaIndex = name.lastIndexOf(', ');
  if (commaIndex < 0) return name;
  const beginning = name.slice(0, commaIndex);
  const earlierWords = new Set(listWords(beginning));
  const isRepetition = listWords(name.slice(commaIndex)).every(
    (word) => word === 'and' || earlierWords.has(word),
  );
  return isRepetition ? removeRedundantEnding(beginning) : name;
}

function removeLeadingBrand(name: string, brand: string | null): string {
  const commaIndex = name.indexOf(', ');
  if (brand === null || commaIndex < 0) return name;
  return getComparisonKey(name.slice(0, commaIndex)) === getComparisonKey(brand)
    ? name.slice(commaIndex + 2)
    : name;
}

function truncateName(name: string): string {
  if (name.length <= MAX_FOOD_NAME_LENGTH) return name;
  return `${name.slice(0, MAX_FOOD_NAME_LENGTH - 1).replace(/[ ,]+\S*$/, '')}…`;
}

/** Returns a product's name for display beside `brand`; '' if `text` has no letter or digit. */
export function cleanProductName(text: string, brand: string | null): string {
  if (!/[\p{L}\d]/u.test(text)) return '';
  const name = removeLeadingBrand(removeRedundantEnding(normalizeText(text)), brand);
  return truncateName(capitalizeFirstLetter(convertToOrdinaryCase(name)));
}
