import type { Catalog } from '@/catalog/catalog';
import type { Food } from '@/domain/food/food';
import { searchLibrary } from '@/domain/food/library';

import type { LineContext, LineSources } from '../lineSources';
import { isEssentialWord, isFormWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import { createNameComparator } from './compareName';
import { getExpectedState, getStateFit, isRawFood } from './foodState';
import { getMissingWordCost } from './nameCost';
import {
  getRankCost,
  isUnlikelySeasoning,
  rateCandidate,
  type Match,
  type MatchRequest,
} from './rateCandidate';

/** A match worse than this is another food, so the line is left unmatched. */
const MAX_COST = 8;
/** A match without doubts that is at least this good ends the search. */
const SETTLED_COST = 1.2;
const LEADING_RESULT_COUNT = 6;

/** Returns ever shorter queries, since the search finds only foods that have every word. */
function listQueries({ words }: ParsedLine): string[][] {
  const essentialWords = words.filter(isEssentialWord);
  const queries = [
    words,
    words.flatMap((word) => (word === 'nonfat' ? ['fat', 'free'] : word)),
    words.filter((word) => isEssentialWord(word) || isFormWord(word)),
    essentialWords,
    words.slice(-2),
    essentialWords.slice(1),
    essentialWords.slice(0, -1),
    essentialWords.slice(-1),
  ];
  const distinctQueries = new Map(queries.map((query) => [query.join(' '), query]));
  distinctQueries.delete('');
  return [...distinctQueries.values()];
}

function selectBetterMatch(best: Match | null, match: Match): Match | null {
  return match.cost < (best?.cost ?? MAX_COST) ? match : best;
}

/** Returns the best of `previousBest` and `foods`, which are the results for `queryWords`. */
function selectBestResult(
  foods: readonly Food[],
  queryWords: readonly string[],
  request: MatchRequest,
  previousBest: Match | null,
): Match | null {
  const leadingFoods = foods.slice(0, LEADING_RESULT_COUNT);
  const countCategory = ({ category }: Food): number =>
    leadingFoods.filter((food) => food.category === category).length;
  const hasMajority = leadingFoods.some((food) => countCategory(food) > LEADING_RESULT_COUNT / 2);

  let best = previousBest;
  for (const [rank, food] of foods.entries()) {
    if (best && getRankCost(rank) >= best.cost) break;
    const isOutlier = hasMajority && countCategory(food) <= 1;
    const candidate = {
      food,
      rank,
      queryWords,
      isFamiliar: false,
      isOutlier,
      firstResult: foods[0] ?? food,
    };
    best = selectBetterMatch(best, rateCandidate(candidate, request));
  }
  return best;
}

/** The search ranks foods as they are eaten. These words bring up the ingredient instead. */
function listRefinements(best: Match, foods: readonly Food[], request: MatchRequest): string[] {
  if (isUnlikelySeasoning(best.food, request)) return ['spices'];
  if (request.expectedState !== 'raw' || isRawFood(best.food)) return [];
  const cookedFood = [best.food, ...foods.slice(0, 2)].find(
    (food) => getStateFit(food, 'raw') !== 'matching',
  );
  if (!cookedFood) return [];
  return cookedFood.category === 'grainsAndPasta' ? ['raw', 'dry'] : ['raw'];
}

async function searchCatalog(
  catalog: Catalog,
  queryWords: readonly string[],
  request: MatchRequest,
  previousBest: Match | null,
): Promise<Match | null> {
  const query = queryWords.join(' ');
  const { foods } = await catalog.searchFoods(query);
  let best = selectBestResult(foods, queryWords, request, previousBest);
  if (!best || best === previousBest) return best;
  for (const word of listRefinements(best, foods, request)) {
    const page = await catalog.searchFoods(`${word} ${query}`);
    best = selectBestResult(page.foods, queryWords, request, best);
  }
  return best;
}

function isSettled({ cost, isDoubtful }: Match): boolean {
  return !isDoubtful && cost <= SETTLED_COST;
}

/** Finds the food that `line` most likely means, preferring one that it can weigh. */
export async function findMatch(
  { catalog, library }: LineSources,
  line: ParsedLine,
  context: LineContext,
): Promise<Match | null> {
  if (line.words.length === 0) return null;
  const expectedState = getExpectedState(line, context);
  const request = { line, expectedState, compareName: createNameComparator(line) };

  let best = searchLibrary(library, line.words.join(' '))
    .map((food, rank) => ({
      food,
      rank,
      queryWords: [],
      isFamiliar: true,
      isOutlier: false,
      firstResult: food,
    }))
    .map((candidate) => rateCandidate(candidate, request))
    .reduce(selectBetterMatch, null);

  for (const queryWords of listQueries(line)) {
    if (!catalog || (best && isSettled(best))) break;
    const omissionCost = line.words
      .filter((word) => isEssentialWord(word) && !queryWords.includes(word))
      .reduce((sum, word) => sum + getMissingWordCost(word, line), 0);
    if (omissionCost < (best?.cost ?? MAX_COST)) {
      best = await searchCatalog(catalog, queryWords, request, best);
    }
  }
  return best;
}
