import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import { createStemSet } from '@/catalog/names/wordClasses';

import { isEssentialWord, isFormWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import { hasExtraWord, type NameComparison } from './compareName';
import { COSTS } from './costs';
import { isOtherFood } from './otherFood';

const MAX_NAME_COST = 6;

const PROCESSING_STEMS = createStemSet(`
  frozen canned dehydrated parboiled instant pickled whipped sweetened whole low reduced
  mix breaded white brown powdered greek italian palm meatless imitation evaporated condensed
  chocolate turkey
`);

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

/** Returns Infinity if the name is that of another food. */
export function getNameCost(
  comparison: NameComparison,
  queryWords: readonly string[],
  line: ParsedLine,
): number {
  if (isOtherFood(comparison, queryWords, line)) return Infinity;
  let cost = getExtraWordCost(comparison);
  const isProcessed = comparison.extraWords.some(
    ({ stem, significance }) => significance > 0 && PROCESSING_STEMS.has(stem),
  );
  if (isProcessed) cost += COSTS.extraProcessing;
  // "Pumpkin" is closer to "pumpkin puree" than "Prune puree" is.
  const replacementCost = hasExtraWord(comparison, SIGNIFICANCE.noun) ? COSTS.replacedWord : 0;
  // The words of one variety's name count once: "yukon gold".
  let omissionCost = 0;
  for (const word of comparison.missingWords) {
    if (!isEssentialWord(word)) cost += getMissingWordCost(word, line);
    else if (queryWords.includes(word)) cost += COSTS.inexactWord;
    else omissionCost = Math.max(omissionCost, getMissingWordCost(word, line) + replacementCost);
  }
  cost += omissionCost;
  return cost > MAX_NAME_COST ? Infinity : cost;
}
