import type { VitalHistory } from '@/db/vitalReadings';
import type { ChartSeries, GoalLine, TimeSeries } from '@/domain/charts/timeSeries';
import { isInRange, type DayRange } from '@/domain/days';
import { convertVital, VITALS, type VitalUnit } from '@/domain/health/vitals';
import type { UnitSystem } from '@/domain/units';
import { formatVital, getHealthUnitName, getVitalName } from '@/locales/formatHealth';
import { i18n } from '@/locales/i18n';
import type { ColorName } from '@/theme/tokens';

const FIELD_COLORS = { value: 'vital', diastolic: 'diastolic' } satisfies Record<string, ColorName>;
type Field = keyof typeof FIELD_COLORS;

interface VitalChart extends TimeSeries<ColorName> {
  /** Readings in the range that are not drawn, because their unit does not convert. */
  omittedCount: number;
}

/** For a vital that is never converted, this is the unit of its latest reading. */
function getChartUnit({ vital, readings }: VitalHistory, unitSystem: UnitSystem): VitalUnit {
  const { unit } = VITALS[vital][unitSystem];
  const latest = readings.at(-1);
  return latest ? convertVital(latest, unit).unit : unit;
}

export function createVitalChart(
  history: VitalHistory,
  range: DayRange,
  unitSystem: UnitSystem,
): VitalChart {
  const { vital } = history;
  const title = getVitalName(vital);
  const unit = getChartUnit(history, unitSystem);
  const target = history.target && convertVital(history.target, unit);
  const readings = history.readings.filter(({ date }) => isInRange(date, range));
  const drawnReadings = readings
    .map((reading) => convertVital(reading, unit))
    .filter((reading) => reading.unit === unit);

  function formatValue(value: number): string {
    return formatVital({ vital, unit, value, diastolic: null }, unitSystem);
  }

  function createSeries(field: Field, label: string): ChartSeries<ColorName> {
    const points = drawnReadings.flatMap((reading) => {
      const value = reading[field];
      return value === null ? [] : [{ date: reading.date, value }];
    });
    return { label, color: FIELD_COLORS[field], points };
  }

  function createTargetLines(field: Field): GoalLine<ColorName>[] {
    const value = target?.unit === unit ? target[field] : null;
    if (value === null) return [];
    const label = i18n.t('health.target', { amount: formatValue(value) });
    return [{ label, color: FIELD_COLORS[field], steps: [{ ...range, value }] }];
  }

  return {
    title,
    unit: getHealthUnitName(unit),
    range,
    series: VITALS[vital].hasDiastolic
      ? [
          createSeries('value', i18n.t('vitals.systolic')),
          createSeries('diastolic', i18n.t('vitals.diastolic')),
        ]
      : [createSeries('value', title)],
    goals: [...createTargetLines('value'), ...createTargetLines('diastolic')],
    formatValue,
    omittedCount: readings.length - drawnReadings.length,
  };
}
