import { z } from 'zod';

import { daySchema, type Day } from '../days';
import {
  GOAL_DIRECTIONS,
  nutrientKeySchema,
  type GoalDirection,
  type NutrientKey,
} from '../nutrients';
import { createNumberField, type NumberRange } from '../text/fieldSchemas';

export const goalSchema = z.object({
  nutrientKey: nutrientKeySchema,
  startDate: daySchema,
  /** null ends the nutrient's goal on `startDate`. */
  dailyTarget: z.number().nonnegative().nullable(),
  direction: z.enum(GOAL_DIRECTIONS),
});

export type Goal = z.infer<typeof goalSchema>;

export interface DailyGoal {
  dailyTarget: number;
  direction: GoalDirection;
}

/** The goals that every user has. Goals for other nutrients need Premium. */
export const BASE_GOALS = {
  cholesterolMg: { defaultTarget: 300, range: { min: 50, max: 1000, isInteger: true } },
  kcal: { defaultTarget: 2000, range: { min: 800, max: 6000, isInteger: true } },
} satisfies Partial<Record<NutrientKey, { defaultTarget: number; range: NumberRange }>>;

export type BaseGoalKey = keyof typeof BASE_GOALS;
export const BASE_GOAL_KEYS = Object.keys(BASE_GOALS) as BaseGoalKey[];

export function isBaseGoalKey(key: NutrientKey): key is BaseGoalKey {
  return key in BASE_GOALS;
}

export function getGoalId(goal: Pick<Goal, 'nutrientKey' | 'startDate'>): string {
  return `${goal.nutrientKey}:${goal.startDate}`;
}

/** Returns the goal in force on `day`. A nutrient's first goal also covers all earlier days. */
export function findGoalOnDay(
  goals: readonly Goal[],
  key: NutrientKey,
  day: Day,
): DailyGoal | null {
  const history = goals
    .filter((goal) => goal.nutrientKey === key)
    .sort((left, right) => (left.startDate < right.startDate ? -1 : 1));
  const goal = history.findLast(({ startDate }) => startDate <= day) ?? history[0];
  if (!goal || goal.dailyTarget === null) return null;
  return { dailyTarget: goal.dailyTarget, direction: goal.direction };
}

export function getBaseTarget(goals: readonly Goal[], key: BaseGoalKey, day: Day): number {
  return findGoalOnDay(goals, key, day)?.dailyTarget ?? BASE_GOALS[key].defaultTarget;
}

export const baseGoalsFormSchema = z.object({
  cholesterolMg: createNumberField(BASE_GOALS.cholesterolMg.range),
  kcal: createNumberField(BASE_GOALS.kcal.range),
});

export type BaseTargets = z.infer<typeof baseGoalsFormSchema>;

export function createBaseGoals(targets: BaseTargets, startDate: Day): Goal[] {
  return BASE_GOAL_KEYS.map((nutrientKey) => ({
    nutrientKey,
    startDate,
    dailyTarget: targets[nutrientKey],
    direction: 'limit',
  }));
}
