import { applyRewrites, type Rewrite } from './rewrites';

/** The index of each word is its value. */
const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
/** The index of each word is a tenth of its value. */
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const SMALL_NUMBER = SMALL_NUMBERS.join('|');
const CARDINAL_PATTERN = new RegExp(
  `^(?:(${SMALL_NUMBER}) hundred(?: and)? )?(?:(${TENS.slice(2).join('|')})\\b[ -]?)?(?:(${SMALL_NUMBER})\\b[ -]?)?`,
  'i',
);

const ARTICLE_REWRITES: Rewrite[] = [
  [/^(a few|a little|a bit of|some|several) /i, ''],
  [/^(a )?couple( of)? /i, 'two '],
  [/^an? /i, 'one '],
];

const FRACTION_REWRITES: Rewrite[] = [
  [/^(\d+) (\w+ )?and (a |one )?half\b/i, '$1 1/2 $2'],
  [/^(\d+) (\w+ )?and (a |one )quarter\b/i, '$1 1/4 $2'],
  [/^(\d+) (?:and|&) (?=\d\/\d|[¼-¾⅐-⅞])/i, '$1 '],
  [/^(1 )?half\b(?![ -]?(and\b|&|fat\b))-?/i, '1/2 '],
  [/^([12]) thirds?\b/i, '$1/3'],
  [/^quarter(?= (of|an?|cup)\b)/i, '1/4'],
  [/^([13]) quarters?\b(?![ -]pounder)/i, '$1/4'],
  [/^([\d/ ¼-¾⅐-⅞]+) (of )?an? /i, '$1 '],
];

function replaceCardinal(text: string): string {
  const [words = '', hundreds = 'zero', tens = 'zero', ones = 'zero'] =
    CARDINAL_PATTERN.exec(text.toLowerCase()) ?? [];
  const value =
    100 * SMALL_NUMBERS.indexOf(hundreds) + 10 * TENS.indexOf(tens) + SMALL_NUMBERS.indexOf(ones);
  return value === 0 ? text : `${value} ${text.slice(words.length)}`;
}

/** Writes a leading quantity in digits: "one and a half cups" gives "1 1/2 cups". */
export function replaceNumberWords(text: string): string {
  return applyRewrites(replaceCardinal(applyRewrites(text, ARTICLE_REWRITES)), FRACTION_REWRITES);
}
