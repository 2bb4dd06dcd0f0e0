import type { Meal } from '@/domain/diary/meals';
import {
  getNutrientFactor,
  getQuantityRange,
  isMeasureUnit,
  SINGLE_SERVING,
  type Amount,
  type FoodAmount,
  type MeasureUnit,
} from '@/domain/food/amounts';
import { MAX_FOOD_NAME_LENGTH, type Food, type FoodBasis } from '@/domain/food/food';
import { scaleNutrients, type NutrientSet } from '@/domain/nutrients';

import type { Row } from '../row';
import type { Field, RowRecord } from '../tableFormat';

export interface Serving {
  basis: FoodBasis;
  amount: Amount;
}

export interface EatenFood extends Serving {
  name: string;
  brand?: string;
  /** The nutrients in `amount`, not in the basis. */
  totals: NutrientSet;
  lowerBounds?: NutrientSet;
}

const MEASURES: { pattern: RegExp; unit: MeasureUnit; basis: FoodBasis }[] = [
  { pattern: /^(g|grams?)$/i, unit: 'g', basis: '100g' },
  { pattern: /^(oz|ounces?)$/i, unit: 'oz', basis: '100g' },
  { pattern: /^(ml|millilit(er|re)s?)$/i, unit: 'ml', basis: '100ml' },
  { pattern: /^(fl\.? ?oz|fluid ounces?)$/i, unit: 'flOz', basis: '100ml' },
];

/** Snacks comes first, so that "After-dinner snack" is a snack. */
const MEAL_PATTERNS: [RegExp, Meal][] = [
  [/snack/i, 'snacks'],
  [/breakfast/i, 'breakfast'],
  [/lunch|brunch/i, 'lunch'],
  [/dinner|supper/i, 'dinner'],
];

/** A meal of any other name, such as Uncategorized, goes under Snacks. */
export function readMeal(row: Row): Meal {
  const name = row.readText('meal').normalize('NFKC');
  return MEAL_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 'snacks';
}

export function readName(row: Row, field: Field): string {
  return row.readText(field).slice(0, MAX_FOOD_NAME_LENGTH);
}

/** A unit that is not a weight or volume becomes a portion of unknown weight. */
export function createServing(quantity: number | null, unitName: string): Serving {
  const measure = MEASURES.find(({ pattern }) => pattern.test(unitName));
  const unit = measure?.unit ?? { name: unitName || SINGLE_SERVING.name, size: 1 };
  const { min, max } = getQuantityRange(unit);
  if (quantity !== null && quantity >= min && quantity <= max) {
    return { basis: measure?.basis ?? 'serving', amount: { quantity, unit } };
  }
  // Entry Edit would refuse this quantity, so all of it becomes one portion: 1 × "150 pieces".
  const name = `${quantity ?? ''} ${unitName}`.trim() || SINGLE_SERVING.name;
  return { basis: 'serving', amount: { quantity: 1, unit: { name, size: 1 } } };
}

function createFoodAmount(row: Row, eaten: EatenFood): FoodAmount {
  const { name, brand, basis, amount, totals, lowerBounds } = eaten;
  const factor = 1 / getNutrientFactor(basis, amount);
  const food: Food = {
    // Entries of one food share an id, by which the charts group their top sources.
    id: `imported:${[name, brand].filter(Boolean).join(':').toLowerCase()}`,
    source: 'imported',
    name: name || row.skip('emptyCell', 'name'),
    brand: brand || null,
    category: 'other',
    barcode: null,
    basis,
    nutrients: scaleNutrients(totals, factor),
    portions: isMeasureUnit(amount.unit) ? [] : [amount.unit],
  };
  if (lowerBounds) food.nutrientLowerBounds = scaleNutrients(lowerBounds, factor);
  return { food, amount };
}

/** Diaries repeat their foods, so equal rows are converted once and share the resulting food. */
export function createEntryReader(readFood: (row: Row) => EatenFood): (row: Row) => RowRecord {
  const foodsByContent = new Map<string, FoodAmount>();
  return (row) => {
    const { date, createdAt } = row.readDateFields();
    const content = row.getContentText();
    const foodAmount = foodsByContent.get(content) ?? createFoodAmount(row, readFood(row));
    foodsByContent.set(content, foodAmount);

    const { food, amount } = foodAmount;
    const meal = readMeal(row);
    return { table: 'logEntries', data: { date, createdAt, meal, kind: 'food', food, amount } };
  };
}
