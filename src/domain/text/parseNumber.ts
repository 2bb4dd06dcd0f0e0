import { numericQuantity } from 'numeric-quantity';

const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED_WITH_DECIMAL_COMMA = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^((\d+\s+)?\d+\s*[/⁄]\s*\d+|\d*\s*[¼-¾⅐-⅞])$/;

export function isFraction(text: string): boolean {
  return FRACTION.test(text);
}

function parseUnsignedNumber(text: string): number {
  if (COMMA_GROUPED.test(text)) return Number(text.replaceAll(',', ''));
  if (POINT_GROUPED_WITH_DECIMAL_COMMA.test(text)) {
    return Number(text.replaceAll('.', '').replace(',', '.'));
  }
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  if (isFraction(text)) return numericQuantity(text, { round: false });
  return NaN;
}

/**
 * Parses a typed number such as `1.5`, `1,5`, `1,656`, `1/2` or `1 ½`; returns null otherwise.
 * A comma followed by exactly three digits is a thousands separator, unless it follows a lone 0.
 */
export function parseNumber(text: string): number | null {
  const trimmed = text.trim();
  const value = /^[-−]/.test(trimmed)
    ? -parseUnsignedNumber(trimmed.slice(1))
    : parseUnsignedNumber(trimmed);
  return Number.isFinite(value) ? value : null;
}
