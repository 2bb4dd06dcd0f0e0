import { isFraction, parseNumber } from '@/domain/text/parseNumber';

import type { Row } from '../row';
import type { RowRecord, TableFormat } from '../tableFormat';
import { createEntryReader, createServing, readName, type EatenFood } from './foodEntries';
import { createWeightRecord } from './measurements';
import { acceptsNutrientUnit, NUTRIENT_COLUMNS, readNutrients } from './nutrients';

function skipIfDeleted(row: Row): void {
  if (row.readBoolean('deleted')) row.skip('deleted');
}

function readQuantity(row: Row): number | null {
  const text = row.readText('quantity');
  return isFraction(text) ? parseNumber(text) : (row.readMeasurement('quantity')?.value ?? null);
}

function readFood(row: Row): EatenFood {
  const serving = createServing(readQuantity(row), readName(row, 'unit'));
  return { name: readName(row, 'name'), ...serving, totals: readNutrients(row) };
}

function createFoodLogReader(): (row: Row) => RowRecord[] {
  const readEntry = createEntryReader(readFood);
  return (row) => {
    skipIfDeleted(row);
    if (/^exercises?$/i.test(row.readText('meal'))) row.skip('exercise', 'name');
    return [readEntry(row)];
  };
}

/** `food-logs.csv`, and the weekly summary, whose `Type` is a meal or Exercise. */
export const LOSE_IT_FOODS: TableFormat = {
  kind: 'loseIt',
  columns: {
    name: ['Name'],
    meal: ['Meal', 'Type'],
    quantity: ['Quantity'],
    unit: ['Units'],
    deleted: ['Deleted'],
    ...NUTRIENT_COLUMNS,
  },
  requiredFields: [['name'], ['meal'], ['quantity'], ['kcal']],
  acceptsUnit: acceptsNutrientUnit,
  hasUsDates: true,
  integerFields: ['kcal'],
  createRowReader: createFoodLogReader,
};

export const LOSE_IT_WEIGHTS: TableFormat = {
  kind: 'loseIt',
  columns: { weight: ['Weight'], deleted: ['Deleted'] },
  requiredFields: [['weight'], ['deleted']],
  hasUsDates: true,
  createRowReader({ askQuestion }) {
    return (row) => {
      skipIfDeleted(row);
      const weight = row.readMeasurement('weight') ?? row.skip('emptyCell', 'weight');
      return [createWeightRecord(row, 'weight', weight, askQuestion)];
    };
  },
};
