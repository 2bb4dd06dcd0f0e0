import { convertToOrdinaryCase, getComparisonKey, normalizeText } from './text';

const PLACEHOLDER_PATTERN =
  /^(not a branded item|no manufacturer|no brand( owner .*)?|gs1 .*|unbranded|unknown|none|null|n\/?a|[^\p{L}\d]*)$/iu;

const COMPANY_SUFFIX_PATTERN =
  /(?<!&|\band|\bof)[ ,]+(gmbh.*|(inc|co|usa)\.?[/-].+|inc\. .+|inc|incorporated|l\.?l\.?c|l\.?[pc]|ltd|limited|corp|corporation|co|company|companies|co-?operative|plc|pty|s\.?p\.?a|s\.?r\.?l|s\.?a|de c\.?v|sales|operations|holdings?|u\.?s\.?a?|north america)\.?$/i;

/** Companies whose name in the source is not the one on the shop. */
const TRADING_NAMES = new Map([
  ['walmartstores', 'Walmart'],
  ['targetstores', 'Target'],
  ['hebuttgrocery', 'H-E-B'],
  ['aldibenner', 'Aldi'],
  ['iga', 'IGA'],
]);

function removeCompanySuffixes(name: string): string {
  const shorterName = name.replace(COMPANY_SUFFIX_PATTERN, '');
  return shorterName === name ? name : removeCompanySuffixes(shorterName.replace(/^the /i, ''));
}

/** Returns the brand as a shopper would say it ("The Kroger Co." is Kroger), or null for none. */
export function cleanBrand(text: string): string | null {
  const name = normalizeText(text.replace(/[[\]]/g, ''));
  if (PLACEHOLDER_PATTERN.test(name)) return null;
  const shortName = removeCompanySuffixes(name);
  const isLowerCase = shortName === shortName.toLowerCase();
  return (
    TRADING_NAMES.get(getComparisonKey(shortName)) ??
    convertToOrdinaryCase(isLowerCase ? shortName.toUpperCase() : shortName)
  );
}
