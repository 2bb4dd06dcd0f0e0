import { statSync } from 'node:fs';

import type { Catalog } from '@/catalog/catalog';
import { parseTypedBarcode } from '@/domain/food/barcodes';
import type { Food } from '@/domain/food/food';

import { findSwapsByQuery } from './findSwapsByQuery';
import { readLineArgument } from './readLineArgument';

interface SubcommandContext {
  catalog: Catalog;
  catalogPath: string;
}

interface Subcommand {
  /** The argument's name in the usage text; null if the subcommand takes no arguments. */
  argumentName: string | null;
  /** Runs once per argument. The result is printed as one line of JSON. */
  run(context: SubcommandContext, argument: string): Promise<unknown>;
}

async function findProduct(catalog: Catalog, digits: string): Promise<Food | null> {
  for (const barcode of parseTypedBarcode(digits)) {
    const food = await catalog.findFoodByBarcode(barcode);
    if (food) return food;
  }
  return null;
}

export const SUBCOMMANDS: Record<string, Subcommand> = {
  search: {
    argumentName: 'QUERY',
    run: async ({ catalog }, query) => (await catalog.searchFoods(query)).foods,
  },
  barcode: {
    argumentName: 'DIGITS',
    run: ({ catalog }, digits) => findProduct(catalog, digits),
  },
  line: {
    argumentName: 'TEXT',
    run: ({ catalog }, text) => readLineArgument(catalog, text),
  },
  swaps: {
    argumentName: 'QUERY',
    run: ({ catalog }, query) => findSwapsByQuery(catalog, query),
  },
  stats: {
    argumentName: null,
    run: async ({ catalog: { info }, catalogPath }) => ({
      foods: info.foodCount,
      barcodes: info.barcodeCount,
      bytes: statSync(catalogPath).size,
    }),
  },
};
