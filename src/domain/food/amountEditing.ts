import { roundToDecimals } from '../text/formatNumber';
import {
  getBaseQuantity,
  getQuantityRange,
  getUnitSize,
  isMeasureUnit,
  isQuantityInRange,
  type Amount,
  type AmountUnit,
  type MeasureUnit,
} from './amounts';

export type StepDirection = 1 | -1;

const MEASURE_STEPS: Record<MeasureUnit, number> = { g: 10, oz: 0.5, ml: 10, flOz: 1 };
/** The step of a portion count below 1. Counts from 1 upwards step by 1. */
const FRACTIONAL_PORTION_STEP = 0.25;

function getStepSize({ quantity, unit }: Amount, direction: StepDirection): number {
  if (isMeasureUnit(unit)) return MEASURE_STEPS[unit];
  const isFractional = direction === 1 ? quantity < 1 : quantity <= 1;
  return isFractional ? FRACTIONAL_PORTION_STEP : 1;
}

/** Returns the next multiple of the unit's step, or the same quantity if that is out of range. */
export function stepQuantity(amount: Amount, direction: StepDirection): number {
  const stepSize = getStepSize(amount, direction);
  const stepCount = amount.quantity / stepSize;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const quantity = nextStepCount * stepSize;
  return isQuantityInRange({ ...amount, quantity }) ? quantity : amount.quantity;
}

/** A measure keeps the weight or volume of `amount`; a portion starts at its default count. */
export function changeAmountUnit(amount: Amount, unit: AmountUnit): Amount {
  if (!isMeasureUnit(unit)) return { quantity: unit.defaultQuantity ?? 1, unit };
  const { min, max } = getQuantityRange(unit);
  const quantity = roundToDecimals(getBaseQuantity(amount) / getUnitSize(unit), 2);
  return { quantity: Math.min(Math.max(quantity, min), max), unit };
}
