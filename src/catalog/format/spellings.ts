/** A term with this `frequency` in `catalog_spellings` is known to be spelled correctly. */
export const TRUSTED_FREQUENCY = 200;

/**
 * Returns the row of `catalog_spellings` that marks `stem` as a correctly spelled word, whether or not
 * a food has it. No query word can contain `=`, so the row is never a prefix match or a correction.
 */
export function getDictionaryTerm(stem: string): string {
  return `=${stem}`;
}

const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

/** Returns a bit set of the letters in `word`, which contains only `a` to `z`. */
export function getLetterMask(word: string): number {
  let mask = 0;
  for (const letter of word) mask |= 1 << (letter.charCodeAt(0) - FIRST_LETTER_CODE);
  return mask;
}
