import type { Portion } from '@/domain/food/food';
import { GRAMS_PER_OUNCE } from '@/domain/units';

import { normalizeText } from '../cleaning/text';
import {
  convertToSingular,
  createPortion,
  parseQuantity,
  QUANTITY_PATTERN,
  standardizeUnits,
} from './measures';

const MEASURE_PATTERN = new RegExp(`^(${QUANTITY_PATTERN}) (.+)$`);
const SERVING_PREFIX_PATTERN = new RegExp(
  `^1 serving,? \\(?((?:${QUANTITY_PATTERN}) (?!serving)[^()]+)\\)?$`,
);

/** Amounts for analysts and survey coders, which nobody would choose at a meal. */
const TECHNICAL_PATTERN =
  /^guideline|^quantity not|from (1|one) lb|yields|recipe|surface inch|^[\d.]+ (lb|g|grams?|ml|milliliter)\b/i;
const REMARK_PATTERN =
  /,? ?\((\d )?NLEA[^)]*\)|,? (\d )?NLEA serving.*|,? \(?NFS\)?|,? \(?NS as to.*|, any size|,? from \d{5}|, 1 serving/gi;
/** A parenthesis is kept when it says how large a pack is or whether a drink has ice. */
const USEFUL_PARENTHESIS_PATTERN = /^\(([\d.-]+ (fl )?oz|no ice|with ice)\)$/;

function cleanDescription(description: string): string {
  const text = normalizeText(standardizeUnits(description))
    .replace(/^1 NLEA serving.*/i, '1 serving')
    .replace(/cup,? \(8 fl oz\)/, 'cup')
    .replace(REMARK_PATTERN, '')
    .replace(SERVING_PREFIX_PATTERN, '$1')
    .replace(/,? ?(\([^)]*\)*)/g, (_match, parenthesis: string) =>
      USEFUL_PARENTHESIS_PATTERN.test(parenthesis) ? ` ${parenthesis}` : '',
    );
  return normalizeText(text)
    .replace(/^1 serving, .*/, '1 serving')
    .replace(/each, |,? 1 serving$|, serving$/, '')
    .replace(/(?<=^[\d.]+ )\p{L}+$/u, (noun) => noun.toLowerCase());
}

/** Parses a USDA measure such as `.5 cup, chopped`; null if it is not one that people would use. */
export function parseUsdaPortion(description: string, grams: number | undefined): Portion | null {
  if (!grams || !description || TECHNICAL_PATTERN.test(description)) return null;
  const text = cleanDescription(description);
  const [, quantityText = '1', unit = text.toLowerCase()] = MEASURE_PATTERN.exec(text) ?? [];
  const quantity = parseQuantity(quantityText);
  if (!(quantity > 0)) return null;
  // Every food offers ounces as a unit, so a weight in ounces only marks a serving.
  if (/^oz\b/.test(unit)) {
    return { name: `serving (${Math.round((4 * grams) / GRAMS_PER_OUNCE) / 4} oz)`, size: grams };
  }
  const name = quantity > 1 ? unit.replace(/^[^,(]*[^,( ]/, convertToSingular) : unit;
  return createPortion(name.replace(/^(\d.*) (\w+)$/, '$2, $1'), quantity, grams);
}

/** Keeps the first portion of each name. */
export function removeDuplicatePortions(portions: readonly Portion[]): Portion[] {
  return portions.filter(
    (portion, index) => portions.findIndex(({ name }) => name === portion.name) === index,
  );
}
