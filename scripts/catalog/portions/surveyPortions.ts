import type { Portion } from '@/domain/food/food';

import { createPortion } from './measures';
import { parseUsdaPortion, removeDuplicatePortions } from './usdaPortions';

export interface SurveyMeasure {
  description: string;
  grams: number | undefined;
}

const ROUND_QUANTITIES = [1, 0.5, 2, 0.25, 0.75, 1.5, 3, 4, 5, 6, 8, 10, 12, 16];
const MAX_MISMATCH = 1.1;
const VOLUME_PATTERN = /^(cup|tbsp|tsp|fl oz)/;

/** Scores how badly `quantity` of a portion expresses the usual amount; 0 is a perfect fit. */
function calculateMismatch({ name, size }: Portion, quantity: number, usualGrams: number): number {
  const isFractionOfPiece = !Number.isInteger(quantity) && !VOLUME_PATTERN.test(name);
  const isImpracticalUnit =
    /^(cubic inch|serving \(|fl oz)|not eaten|crushed|calorie|personal size|prawn/.test(name);
  return (
    Math.abs(Math.log((size * quantity) / usualGrams)) +
    (quantity === 1 ? 0 : 0.25 + 0.02 * quantity) +
    (isFractionOfPiece ? 1 : 0) +
    (isImpracticalUnit ? 0.5 : 0)
  );
}

/** Returns an FNDDS food's portions, led by the one that best expresses the survey's usual amount. */
export function listSurveyPortions(measures: readonly SurveyMeasure[]): Portion[] {
  const portions = removeDuplicatePortions(
    measures.flatMap(({ description, grams }) => parseUsdaPortion(description, grams) ?? []),
  );
  const usualGrams = measures.find(({ description }) =>
    description.startsWith('Quantity not specified'),
  )?.grams;
  if (!usualGrams) return portions;

  const [best] = portions
    .flatMap((portion) =>
      ROUND_QUANTITIES.map((quantity) => ({
        portion,
        quantity,
        mismatch: calculateMismatch(portion, quantity, usualGrams),
      })),
    )
    .sort((left, right) => left.mismatch - right.mismatch);
  if (!best || best.mismatch > MAX_MISMATCH) {
    return removeDuplicatePortions([createPortion('serving', 1, usualGrams), ...portions]);
  }
  const { portion, quantity } = best;
  return removeDuplicatePortions([
    createPortion(portion.name, quantity, portion.size * quantity),
    ...portions,
  ]);
}
