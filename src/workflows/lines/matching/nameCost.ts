import { SIGNIFICANCE } from '@/catalog/names/analyzeName';
import { createStemSet } from '@/catalog/names/wordClasses';
import { listPrefixDistances } from '@/domain/search/editDistance';
import { stemWord } from '@/domain/search/words';

import { isEssentialWord, isFormWord } from '../parsing/foodPhrase';
import type { ParsedLine } from '../parsing/parseLine';
import { hasExtraWord, type NameComparison } from './compareName';
import { COSTS } from './costs';

const MAX_NAME_COST = 6;
const MAX_TYPO_DISTANCE = 1.5;

const PROCESSING_STEMS = createStemSet(`
  frozen canned dehydrated parboiled instant pickled whipped sweetened whole low reduced
  mix breaded white brown powdered greek italian palm meatless imitation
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

/** Whether the name has no typed word, not even misspelled as its head: "latte" and "late harvest". */
function isUnrelated({ missingWords, extraWords }: NameComparison, line: ParsedLine): boolean {
  const essentialWords = line.words.filter(isEssentialWord);
  const headStems = extraWords.filter(({ role }) => role === 'head').map(({ stem }) => stem);
  const isNearHead = (word: string): boolean =>
    headStems.some(
      (stem) =>
        stem.startsWith(word) ||
        (listPrefixDistances(stemWord(word), stem).at(-1) ?? Infinity) <= MAX_TYPO_DISTANCE,
    );
  return (
    essentialWords.length > 0 &&
    essentialWords.every((word) => missingWords.includes(word) && !isNearHead(word))
  );
}

/** Returns Infinity if the name is that of another food. */
export function getNameCost(
  comparison: NameComparison,
  queryWords: readonly string[],
  line: ParsedLine,
): number {
  if (comparison.hasNegatedHead) return Infinity;
  let cost = getExtraWordCost(comparison);
  const isProcessed = comparison.extraWords.some(
    ({ stem, significance }) => significance > 0 && PROCESSING_STEMS.has(stem),
  );
  if (isProcessed) cost += COSTS.extraProcessing;
  // "Pumpkin" is closer to "pumpkin puree" than "Prune puree" is.
  const replacementCost = hasExtraWord(comparison, SIGNIFICANCE.noun) ? COSTS.replacedWord : 0;
  for (const word of comparison.missingWords) {
    if (!isEssentialWord(word)) cost += getMissingWordCost(word, line);
    else if (queryWords.includes(word)) cost += COSTS.inexactWord;
    else cost += getMissingWordCost(word, line) + replacementCost;
  }
  return cost > MAX_NAME_COST || isUnrelated(comparison, line) ? Infinity : cost;
}
