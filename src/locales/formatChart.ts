import type {
  ChartEvent,
  ChartPoint,
  ChartSeries,
  GoalLine,
  TimeSeries,
} from '@/domain/charts/timeSeries';
import { countDaysBetween, type Day, type DayRange } from '@/domain/days';
import { formatNumber } from '@/domain/text/formatNumber';

import { formatDay } from './formatDay';
import { formatDayRange } from './formatDayRange';
import { i18n } from './i18n';

/** A longer series is summarised instead of being read out point by point. */
const MAX_LISTED_POINT_COUNT = 12;
/** Over a longer span, axis labels name the month and year instead of the day. */
const MAX_DAY_LABEL_SPAN = 200;

export function formatAxisDate(day: Day, { start, end }: DayRange): string {
  return formatDay(day, countDaysBetween(start, end) > MAX_DAY_LABEL_SPAN ? 'shortMonth' : 'short');
}

export function formatPointValue(chart: TimeSeries, point: ChartPoint): string {
  return point.formatText?.() ?? chart.formatValue(point.value);
}

export function formatChartEvent({ label, date }: ChartEvent): string {
  return i18n.t('chart.event', { label, date: formatDay(date) });
}

function describeSeries(chart: TimeSeries, { label, points }: ChartSeries): string {
  function describePoint(point: ChartPoint | undefined): string {
    if (!point) return i18n.t('common.unknownValue');
    return i18n.t('chart.description.point', {
      value: formatPointValue(chart, point),
      date: formatDay(point.date),
    });
  }
  if (points.length <= MAX_LISTED_POINT_COUNT) {
    return i18n.t('chart.description.allPoints', {
      label,
      points: points.map(describePoint).join(', '),
    });
  }

  const ascending = [...points].sort((left, right) => left.value - right.value);
  return i18n.t('chart.description.summary', {
    label,
    total: formatNumber(points.length),
    first: describePoint(points[0]),
    latest: describePoint(points.at(-1)),
    lowest: describePoint(ascending[0]),
    highest: describePoint(ascending.at(-1)),
  });
}

function describeGoal(chart: TimeSeries, { label, steps }: GoalLine): string {
  if (steps.length === 1) return label;
  const points = steps.map(({ start, value }) =>
    i18n.t('chart.description.goalStep', {
      value: chart.formatValue(value),
      date: formatDay(start),
    }),
  );
  return i18n.t('chart.description.allPoints', { label, points: points.join(', ') });
}

/** Returns the text equivalent of `chart` for screen readers. */
export function describeChart(chart: TimeSeries): string {
  const { title, range, series, goals = [], events = [] } = chart;
  return [
    i18n.t('chart.description.heading', { title, range: formatDayRange(range) }),
    ...series.filter(({ points }) => points.length > 0).map((line) => describeSeries(chart, line)),
    ...goals.map((goal) => describeGoal(chart, goal)),
    ...events.map(formatChartEvent),
  ].join('. ');
}
