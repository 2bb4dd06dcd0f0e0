import { getUnitSize, isSameUnit, type Amount, type MeasureUnit } from '../food/amounts';
import type { FoodBasis } from '../food/food';
import type { UnitSystem } from '../units';

const SHOPPING_UNITS: Record<UnitSystem, Record<FoodBasis, MeasureUnit | null>> = {
  metric: { '100g': 'g', '100ml': 'ml', serving: null },
  us: { '100g': 'oz', '100ml': 'flOz', serving: null },
};

/** The larger unit for each measure unit, and its size in that measure unit. */
const BULK_UNITS = {
  g: { name: 'kg', size: 1000 },
  ml: { name: 'liter', size: 1000 },
  oz: { name: 'lb', size: 16 },
  flOz: { name: 'quart', size: 32 },
} as const;

/** A weight or volume. If `bulkUnit` is set, `quantity` counts that instead of `unit`. */
export interface ShoppingMeasure {
  quantity: number;
  unit: MeasureUnit;
  bulkUnit: (typeof BULK_UNITS)[MeasureUnit]['name'] | null;
}

/** Returns one sum per distinct unit, in order of first occurrence. */
export function sumAmountsByUnit(amounts: readonly Amount[]): Amount[] {
  const sums: Amount[] = [];
  for (const amount of amounts) {
    const sum = sums.find(({ unit }) => isSameUnit(unit, amount.unit));
    if (sum) sum.quantity += amount.quantity;
    else sums.push({ ...amount });
  }
  return sums;
}

/** Converts grams or millilitres to `unitSystem`. Returns null for a food of unknown weight. */
export function convertToShoppingMeasure(
  baseQuantity: number,
  basis: FoodBasis,
  unitSystem: UnitSystem,
): ShoppingMeasure | null {
  const unit = SHOPPING_UNITS[unitSystem][basis];
  if (unit === null) return null;

  const quantity = baseQuantity / getUnitSize(unit);
  const bulkUnit = BULK_UNITS[unit];
  if (quantity < bulkUnit.size) return { quantity, unit, bulkUnit: null };
  return { quantity: quantity / bulkUnit.size, unit, bulkUnit: bulkUnit.name };
}
