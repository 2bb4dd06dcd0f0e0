import type { NutrientSet } from '@/domain/nutrients';

import type { RecordOutcome } from '../buildReport';
import { cleanProduct, type RawProduct } from '../cleaning/products';
import { getProductId, parseUsBarcode } from '../cleaning/sourceBarcodes';
import { normalizeText } from '../cleaning/text';
import { detachText, readCsvTable, type GetField } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';
import { openCsvArchive, type CsvArchive } from '../files/zipArchive';
import type { SourceFood } from '../sourceFood';
import { completeBarcodes } from './brandedBarcodes';
import { readBrandedNutrients } from './brandedNutrients';
import { addRevision, DETAIL_COLUMNS, parseDetails, type Revision } from './brandedRevisions';

const REQUIRED_COLUMNS = [
  'fdc_id',
  'gtin_upc',
  'serving_size',
  'serving_size_unit',
  'available_date',
];

function parseTime(date: string): number {
  return Date.parse(date) || 0;
}

function getId(getField: GetField): string {
  const code = getField('gtin_upc');
  const barcode = parseUsBarcode(code);
  return barcode
    ? getProductId(barcode)
    : `branded:${code.replace(/^0+/, '') || `fdc${getField('fdc_id')}`}`;
}

/**
 * In April 2026 USDA added rows whose amounts are per serving rather than per 100 g, with serving
 * sizes too unreliable to convert them. They have neither a label date nor a household serving.
 */
function hasPerServingAmounts(getField: GetField): boolean {
  return (
    !getField('modified_date') &&
    !getField('household_serving_fulltext') &&
    parseTime(getField('available_date')) >= parseTime('2026-04-01')
  );
}

async function readLatestRevisions(
  archive: CsvArchive,
  record: RecordOutcome,
): Promise<Map<string, Revision>> {
  const revisionsById = new Map<string, Revision>();
  await readCsvTable(archive.getTable('branded_food.csv'), REQUIRED_COLUMNS, record, (getField) => {
    if (hasPerServingAmounts(getField)) {
      record('dropped', 'amounts per serving instead of per 100 g');
      return;
    }
    const revision: Revision = {
      fdcId: Number(getField('fdc_id')),
      availableTime: parseTime(getField('available_date')),
      modifiedTime: parseTime(getField('modified_date')),
      supersededCount: 0,
      isDiscontinued: getField('discontinued_date') !== '',
      name: '',
      detailsJson: JSON.stringify(DETAIL_COLUMNS.map(getField)),
    };
    addRevision(revisionsById, getId(getField), revision, record);
  });
  return revisionsById;
}

async function readNames(
  archive: CsvArchive,
  revisions: readonly Revision[],
  record: RecordOutcome,
): Promise<void> {
  const revisionsByFdcId = new Map(revisions.map((revision) => [revision.fdcId, revision]));
  await readCsvTable(
    archive.getTable('food.csv'),
    ['fdc_id', 'description'],
    record,
    (getField) => {
      const revision = revisionsByFdcId.get(Number(getField('fdc_id')));
      if (revision) revision.name = detachText(getField('description'));
    },
  );
}

function createRawProduct(id: string, revision: Revision, nutrients: NutrientSet): RawProduct {
  const getField = parseDetails(revision);
  const subbrand = normalizeText(getField('subbrand_name'));
  return {
    id,
    barcode: revision.completedBarcode ?? parseUsBarcode(getField('gtin_upc')),
    name: revision.name,
    brandNames: [getField('brand_name'), getField('brand_owner')],
    sourceCategory: getField('branded_food_category'),
    serving: {
      text: getField('household_serving_fulltext'),
      size: parseAmount(getField('serving_size')),
      // Every other unit code (GRM, GM, MG, IU, MC) is found on sizes that are plainly grams.
      unit: /^(ml|mlt)$/i.test(getField('serving_size_unit')) ? 'ml' : 'g',
    },
    nutrients,
    sourceName: 'branded',
    aliases: subbrand ? [subbrand] : [],
    popularity: revision.supersededCount,
  };
}

/** Reads USDA Branded Foods, keeping the latest label of each barcode. */
export async function* readBrandedFoods(
  archivePath: string,
  record: RecordOutcome,
): AsyncGenerator<SourceFood> {
  const archive = await openCsvArchive(archivePath);
  try {
    const revisionsById = await readLatestRevisions(archive, record);
    await readNames(archive, [...revisionsById.values()], record);
    completeBarcodes(revisionsById, record);
    const getNutrients = await readBrandedNutrients(
      archive,
      Array.from(revisionsById.values(), ({ fdcId }) => fdcId),
      record,
    );

    for (const [id, revision] of revisionsById) {
      // Frees the reader's memory at the rate at which the consumer's grows.
      revisionsById.delete(id);
      if (revision.isDiscontinued || /^discontinued/i.test(revision.name)) {
        record('dropped', 'discontinued');
        continue;
      }
      const product = cleanProduct(
        createRawProduct(id, revision, getNutrients(revision.fdcId)),
        record,
      );
      if (product?.food.barcode === null) record('corrected', 'invalid barcode removed');
      if (product) yield product;
    }
  } finally {
    archive.close();
  }
}
