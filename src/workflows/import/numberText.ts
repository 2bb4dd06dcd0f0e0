import { parseNumber } from '@/domain/text/parseNumber';
import { POUNDS_PER_STONE } from '@/domain/units';

import { parseUnit, type Unit } from './headerText';

export type DecimalMark = 'point' | 'comma';

export interface Measurement {
  value: number;
  unit: Unit | null;
}

/** `1,656` and `1.656`: the mark is a decimal mark in some countries and a separator in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Digits with an optional decimal point, other than an `AMBIGUOUS_NUMBER`. */
const PLAIN_NUMBER = /^(?![1-9]\d{0,2}\.\d{3}$)\d+(?:\.\d+)?$/;
const DECIMAL_NUMBER = /^\d+[.,]\d+$/;
const NUMBER_WITH_SUFFIX = /^\+?([-−]?[\d.,\s'’]*[\d.,])(?:e([-+]?\d+))?(.*)$/i;
/** A laboratory's mark after a result outside its reference range, as in `245 H`. */
const RANGE_FLAG = /(^|\s)\(?(h|l|high|low|\*)\)?$/i;
/** `12 st 7` or `12st 7.5lb`. Not `12.7 st`, which may mean either 12 st 7 or 12 st 9.8. */
const STONES_AND_POUNDS =
  /^(\d{1,2})\s*(?:st|stones?)(?:\s*((?:1[0-3]|0?\d)(?:\.\d+)?)\s*(?:lbs?)?)?$/i;
const SPACE_SEPARATOR = /[\s'’](?=\d{3}(?!\d))/g;

/** Returns the decimal mark that `text` proves, or null if it proves none. */
export function detectDecimalMark(text: string): DecimalMark | null {
  if (!DECIMAL_NUMBER.test(text) || AMBIGUOUS_NUMBER.test(text)) return null;
  return text.includes(',') ? 'comma' : 'point';
}

/** Returns the decimal mark that the thousands separator of the integer `text` implies, or null. */
export function inferMarkFromInteger(text: string): DecimalMark | null {
  if (!AMBIGUOUS_NUMBER.test(text)) return null;
  return text.includes(',') ? 'point' : 'comma';
}

function splitNumberText(text: string): { digits: string; exponent: string; suffix: string } {
  // NFKC maps full-width digits to ASCII.
  const match = NUMBER_WITH_SUFFIX.exec(text.normalize('NFKC'));
  const [, digits = '', exponent = '', suffix = ''] = match ?? [];
  return { digits, exponent, suffix };
}

export function parseAmbiguousNumber(text: string, decimalMark: DecimalMark): number {
  if (decimalMark === 'point') return Number(text.replace(',', ''));
  return Number(text.replace('.', '').replace(',', '.'));
}

function parseDigits(text: string, getDecimalMark: (text: string) => DecimalMark): number | null {
  return AMBIGUOUS_NUMBER.test(text)
    ? parseAmbiguousNumber(text, getDecimalMark(text))
    : parseNumber(text.replace(SPACE_SEPARATOR, ''));
}

/**
 * Parses `5.2`, `5,2 mmol/L`, `1 656`, `1e-3` or `12 st 7`; returns null for other text.
 * It calls `getDecimalMark` only for a number that is ambiguous without it.
 */
export function parseMeasurement(
  text: string,
  getDecimalMark: (text: string) => DecimalMark,
): Measurement | null {
  // A large file has millions of cells, and nearly all take one of these two paths.
  if (PLAIN_NUMBER.test(text)) return { value: Number(text), unit: null };
  if (AMBIGUOUS_NUMBER.test(text))
    return { value: parseAmbiguousNumber(text, getDecimalMark(text)), unit: null };

  const [, stones, pounds = 0] = STONES_AND_POUNDS.exec(text) ?? [];
  if (stones) return { value: Number(stones) * POUNDS_PER_STONE + Number(pounds), unit: 'lb' };

  const { digits, exponent, suffix } = splitNumberText(text);
  const value = parseDigits(digits, getDecimalMark);
  const unitText = suffix.replace(RANGE_FLAG, '');
  const unit = unitText === '' ? null : (parseUnit(suffix) ?? parseUnit(unitText));
  if (value === null || (unitText !== '' && unit === null)) return null;
  return { value: exponent ? value * 10 ** Number(exponent) : value, unit };
}
