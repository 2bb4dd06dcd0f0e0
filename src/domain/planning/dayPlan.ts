import { listDays, type DayRange } from '../days';
import { calculateDayProgress, type DayProgress } from '../diary/dayProgress';
import type { Goal } from '../diary/goals';
import { MEALS } from '../diary/meals';
import { sumNutrient } from '../diary/totals';
import type { MealSlot, PlanItem } from './planItem';

export interface MealPlan {
  slot: MealSlot;
  items: PlanItem[];
  loggedItemIds: string[];
  /** `logged` means that every item has a log entry. */
  status: 'empty' | 'planned' | 'logged';
}

/** A day's planned meals. Its progress counts planned items only, whether logged or not. */
export interface DayPlan extends DayProgress {
  items: PlanItem[];
  meals: MealPlan[];
}

interface PlanRecords {
  items: readonly PlanItem[];
  loggedItemIds: ReadonlySet<string>;
  goals: readonly Goal[];
}

function getMealStatus(itemCount: number, loggedCount: number): MealPlan['status'] {
  if (itemCount === 0) return 'empty';
  return loggedCount === itemCount ? 'logged' : 'planned';
}

function buildMealPlan(slot: MealSlot, records: PlanRecords): MealPlan {
  const items = records.items.filter(({ date, meal }) => date === slot.date && meal === slot.meal);
  const loggedItemIds = items.map(({ id }) => id).filter((id) => records.loggedItemIds.has(id));
  return { slot, items, loggedItemIds, status: getMealStatus(items.length, loggedItemIds.length) };
}

/** Returns the item that supplies the most energy, which represents the meal in the week grid. */
export function findMainItem(items: readonly PlanItem[]): PlanItem | undefined {
  const getKcal = (item: PlanItem): number => sumNutrient([item], 'kcal').amount ?? 0;
  return [...items].sort((left, right) => getKcal(right) - getKcal(left))[0];
}

/** Returns one plan for every day of `range`, each with all four meals. */
export function buildDayPlans(range: DayRange, records: PlanRecords): DayPlan[] {
  return listDays(range).map((date) => {
    const meals = MEALS.map((meal) => buildMealPlan({ date, meal }, records));
    const items = meals.flatMap((mealPlan) => mealPlan.items);
    return { ...calculateDayProgress(date, items, records.goals), items, meals };
  });
}
