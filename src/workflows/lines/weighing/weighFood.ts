import {
  getBaseQuantity,
  getBaseUnit,
  getDefaultAmount,
  isQuantityInRange,
  type Amount,
} from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';

import { convertMeasure, getDimension, type Measure } from '../parsing/measures';
import type { ParsedLine } from '../parsing/parseLine';
import { findCountPortion, MORSEL_G } from './countPortions';
import { weighVolume } from './weighVolume';

export interface Weighing {
  amount: Amount;
  /** Whether the amount rests on something that the line does not say. */
  isAssumed: boolean;
}

const MAX_RETAIL_FILLET_G = 300;
/** A cup of something lighter than this is leaves, of which a hand holds twice as much. */
const MAX_LEAF_CUP_G = 50;

/** Returns `amount` times `factor` in a unit whose range holds it, or null if there is none. */
export function scaleAmount(food: Food, amount: Amount, factor: number): Amount | null {
  const scaled = { ...amount, quantity: amount.quantity * factor };
  const baseUnit = getBaseUnit(food.basis);
  const inBaseUnit = baseUnit ? [{ quantity: getBaseQuantity(scaled), unit: baseUnit }] : [];
  return [scaled, ...inBaseUnit].find(isQuantityInRange) ?? null;
}

function isDrink({ basis, category, portions }: Food): boolean {
  return (
    basis === '100ml' ||
    (category === 'drinks' && portions.some(({ name }) => name.includes('fl oz')))
  );
}

function weighMass(food: Food, measure: Measure, line: ParsedLine): Amount | null {
  if (measure.unitName === 'ounce' && isDrink(food)) {
    const amount = weighVolume(food, { ...measure, unitName: 'fluid ounce' }, line.stems);
    if (amount) return amount;
  }
  if (food.basis !== '100g') return null;
  const unit = measure.unitName === 'ounce' || measure.unitName === 'pound' ? 'oz' : 'g';
  return { quantity: convertMeasure(measure, unit) ?? 0, unit };
}

function weighHandfuls(food: Food, handfulCount: number, { stems }: ParsedLine): Weighing | null {
  const cup = weighVolume(food, { quantity: 1, unitName: 'cup' }, stems);
  if (!cup) return null;
  const cupsPerHandful = getBaseQuantity(cup) < MAX_LEAF_CUP_G ? 1 : 0.5;
  const amount = scaleAmount(food, cup, handfulCount * cupsPerHandful);
  return amount && { amount, isAssumed: true };
}

function weighCount(
  food: Food,
  { quantity, unitName }: Measure,
  line: ParsedLine,
): Weighing | null {
  const match = findCountPortion(food, unitName, line);
  // The sources' fillet of a large fish is a whole side, of which shops sell a part.
  if (match && unitName === 'fillet' && match.portion.size > MAX_RETAIL_FILLET_G) {
    return { amount: { quantity: quantity / 2, unit: match.portion }, isAssumed: true };
  }
  // "A small fries" is an order, not one fry.
  const isOneOrder = unitName === null && quantity === 1 && line.words.at(-1)?.endsWith('s');
  if (match && isOneOrder && match.portion.size < MORSEL_G) return null;
  if (match) return { amount: { quantity, unit: match.portion }, isAssumed: match.isAssumed };

  if (unitName === 'handful') return weighHandfuls(food, quantity, line);
  if (unitName !== null) return null;

  const half = food.portions.find(({ name }) => name === 'half');
  if (half) return { amount: { quantity: 2 * quantity, unit: half }, isAssumed: false };

  // The serving of a menu item or a recipe is the item.
  const isServedWhole = food.basis === 'serving' || food.category === 'restaurants';
  if (!isServedWhole) return null;
  const amount = scaleAmount(food, getDefaultAmount(food), quantity);
  return amount && { amount, isAssumed: quantity > 1 };
}

function weighMeasure(food: Food, measure: Measure, line: ParsedLine): Weighing | null {
  const dimension = getDimension(measure.unitName);
  if (dimension !== 'mass' && dimension !== 'volume') return weighCount(food, measure, line);
  const amount =
    dimension === 'mass' ? weighMass(food, measure, line) : weighVolume(food, measure, line.stems);
  return amount && { amount, isAssumed: false };
}

/** Returns the line's amount of `food`, or null if none of its measures applies to that food. */
export function weighFood(food: Food, line: ParsedLine): Weighing | null {
  for (const measure of line.measures) {
    const weighing = weighMeasure(food, measure, line);
    const amount = weighing && scaleAmount(food, weighing.amount, 1);
    if (amount) return { amount, isAssumed: weighing.isAssumed };
  }
  return null;
}
