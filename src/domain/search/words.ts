/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l' };

/** A decimal number, or a run of letters in any script. */
const WORD_PATTERN = /\d+(?:\.\d+)?|[\p{L}\p{M}]+/gu;

/** Words of up to this length keep their suffix: `gas`, `pie`. */
const MAX_UNSTEMMED_LENGTH = 3;

/** Splits `text` into lowercase words without accents or apostrophes. `&` becomes `and`. */
export function splitWords(text: string): string[] {
  const normalized = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼ`´]/g, '')
    .replace(/[æœøßł]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/&/g, ' and ');
  return normalized.match(WORD_PATTERN) ?? [];
}

/**
 * Maps the singular and the plural of `word` to one stem, which need not be an English word:
 * `berry` and `berries` give `berri`; `cookie` and `cookies` give `cooki`.
 */
export function stemWord(word: string): string {
  if (!/[esy]$/.test(word)) return word;
  const singular =
    word.length > MAX_UNSTEMMED_LENGTH
      ? word.replace(/(lea|loa|hal)ves$/, '$1f').replace(/([^s])s$/, '$1')
      : word;
  const stem =
    singular.length > MAX_UNSTEMMED_LENGTH
      ? singular.replace(/(ch|sh|ss|[xoi])e$/, '$1')
      : singular;
  return stem.replace(/(.[^aeiou])y$/, '$1i');
}

export function splitStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}
