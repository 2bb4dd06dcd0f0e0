import type { LineContext } from './lineSources';
import { parseLine, type ParsedLine } from './parsing/parseLine';
import { applyRewrites, type Rewrite } from './parsing/rewrites';

interface Implication {
  /** Omit it if the implication holds in every context. */
  context?: LineContext;
  /** What the text of the preceding food must match. */
  previousPattern?: RegExp;
  /** What the text of the following food must match. */
  nextPattern?: RegExp;
  rewrite: Rewrite;
}

const IMPLICATIONS: Implication[] = [
  { nextPattern: /^chips$/i, rewrite: [/^(fish|cod|haddock)$/i, 'battered fried $1'] },
  {
    previousPattern: /\b(fish( fingers)?|cod|haddock|scampi|steak|gammon|eggs?|sausages?|pie)$/i,
    rewrite: [/^chips$/i, 'fries'],
  },
  { nextPattern: /\btoast$/i, rewrite: [/^beans$/i, 'baked beans'] },
  { previousPattern: /\bjacket potato$/i, rewrite: [/^beans$/i, 'baked beans'] },
  // The range marks the amount as assumed.
  {
    context: 'meal',
    previousPattern: /\b(coffees?|teas?|americanos?)$/i,
    rewrite: [/^((whole|skim|skimmed|semi.skimmed|oat|soya?|almond) )?milk$/i, '1-3 tbsp $&'],
  },
  { context: 'recipe', rewrite: [/(cups?|ml|pints?)( of)? cream$/i, '$1 heavy cream'] },
  // A standard can is 400 g in Britain and 15 oz in the US. The line must not state a size.
  {
    rewrite: [
      /^(an?|one|two|[\d/½]+) (can|tin)s? ((?! in )\D)*\b(beans|chickpeas|lentils|tomatoes|(sweet)?corn(?! beef)|pumpkin|coconut milk)\b(?=\D*$)/i,
      '$& (400-425 g)',
    ],
  },
  {
    context: 'meal',
    rewrite: [/\b(bag|pack|packet)s? of \D*\b(crisps|chips|pretzels)$/i, '$& (25-40 g)'],
  },
  // Unlike "juice of an orange", this is not the yield of one fruit.
  {
    context: 'meal',
    rewrite: [/^(an?|\d|(?:a )?(?:small|large)) (\w+ juice|oj)s?$/i, '$1 glass $2'],
  },
  {
    rewrite: [/^(an?|1)[ -](inch|thumb)\b\D*\bginger\b\D*$/i, '1-2 tbsp fresh ginger'],
  },
  // The drink of this name has a tenth of the saturated fat.
  {
    context: 'recipe',
    rewrite: [/^(?!.*\b(beverage|carton|drink))(.*)coconut milk/i, '$2canned coconut milk'],
  },
];

/** Reads each food with the words that its neighbors or `context` imply. `text` stays as typed. */
export function addImpliedWords(lines: readonly ParsedLine[], context: LineContext): ParsedLine[] {
  return lines.map((line, index) => {
    const rewrites = IMPLICATIONS.filter(
      (implication) =>
        (implication.context ?? context) === context &&
        (implication.previousPattern?.test(lines[index - 1]?.text ?? '') ?? true) &&
        (implication.nextPattern?.test(lines[index + 1]?.text ?? '') ?? true),
    ).map(({ rewrite }) => rewrite);
    const { text, hasAlternative } = line;
    const fullText = applyRewrites(text, rewrites);
    return fullText === text ? line : { ...parseLine(fullText), text, hasAlternative };
  });
}
