import { countDays, DAYS_PER_WEEK, type DayRange } from '@/domain/days';
import { sumManualEntries, type ExerciseEntry } from '@/domain/exercise/exerciseEntry';
import { sortChronologically } from '@/domain/health/chronology';
import { VITAL_KEYS, type VitalMeasurement, type VitalReading } from '@/domain/health/vitals';
import type { UnitSystem } from '@/domain/units';
import { formatDay } from '@/locales/formatDay';
import {
  formatMinutes,
  formatVital,
  formatVitalTarget,
  getExerciseEntryName,
  getVitalName,
} from '@/locales/formatHealth';
import { formatNutrient } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

import {
  createDateColumn,
  emphasizeCells,
  renderNote,
  renderSection,
  renderTable,
  type Column,
} from './elements';
import type { Content, Markup } from './markup';

/** Gives the weekly average of `totalMinutes`, unless it is 0 or `range` is under a week. */
function formatExerciseTitle(totalMinutes: number, range: DayRange): string {
  const weekCount = countDays(range) / DAYS_PER_WEEK;
  if (totalMinutes === 0 || weekCount < 1) return i18n.t('report.exercise.title');
  return i18n.t('report.exercise.weeklyTitle', {
    minutes: formatMinutes(totalMinutes / weekCount),
  });
}

function formatExerciseRow(entry: ExerciseEntry): string[] {
  return [
    formatDay(entry.date),
    getExerciseEntryName(entry),
    formatMinutes(entry.minutes),
    formatNutrient('kcal', entry.kcal),
  ];
}

/** A health store's totals may include the logged exercise, so they get their own section. */
export function renderExercise(entries: readonly ExerciseEntry[], range: DayRange): Content {
  const columns: Column[] = [
    createDateColumn(),
    { title: i18n.t('report.exercise.activity'), kind: 'text' },
    { title: i18n.t('report.exercise.duration'), kind: 'number' },
    { title: i18n.t('report.exercise.energy'), kind: 'number' },
  ];
  const manualEntries = sortChronologically(entries.filter((entry) => entry.source === 'manual'));
  const storeEntries = entries.filter((entry) => entry.source === 'healthStore');
  const total = sumManualEntries(manualEntries);
  const totalRow = emphasizeCells([
    i18n.t('report.exercise.total'),
    '',
    formatMinutes(total.minutes),
    formatNutrient('kcal', total.kcal),
  ]);
  const manualRows =
    manualEntries.length > 0 ? [...manualEntries.map(formatExerciseRow), totalRow] : [];

  return [
    renderSection(formatExerciseTitle(total.minutes, range), renderTable(columns, manualRows)),
    storeEntries.length > 0 &&
      renderSection(
        i18n.t('report.exercise.storeTitle'),
        renderNote(i18n.t('report.exercise.storeNote')),
        renderTable(columns, storeEntries.map(formatExerciseRow)),
      ),
  ];
}

export function renderVitals(
  readings: readonly VitalReading[],
  targets: readonly VitalMeasurement[],
  unitSystem: UnitSystem,
): Markup {
  const columns: Column[] = [
    { title: i18n.t('report.vitals.name'), kind: 'label' },
    createDateColumn(),
    { title: i18n.t('report.vitals.reading'), kind: 'number' },
    { title: i18n.t('report.target'), kind: 'number' },
  ];
  const rows = VITAL_KEYS.flatMap((key) => {
    const target = targets.find(({ vital }) => vital === key);
    const targetText = target ? formatVitalTarget(target, unitSystem) : null;
    return sortChronologically(readings.filter(({ vital }) => vital === key)).map((reading) => [
      getVitalName(key),
      formatDay(reading.date),
      formatVital(reading, unitSystem),
      targetText,
    ]);
  });
  return renderSection(i18n.t('report.vitals.title'), renderTable(columns, rows));
}
