import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import { createStemSet } from '@/catalog/names/wordClasses';
import type { Food } from '@/domain/food/food';
import { splitStems } from '@/domain/search/words';

import { isEssentialWord, isFormWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import { AMBIGUOUS_NAME_PATTERN, UNMEASURED_PATTERN } from '../parsing/vocabulary';
import { weighFood, type Weighing } from '../weighing/weighFood';
import { type NameComparator, type NameComparison } from './compareName';
import { COSTS } from './costs';
import { getStateFit, isImpliedWord, isStateAmbiguous, type ExpectedState } from './foodState';
import { getNameCost } from './nameCost';

export interface MatchRequest {
  line: ParsedLine;
  expectedState: ExpectedState;
  compareName: NameComparator;
}

interface Candidate {
  food: Food;
  /** The food's index in the search results. */
  rank: number;
  /** The words that the search matched, possibly as a prefix, an alias or a misspelling. */
  queryWords: readonly string[];
  /** Whether the user has made, logged or marked the food. */
  isFamiliar: boolean;
  /** Whether no other leading result has its category, as with rice wine among kinds of rice. */
  isOutlier: boolean;
  /** The first search result, which `food` would displace. */
  firstResult: Food;
}

export interface Match {
  food: Food;
  weighing: Weighing | null;
  /** The sum of `COSTS`. The lowest wins. */
  cost: number;
  isDoubtful: boolean;
}

const FRESH_STEMS = createStemSet('fresh chopped grated minced juice');
const VARIANT_STEMS = createStemSet('nonfat lowfat skim low reduced fat free light brown wheat');

export function getRankCost(rank: number): number {
  return COSTS.perRankDoubling * Math.log2(1 + rank);
}

/** "1 tsp pepper" and "pepper to taste" mean the spice, not the vegetable or the soft drink. */
export function isUnlikelySeasoning(
  { name, category }: Food,
  { line, expectedState }: MatchRequest,
): boolean {
  const isVegetable = category === 'vegetables' || name.endsWith(', raw');
  if (!isVegetable && category !== 'drinks') return false;
  if ([...FRESH_STEMS].some((stem) => line.stems.has(stem))) return false;
  const [measure] = line.measures;
  if (!measure) return expectedState === 'raw' || UNMEASURED_PATTERN.test(line.text);
  return ['teaspoon', 'pinch', 'dash'].includes(measure.unitName ?? '');
}

function getAmountCost(food: Food, weighing: Weighing | null, request: MatchRequest): number {
  let cost = isUnlikelySeasoning(food, request) ? COSTS.unlikelySeasoning : 0;
  // Vanilla by the teaspoon is the extract, which has that portion, and not the ice cream.
  const isByTeaspoon = request.line.measures[0]?.unitName === 'teaspoon';
  if (isByTeaspoon && !food.portions.some(({ name }) => /^tb?sp/.test(name)))
    cost += COSTS.notSpooned;
  // The weight of a can of beans includes its liquid, so the food has to include it too.
  if (request.line.isGrossWeight && food.category === 'legumes' && food.name.includes('drained'))
    cost += COSTS.drainedFoodByGrossWeight;
  if (weighing) return cost + (weighing.isAssumed ? COSTS.assumedAmount : 0);
  return cost + (request.line.measures.length > 0 ? COSTS.unweighed : 0);
}

/** A user who logs skim milk means it by "milk"; one who logs peanut butter does not by "butter". */
function isVariant({ extraWords }: NameComparison): boolean {
  return extraWords.every(
    ({ stem, significance }) => significance < SIGNIFICANCE.noun || VARIANT_STEMS.has(stem),
  );
}

function getSourceCost(candidate: Candidate, comparison: NameComparison): number {
  const { food, rank, isFamiliar, isOutlier } = candidate;
  let cost = getRankCost(rank);
  if (isFamiliar) return cost + (isVariant(comparison) ? COSTS.familiar : COSTS.outlier);
  if (food.name.includes('variety meats')) cost += COSTS.offal;
  if (food.category === 'babyFood') cost += COSTS.babyFood;
  // A restaurant food's name lists its usual ingredients.
  if (comparison.hasAddedIngredient && food.category !== 'restaurants')
    cost += COSTS.addedIngredient;
  if (isOutlier) cost += COSTS.outlier;
  if (food.nutrients.cholesterolMg === undefined) cost += COSTS.unknownCholesterol;
  if (!comparison.hasUntypedBrand) return cost;
  if (food.category === 'restaurants') cost += COSTS.untypedRestaurant;
  if (food.basis !== '100g') cost += COSTS.unknownWeight;
  return cost + COSTS.untypedBrand;
}

/** Whether an untyped word may make this another food: "French toast" for "toast". */
function isOtherKind({ extraWords, hasTypedHead }: NameComparison): boolean {
  return extraWords.some(
    ({ role, significance }) =>
      significance >= SIGNIFICANCE.headSegment && (role !== 'head' || !hasTypedHead),
  );
}

/** Whether the food adds a variety to the first result: "Radishes, oriental" for "Radishes". */
function isOtherVariety({ extraWords }: NameComparison, { food, firstResult }: Candidate): boolean {
  if (food.category !== firstResult.category) return false;
  const varietyWords = extraWords.filter(({ significance }) => significance >= SIGNIFICANCE.noun);
  return varietyWords.some(({ stem }) => !splitStems(firstResult.name).includes(stem));
}

export function rateCandidate(candidate: Candidate, request: MatchRequest): Match {
  const { food, isFamiliar } = candidate;
  const { missingWords, ...differences } = request.compareName(food);
  const comparison = {
    ...differences,
    missingWords: missingWords.filter((word) => !isImpliedWord(word, food)),
  };
  const stateFit = getStateFit(food, request.expectedState);
  const weighing = weighFood(food, request.line);
  return {
    food,
    weighing,
    cost:
      getSourceCost(candidate, comparison) +
      getNameCost(comparison, candidate.queryWords, request.line) +
      getAmountCost(food, weighing, request) +
      COSTS.state[stateFit],
    isDoubtful:
      stateFit === 'conflicting' ||
      (!isFamiliar && (comparison.hasUntypedBrand || comparison.hasAddedIngredient)) ||
      (!isFamiliar && AMBIGUOUS_NAME_PATTERN.test(request.line.words.join(' '))) ||
      isStateAmbiguous(food, request.line) ||
      isOtherKind(comparison) ||
      (weighing !== null && isOtherVariety(comparison, candidate)) ||
      comparison.missingWords.some((word) => isEssentialWord(word) || isFormWord(word)),
  };
}
