/**
 * A barcode is stored, compared and sent as a GTIN padded with zeros to 14 digits, so that the
 * UPC-E, UPC-A and EAN-13 forms of one product are equal.
 */
const BARCODE_LENGTH = 14;

export const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;

const PRINTED_CODE_PATTERN = /^(\d{8}|\d{12,14})$/;
const EAN8_PADDING = '000000';

/** Returns the GS1 check digit that follows `payload`. */
export function calculateCheckDigit(payload: string): number {
  let sum = 0;
  for (let index = 0; index < payload.length; index += 1) {
    const weight = (payload.length - index) % 2 === 1 ? 3 : 1;
    sum += Number(payload[index]) * weight;
  }
  return (10 - (sum % 10)) % 10;
}

function parseGtin(digits: string): string | null {
  const isValid = calculateCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
  return isValid && Number(digits) > 0 ? digits.padStart(BARCODE_LENGTH, '0') : null;
}

/** Restores the zeros that UPC-E suppresses. Its seventh digit says where they belong. */
function expandUpcE(digits: string): string {
  const layoutDigit = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (layoutDigit <= 2) {
    return `${digits.slice(0, 3)}${layoutDigit}0000${digits.slice(3, 6)}${checkDigit}`;
  }
  if (layoutDigit <= 4) {
    const splitIndex = layoutDigit + 1;
    return `${digits.slice(0, splitIndex)}00000${digits.slice(splitIndex, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${layoutDigit}${checkDigit}`;
}

function parseUpcE(digits: string): string | null {
  return /^[01]\d{7}$/.test(digits) ? parseGtin(expandUpcE(digits)) : null;
}

/** Tests for the stored form: 14 digits with a correct check digit. */
export function isBarcode(text: string): boolean {
  return /^\d{14}$/.test(text) && parseGtin(text) !== null;
}

/**
 * Returns each barcode that `text` can mean, ignoring spaces and hyphens; none if it is invalid.
 * Eight digits can be both a UPC-E (listed first) and an EAN-8.
 */
export function parseTypedBarcode(text: string): string[] {
  const digits = text.replace(/[\s-]/g, '');
  if (!PRINTED_CODE_PATTERN.test(digits)) return [];
  return [parseUpcE(digits), parseGtin(digits)].filter((barcode) => barcode !== null);
}

/** Like `parseTypedBarcode`, except that the scanner's `type` decides what eight digits mean. */
export function parseScannedBarcode(data: string, type: string): string[] {
  const barcodes = parseTypedBarcode(data);
  if (data.length !== 8 || (type !== 'ean8' && type !== 'upc_e')) return barcodes;
  const expectedBarcode = type === 'ean8' ? parseGtin(data) : parseUpcE(data);
  return barcodes.filter((barcode) => barcode === expectedBarcode);
}

/** Tests for an in-store or company-internal code, which can name a different food in each shop. */
export function isRestrictedBarcode(barcode: string): boolean {
  return barcode.startsWith(EAN8_PADDING)
    ? /^[02]/.test(barcode.slice(EAN8_PADDING.length))
    : /^0(02|04|2)/.test(barcode);
}

/** Returns the digits as printed on a pack: 8 for EAN-8, 12 for UPC-A, otherwise 13 or 14. */
export function formatBarcode(barcode: string): string {
  return barcode.startsWith(EAN8_PADDING)
    ? barcode.slice(EAN8_PADDING.length)
    : barcode.replace(/^0{1,2}/, '');
}
