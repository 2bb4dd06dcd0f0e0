import { NUTRIENTS, type NutrientKey, type NutrientSet, type NutrientUnit } from '../nutrients';

/** Pure fat has 902 kcal per 100 g, and no nutrient outweighs the food that holds it. */
const MAXIMUM_BY_UNIT: Record<NutrientUnit, number> = { kcal: 902, g: 100, mg: 1e5, mcg: 1e8 };

/** The amounts in brain, pure sodium chloride and pure potassium chloride. */
const MAXIMUM_BY_NUTRIENT: NutrientSet = {
  cholesterolMg: 3100,
  sodiumMg: 40_000,
  potassiumMg: 53_000,
};

/** Fibre is absent because UK and EU labels do not count it as carbohydrate. */
const TOTAL_BY_COMPONENT: [component: NutrientKey, total: NutrientKey][] = [
  ['satFatG', 'fatG'],
  ['transFatG', 'fatG'],
  ['polyFatG', 'fatG'],
  ['monoFatG', 'fatG'],
  ['omega3G', 'fatG'],
  ['sugarG', 'carbG'],
  ['addedSugarG', 'sugarG'],
  ['solubleFiberG', 'fiberG'],
];

interface ExcessComponent {
  component: NutrientKey;
  total: NutrientKey;
}

/** Returns the most of a nutrient that 100 g of any food or supplement can hold. */
export function getMaximumPer100g(key: NutrientKey): number {
  return MAXIMUM_BY_NUTRIENT[key] ?? MAXIMUM_BY_UNIT[NUTRIENTS[key].unit];
}

/**
 * Lists the nutrients that exceed the total they are part of, such as saturated fat above total
 * fat. `toleranceG` allows for a label that rounds each figure separately.
 */
export function findExcessComponents(
  nutrients: NutrientSet,
  toleranceG: number,
): ExcessComponent[] {
  return TOTAL_BY_COMPONENT.filter(
    ([component, total]) =>
      (nutrients[component] ?? 0) > (nutrients[total] ?? Infinity) + toleranceG,
  ).map(([component, total]) => ({ component, total }));
}
