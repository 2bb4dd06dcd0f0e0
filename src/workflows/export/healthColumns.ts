import type { Day } from '@/domain/days';
import type { DayNote } from '@/domain/diary/dayNote';
import type { ExerciseEntry } from '@/domain/exercise/exerciseEntry';
import { calculateLipidFigures } from '@/domain/health/lipidFigures';
import {
  getLipidUnit,
  LIPID_KEYS,
  type LipidFigureKey,
  type LipidResult,
} from '@/domain/health/lipidResult';
import {
  convertVital,
  VITAL_KEYS,
  VITALS,
  type VitalKey,
  type VitalReading,
  type VitalUnit,
} from '@/domain/health/vitals';
import { getWeightUnit, type WeightEntry } from '@/domain/health/weightEntry';
import type { UnitSystem } from '@/domain/units';
import {
  formatVitalValue,
  formatWeightValue,
  getExerciseEntryName,
  getHealthUnitName,
  getVitalName,
} from '@/locales/formatHealth';
import { formatLipidRatio, formatLipidValue, getLipidName } from '@/locales/formatLipid';
import { formatNutrientValue } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

import { formatHeader, removeGrouping, type CsvColumn } from './csvText';

function createDateColumn(): CsvColumn<{ date: Day }> {
  return { header: i18n.t('csv.columns.date'), getCell: ({ date }) => date };
}

export function listLipidColumns(unitSystem: UnitSystem): CsvColumn<LipidResult>[] {
  const createColumn = (
    key: LipidFigureKey,
    name: string,
    getMgDl: (panel: LipidResult) => number | null,
  ): CsvColumn<LipidResult> => ({
    header: formatHeader(name, getHealthUnitName(getLipidUnit(unitSystem))),
    getCell(panel) {
      const mgDl = getMgDl(panel);
      return mgDl === null ? null : removeGrouping(formatLipidValue(key, mgDl, unitSystem));
    },
  });

  return [
    createDateColumn(),
    ...LIPID_KEYS.map((key) => createColumn(key, getLipidName(key), (panel) => panel[key])),
    createColumn('ldlMgDl', getLipidName('ldlMgDl', true), (panel) =>
      panel.ldlMgDl === null ? calculateLipidFigures(panel).ldlMgDl : null,
    ),
    createColumn(
      'nonHdlMgDl',
      getLipidName('nonHdlMgDl'),
      (panel) => calculateLipidFigures(panel).nonHdlMgDl,
    ),
    {
      header: i18n.t('measures.totalToHdlRatio'),
      getCell(panel) {
        const ratio = calculateLipidFigures(panel).totalToHdlRatio;
        return ratio === null ? null : formatLipidRatio(ratio);
      },
    },
    {
      header: i18n.t('measures.fasting'),
      getCell: ({ isFasting }) => (isFasting === null ? null : i18n.t(`csv.booleans.${isFasting}`)),
    },
    { header: i18n.t('csv.columns.note'), getCell: ({ note }) => note },
  ];
}

export function listWeightColumns(unitSystem: UnitSystem): CsvColumn<WeightEntry>[] {
  const unitName = getHealthUnitName(getWeightUnit(unitSystem));
  return [
    createDateColumn(),
    {
      header: formatHeader(i18n.t('measures.weight'), unitName),
      getCell: ({ kg }) => removeGrouping(formatWeightValue(kg, unitSystem)),
    },
  ];
}

function createVitalColumn(
  vital: VitalKey,
  unit: VitalUnit,
  name: string,
  part: 'value' | 'diastolic' = 'value',
): CsvColumn<VitalReading> {
  return {
    header: formatHeader(name, getHealthUnitName(unit)),
    getCell(reading) {
      if (reading.vital !== vital) return null;
      const converted = convertVital(reading, unit);
      const value = converted[part];
      if (converted.unit !== unit || value === null) return null;
      return removeGrouping(formatVitalValue({ vital, unit, value, diastolic: null }));
    },
  };
}

export function listVitalColumns(unitSystem: UnitSystem): CsvColumn<VitalReading>[] {
  const columns = VITAL_KEYS.flatMap((vital) => {
    const { us, metric, conversion, hasDiastolic } = VITALS[vital];
    if (hasDiastolic) {
      return [
        createVitalColumn(vital, us.unit, i18n.t('csv.columns.systolic')),
        createVitalColumn(vital, us.unit, i18n.t('csv.columns.diastolic'), 'diastolic'),
      ];
    }
    // A vital that is never converted needs a column for each of its units.
    const units = conversion ? [VITALS[vital][unitSystem].unit] : new Set([us.unit, metric.unit]);
    return [...units].map((unit) => createVitalColumn(vital, unit, getVitalName(vital)));
  });
  return [createDateColumn(), ...columns];
}

export function listExerciseColumns(): CsvColumn<ExerciseEntry>[] {
  const headers = i18n.t('csv.columns', { returnObjects: true });
  const sourceNames = i18n.t('csv.exerciseSources', { returnObjects: true });
  return [
    createDateColumn(),
    { header: headers.exercise, getCell: getExerciseEntryName },
    { header: formatHeader(headers.duration, 'min'), getCell: ({ minutes }) => minutes },
    {
      header: formatHeader(headers.energyBurned, 'kcal'),
      getCell: ({ kcal }) =>
        kcal === null ? null : removeGrouping(formatNutrientValue('kcal', kcal)),
    },
    { header: headers.met, getCell: (entry) => (entry.source === 'manual' ? entry.met : null) },
    { header: headers.source, getCell: ({ source }) => sourceNames[source] },
  ];
}

export function listNoteColumns(): CsvColumn<DayNote>[] {
  return [
    createDateColumn(),
    { header: i18n.t('csv.columns.dayNote'), getCell: ({ text }) => text },
  ];
}
