import { parseNumber } from '@/domain/text/parseNumber';

import { parseUnit, type Unit } from './headerText';

export type DecimalMark = 'point' | 'comma';

export interface Measurement {
  value: number;
  unit: Unit | null;
}

/** `1,656` and `1.656`: the mark is a decimal mark in some countries and a separator in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER = /^\d+(\.\d+)?$/;
const DECIMAL_NUMBER = /^\d+[.,]\d+$/;
const NUMBER_WITH_SUFFIX = /^\+?([-−]?[\d.,\s'’]*[\d.,])(?:e([-+]?\d+))?(.*)$/i;
/** A laboratory's mark after a result outside its reference range, as in `245 H`. */
const RANGE_FLAG = /(^|\s)\(?(h|l|high|low|\*)\)?$/i;
const SPACE_SEPARATOR = /[\s'’](?=\d{3}(?!\d))/g;

/** Returns the decimal mark that `text` proves, or null if it proves none. */
export function detectDecimalMark(text: string): DecimalMark | null {
  if (!DECIMAL_NUMBER.test(text) || AMBIGUOUS_NUMBER.test(text)) return null;
  return text.includes(',') ? 'comma' : 'point';
}

function splitNumberText(text: string): { digits: string; exponent: string; suffix: string } {
  if (PLAIN_NUMBER.test(text)) return { digits: text, exponent: '', suffix: '' };
  // NFKC maps full-width digits to ASCII.
  const match = NUMBER_WITH_SUFFIX.exec(text.normalize('NFKC'));
  const [, digits = '', exponent = '', suffix = ''] = match ?? [];
  return { digits, exponent, suffix };
}

function parseDigits(text: string, getDecimalMark: (text: string) => DecimalMark): number | null {
  if (!AMBIGUOUS_NUMBER.test(text)) {
    return PLAIN_NUMBER.test(text) ? Number(text) : parseNumber(text.replace(SPACE_SEPARATOR, ''));
  }
  const isDecimal = text.includes(',') === (getDecimalMark(text) === 'comma');
  return Number(text.replace(/[.,]/, isDecimal ? '.' : ''));
}

/**
 * Parses `5.2`, `5,2 mmol/L`, `1 656` or `1e-3`; returns null for other text.
 * It calls `getDecimalMark` only for a number that is ambiguous without it.
 */
export function parseMeasurement(
  text: string,
  getDecimalMark: (text: string) => DecimalMark,
): Measurement | null {
  const { digits, exponent, suffix } = splitNumberText(text);
  const value = parseDigits(digits, getDecimalMark);
  const unitText = suffix.replace(RANGE_FLAG, '');
  const unit = unitText === '' ? null : (parseUnit(suffix) ?? parseUnit(unitText));
  if (value === null || (unitText !== '' && unit === null)) return null;
  return { value: exponent ? value * 10 ** Number(exponent) : value, unit };
}
