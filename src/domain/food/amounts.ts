import { z } from 'zod';

import { scaleNutrients, type NutrientSet } from '../nutrients';
import type { NumberRange } from '../text/fieldSchemas';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '../units';
import { portionSchema, type Food, type FoodBasis, type Portion } from './food';

export const measureUnitSchema = z.enum(['g', 'oz', 'ml', 'flOz']);

/** An amount as the user chose it, such as 3 slices or 150 ml. */
export const amountSchema = z.object({
  quantity: z.number().positive(),
  unit: z.union([measureUnitSchema, portionSchema]),
});

export type MeasureUnit = z.infer<typeof measureUnitSchema>;
export type Amount = z.infer<typeof amountSchema>;
export type AmountUnit = Amount['unit'];

export interface FoodAmount {
  food: Food;
  amount: Amount;
}

const MEASURE_UNIT_SIZES: Record<MeasureUnit, number> = {
  g: 1,
  oz: GRAMS_PER_OUNCE,
  ml: 1,
  flOz: MILLILITERS_PER_FLUID_OUNCE,
};

/** The first unit of each basis is its base unit. Mass and volume are never interconverted. */
const MEASURE_UNITS_BY_BASIS: Record<FoodBasis, MeasureUnit[]> = {
  '100g': ['g', 'oz'],
  '100ml': ['ml', 'flOz'],
  serving: [],
};

export const SINGLE_SERVING: Portion = { name: 'serving', size: 1 };

const PORTION_QUANTITY_RANGE: NumberRange = { min: 0.01, max: 99 };
const MEASURE_QUANTITY_RANGE: NumberRange = { min: 0.01, max: 99_999 };

export function isMeasureUnit(unit: AmountUnit): unit is MeasureUnit {
  return typeof unit === 'string';
}

export function isSameUnit(left: AmountUnit, right: AmountUnit): boolean {
  if (isMeasureUnit(left) || isMeasureUnit(right)) return left === right;
  return left.name === right.name && left.size === right.size;
}

/** Returns `g`, `ml`, or null for a per-serving food. */
export function getBaseUnit(basis: FoodBasis): MeasureUnit | null {
  return MEASURE_UNITS_BY_BASIS[basis][0] ?? null;
}

export function getUnitSize(unit: AmountUnit): number {
  return isMeasureUnit(unit) ? MEASURE_UNIT_SIZES[unit] : unit.size;
}

/** Returns `amount` in the food's base unit: grams, millilitres or servings. */
export function getBaseQuantity(amount: Amount): number {
  return amount.quantity * getUnitSize(amount.unit);
}

export function getQuantityRange(unit: AmountUnit): NumberRange {
  return isMeasureUnit(unit) ? MEASURE_QUANTITY_RANGE : PORTION_QUANTITY_RANGE;
}

export function isQuantityInRange({ quantity, unit }: Amount): boolean {
  const { min, max } = getQuantityRange(unit);
  return quantity >= min && quantity <= max;
}

export function listAmountUnits(food: Food): AmountUnit[] {
  const units = [...food.portions, ...MEASURE_UNITS_BY_BASIS[food.basis]];
  return units.length > 0 ? units : [SINGLE_SERVING];
}

export function getDefaultAmount(food: Food): Amount {
  const unit = food.portions[0] ?? getBaseUnit(food.basis) ?? SINGLE_SERVING;
  return { quantity: isMeasureUnit(unit) ? 100 : (unit.defaultQuantity ?? 1), unit };
}

/** Returns the multiplier from a food's stored nutrients to the nutrients in `amount`. */
export function getNutrientFactor(basis: FoodBasis, amount: Amount): number {
  return getBaseQuantity(amount) / (basis === 'serving' ? 1 : 100);
}

export function calculateNutrients({ food, amount }: FoodAmount): NutrientSet {
  return scaleNutrients(food.nutrients, getNutrientFactor(food.basis, amount));
}
