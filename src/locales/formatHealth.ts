import type { ExerciseEntry } from '@/domain/exercise/exerciseEntry';
import type { MedicineData, MedicineEvent } from '@/domain/health/medicine';
import {
  convertVital,
  getVitalScale,
  VITALS,
  type VitalKey,
  type VitalMeasurement,
} from '@/domain/health/vitals';
import { convertWeightFromKg, getWeightUnit } from '@/domain/health/weightEntry';
import { formatFixed, formatNumber, roundToDecimals } from '@/domain/text/formatNumber';
import type { UnitSystem } from '@/domain/units';

import type { measures } from './en/measures';
import { formatDay } from './formatDay';
import { i18n } from './i18n';

const WEIGHT_DECIMALS = 1;

export type HealthUnit = keyof typeof measures.units;

export function getHealthUnitName(unit: HealthUnit): string {
  return i18n.t(`measures.units.${unit}`);
}

/** Subtracts the rounded values, so that the result agrees with the two figures on show. */
export function formatDifference(before: number, after: number, decimals: number): string {
  const difference = roundToDecimals(after, decimals) - roundToDecimals(before, decimals);
  const magnitude = formatFixed(Math.abs(difference), decimals);
  if (difference === 0) return magnitude;
  return (difference > 0 ? '+' : '−') + magnitude;
}

/** Returns `206.1` or `93.5`. */
export function formatWeightValue(kg: number, unitSystem: UnitSystem): string {
  return formatFixed(convertWeightFromKg(kg, getWeightUnit(unitSystem)), WEIGHT_DECIMALS);
}

/** Returns `206.1 lb` or `93.5 kg`. */
export function formatWeight(kg: number, unitSystem: UnitSystem): string {
  return `${formatWeightValue(kg, unitSystem)} ${getHealthUnitName(getWeightUnit(unitSystem))}`;
}

/** Returns `−2.4 lb` or `+0.5 kg`. */
export function formatWeightChange(
  beforeKg: number,
  afterKg: number,
  unitSystem: UnitSystem,
): string {
  const unit = getWeightUnit(unitSystem);
  const before = convertWeightFromKg(beforeKg, unit);
  const after = convertWeightFromKg(afterKg, unit);
  return `${formatDifference(before, after, WEIGHT_DECIMALS)} ${getHealthUnitName(unit)}`;
}

export function getVitalName(vital: VitalKey): string {
  return i18n.t(`measures.vitals.${vital}`);
}

/** Returns `120/80` or `5.6`, in the measurement's own unit. */
export function formatVitalValue({ vital, unit, value, diastolic }: VitalMeasurement): string {
  const { decimals } = getVitalScale(vital, unit);
  const values = diastolic === null ? [value] : [value, diastolic];
  return values.map((part) => formatFixed(part, decimals)).join('/');
}

/** Returns `120/80 mmHg` or `5.6 mmol/L` in `unitSystem`. Lp(a) keeps its reported unit. */
export function formatVital(measurement: VitalMeasurement, unitSystem: UnitSystem): string {
  const converted = convertVital(measurement, VITALS[measurement.vital][unitSystem].unit);
  const separator = converted.unit === 'percent' ? '' : ' ';
  return formatVitalValue(converted) + separator + getHealthUnitName(converted.unit);
}

/** Returns `≤ 130/80 mmHg`. */
export function formatVitalTarget(target: VitalMeasurement, unitSystem: UnitSystem): string {
  return i18n.t('measures.maximum', { amount: formatVital(target, unitSystem) });
}

/** Returns `Atorvastatin, 20 mg`. */
export function formatMedicine({ name, dose }: MedicineData): string {
  return dose === null ? name : `${name}, ${dose}`;
}

/** Returns `From 3 Mar 2026` or `3 Mar 2026 to 1 Jun 2026`. */
export function formatMedicinePeriod({ startDate, stopDate }: MedicineData): string {
  const start = formatDay(startDate);
  return stopDate === null
    ? i18n.t('measures.openPeriod', { start })
    : i18n.t('measures.closedPeriod', { start, end: formatDay(stopDate) });
}

/** Returns `Started Atorvastatin, 20 mg`. */
export function formatMedicineEvent({ type, medicine }: MedicineEvent): string {
  return i18n.t(`measures.medicineEvents.${type}`, { medicine: formatMedicine(medicine) });
}

export function getExerciseEntryName(entry: ExerciseEntry): string {
  return entry.source === 'manual' ? entry.name : i18n.t(`measures.healthStores.${entry.store}`);
}

/** Returns `30 min`, or a dash for a missing value. */
export function formatMinutes(minutes: number | null): string {
  if (minutes === null) return i18n.t('common.unknownValue');
  return i18n.t('measures.minutes', { minutes: formatNumber(minutes) });
}
