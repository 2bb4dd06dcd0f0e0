import type { FoodCategory } from '@/domain/food/categories';
import type { Food } from '@/domain/food/food';

export interface FoodPage {
  foods: Food[];
  /** Pass to the same query for the following page; null after the last page. */
  nextCursor: string | null;
}

/** A subdivision of a category. In `restaurants` it is a chain. */
export interface Subcategory {
  category: FoodCategory;
  name: string;
  foodCount: number;
}

export interface RankedFood {
  food: Food;
  /** From 0 to 255; higher for a more common food. */
  staticScore: number;
}

export interface CatalogInfo {
  version: string;
  foodCount: number;
  barcodeCount: number;
  /** Food count by source name. */
  sources: Record<string, number>;
}

/** The read-only food catalogue. */
export interface Catalog {
  info: CatalogInfo;
  /** Returns matches best first. Following `nextCursor` reaches every match exactly once. */
  searchFoods(query: string, cursor?: string): Promise<FoodPage>;
  /** Returns the foods that exist among `ids`, in no particular order. */
  findFoodsByIds(ids: readonly string[]): Promise<Food[]>;
  /** `barcode` is a GTIN padded to 14 digits. */
  findFoodByBarcode(barcode: string): Promise<Food | null>;
  listSubcategories(): Promise<Subcategory[]>;
  browseFoods(category: FoodCategory, subcategory: string, cursor?: string): Promise<FoodPage>;
  /** Returns the commonest generic foods that have any of `stems`, favoring `preferredStems`. */
  listGenericFoods(
    stems: readonly string[],
    preferredStems: readonly string[],
  ): Promise<RankedFood[]>;
  /** Returns the commonest items of a chain's menu, favoring those with `preferredStems`. */
  listChainFoods(chain: string, preferredStems: readonly string[]): Promise<RankedFood[]>;
}
