import {
  isMeasureUnit,
  isQuantityInRange,
  listAmountUnits,
  type Amount,
  type AmountUnit,
} from './amounts';
import type { Food } from './food';

/** An amount as route parameters. */
export type AmountParams = { quantity?: string; unit?: string };

function getUnitParam(unit: AmountUnit): string {
  return isMeasureUnit(unit) ? unit : unit.name;
}

export function createAmountParams({ quantity, unit }: Amount): AmountParams {
  return { quantity: String(quantity), unit: getUnitParam(unit) };
}

/** Returns null unless `params` is a valid amount of `food`. */
export function parseAmountParams(food: Food, params: AmountParams): Amount | null {
  const unit = listAmountUnits(food).find((foodUnit) => getUnitParam(foodUnit) === params.unit);
  if (!unit) return null;
  const amount = { quantity: Number(params.quantity), unit };
  return isQuantityInRange(amount) ? amount : null;
}
