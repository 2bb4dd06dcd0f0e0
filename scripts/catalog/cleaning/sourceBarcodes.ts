import { calculateCheckDigit, parseTypedBarcode } from '@/domain/food/barcodes';

/** In a 14-digit barcode, these leading digits include a UPC-A's six-digit company prefix. */
const COMPANY_PREFIX_LENGTH = 8;

/** Returns the barcode in a US product record. Eight digits are UPC-E where that is valid. */
export function parseUsBarcode(text: string): string | null {
  return parseTypedBarcode(text)[0] ?? null;
}

/** Returns the barcode in a record from outside North America, where eight digits are EAN-8. */
export function parseInternationalBarcode(text: string): string | null {
  return parseTypedBarcode(text).at(-1) ?? null;
}

/**
 * Eleven digits are a UPC-A that lacks its leading zero or its check digit. Returns the barcodes
 * that they may stand for. Any 11 digits accept a check digit, so none of these is certain.
 */
export function listBarcodeCompletions(text: string): string[] {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^\d{11}$/.test(digits)) return [];
  return [`0${digits}`, digits + calculateCheckDigit(digits)].flatMap(parseTypedBarcode);
}

export function getCompanyPrefix(barcode: string): string {
  return barcode.slice(0, COMPANY_PREFIX_LENGTH);
}

/** A product has the same id whichever source it comes from. */
export function getProductId(barcode: string): string {
  return `gtin:${barcode}`;
}
