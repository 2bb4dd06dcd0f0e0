import { getDefaultAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { getUsualAmount } from '@/domain/food/history';
import { MAX_LINE_LENGTH, type Doubt, type FoodLine } from '@/domain/recipes/foodLine';
import { splitWords } from '@/domain/search/words';

import { splitCookingFat } from './cookingFat';
import { findCorrectedAmount, getCorrectionId } from './corrections';
import { addImpliedWords } from './impliedWords';
import type { LineContext, LineSources } from './lineSources';
import { findMatch } from './matching/findMatch';
import type { Match } from './matching/rateCandidate';
import { removeListMarker } from './parsing/normalizeLine';
import { hasLeadingQuantity, type ParsedLine } from './parsing/parseLine';
import { SERVING_UNITS, TRACE_UNITS, UNMEASURED_PATTERN } from './parsing/vocabulary';
import { splitLine } from './splitLine';
import { scaleAmount, weighFood, type Weighing } from './weighing/weighFood';

const HEADING_PATTERN =
  /^(#.*|for (?!breakfast|lunch|dinner|supper)[^\d:]+|ingredients\W*|(serves|makes|yields?|servings)\b.*|[^\d]*:\W*)$/i;

function findCorrectedMatch(
  { corrections }: LineSources,
  line: ParsedLine,
  context: LineContext,
): Omit<Match, 'cost'> | null {
  const correction = corrections.get(getCorrectionId(line.text, context));
  if (!correction) return null;
  const { food } = correction;
  const amount = findCorrectedAmount(correction, line);
  const weighing = amount ? { amount, isAssumed: false } : weighFood(food, line);
  return { food, weighing, isDoubtful: false };
}

/** Whether the line's leading number belongs to the food's name, as in "3 Musketeers". */
function isNumberInName({ text, measures }: ParsedLine, { name, brand }: Food): boolean {
  if (measures[0]?.unitName !== null || !hasLeadingQuantity(text)) return false;
  const leadingWords = splitWords(text).slice(0, 2).join(' ');
  return [...name.split(','), brand ?? ''].some((part) =>
    `${splitWords(part).join(' ')} `.startsWith(`${leadingWords} `),
  );
}

/** A meal's "butter", "a latte" or "2 plates of pasta" is logged by the usual amount. */
function assumeServing({ library }: LineSources, line: ParsedLine, food: Food): Weighing | null {
  const [measure] = line.measures;
  if (UNMEASURED_PATTERN.test(line.text)) return null;
  if (!measure) return { amount: getUsualAmount(food, library.history), isAssumed: true };

  const { quantity, unitName } = measure;
  const isServing =
    unitName === null ? quantity <= 1 || food.category === 'drinks' : SERVING_UNITS.has(unitName);
  const amount = isServing ? scaleAmount(food, getDefaultAmount(food), quantity) : null;
  return amount && { amount, isAssumed: true };
}

/** Whether `line` is "pepper to taste", "2 bay leaves" or a sprig of a herb. Salt is never a trace. */
function isTraceAmount({ measures }: ParsedLine, { name }: Food): boolean {
  if (measures[0]?.unitName === 'sprig') return true;
  return (
    name.startsWith('Spices,') && measures.every(({ unitName }) => TRACE_UNITS.has(unitName ?? ''))
  );
}

async function readFood(
  sources: LineSources,
  parsedLine: ParsedLine,
  context: LineContext,
  { canAssumeServing = context === 'meal' } = {},
): Promise<FoodLine> {
  const { text } = parsedLine;
  const match =
    findCorrectedMatch(sources, parsedLine, context) ??
    (await findMatch(sources, parsedLine, context));
  if (!match) return { status: 'unmatched', text };

  const { food } = match;
  const hasAmount = !isNumberInName(parsedLine, food);
  const line = hasAmount ? parsedLine : { ...parsedLine, measures: [] };
  const weighing =
    (hasAmount ? match.weighing : null) ??
    (canAssumeServing ? assumeServing(sources, line, food) : null);
  if (!weighing) return { status: 'unweighed', text, food, isTrace: isTraceAmount(line, food) };

  const doubts: Doubt[] = [];
  if (match.isDoubtful || line.hasAlternative) doubts.push('food');
  if (weighing.isAssumed || line.isApproximate) doubts.push('amount');
  return { status: 'weighed', text, food, amount: weighing.amount, doubts };
}

/** A cooking fat that the food omits gets its own line, and counts only if its amount is typed. */
async function readFoodAndFat(
  sources: LineSources,
  parsedLine: ParsedLine,
  context: LineContext,
): Promise<FoodLine[]> {
  const wholeLine = await readFood(sources, parsedLine, context);
  const parts = splitCookingFat(wholeLine);
  if (!parts || findCorrectedMatch(sources, parsedLine, context)) return [wholeLine];

  const [food = parts.food] = addImpliedWords([parts.food], context);
  return [
    await readFood(sources, food, context),
    await readFood(sources, parts.fat, context, { canAssumeServing: false }),
  ];
}

/** Returns the non-empty lines of `text`, without list markers. */
export function listTextLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map(removeListMarker)
    .filter(Boolean);
}

/** Reads typed or pasted text. Every line gives at least one result, and one per food it names. */
export async function readLines(
  sources: LineSources,
  text: string,
  context: LineContext,
): Promise<FoodLine[]> {
  const lines: FoodLine[] = [];
  for (const lineText of listTextLines(text)) {
    if (lineText.length > MAX_LINE_LENGTH) {
      lines.push({ status: 'unmatched', text: `${lineText.slice(0, MAX_LINE_LENGTH)}…` });
    } else if (HEADING_PATTERN.test(lineText)) {
      lines.push({ status: 'heading', text: lineText.replace(/^#+ ?|[:*]+$/g, '') });
    } else {
      const parsedLines = await splitLine(sources, lineText, context);
      for (const parsedLine of addImpliedWords(parsedLines, context)) {
        lines.push(...(await readFoodAndFat(sources, parsedLine, context)));
      }
    }
  }
  return lines;
}
