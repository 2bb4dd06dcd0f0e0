import type { NutrientKey } from '@/domain/nutrients';

import type { CatalogInfo } from '../catalog';

/** Increment on any change to the tables, the codecs or the stemmer. */
export const FORMAT_VERSION = 3;

/** Stored as JSON in `catalog_metadata`. */
export interface CatalogMetadata {
  info: CatalogInfo;
  /** The order of the amounts in `catalog_foods.nutrients`. */
  nutrientKeys: NutrientKey[];
  /** The query-independent score of every food in food number order, run-length encoded. */
  staticScoreRuns: [score: number, foodCount: number][];
}

/** Returns the index term of a subcategory's foods. No query word can contain `#`. */
export function getSubcategoryTerm(subcategoryId: number): string {
  return `#${subcategoryId}`;
}
