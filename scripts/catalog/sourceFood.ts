import type { Food } from '@/domain/food/food';

export type SourceName =
  'sr28' | 'fndds' | 'restaurantChains' | 'menuStat' | 'branded' | 'openFoodFacts';

/** A cleaned food with what the catalogue writer needs to rank, index and file it. */
export interface SourceFood {
  food: Food;
  sourceName: SourceName;
  /** The display name of a subdivision of `food.category`. In `restaurants` it is the chain. */
  subcategory: string;
  /** Other names that the source gives the food. */
  aliases: string[];
  /** The parts of the name that the source marks as trademarks: any maker's, then the product's. */
  trademarks?: string[];
  /**
   * The source's own signal of how everyday the food is: at least 0, and comparable only within
   * one source.
   *
   * - `sr28`: 1 if the national survey uses the food, plus 2 if it is one of our everyday foods.
   * - `fndds`: the number of survey recipes that use the food, plus 1 for an unspecified form (NFS).
   * - `restaurantChains`, `menuStat`: 1 for a regular item; 0 for a topping, or a regional or
   *   limited-time item.
   * - `branded`: the number of label revisions after the first.
   * - `openFoodFacts`: the number of people who scanned the product.
   */
  popularity: number;
}
