import { NUTRIENT_KEYS, NUTRIENTS, type NutrientSet } from '@/domain/nutrients';

/** Returns one food's amount for a USDA nutrient number, or undefined if it is unknown. */
export type UsdaAmountLookup = (usdaNumber: number) => number | undefined;

/** A nutrient that is the sum of several USDA numbers is known only when all of them are. */
export function mapUsdaNutrients(getAmount: UsdaAmountLookup): NutrientSet {
  const nutrients: NutrientSet = {};
  for (const key of NUTRIENT_KEYS) {
    const total = NUTRIENTS[key].usdaNumbers.reduce(
      (sum, number) => sum + (getAmount(number) ?? NaN),
      0,
    );
    if (!Number.isNaN(total)) nutrients[key] = total;
  }
  return nutrients;
}
