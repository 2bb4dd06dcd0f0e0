import hashString from '@emotion/hash';

import { sumNutrient } from '@/domain/diary/totals';
import { getHealthStoreEntryId } from '@/domain/exercise/exerciseEntry';
import { isMeasureUnit } from '@/domain/food/amounts';
import { MAX_FOOD_NAME_LENGTH } from '@/domain/food/food';
import { LIPID_KEYS } from '@/domain/health/lipidResult';
import { convertVital, getVitalScale } from '@/domain/health/vitals';
import { roundToDecimals } from '@/domain/text/formatNumber';

import type { RowRecord } from './tableFormat';

const ID_DECIMALS = 2;
const COMPARED_NUTRIENTS = ['kcal', 'cholesterolMg'] as const;

function normalizeName(name: string): string {
  return name.trim().slice(0, MAX_FOOD_NAME_LENGTH).normalize().toLowerCase().replace(/\s/g, '');
}

function describeSubject({ table, data }: RowRecord): (string | number)[] {
  if (table === 'vitalReadings') return [data.vital];
  if (table === 'exerciseEntries') {
    return data.source === 'manual' ? [normalizeName(data.name), data.minutes] : [data.store];
  }
  if (table !== 'logEntries') return [];
  if (data.kind === 'quick') {
    const cholesterolMg = roundToDecimals(data.quickCholesterolMg, ID_DECIMALS);
    return [data.meal, normalizeName(data.label ?? ''), cholesterolMg];
  }
  const { quantity, unit } = data.amount;
  return [
    data.meal,
    normalizeName(data.food.name),
    roundToDecimals(quantity, ID_DECIMALS),
    normalizeName(isMeasureUnit(unit) ? unit : unit.name),
  ];
}

/**
 * Returns a key that two records share if they may be the same. It leaves out a food's nutrients,
 * because two exports of one diary can have different columns.
 */
export function getSubjectKey(record: RowRecord): string {
  return [record.table, record.data.date, ...describeSubject(record)].join('\n');
}

/** Whether `imported` is unknown, or could be `stored` rounded to `decimals`. */
function agreesWith(imported: number | null, stored: number | null, decimals: number): boolean {
  if (imported === null) return true;
  return stored !== null && Math.abs(imported - stored) < 0.5001 * 10 ** -decimals;
}

/** Compares the figures of two records that have the same subject key. */
export function hasSameFigures(imported: RowRecord, stored: RowRecord): boolean {
  const { table, data } = imported;
  if (table === 'logEntries' && stored.table === table) {
    return COMPARED_NUTRIENTS.every((key) =>
      agreesWith(sumNutrient([data], key).amount, sumNutrient([stored.data], key).amount, 0),
    );
  }
  if (table === 'lipidResults' && stored.table === table) {
    return LIPID_KEYS.every((key) => agreesWith(data[key], stored.data[key], 0));
  }
  if (table === 'weightEntries' && stored.table === table) {
    return agreesWith(data.kg, stored.data.kg, 1);
  }
  if (table === 'vitalReadings' && stored.table === table) {
    const { value, diastolic } = convertVital(stored.data, data.unit);
    const { decimals } = getVitalScale(data.vital, data.unit);
    return (
      agreesWith(data.value, value, decimals) && agreesWith(data.diastolic, diastolic, decimals)
    );
  }
  if (table === 'dayNotes' && stored.table === table) {
    return data.text.trim() === stored.data.text.trim();
  }
  return true;
}

/** Whether two panels of one day are the same blood test: the lipids that both have agree. */
export function isSameBloodTest(imported: RowRecord, stored: RowRecord): boolean {
  if (imported.table !== 'lipidResults' || stored.table !== 'lipidResults') return false;
  const sharedKeys = LIPID_KEYS.filter(
    (key) => imported.data[key] !== null && stored.data[key] !== null,
  );
  return (
    sharedKeys.length > 0 &&
    sharedKeys.every((key) => agreesWith(imported.data[key], stored.data[key], 0))
  );
}

/** Returns the id of a record that exists at most once on its day, or null for any other. */
export function getNaturalId({ table, data }: RowRecord): string | null {
  if (table === 'dayNotes') return data.date;
  const isDailyTotal = table === 'exerciseEntries' && data.source === 'healthStore';
  return isDailyTotal ? getHealthStoreEntryId(data.store, data.date) : null;
}

function listMeasuredValues({ table, data }: RowRecord): (number | null)[] {
  if (table === 'lipidResults') return LIPID_KEYS.map((key) => data[key]);
  if (table === 'vitalReadings') return [data.value, data.diastolic];
  return table === 'weightEntries' ? [data.kg] : [];
}

/**
 * Returns the id of `record` without its occurrence number. It depends only on the content, so two
 * devices that import one file create the same records.
 */
export function getIdPrefix(record: RowRecord): string {
  const values = listMeasuredValues(record).map((value) => value?.toFixed(ID_DECIMALS));
  return `import:${record.data.date}:${hashString([getSubjectKey(record), ...values].join('\n'))}`;
}
