/** Significant digits kept before rounding, which removes binary floating-point error. */
const RELIABLE_DIGITS = 12;

/** Rounds half away from zero, as on paper: 1.005 to 2 decimals is 1.01. */
export function roundToDecimals(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(RELIABLE_DIGITS)));
  return magnitude === 0 ? 0 : (Math.sign(value) * magnitude) / scale;
}

function groupThousands(text: string): string {
  return text.replace(/\d+/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Formats with thousands separators and no trailing zeros: `1,656.5`. */
export function formatNumber(value: number, maxDecimals = 0): string {
  return groupThousands(String(roundToDecimals(value, maxDecimals)));
}

/** Formats with thousands separators and exactly `decimals` decimals: `5.20`. */
export function formatFixed(value: number, decimals: number): string {
  return groupThousands(roundToDecimals(value, decimals).toFixed(decimals));
}

/** Like `formatNumber`, but a positive value never reads as 0: it gives `0.3` or `<0.1`. */
export function formatMeasurement(value: number, maxDecimals: number): string {
  if (value <= 0 || roundToDecimals(value, maxDecimals) > 0) {
    return formatNumber(value, maxDecimals);
  }
  const decimals = Math.max(maxDecimals, 1);
  return roundToDecimals(value, decimals) > 0
    ? formatNumber(value, decimals)
    : `<${formatNumber(10 ** -decimals, decimals)}`;
}

/** Formats the initial text of a numeric field: no separators, and empty for an absent value. */
export function formatFieldNumber(value: number | null | undefined, maxDecimals = 4): string {
  return value === null || value === undefined ? '' : String(roundToDecimals(value, maxDecimals));
}
