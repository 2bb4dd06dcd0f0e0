import type { RecordOutcome } from '../buildReport';
import { cleanBrand } from '../cleaning/brands';
import {
  getCompanyPrefix,
  getProductId,
  listBarcodeCompletions,
  parseUsBarcode,
} from '../cleaning/sourceBarcodes';
import { getComparisonKey, listWords } from '../cleaning/text';
import type { GetField } from '../files/csvTable';
import { addRevision, parseDetails, type Revision } from './brandedRevisions';

const BRAND_COLUMNS = ['brand_name', 'brand_owner'];
const MIN_COMMON_WORD_LENGTH = 4;

type BrandsByPrefix = Map<string, Set<string>>;

function getBrandKey(text: string): string {
  return getComparisonKey(cleanBrand(text) ?? '');
}

/** Revisions of one label are often renamed: "Raisins", "Organic Raisins". */
function haveCommonWord(left: string, right: string): boolean {
  const rightWords = listWords(right);
  return listWords(left).some(
    (word) => word.length >= MIN_COMMON_WORD_LENGTH && rightWords.includes(word),
  );
}

/** Returns the only completion whose company prefix the row's brand also has in a complete code. */
function findConfirmedBarcode(
  getField: GetField,
  brandsByPrefix: BrandsByPrefix,
): string | undefined {
  const brandKeys = BRAND_COLUMNS.map(getField).map(getBrandKey).filter(Boolean);
  const barcodes = listBarcodeCompletions(getField('gtin_upc')).filter((barcode) => {
    const brands = [...(brandsByPrefix.get(getCompanyPrefix(barcode)) ?? [])];
    return brands.some((brand) => brandKeys.includes(getBrandKey(brand)));
  });
  return barcodes.length === 1 ? barcodes[0] : undefined;
}

/**
 * Moves each revision with an 11-digit code to its barcode's id, if the brand confirms that barcode
 * and no product with an unrelated name has it. The revisions must have their names.
 */
export function completeBarcodes(
  revisionsById: Map<string, Revision>,
  record: RecordOutcome,
): void {
  const brandsByPrefix: BrandsByPrefix = new Map();
  const incompleteEntries: [id: string, revision: Revision][] = [];
  for (const [id, revision] of revisionsById) {
    const getField = parseDetails(revision);
    const barcode = parseUsBarcode(getField('gtin_upc'));
    if (barcode === null) {
      incompleteEntries.push([id, revision]);
      continue;
    }
    const brands = brandsByPrefix.get(getCompanyPrefix(barcode)) ?? new Set();
    for (const column of BRAND_COLUMNS) brands.add(getField(column));
    brandsByPrefix.set(getCompanyPrefix(barcode), brands);
  }

  for (const [id, revision] of incompleteEntries) {
    const completedBarcode = findConfirmedBarcode(parseDetails(revision), brandsByPrefix);
    if (!completedBarcode) continue;
    const productId = getProductId(completedBarcode);
    const existing = revisionsById.get(productId);
    if (existing && !haveCommonWord(existing.name, revision.name)) continue;
    record('corrected', 'barcode completed');
    revisionsById.delete(id);
    addRevision(revisionsById, productId, { ...revision, completedBarcode }, record);
  }
}
