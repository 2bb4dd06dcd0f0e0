import type { Amount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { isWeighedLine, type FoodLine } from '@/domain/recipes/foodLine';

import { parseLine } from './parsing/parseLine';
import { weighFood } from './weighing/weighFood';

/** Returns the search text for choosing another food: the line without its amount and notes. */
export function getLineQuery({ text }: FoodLine): string {
  return parseLine(text).words.join(' ');
}

/** Returns the line's amount of `food`, which may replace the food that was matched. */
export function findLineAmount(line: FoodLine, food: Food): Amount | null {
  if (isWeighedLine(line) && line.food === food) return line.amount;
  return weighFood(food, parseLine(line.text))?.amount ?? null;
}
