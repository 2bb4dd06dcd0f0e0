import { parseNumber } from '@/domain/text/parseNumber';

import { replaceNumberWords } from './numberWords';
import { applyRewrites, type Rewrite } from './rewrites';

const LIST_MARKER_PATTERN = /^(?:\[[ x]?\]|\d{1,2}[.)]\s|[^\p{L}\p{N}.(#])+/u;

const WORD_ORDER_REWRITES: Rewrite[] = [
  [/^for (breakfast|lunch|dinner|supper),? /i, ''],
  [/^(i (had|ate|drank) |optional:? )?(about |around |approx\w*\.? |roughly )?/i, ''],
  [/^(?:\w+ ){0,2}(juice|zest) (?:of|from) ([^,(]+)/i, '$2 $1'],
  [/^(?:the )?(white|yolk)s? (?:of|from) ([^,(]*\begg)s?\b/i, '$2 $1'],
  // "Eggs x2" and "Toast: 2 slices".
  [/^(\D+?)(?: [x×] ?|: | [-–] )([\d./]+(?: [a-z]+)?)$/i, '$2 $1'],
];

const NOTATION_REWRITES: Rewrite[] = [
  [/\b(\d+)-(?=\d\/\d)/g, '$1 '],
  [/([\d¼-¾⅐-⅞])(?:- ?)?(?=[a-z])/gi, '$1 '],
  [/(\d)["”]/g, '$1 inch '],
  [/^(\d+) ?[x×](?=[ \d])/i, '$1 '],
  // "80/20" is the ratio of lean meat to fat.
  [/\b([789]\d)\/([12]?\d|30)\b/g, '$1% lean $2% fat'],
  [/([a-z])\/(?=[\d¼-¾⅐-⅞])/gi, '$1 / '],
  [/(\d [tT])\./g, '$1'],
  [/\b(?:tbsps|tbl?s|tblsp?|tbl|tablespoonfuls)\b/gi, 'tbsp'],
  [/\b(?:tsps|teaspoonfuls)\b/gi, 'tsp'],
  [/(\d) (?:grs?|gms?|grammes?)\b/gi, '$1 g'],
  [/(\d) (?:kilos?|kgs)\b/gi, '$1 kg'],
  [/litre/gi, 'liter'],
  [/\bfl\. ?oz/gi, 'fl oz'],
];

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes the bullet, check box or item number of a pasted list. */
export function removeListMarker(text: string): string {
  return collapseSpaces(text).replace(LIST_MARKER_PATTERN, '');
}

/** Rewrites `text` into the notation that parse-ingredient reads, with any count first. */
export function normalizeLine(text: string): string {
  const orderedText = applyRewrites(collapseSpaces(text), WORD_ORDER_REWRITES);
  const numericText = replaceNumberWords(orderedText).replace(/\d+(,\d+)+/g, (digits) =>
    String(parseNumber(digits) ?? digits),
  );
  return collapseSpaces(applyRewrites(numericText, NOTATION_REWRITES));
}
