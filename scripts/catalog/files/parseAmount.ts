const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

/** Parses a non-negative number. A blank, a bound ("<5") or a range ("20-25") is unknown. */
export function parseAmount(text: string | undefined): number | undefined {
  if (!text) return undefined;
  if (DECIMAL_PATTERN.test(text)) return Number(text);
  return GROUPED_DECIMAL_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : undefined;
}
