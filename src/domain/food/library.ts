import { rankByQuery } from '../search/rankByQuery';
import type { Food } from './food';
import type { FoodHistoryItem } from './history';

/** The foods that a user has logged, marked or stored. */
export interface FoodLibrary {
  history: FoodHistoryItem[];
  favorites: Food[];
  /** Custom foods, recipes and products kept from online lookups. */
  ownFoods: Food[];
}

/** Further catalogue foods stay at their catalogue rank, so they do not hide a better match. */
const MAX_PROMOTED_CATALOG_FOOD_COUNT = 5;

function getSearchText({ name, brand }: Food): string {
  return `${name} ${brand ?? ''}`;
}

/**
 * Returns the foods in `library` that match `query`, most often logged first. Those among
 * `catalogMatches` also count, since only the catalogue knows misspellings and synonyms.
 */
export function searchLibrary(
  library: FoodLibrary,
  query: string,
  catalogMatches: readonly Food[] = [],
): Food[] {
  const { history, favorites, ownFoods } = library;
  const foods = [...ownFoods, ...favorites, ...history.map((item) => item.food)];
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  const logCounts = new Map(history.map((item) => [item.food.id, item.count]));

  const textMatches = rankByQuery([...foodsById.values()], query, getSearchText);
  const indirectMatches = catalogMatches.flatMap((food) => foodsById.get(food.id) ?? []);
  const matches = [...new Set([...textMatches, ...indirectMatches])];
  matches.sort((left, right) => (logCounts.get(right.id) ?? 0) - (logCounts.get(left.id) ?? 0));
  const excessMatches = matches
    .filter((food) => food.source === 'bundled')
    .slice(MAX_PROMOTED_CATALOG_FOOD_COUNT);
  return matches.filter((food) => !excessMatches.includes(food));
}

/** Returns the `catalogFoods` that share neither an id nor a barcode with any of `listedFoods`. */
export function excludeListedFoods(
  catalogFoods: readonly Food[],
  listedFoods: readonly Food[],
): Food[] {
  const listedKeys = new Set(listedFoods.map((food) => food.barcode ?? food.id));
  return catalogFoods.filter((food) => !listedKeys.has(food.barcode ?? food.id));
}
