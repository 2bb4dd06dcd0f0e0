import { calculateDifference } from '../text/floatingPoint';
import type { NutrientTotal } from './totals';

interface GoalProgress {
  /** eaten / target, capped at 1. */
  fill: number;
  remaining: number;
  excess: number;
}

/**
 * A day against a limit. `unknown`: entries exist but none gives the nutrient. `partial`: the known
 * amount is within the limit, but some foods lack the figure.
 */
export type DayStatus = 'none' | 'unknown' | 'partial' | 'under' | 'over';

export function calculateProgress(eaten: number, target: number): GoalProgress {
  const difference = calculateDifference(eaten, target);
  return {
    fill: eaten === 0 ? 0 : Math.min(eaten / target, 1),
    remaining: Math.max(-difference, 0),
    excess: Math.max(difference, 0),
  };
}

export function getDayStatus(total: NutrientTotal, limit: number): DayStatus {
  if (total.amount === null) return total.unknownCount > 0 ? 'unknown' : 'none';
  if (calculateProgress(total.amount, limit).excess > 0) return 'over';
  return total.unknownCount > 0 ? 'partial' : 'under';
}
