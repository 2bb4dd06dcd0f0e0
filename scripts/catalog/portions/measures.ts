import { numericQuantity } from 'numeric-quantity';

import type { Portion } from '@/domain/food/food';

/** Matches `2`, `.5`, `1/4` and `1 1/2`. */
export const QUANTITY_PATTERN = String.raw`(?:\d+[ -])?\d+/\d+|\d*\.?\d+`;

const UNIT_SPELLINGS: [RegExp, string][] = [
  [/\b(tablespoons?|tbsps?|tbls?p?|tbs)\b\.?/gi, 'tbsp'],
  [/\b(teaspoons?|tsps?)\b\.?/gi, 'tsp'],
  [/\b(fl\.? ?oz|fluid (ounces?|oz)|oza)\b\.?/gi, 'fl oz'],
  [/\b(ounces?|onz|oz)\b\.?/gi, 'oz'],
  [/\bpcs?\b\.?/gi, 'piece'],
  [/\bpkgs?\b\.?/gi, 'package'],
];

const SINGULAR_ENDINGS: [RegExp, string][] = [
  [/(cookie|brownie|pie|smoothie|hoagie|veggie|pierogie)s$/, '$1'],
  [/(lea|loa|hal)ves$/, '$1f'],
  [/ies$/, 'y'],
  [/(ch|sh|x|ss|tato|mato)es$/, '$1'],
  [/([^su'])s$/, '$1'],
];

export function standardizeUnits(text: string): string {
  return UNIT_SPELLINGS.reduce((result, [pattern, unit]) => result.replace(pattern, unit), text);
}

export function convertToSingular(noun: string): string {
  const rule = SINGULAR_ENDINGS.find(([pattern]) => pattern.test(noun));
  return rule ? noun.replace(...rule) : noun;
}

/** Parses a match of `QUANTITY_PATTERN`, restoring thirds that were cut to `0.33` or `0.667`. */
export function parseQuantity(text: string): number {
  const quantity = numericQuantity(text.replace('-', ' '), { round: false });
  const nearestThird = Math.round(quantity * 3) / 3;
  return nearestThird > 0 && Math.abs(quantity - nearestThird) < 0.007 ? nearestThird : quantity;
}

/** Creates the portion of which `quantity` units weigh or measure `totalSize`. */
export function createPortion(name: string, quantity: number, totalSize: number): Portion {
  const size = Number((totalSize / quantity).toPrecision(6));
  return quantity === 1 ? { name, size } : { name, size, defaultQuantity: quantity };
}
