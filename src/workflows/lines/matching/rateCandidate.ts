import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import { createStemSet } from '@/catalog/names/wordClasses';
import type { Food } from '@/domain/food/food';

import { isEssentialWord, isFormWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import { UNMEASURED_PATTERN } from '../parsing/vocabulary';
import { weighFood, type Weighing } from '../weighing/weighFood';
import { hasExtraWord, type NameComparator, type NameComparison } from './compareName';
import { getStateFit, isImpliedWord, type ExpectedState } from './foodState';

export interface MatchRequest {
  line: ParsedLine;
  expectedState: ExpectedState;
  compareName: NameComparator;
}

export interface Candidate {
  food: Food;
  /** The food's index in the search results. */
  rank: number;
  /** The words that the search matched, possibly as a prefix, an alias or a misspelling. */
  queryWords: readonly string[];
  /** Whether the user has made, logged or marked the food. */
  isFamiliar: boolean;
  /** Whether no other leading result has its category, as with rice wine among kinds of rice. */
  isOutlier: boolean;
}

export interface Match {
  food: Food;
  weighing: Weighing | null;
  /** The sum of `COSTS`. The lowest wins. */
  cost: number;
  isDoubtful: boolean;
}

const COSTS = {
  perRankDoubling: 0.35,
  outlier: 0.9,
  perExtraSignificance: 0.6,
  extraHeadWord: 1.2,
  extraProcessing: 0.7,
  missingHeadWord: 4.5,
  missingEssentialWord: 3,
  missingFormWord: 1.5,
  missingVarietyWord: 0.6,
  inexactWord: 1,
  replacedWord: 2,
  untypedBrand: 2.2,
  untypedRestaurant: 1.5,
  unknownWeight: 0.5,
  unknownCholesterol: 0.7,
  unlikelySeasoning: 1.6,
  notSpooned: 0.6,
  unweighed: 1.8,
  assumedAmount: 0.9,
  familiar: -1.5,
  state: { matching: 0, unstated: 0.9, conflicting: 2.2 },
};

const FRESH_STEMS = createStemSet('fresh chopped grated minced juice');
const PROCESSING_STEMS = createStemSet(`
  frozen canned dehydrated parboiled instant pickled whipped sweetened whole low reduced nonfat
  lowfat free meatless imitation
`);
const VARIANT_STEMS = createStemSet('nonfat lowfat skim low reduced fat free light brown wheat');

export function getRankCost(rank: number): number {
  return COSTS.perRankDoubling * Math.log2(1 + rank);
}

export function getMissingWordCost(word: string, { words }: ParsedLine): number {
  if (!isEssentialWord(word)) {
    return isFormWord(word) ? COSTS.missingFormWord : COSTS.missingVarietyWord;
  }
  return word === words.at(-1) ? COSTS.missingHeadWord : COSTS.missingEssentialWord;
}

/** Words after the most significant one count half, since the sources' names are verbose. */
function getExtraWordCost(comparison: NameComparison): number {
  const significances = comparison.extraWords.map((word) => word.significance);
  const total = significances.reduce((sum, significance) => sum + significance, 0);
  const headCost = hasExtraWord(comparison, SIGNIFICANCE.headSegment) ? COSTS.extraHeadWord : 0;
  return headCost + (COSTS.perExtraSignificance * (total + Math.max(0, ...significances))) / 2;
}

function getNameCost(comparison: NameComparison, candidate: Candidate, line: ParsedLine): number {
  let cost = getExtraWordCost(comparison);
  const isProcessed = comparison.extraWords.some(
    ({ stem, significance }) => significance > 0 && PROCESSING_STEMS.has(stem),
  );
  if (isProcessed) cost += COSTS.extraProcessing;
  // "Pumpkin" is closer to "pumpkin puree" than "Prune puree" is.
  const replacementCost = hasExtraWord(comparison, SIGNIFICANCE.noun) ? COSTS.replacedWord : 0;
  for (const word of comparison.missingWords) {
    if (!isEssentialWord(word)) cost += getMissingWordCost(word, line);
    else if (candidate.queryWords.includes(word)) cost += COSTS.inexactWord;
    else cost += getMissingWordCost(word, line) + replacementCost;
  }
  return cost;
}

/** "1 tsp pepper" and "pepper to taste" mean the spice, not the vegetable or the soft drink. */
export function isUnlikelySeasoning(
  { category }: Food,
  { line, expectedState }: MatchRequest,
): boolean {
  if (category !== 'vegetables' && category !== 'drinks') return false;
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
      getNameCost(comparison, candidate, request.line) +
      getAmountCost(food, weighing, request) +
      COSTS.state[stateFit],
    isDoubtful:
      stateFit === 'conflicting' ||
      (comparison.hasUntypedBrand && !isFamiliar) ||
      isOtherKind(comparison) ||
      comparison.missingWords.some((word) => isEssentialWord(word) || isFormWord(word)),
  };
}
