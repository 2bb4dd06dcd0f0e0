import type { RankedFood } from './catalog';
import type { CatalogFile } from './catalogFile';
import { createSubcategoryClause } from './browse';
import { findFoodsByNumbers } from './foodQueries';
import { TERM_USAGES } from './format/postingCodec';
import { getFoodNumber, readMatchWindow } from './search/matchWindow';
import type { Clause } from './search/postingQueries';

/** These limits bound the cost of a query, whatever the food's name or the size of the menu. */
const MAX_FOOD_COUNT = 350;
const MAX_PREFERRED_STEM_COUNT = 8;

const PREFERRED_STEM_SCORE = 12;

/** Puts every kind of cheese before the dishes that contain cheese. */
const HEAD_USAGE_SCORES = TERM_USAGES.map(({ role }) => (role === 'head' ? 100 : 0));

function createPreferenceClause(stem: string): Clause {
  const range = {
    firstTerm: stem,
    lastTerm: stem,
    baseScore: PREFERRED_STEM_SCORE,
    usageScores: [],
  };
  return { ranges: [range], absentScore: 0 };
}

async function selectRankedFoods(
  file: CatalogFile,
  requiredClause: Clause,
  preferredStems: readonly string[],
  minMatchCount: number,
): Promise<RankedFood[]> {
  const preferences = preferredStems.slice(0, MAX_PREFERRED_STEM_COUNT).map(createPreferenceClause);
  const { sortKeys } = await readMatchWindow(
    file,
    [requiredClause, ...preferences],
    0,
    minMatchCount,
  );
  const foodNumbers = Array.from(sortKeys.subarray(0, MAX_FOOD_COUNT), getFoodNumber);
  const foods = await findFoodsByNumbers(file, foodNumbers);
  const staticScores = foodNumbers.map((foodNumber) => file.staticScores[foodNumber]);
  return foods.map((food, index) => ({ food, staticScore: staticScores[index] ?? 0 }));
}

/** Reads one block only: the generic foods with known cholesterol are all in the first. */
export async function listGenericFoods(
  file: CatalogFile,
  stems: readonly string[],
  preferredStems: readonly string[],
): Promise<RankedFood[]> {
  if (stems.length === 0) return [];
  const ranges = stems.map((stem) => ({
    firstTerm: stem,
    lastTerm: stem,
    baseScore: 0,
    usageScores: HEAD_USAGE_SCORES,
  }));
  const foods = await selectRankedFoods(file, { ranges, absentScore: null }, preferredStems, 0);
  return foods.filter(({ food }) => food.brand === null && food.barcode === null);
}

export async function listChainFoods(
  file: CatalogFile,
  chain: string,
  preferredStems: readonly string[],
): Promise<RankedFood[]> {
  const clause = await createSubcategoryClause(file, 'restaurants', chain);
  return clause ? selectRankedFoods(file, clause, preferredStems, Infinity) : [];
}
