import type { NutrientKey, NutrientSet } from '@/domain/nutrients';

/**
 * Nutrients are stored as binary-coded decimal and read as hexadecimal text. Each amount is its
 * significant digits followed by a terminator that gives the number of decimals: 3.57 is `357C`,
 * 0 is `A` and an unknown amount is `F`.
 */
const TERMINATORS = 'ABCDE';
const UNKNOWN = 'F';
const MAX_DECIMALS = TERMINATORS.length - 1;
const MAX_AMOUNT = 1e9;

const ZERO_CODE = '0'.charCodeAt(0);
const FIRST_TERMINATOR_CODE = TERMINATORS.charCodeAt(0);

function encodeAmount(key: NutrientKey, amount: number | undefined): string {
  if (amount === undefined) return UNKNOWN;
  if (!(amount >= 0 && amount <= MAX_AMOUNT)) {
    throw new RangeError(`${key} must be between 0 and ${MAX_AMOUNT}; received ${amount}`);
  }
  const [integer = '', paddedFraction = ''] = amount.toFixed(MAX_DECIMALS).split('.');
  const fraction = paddedFraction.replace(/0+$/, '');
  return (integer + fraction).replace(/^0+/, '') + TERMINATORS.charAt(fraction.length);
}

/** Returns an even number of hexadecimal digits. Trailing unknown amounts take no space. */
export function encodeNutrients(nutrients: NutrientSet, keys: readonly NutrientKey[]): string {
  const amounts = keys.map((key) => encodeAmount(key, nutrients[key]));
  while (amounts[amounts.length - 1] === UNKNOWN) amounts.pop();
  const digits = amounts.join('');
  return digits.length % 2 === 0 ? digits : digits + UNKNOWN;
}

export function decodeNutrients(digits: string, keys: readonly NutrientKey[]): NutrientSet {
  const nutrients: NutrientSet = {};
  let keyIndex = 0;
  let significand = 0;
  for (let index = 0; index < digits.length; index += 1) {
    const code = digits.charCodeAt(index);
    if (code < FIRST_TERMINATOR_CODE) {
      significand = significand * 10 + code - ZERO_CODE;
      continue;
    }
    const key = keys[keyIndex];
    const decimals = code - FIRST_TERMINATOR_CODE;
    if (key && decimals <= MAX_DECIMALS) nutrients[key] = significand / 10 ** decimals;
    keyIndex += 1;
    significand = 0;
  }
  return nutrients;
}
