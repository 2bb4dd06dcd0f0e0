import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import { createStemSet } from '@/catalog/names/wordClasses';
import type { Food } from '@/domain/food/food';

import { isEssentialWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import { FORM_WORDS } from '../parsing/vocabulary';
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
  vegetableAsSeasoning: 1.6,
  unweighed: 1.8,
  assumedAmount: 0.7,
  familiar: -1.5,
  state: { matching: 0, unstated: 0.9, conflicting: 2.2 },
};

const VARIANT_STEMS = createStemSet('nonfat lowfat skim low reduced fat free light brown wheat');

export function getRankCost(rank: number): number {
  return COSTS.perRankDoubling * Math.log2(1 + rank);
}

export function getMissingWordCost(word: string, { words }: ParsedLine): number {
  if (!isEssentialWord(word)) {
    return FORM_WORDS.has(word) ? COSTS.missingFormWord : COSTS.missingVarietyWord;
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
  // "Pumpkin" is closer to "pumpkin puree" than "Prune puree" is.
  const replacementCost = hasExtraWord(comparison, SIGNIFICANCE.noun) ? COSTS.replacedWord : 0;
  for (const word of comparison.missingWords) {
    if (!isEssentialWord(word)) cost += getMissingWordCost(word, line);
    else if (candidate.queryWords.includes(word)) cost += COSTS.inexactWord;
    else cost += getMissingWordCost(word, line) + replacementCost;
  }
  return cost;
}

/** "1 tsp pepper" and "pepper to taste" mean the spice. */
export function isSeasoningAmount({ line, expectedState }: MatchRequest): boolean {
  const [measure] = line.measures;
  if (['fresh', 'chopped', 'grated', 'minced'].some((stem) => line.stems.has(stem))) return false;
  if (!measure) return expectedState === 'raw' || /\bto taste\b/i.test(line.text);
  return ['teaspoon', 'pinch', 'dash'].includes(measure.unitName ?? '');
}

function getAmountCost(food: Food, weighing: Weighing | null, request: MatchRequest): number {
  const isUnlikely = food.category === 'vegetables' && isSeasoningAmount(request);
  const cost = isUnlikely ? COSTS.vegetableAsSeasoning : 0;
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
      comparison.missingWords.some((word) => isEssentialWord(word) || FORM_WORDS.has(word)),
  };
}
