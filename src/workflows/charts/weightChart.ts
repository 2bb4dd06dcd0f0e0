import type { GoalLine, TimeSeries } from '@/domain/charts/timeSeries';
import { convertWeightFromKg, convertWeightToKg, getWeightUnit } from '@/domain/health/weightEntry';
import type { UnitSystem } from '@/domain/units';
import { formatWeight, getHealthUnitName } from '@/locales/formatHealth';
import { i18n } from '@/locales/i18n';
import type { ColorName } from '@/theme/tokens';

import type { WeightHistory } from './histories';

export function createWeightChart(
  { range, weighIns, targetKg }: WeightHistory,
  unitSystem: UnitSystem,
): TimeSeries<ColorName> {
  const unit = getWeightUnit(unitSystem);
  const title = i18n.t('measures.weight');
  const points = weighIns.map(({ date, kg }) => ({ date, value: convertWeightFromKg(kg, unit) }));

  function createTargetLine(kg: number): GoalLine<ColorName> {
    return {
      label: i18n.t('intake.target', { amount: formatWeight(kg, unitSystem) }),
      color: 'textSecondary',
      steps: [{ ...range, value: convertWeightFromKg(kg, unit) }],
    };
  }

  return {
    title,
    unit: getHealthUnitName(unit),
    range,
    series: [{ label: title, color: 'weight', points }],
    goals: targetKg === undefined ? [] : [createTargetLine(targetKg)],
    formatValue: (value) => formatWeight(convertWeightToKg(value, unit), unitSystem),
  };
}
