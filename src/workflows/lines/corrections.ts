import { findRecord } from '@/db/recordQueries';
import type { Transaction } from '@/db/userDatabase';
import { MAX_RECORD_ID_LENGTH } from '@/domain/api/limits';
import { isSameUnit, listAmountUnits, type Amount, type FoodAmount } from '@/domain/food/amounts';
import type { LineCorrection } from '@/domain/recipes/foodLine';
import type { RecordChange } from '@/domain/records/tables';
import { stemWord } from '@/domain/search/words';

import type { LineContext } from './lineSources';
import { getDimension } from './parsing/measures';
import { parseLine, type ParsedLine } from './parsing/parseLine';
import { listSizes } from './weighing/countPortions';
import { scaleAmount, weighFood } from './weighing/weighFood';

interface CorrectedLine {
  context: LineContext;
  text: string;
  selection: FoodAmount;
}

/** The same for every amount of a food, so "2 eggs" also corrects "an egg". */
export function getCorrectionId(text: string, context: LineContext): string {
  return `${context}:${parseLine(text).words.map(stemWord).join(' ')}`.slice(
    0,
    MAX_RECORD_ID_LENGTH,
  );
}

/** Returns `bowl`, `large bowl`, or `item` for a bare count. */
function getUnitName(line: ParsedLine): string {
  return [...listSizes(line.stems), line.measures[0]?.unitName ?? 'item'].join(' ');
}

/** Returns the line's amount by what the user once entered for its unit. */
export function findCorrectedAmount(
  { food, unitAmounts }: LineCorrection,
  line: ParsedLine,
): Amount | null {
  const [measure] = line.measures;
  const amount = unitAmounts.find(({ unitName }) => unitName === getUnitName(line))?.amount;
  if (!measure || !amount) return null;
  const isUnitCurrent = listAmountUnits(food).some((unit) => isSameUnit(unit, amount.unit));
  return isUnitCurrent ? scaleAmount(food, amount, measure.quantity) : null;
}

/**
 * Returns the amount in one typed unit, if `selection` defines that unit. Changing "2 eggs" to
 * 2 medium does, and so does weighing "a bowl"; changing "2 eggs" to 3 does not.
 */
function inferUnitAmount(line: ParsedLine, { food, amount }: FoodAmount): Amount | null {
  const [measure] = line.measures;
  if (!measure?.quantity || line.isApproximate) return null;
  const weighing = weighFood(food, line);
  const isOtherPortion =
    getDimension(measure.unitName) === null && amount.quantity === measure.quantity;
  if (weighing && !weighing.isAssumed && !isOtherPortion) return null;
  return { ...amount, quantity: amount.quantity / measure.quantity };
}

export async function saveLineCorrection(
  transaction: Transaction,
  { context, text, selection }: CorrectedLine,
): Promise<RecordChange[]> {
  const parsedLine = parseLine(text);
  if (parsedLine.words.length === 0) return [];
  const id = getCorrectionId(text, context);
  const { food } = selection;
  const previous = await findRecord(transaction, 'lineCorrections', id);
  const previousAmounts = previous?.food.id === food.id ? previous.unitAmounts : [];

  const unitName = getUnitName(parsedLine);
  const amount = inferUnitAmount(parsedLine, selection);
  const unitAmounts = amount
    ? [...previousAmounts.filter((entry) => entry.unitName !== unitName), { unitName, amount }]
    : previousAmounts;
  return transaction.applyChanges([{ table: 'lineCorrections', id, data: { food, unitAmounts } }]);
}
