import type { Day } from '../days';
import {
  findGoalOnDay,
  getBaseTarget,
  isBaseGoalKey,
  type DailyGoal,
  type Goal,
} from '../diary/goals';
import { calculateProgress } from '../diary/progress';
import type { DailyTotal } from '../diary/totals';
import { NUTRIENT_KEYS, type GoalDirection, type NutrientKey } from '../nutrients';
import type { NumberRange } from '../text/fieldSchemas';

export const PREMIUM_GOAL_KEYS = NUTRIENT_KEYS.filter((key) => !isBaseGoalKey(key));

/** 0 is a valid limit, as for trans fat. */
export const PREMIUM_GOAL_RANGE: NumberRange = { min: 0, max: 20_000 };

export interface NutrientGoal extends DailyGoal {
  nutrientKey: NutrientKey;
}

/** Without Premium, goals beyond cholesterol and calories stay stored but do not apply. */
export function filterAvailableGoals(goals: readonly Goal[], isPremium: boolean): readonly Goal[] {
  return isPremium ? goals : goals.filter(({ nutrientKey }) => isBaseGoalKey(nutrientKey));
}

/** Like `findGoalOnDay`, but cholesterol and calories fall back to their defaults. */
export function resolveGoal(goals: readonly Goal[], key: NutrientKey, day: Day): DailyGoal | null {
  if (!isBaseGoalKey(key)) return findGoalOnDay(goals, key, day);
  return { dailyTarget: getBaseTarget(goals, key, day), direction: 'limit' };
}

export function listPremiumGoals(goals: readonly Goal[], day: Day): NutrientGoal[] {
  return PREMIUM_GOAL_KEYS.flatMap((nutrientKey) => {
    const goal = findGoalOnDay(goals, nutrientKey, day);
    return goal ? [{ nutrientKey, ...goal }] : [];
  });
}

/** Whether `amount` exceeds a limit or reaches a minimum. A lower bound is enough to prove either. */
export function isThresholdCrossed(amount: number, { dailyTarget, direction }: DailyGoal): boolean {
  const { excess, remaining } = calculateProgress(amount, dailyTarget);
  return direction === 'limit' ? excess > 0 : remaining === 0;
}

/** Counts the days with a known total and a goal in `direction`, and those that crossed that goal. */
export function countGoalDays(
  totals: readonly DailyTotal[],
  getGoal: (day: Day) => DailyGoal | null,
  direction: GoalDirection,
): { dayCount: number; crossedCount: number } {
  const results = totals.flatMap(({ date, amount }) => {
    const goal = getGoal(date);
    return amount !== null && goal?.direction === direction
      ? [isThresholdCrossed(amount, goal)]
      : [];
  });
  return { dayCount: results.length, crossedCount: results.filter(Boolean).length };
}
