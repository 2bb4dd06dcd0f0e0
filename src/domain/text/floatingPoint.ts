import { roundToDecimals } from './formatNumber';

/** More digits than `roundToDecimals` depends on, so sums of such values round as before. */
const SIGNIFICANT_DIGITS = 14;
const RELATIVE_TOLERANCE = 10 ** -SIGNIFICANT_DIGITS;
const SHORT_DECIMAL_SCALE = 1e8;
const COMPARISON_DECIMALS = 6;

/** Turns 446.40000000000003 into 446.4. `value` must not be negative. */
export function removeFloatingPointError(value: number): number {
  // Most figures have a few decimals, and for those this is much faster than `toPrecision`.
  const shortDecimal = Math.round(value * SHORT_DECIMAL_SCALE) / SHORT_DECIMAL_SCALE;
  const isShortDecimal = Math.abs(shortDecimal - value) <= value * RELATIVE_TOLERANCE;
  return isShortDecimal ? shortDecimal : Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Returns `left - right`, rounded so that floating-point error never counts as a difference. */
export function calculateDifference(left: number, right: number): number {
  return roundToDecimals(left - right, COMPARISON_DECIMALS);
}
