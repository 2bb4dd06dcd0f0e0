import type { LineContext } from './lineSources';
import { parseLine, type ParsedLine } from './parsing/parseLine';
import type { Rewrite } from './parsing/rewrites';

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
  // The range marks the amount as assumed.
  {
    context: 'meal',
    previousPattern: /\b(coffees?|teas?|americanos?)$/i,
    rewrite: [/^((whole|skim|skimmed|semi.skimmed|oat|soya?|almond) )?milk$/i, '1-3 tbsp $&'],
  },
  { context: 'recipe', rewrite: [/(cups?|ml|pints?)( of)? cream$/i, '$1 heavy cream'] },
  // The drink of this name has a tenth of the saturated fat.
  {
    context: 'recipe',
    rewrite: [/^(?!.*\b(beverage|carton|drink))(.*)coconut milk/i, '$2canned coconut milk'],
  },
];

/** Reads each food with the words that its neighbors or `context` imply. `text` stays as typed. */
export function addImpliedWords(lines: readonly ParsedLine[], context: LineContext): ParsedLine[] {
  return lines.map((line, index) => {
    const implication = IMPLICATIONS.find(
      (candidate) =>
        (candidate.context ?? context) === context &&
        candidate.rewrite[0].test(line.text) &&
        (candidate.previousPattern?.test(lines[index - 1]?.text ?? '') ?? true) &&
        (candidate.nextPattern?.test(lines[index + 1]?.text ?? '') ?? true),
    );
    if (!implication) return line;
    const { text, hasAlternative } = line;
    return { ...parseLine(text.replace(...implication.rewrite)), text, hasAlternative };
  });
}
