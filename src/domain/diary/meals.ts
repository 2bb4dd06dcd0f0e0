import { z } from 'zod';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snacks'] as const;
export type Meal = (typeof MEALS)[number];

export const mealSchema = z.enum(MEALS);

/** Returns the meal to preselect at the local time of `instant`. */
export function getMealAtTime(instant: Date): Meal {
  const hour = instant.getHours();
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snacks';
}
