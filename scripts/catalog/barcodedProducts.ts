import type { Food } from '@/domain/food/food';

import type { BuildReport } from './buildReport';
import { readSourceFile, SOURCES, type SourceFile } from './sources';

type BarcodedProduct = Food & { barcode: string };

export const PRODUCT_SOURCES = SOURCES.filter(
  ({ name }) => name === 'branded' || name === 'openFoodFacts',
);

/**
 * Streams every product of USDA Branded and Open Food Facts among `files`; for a barcode in both,
 * USDA's. Only USDA's barcodes are remembered, so one that Open Food Facts repeats is yielded again.
 */
export async function* readBarcodedProducts(
  files: readonly SourceFile[],
  report: BuildReport,
): AsyncGenerator<BarcodedProduct> {
  const usdaBarcodes = new Set<string>();
  for (const file of files.filter(({ source }) => PRODUCT_SOURCES.includes(source))) {
    const record = report.createRecorder(file.source.name);
    for await (const { food, sourceName } of readSourceFile(file, report)) {
      const { barcode } = food;
      if (barcode === null) continue;
      if (usdaBarcodes.has(barcode)) {
        record('dropped', 'already in USDA Branded');
        continue;
      }
      if (sourceName === 'branded') usdaBarcodes.add(barcode);
      yield { ...food, barcode };
    }
  }
}
