import { MAX_NOTE_LENGTH } from '@/domain/diary/dayNote';
import { getLikelyLipidUnit } from '@/domain/health/lipidInput';
import { LIPID_KEYS, LIPID_UNITS, type LipidUnit } from '@/domain/health/lipidResult';
import { WEIGHT_UNITS } from '@/domain/health/weightEntry';

import { parseUnit, type Unit } from '../headerText';
import type { Measurement } from '../numberText';
import type { Row, TableContext } from '../row';
import { SkippedRowError, type SkippedRow } from '../skippedRows';
import type { Field, RowRecord, TableFormat } from '../tableFormat';
import {
  createPanel,
  createWeightRecord,
  LIPID_NAMES,
  type LipidMeasurement,
} from './measurements';

const WEIGHT_NAMES = ['Weight', 'Body weight', 'Wt', 'kg', 'lb'];
const UNIT_NAMES = ['Unit', 'Units'];
/** Beside these, "Weight" is a food's. */
const FOOD_LOG_NAMES = ['Food', 'Food name', 'Meal', 'Exercise'];
/** Beside these, "Cholesterol" is what was eaten and not a blood result. */
const DIET_NAMES = ['Calories', 'Energy', 'kcal', 'Fat', 'Protein', 'Saturated fat'];

interface RowFigures {
  weight: Measurement | null;
  lipids: LipidMeasurement[];
  invalidCells: SkippedRow[];
}

function isResultUnit(unit: Unit | null): boolean {
  return unit !== 'mg' && unit !== 'percent';
}

/** A figure with no unit takes the Unit column's, unless that is one of `excludedUnits`. */
function readFigure(row: Row, field: Field, excludedUnits: readonly Unit[]): Measurement | null {
  const measurement = row.readMeasurement(field);
  const unit = parseUnit(row.readText('unit'));
  if (!measurement || measurement.unit || !unit || excludedUnits.includes(unit)) return measurement;
  return { ...measurement, unit };
}

/** A cell such as `<40` or `pending` gives no figure, and does not skip the rest of its row. */
function readFigures(row: Row): RowFigures {
  const invalidCells: SkippedRow[] = [];
  function readValidFigure(field: Field, excludedUnits: readonly Unit[]): Measurement | null {
    try {
      return readFigure(row, field, excludedUnits);
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      invalidCells.push(error.skippedRow);
      return null;
    }
  }

  const weight = readValidFigure('weight', LIPID_UNITS);
  const lipids = LIPID_KEYS.flatMap((key) => {
    const measurement = readValidFigure(key, WEIGHT_UNITS);
    return measurement ? [{ ...measurement, key, field: key }] : [];
  });
  return { weight, lipids, invalidCells };
}

/** Returns the row's own note, followed by a line for each of `invalidCells`: `LDL: <40`. */
function readPanelNote(row: Row, invalidCells: readonly SkippedRow[]): string | null {
  const cellLines = invalidCells.map(({ column, text }) => `${column}: ${text}`);
  const note = [row.readText('note'), ...cellLines].filter(Boolean).join('\n');
  return note.length > MAX_NOTE_LENGTH ? row.skip('noteTooLong') : note || null;
}

/** Returns the unit of the values that state none, or null if the table does not determine it. */
function inferLipidUnit(rows: readonly Row[]): LipidUnit | null {
  const measurements = rows.flatMap((row) => readFigures(row).lipids);
  const statedUnits = new Set(measurements.flatMap(({ unit }) => unit ?? []));
  const likelyUnits = new Set(
    measurements.flatMap(({ key, value, unit }) => (unit ? [] : getLikelyLipidUnit(key, value))),
  );
  // No other unit gives numbers this large, whereas small ones could also be g/L.
  if (!likelyUnits.has('mmolL')) return 'mgDl';
  if (statedUnits.size !== 1) return null;
  return LIPID_UNITS.find((unit) => statedUnits.has(unit) && likelyUnits.has(unit)) ?? null;
}

function createRowReader(table: TableContext): (row: Row) => RowRecord[] {
  const { rows, askQuestion, reportOmittedCell } = table;
  const inferredUnit = inferLipidUnit(rows);
  const getDefaultUnit = (example: string): LipidUnit =>
    inferredUnit ?? askQuestion('lipidUnit', example);

  return (row) => {
    // First, so that a row without a date, such as a sheet's averages, is skipped for that reason.
    row.readDay();
    const records: RowRecord[] = [];
    const { weight, lipids, invalidCells } = readFigures(row);
    if (weight) records.push(createWeightRecord(row, 'weight', weight, askQuestion));
    if (lipids.length > 0) {
      const note = readPanelNote(row, invalidCells);
      const panel = createPanel(row, lipids, getDefaultUnit);
      const data = { ...panel, isFasting: row.readBoolean('fasting'), note };
      records.push({ table: 'lipidResults', data });
    }

    if (records.length === 0) {
      if (invalidCells[0]) throw new SkippedRowError(invalidCells[0]);
      row.skip('noFigures');
    }
    const reason = lipids.length > 0 ? 'keptInNote' : 'invalidNumber';
    for (const cell of invalidCells) reportOmittedCell({ ...cell, reason });
    return records;
  };
}

export const LIPID_SPREADSHEET: TableFormat = {
  kind: 'spreadsheet',
  columns: {
    ...LIPID_NAMES,
    weight: WEIGHT_NAMES,
    unit: UNIT_NAMES,
    fasting: ['Fasting', 'Fasted'],
    note: ['Note', 'Notes', 'Comment', 'Comments'],
  },
  requiredFields: [LIPID_KEYS],
  excludedNames: [...FOOD_LOG_NAMES, ...DIET_NAMES],
  acceptsUnit: (_field, unit) => isResultUnit(unit),
  createRowReader,
};

/** Beside `DIET_NAMES`, only the columns that must be blood results are read. */
export const DIET_AND_LIPID_SPREADSHEET: TableFormat = {
  ...LIPID_SPREADSHEET,
  excludedNames: FOOD_LOG_NAMES,
  acceptsUnit: (field, unit) =>
    field === 'totalMgDl' ? unit === 'mgDl' || unit === 'mmolL' : isResultUnit(unit),
};

/** MyFitnessPal's Measurement Summary has this form too. */
export const WEIGHT_SPREADSHEET: TableFormat = {
  kind: 'spreadsheet',
  columns: { weight: WEIGHT_NAMES, unit: UNIT_NAMES },
  requiredFields: [['weight']],
  excludedNames: FOOD_LOG_NAMES,
  createRowReader,
};
