import { calculateNutrients, getDefaultAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { KCAL_PER_GRAM } from '@/domain/units';

import { createFoodProfile, type FoodProfile } from './foodProfile';
import { isDishRole, type MealRole } from './mealRoles';

/** Each amount times its weight, divided by the energy, is one coordinate of a composition. */
const COMPOSITION_WEIGHTS = [
  ['fatG', KCAL_PER_GRAM.fatG],
  ['carbG', KCAL_PER_GRAM.carbG],
  ['proteinG', KCAL_PER_GRAM.proteinG],
  ['sugarG', KCAL_PER_GRAM.carbG],
  // These separate beef and cheese from fried chicken, and dishes with egg from the rest.
  ['satFatG', 1.5 * KCAL_PER_GRAM.fatG],
  ['cholesterolMg', 0.3],
] as const;

const MAX_NEIGHBOR_DISTANCE = 0.16;
const NEIGHBOR_COUNT = 3;

/** With this much carbohydrate, "Roast Beef" or "Pepperoni" is a dish named after its filling. */
const MIN_DISH_CARB_G = 20;

/** A dish with more than this is mostly egg. */
const MAX_LUNCH_CHOLESTEROL_MG_PER_KCAL = 0.4;

/** Returns how differently two foods are composed, whatever their sizes. */
export function calculateCompositionDistance(
  { nutrients: left }: Food,
  { nutrients: right }: Food,
): number {
  if (!left.kcal || !right.kcal) return Infinity;
  let sumOfSquares = 0;
  for (const [key, weight] of COMPOSITION_WEIGHTS) {
    sumOfSquares += (weight * ((left[key] ?? 0) / left.kcal - (right[key] ?? 0) / right.kcal)) ** 2;
  }
  return Math.sqrt(sumOfSquares);
}

/** A plate of eggs can be composed like a club sandwich, but that is no swap at breakfast. */
function isBreakfastItem({ name, nutrients: { cholesterolMg = 0, kcal = 0 } }: Food): boolean {
  return /\bbreakfast\b/i.test(name) || cholesterolMg > MAX_LUNCH_CHOLESTEROL_MG_PER_KCAL * kcal;
}

function findMajority(roles: readonly MealRole[]): MealRole | null {
  return (
    roles.find((role) => roles.filter((other) => other === role).length > roles.length / 2) ?? null
  );
}

/**
 * Returns a function that gives the role of an item of `menu`. Where the name does not say it, as
 * "Big Mac" does not, it is the role of most of the items that are nearest in composition.
 */
export function createMenuRoleResolver(
  menu: readonly Food[],
): (item: FoodProfile) => MealRole | null {
  const profiles = new Map<Food, FoodProfile>();

  function listNeighborRoles(item: Food): MealRole[] {
    const neighbors = menu
      .map((food) => ({ food, distance: calculateCompositionDistance(item, food) }))
      .filter(({ distance }) => distance <= MAX_NEIGHBOR_DISTANCE)
      .sort((left, right) => left.distance - right.distance);
    const roles: MealRole[] = [];
    for (const { food } of neighbors) {
      const profile = profiles.get(food) ?? createFoodProfile(food);
      profiles.set(food, profile);
      if (profile.role && isDishRole(profile.role) && !profile.role.isAlwaysNamed)
        roles.push(profile.role);
      if (roles.length === NEIGHBOR_COUNT) break;
    }
    return roles;
  }

  return ({ food, role }) => {
    if (isDishRole(role) || isBreakfastItem(food)) return role;
    const { carbG = 0 } = calculateNutrients({ food, amount: getDefaultAmount(food) });
    return carbG < MIN_DISH_CARB_G ? role : (findMajority(listNeighborRoles(food)) ?? role);
  };
}
