/** Doubled letters, vowels and like sounds cause most misspellings, so those edits cost less. */
const COSTS = { doubledLetter: 0.4, vowel: 0.7, similarSound: 0.7, transposition: 0.7, other: 1 };
const VOWELS = 'aeiouy';
const SIMILAR_CONSONANTS = 'ckqsxz';

function listIndelCosts(word: string): number[] {
  return [...word].map((letter, index) => {
    if (letter === word[index - 1]) return COSTS.doubledLetter;
    return VOWELS.includes(letter) ? COSTS.vowel : COSTS.other;
  });
}

function getSubstitutionCost(left: string, right: string): number {
  if (left === right) return 0;
  const similarLetters = VOWELS.includes(left) ? VOWELS : SIMILAR_CONSONANTS;
  return similarLetters.includes(left) && similarLetters.includes(right)
    ? COSTS.similarSound
    : COSTS.other;
}

/**
 * Returns the weighted Damerau-Levenshtein distance from `typed` to each prefix of `word`, indexed
 * by prefix length. The final element is the distance to the whole word.
 */
export function listPrefixDistances(typed: string, word: string): number[] {
  const insertionCosts = listIndelCosts(word);
  let secondPreviousRow: number[] = [];
  let previousRow = [0];
  insertionCosts.forEach((cost, index) => previousRow.push((previousRow[index] ?? 0) + cost));

  listIndelCosts(typed).forEach((deletionCost, typedIndex) => {
    const typedLetter = typed.charAt(typedIndex);
    const row = [(previousRow[0] ?? 0) + deletionCost];
    insertionCosts.forEach((insertionCost, index) => {
      const letter = word.charAt(index);
      const isTransposed = typedLetter === word[index - 1] && letter === typed[typedIndex - 1];
      row.push(
        Math.min(
          (row[index] ?? 0) + insertionCost,
          (previousRow[index + 1] ?? 0) + deletionCost,
          (previousRow[index] ?? 0) + getSubstitutionCost(typedLetter, letter),
          isTransposed ? (secondPreviousRow[index - 1] ?? 0) + COSTS.transposition : Infinity,
        ),
      );
    });
    secondPreviousRow = previousRow;
    previousRow = row;
  });
  return previousRow;
}
