import type { Portion } from '@/domain/food/food';

/** Returns the first of `portions` with the highest score, so the usual portion wins a tie. */
export function selectPortion(
  portions: readonly Portion[],
  getScore: (portion: Portion) => number,
): Portion | undefined {
  const scores = portions.map(getScore);
  return portions[scores.indexOf(Math.max(...scores))];
}
