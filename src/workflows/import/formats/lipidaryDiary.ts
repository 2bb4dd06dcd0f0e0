import { QUICK_CHOLESTEROL_RANGE } from '@/domain/diary/logEntry';
import { getBaseQuantity } from '@/domain/food/amounts';
import { NUTRIENT_KEYS, type NutrientSet } from '@/domain/nutrients';
import type { NumberRange } from '@/domain/text/fieldSchemas';
import { csv } from '@/locales/en/csv';

import type { Row } from '../row';
import type { RowRecord, TableFormat } from '../tableFormat';
import {
  createEntryReader,
  createServing,
  readMeal,
  readName,
  type EatenFood,
  type Serving,
} from './foodEntries';
import { acceptsNutrientUnit, NUTRIENT_COLUMNS, readNutrient, readNutrients } from './nutrients';

const LOWER_BOUND_PREFIX = /^at least\s*/i;
const QUANTITY_RANGE: NumberRange = { min: 1e-6, max: 1e9 };
const BASE_QUANTITY_TOLERANCE = 1e-6;

/** Gives a portion its weight or volume from the Amount columns. */
function readServing(row: Row): Serving {
  const quantity = row.readNumber('quantity', QUANTITY_RANGE);
  const name = readName(row, 'unit');
  const serving = createServing(quantity, name);
  const measure = row.readMeasurement('amount');
  if (!measure || quantity === null || name === '') return serving;

  const baseQuantity = row.checkRange('amount', measure.value, QUANTITY_RANGE);
  const basis = measure.unit === 'ml' ? '100ml' : '100g';
  // A portion may be named like a measure, as a weighed drink's "fl oz" is.
  const isMeasure =
    serving.basis === basis &&
    Math.abs(getBaseQuantity(serving.amount) - baseQuantity) < BASE_QUANTITY_TOLERANCE;
  if (isMeasure) return serving;
  return { basis, amount: { quantity, unit: { name, size: baseQuantity / quantity } } };
}

function readFigures(row: Row): Pick<EatenFood, 'totals' | 'lowerBounds'> {
  // Few rows have a lower bound, and one search of the row is faster than one for each nutrient.
  if (!/at least/i.test(row.getContentText())) return { totals: readNutrients(row) };

  const totals: NutrientSet = {};
  const lowerBounds: NutrientSet = {};
  for (const key of NUTRIENT_KEYS) {
    const prefix = LOWER_BOUND_PREFIX.exec(row.readText(key))?.[0] ?? '';
    const amount = readNutrient(row, key, prefix.length);
    if (amount !== null) (prefix ? lowerBounds : totals)[key] = amount;
  }
  return Object.keys(lowerBounds).length > 0 ? { totals, lowerBounds } : { totals };
}

function readFood(row: Row): EatenFood {
  const { totals, lowerBounds } = readFigures(row);
  const { basis, amount } = readServing(row);
  const [name, brand] = [readName(row, 'name'), readName(row, 'brand')];
  return { name, brand, basis, amount, totals, lowerBounds };
}

function readQuickEntry(row: Row): RowRecord {
  const quickCholesterolMg =
    row.readNumber('cholesterolMg', QUICK_CHOLESTEROL_RANGE) ??
    row.skip('emptyCell', 'cholesterolMg');
  const label = readName(row, 'name') || null;
  return {
    table: 'logEntries',
    data: {
      ...row.readDateFields(),
      meal: readMeal(row),
      kind: 'quick',
      quickCholesterolMg,
      label,
    },
  };
}

function createRowReader(): (row: Row) => RowRecord[] {
  const readFoodEntry = createEntryReader(readFood);
  return (row) => [
    row.hasText('type', csv.entryKinds.quick) ? readQuickEntry(row) : readFoodEntry(row),
  ];
}

export const LIPIDARY_ENTRIES: TableFormat = {
  kind: 'lipidary',
  columns: {
    meal: [csv.columns.meal],
    name: [csv.columns.food],
    brand: [csv.columns.brand],
    quantity: [csv.columns.quantity],
    unit: [csv.columns.unit],
    amount: [csv.columns.amount],
    type: [csv.columns.entryKind],
    ...NUTRIENT_COLUMNS,
  },
  requiredFields: [['name'], ['meal'], ['type']],
  acceptsUnit: acceptsNutrientUnit,
  createRowReader,
};

/** Daily totals are derived from the entries, so their rows are neither imported nor skipped. */
export const LIPIDARY_DAILY_TOTALS: TableFormat = {
  kind: 'lipidary',
  columns: { unknownCount: ['Cholesterol: foods with no figure'] },
  requiredFields: [['unknownCount']],
  createRowReader: () => () => [],
};
