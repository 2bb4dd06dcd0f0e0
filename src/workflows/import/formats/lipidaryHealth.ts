import { MAX_NOTE_LENGTH } from '@/domain/diary/dayNote';
import { MET_RANGE, MINUTES_RANGE } from '@/domain/exercise/exercise';
import { VITAL_KEYS, VITALS, type VitalKey } from '@/domain/health/vitals';
import type { NumberRange } from '@/domain/text/fieldSchemas';
import { csv } from '@/locales/en/csv';
import { measures } from '@/locales/en/measures';

import type { Row } from '../row';
import type { RowRecord, TableFormat } from '../tableFormat';
import { readName } from './foodEntries';

const ACTIVITY_RANGE: NumberRange = { min: 0, max: 1e6 };
/** A reading that was typed in one unit can lie just outside the other unit's range. */
const RANGE_MARGIN = 1.2;

function readVital(row: Row, vital: VitalKey): RowRecord[] {
  const measurement = row.readMeasurement(vital);
  if (!measurement) return [];

  const { us, metric, hasDiastolic } = VITALS[vital];
  const { unit, range } =
    [us, metric].find((scale) => scale.unit === measurement.unit) ??
    row.skip('unsupportedUnit', vital);
  const widenedRange = { min: range.min / RANGE_MARGIN, max: range.max * RANGE_MARGIN };
  const value = row.checkRange(vital, measurement.value, widenedRange);
  const diastolic = hasDiastolic
    ? (row.readNumber('diastolic', range) ?? row.skip('emptyCell', 'diastolic'))
    : null;
  const data = { ...row.readDateFields(), vital, unit, value, diastolic };
  return [{ table: 'vitalReadings', data }];
}

function readVitalRow(row: Row): RowRecord[] {
  const records = VITAL_KEYS.flatMap((vital) => readVital(row, vital));
  return records.length > 0 ? records : row.skip('noFigures');
}

export const LIPIDARY_VITALS: TableFormat = {
  kind: 'lipidary',
  columns: {
    ...Object.fromEntries(VITAL_KEYS.map((vital) => [vital, [measures.vitals[vital]]])),
    bloodPressure: [csv.columns.systolic],
    diastolic: [csv.columns.diastolic],
  },
  requiredFields: [['bloodPressure'], ['diastolic'], ['lipoproteinA']],
  createRowReader: () => readVitalRow,
};

function readHealthStoreEntry(row: Row): RowRecord {
  const store = /apple/i.test(row.readText('name')) ? 'appleHealth' : 'healthConnect';
  const minutes = row.readNumber('minutes', ACTIVITY_RANGE);
  const figures = {
    minutes: minutes && Math.round(minutes),
    kcal: row.readNumber('kcal', ACTIVITY_RANGE),
  };
  return {
    table: 'exerciseEntries',
    data: { source: 'healthStore', store, date: row.readDay(), ...figures },
  };
}

function readManualEntry(row: Row): RowRecord {
  const name = readName(row, 'name') || row.skip('emptyCell', 'name');
  const minutes = row.readNumber('minutes', MINUTES_RANGE) ?? row.skip('emptyCell', 'minutes');
  return {
    table: 'exerciseEntries',
    data: {
      ...row.readDateFields(),
      source: 'manual',
      exerciseId: `imported:${name.toLowerCase()}`,
      name,
      minutes: Math.round(minutes),
      met: row.readNumber('met', MET_RANGE) ?? row.skip('emptyCell', 'met'),
      kcal: row.readNumber('kcal', ACTIVITY_RANGE) ?? row.skip('emptyCell', 'kcal'),
    },
  };
}

function readExerciseRow(row: Row): RowRecord[] {
  const isDailyTotal = row.hasText('type', csv.exerciseSources.healthStore);
  return [isDailyTotal ? readHealthStoreEntry(row) : readManualEntry(row)];
}

export const LIPIDARY_EXERCISE: TableFormat = {
  kind: 'lipidary',
  columns: {
    name: [csv.columns.exercise],
    minutes: [csv.columns.duration],
    kcal: [csv.columns.energyBurned],
    met: [csv.columns.met],
    type: [csv.columns.source],
  },
  requiredFields: [['name'], ['minutes'], ['kcal'], ['met'], ['type']],
  createRowReader: () => readExerciseRow,
};

function readNoteRow(row: Row): RowRecord[] {
  const text = row.readText('note') || row.skip('emptyCell', 'note');
  if (text.length > MAX_NOTE_LENGTH) row.skip('noteTooLong');
  return [{ table: 'dayNotes', data: { date: row.readDay(), text } }];
}

export const LIPIDARY_NOTES: TableFormat = {
  kind: 'lipidary',
  columns: { note: [csv.columns.dayNote] },
  requiredFields: [['note']],
  createRowReader: () => readNoteRow,
};
