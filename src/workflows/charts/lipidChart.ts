import type { ChartPoint, GoalLine, TimeSeries } from '@/domain/charts/timeSeries';
import { calculateLipidFigures } from '@/domain/health/lipidFigures';
import {
  convertLipidFromMgDl,
  convertLipidToMgDl,
  getLipidUnit,
  LIPID_FIGURE_KEYS,
  LIPID_KEYS,
  type LipidFigureKey,
} from '@/domain/health/lipidResult';
import { listMedicineEvents } from '@/domain/health/medicine';
import type { UnitSystem } from '@/domain/units';
import { formatMedicineEvent, getHealthUnitName } from '@/locales/formatHealth';
import { formatLipid, formatLipidTarget, getLipidName } from '@/locales/formatLipid';
import { i18n } from '@/locales/i18n';
import { LIPID_COLORS } from '@/theme/seriesColors';
import type { ColorName } from '@/theme/tokens';

import type { LipidHistory } from './histories';

function listPoints(
  key: LipidFigureKey,
  { panels }: LipidHistory,
  unitSystem: UnitSystem,
): ChartPoint[] {
  return panels.flatMap((panel): ChartPoint[] => {
    const { [key]: mgDl, isLdlCalculated } = calculateLipidFigures(panel);
    if (mgDl === null) return [];

    const point = {
      date: panel.date,
      value: convertLipidFromMgDl(key, mgDl, getLipidUnit(unitSystem)),
    };
    if (key !== 'ldlMgDl' || !isLdlCalculated) return [point];
    const formatText = (): string =>
      i18n.t('intake.calculated', { amount: formatLipid(key, mgDl, unitSystem) });
    return [{ ...point, formatText, isInexact: true }];
  });
}

function listTargetLines(
  key: LipidFigureKey,
  { range, targets }: LipidHistory,
  unitSystem: UnitSystem,
): GoalLine<ColorName>[] {
  const mgDl = targets[key];
  if (mgDl === undefined) return [];
  const label = i18n.t('intake.lipidTarget', {
    name: getLipidName(key),
    amount: formatLipidTarget(key, mgDl, unitSystem),
  });
  const value = convertLipidFromMgDl(key, mgDl, getLipidUnit(unitSystem));
  return [{ label, color: LIPID_COLORS[key], steps: [{ ...range, value }] }];
}

/** The measured lipids with their targets and medicine changes. Non-HDL is drawn if it has a target. */
export function createLipidChart(
  history: LipidHistory,
  unitSystem: UnitSystem,
): TimeSeries<ColorName> {
  const { range, medicines, targets } = history;
  const unit = getLipidUnit(unitSystem);
  const keys = targets.nonHdlMgDl === undefined ? LIPID_KEYS : LIPID_FIGURE_KEYS;
  const series = keys
    .map((key) => ({
      key,
      label: getLipidName(key),
      color: LIPID_COLORS[key],
      points: listPoints(key, history, unitSystem),
    }))
    .filter(({ points }) => points.length > 0);

  return {
    title: i18n.t('trends.lipids.title'),
    unit: getHealthUnitName(unit),
    range,
    series,
    goals: series.flatMap(({ key }) => listTargetLines(key, history, unitSystem)),
    events: listMedicineEvents(medicines, range).map((event) => ({
      date: event.date,
      label: formatMedicineEvent(event),
    })),
    inexactLabel: i18n.t('measures.calculatedLdl'),
    // All lipids share a display format, so the round trip through any one of them is exact.
    formatValue: (value) =>
      formatLipid('totalMgDl', convertLipidToMgDl('totalMgDl', value, unit), unitSystem),
  };
}
