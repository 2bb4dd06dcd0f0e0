import { calculateCheckDigit, parseTypedBarcode } from '@/domain/food/barcodes';

/**
 * Returns the barcode in a US product record. Eight digits are UPC-E where that is valid. Eleven
 * digits are a UPC-A that lacks its leading zero or, far more often, its check digit.
 */
export function parseUsBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^\d{11}$/.test(digits)) return parseTypedBarcode(digits)[0] ?? null;
  const [withLeadingZero] = digits.startsWith('0') ? [] : parseTypedBarcode(`0${digits}`);
  return withLeadingZero ?? parseTypedBarcode(digits + calculateCheckDigit(digits))[0] ?? null;
}

/** Returns the barcode in a record from outside North America, where eight digits are EAN-8. */
export function parseInternationalBarcode(text: string): string | null {
  return parseTypedBarcode(text).at(-1) ?? null;
}

/** A product has the same id whichever source it comes from. */
export function getProductId(barcode: string): string {
  return `gtin:${barcode}`;
}
