import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { RecordOutcome } from '../buildReport';
import { cleanProduct } from '../cleaning/products';
import {
  getProductId,
  parseInternationalBarcode,
  parseUsBarcode,
} from '../cleaning/sourceBarcodes';
import { detachText, parseHeader, type GetField } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';
import type { SourceFood } from '../sourceFood';
import { readOpenFoodFactsNutrients } from './openFoodFactsNutrients';

const REQUIRED_COLUMNS = ['code', 'product_name', 'brands', 'energy_100g', 'fat_100g'];

const WEIGHT_PATTERN = /\d ?(k?g|grams?|gr)\b/i;
const VOLUME_PATTERN = /\d ?([mcd]?l|lit(re|er)s?|fl\.? ?oz|gal|gallons?)\b/i;

/** Splits on line feeds only, since `readline` also splits on separators that fields may contain. */
async function* readLines(gzipPath: string): AsyncGenerator<string> {
  // A failure reaches the caller through the iteration, so the callback has nothing to do.
  const chunks = pipeline(createReadStream(gzipPath), createGunzip(), () => {}).setEncoding('utf8');
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + chunk).split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
  yield partialLine;
}

/** The `_100g` columns mean 100 ml for a product that is served, or else sold, by volume. */
function getUnit(getField: GetField): 'g' | 'ml' {
  const sizeText = [getField('serving_size'), getField('quantity')].find(
    (text) => WEIGHT_PATTERN.test(text) || VOLUME_PATTERN.test(text),
  );
  return sizeText === undefined || WEIGHT_PATTERN.test(sizeText) ? 'g' : 'ml';
}

function parseProduct(getField: GetField, record: RecordOutcome): SourceFood | null {
  const isNorthAmerican = /united-states|canada/.test(getField('countries_tags'));
  const barcode = (isNorthAmerican ? parseUsBarcode : parseInternationalBarcode)(getField('code'));
  if (!barcode) {
    record('dropped', 'invalid barcode');
    return null;
  }
  if (/nutrition|energy/.test(getField('data_quality_errors_tags'))) {
    record('dropped', 'figures flagged as wrong by Open Food Facts');
    return null;
  }
  const servingSize = parseAmount(getField('serving_quantity'));
  return cleanProduct(
    {
      id: detachText(getProductId(barcode)),
      barcode: detachText(barcode),
      name: detachText(getField('product_name')),
      brandNames: [
        detachText(getField('brands').split(',')[0] ?? ''),
        detachText(getField('brand_owner')),
      ],
      sourceCategory: getField('pnns_groups_2'),
      serving: { text: getField('serving_size'), size: servingSize, unit: getUnit(getField) },
      nutrients: readOpenFoodFactsNutrients(getField, servingSize),
      sourceName: 'openFoodFacts',
      aliases: [],
      popularity: parseAmount(getField('unique_scans_n')) ?? 0,
    },
    record,
  );
}

/** Reads every usable product of the Open Food Facts export, which is tab-separated and unquoted. */
export async function* readOpenFoodFactsFoods(
  gzipPath: string,
  record: RecordOutcome,
): AsyncGenerator<SourceFood> {
  const lines = readLines(gzipPath);
  const header = String((await lines.next()).value).split('\t');
  const bindRow = parseHeader('the export', header, REQUIRED_COLUMNS);
  for await (const line of lines) {
    const fields = line.split('\t');
    if (fields.length === header.length) {
      const product = parseProduct(bindRow(fields), record);
      if (product) yield product;
    } else if (line.trim()) {
      record('dropped', 'wrong number of fields');
    }
  }
}
