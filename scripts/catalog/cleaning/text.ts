const ACRONYMS = new Set(
  'AA AG AHA ALA ARA DHA EAS EPA EVOO EZ GMO HEB IBC IGA IHOP II III IPA IQF NY NYC RTE UHT UK US USA USDA XO'.split(
    ' ',
  ),
);
/** Words without a vowel are taken for initials (BBQ, CVS), except these. */
const ABBREVIATIONS = new Set('DR JR MR MRS MS MT MTN ST'.split(' '));
const UNITS = new Set('CT FL G KG LB LBS MG ML OZ PK PC PCS'.split(' '));
const MINOR_WORDS = new Set(
  'A AN AND AT AU BY CON DE DEL DI FOR FROM IN N OF ON OR THE TO WITH'.split(' '),
);

const WORD_PATTERN = /\p{L}+(?:'\p{L}+)*/gu;

const NAMED_ENTITIES: Record<string, string> = { amp: '&', quot: '"', apos: "'", nbsp: ' ' };

function decodeHtmlEntity(_entity: string, name: string): string {
  return NAMED_ENTITIES[name.toLowerCase()] ?? String.fromCodePoint(Number(name.slice(1)));
}

/** Straightens quotes, removes trademark signs and control characters, and regularises spacing. */
export function normalizeText(text: string): string {
  return (
    text
      .replace(/&(amp|quot|apos|nbsp|#\d{1,5});/gi, decodeHtmlEntity)
      // U+0091 to U+0094 are the quotes of Windows-1252, read as Latin-1.
      .replace(/[‘’`´\u0091\u0092]/g, "'")
      .replace(/[“”\u0093\u0094]/g, '"')
      .replace(/[®™©*\ufffd]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .replace(/( ?,)+/g, ',')
      .replace(/,(?=\p{L})|(?<=\p{L}),(?=\d)/gu, ', ')
      .replace(/(?<=\p{L}{2})-?\((?!s\))/giu, ' (')
      .replace(/^[ ,;:-]+|[ ,;:-]+$/g, '')
  );
}

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function listWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/['\p{M}]/gu, '')
    .replaceAll('&', ' and ');
  return plainText.match(/[\p{L}\d]+/gu) ?? [];
}

/** Returns a key that is equal for texts that differ only in case, accents, spacing or punctuation. */
export function getComparisonKey(text: string): string {
  return listWords(text).join('');
}

export function isAcronym(word: string): boolean {
  return ACRONYMS.has(word) || (/^[B-DF-HJ-NP-TV-XZ]{1,4}$/.test(word) && !ABBREVIATIONS.has(word));
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function capitalizeWord(word: string): string {
  return capitalizeFirstLetter(word.toLowerCase()).replace(
    /(?<=^(Mc|[ODL]'))\p{L}{3}/u,
    capitalizeFirstLetter,
  );
}

function recaseWord(word: string, textBefore: string, textAfter: string): string {
  if (word === 'PH') return 'pH';
  if (UNITS.has(word) && /(\d ?|FL\.? )$/.test(textBefore)) return word.toLowerCase();
  if (/^(ST|ND|RD|TH|S)$/.test(word) && /\d'?$/.test(textBefore)) return word.toLowerCase();
  const isMidPhrase = /[^,:(][ '-]$/.test(textBefore) && /^['-]? ?[\p{L}\d]/u.test(textAfter);
  const isLetterName = word === 'A' && !/\b(IN|WITH|ON|OF|FOR|AND) $/.test(textBefore);
  if (MINOR_WORDS.has(word) && isMidPhrase && !isLetterName) return word.toLowerCase();
  return isAcronym(word) ? word : capitalizeWord(word);
}

/** Puts words written in capitals into title case, and leaves the other words as they are. */
export function convertToOrdinaryCase(text: string): string {
  // Without a longer word in capitals, short ones in mixed-case text are initials: "DQ Sandwich".
  if (/\p{Ll}/u.test(text) && !/[\p{Lu}']{4}/u.test(text)) return text;
  return text.replace(WORD_PATTERN, (word, offset: number) =>
    /^(Mc)?[\p{Lu}']+('s)?$/u.test(word)
      ? recaseWord(word, text.slice(0, offset), text.slice(offset + word.length))
      : word,
  );
}
