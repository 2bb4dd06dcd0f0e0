import { addDays, listDays, type Day, type DayRange } from '../days';

/** Fewer points than this are not a trend, and are not drawn. */
const MIN_TREND_POINT_COUNT = 2;

export interface ChartPoint {
  date: Day;
  /** In the chart's display unit. */
  value: number;
  /** The value is a lower bound or was calculated. Its marker is hollow. */
  isInexact?: boolean;
  /** Replaces `formatValue(value)` in the tooltip and the text equivalent. */
  formatText?(): string;
}

export interface ChartSeries<Color = string> {
  label: string;
  color: Color;
  /** In date order, and within the chart's range. */
  points: readonly ChartPoint[];
}

export interface GoalStep extends DayRange {
  value: number;
}

export interface GoalLine<Color = string> {
  label: string;
  color: Color;
  /** In date order. A constant goal is `[{ ...range, value }]`. */
  steps: readonly GoalStep[];
}

export interface ChartEvent {
  date: Day;
  label: string;
}

/** Everything that a line chart shows, independent of its size and renderer. */
export interface TimeSeries<Color = string> {
  title: string;
  unit: string;
  range: DayRange;
  series: readonly ChartSeries<Color>[];
  goals?: readonly GoalLine<Color>[];
  /** In date order, and within `range`. */
  events?: readonly ChartEvent[];
  /** The points are daily totals: the axis starts at 0, and a missing day breaks the line. */
  isDaily?: boolean;
  /** The legend's text for hollow markers. */
  inexactLabel?: string;
  /** Formats a value with its unit. */
  formatValue(value: number): string;
}

export function hasTrend(chart: TimeSeries): boolean {
  return chart.series.some(({ points }) => points.length >= MIN_TREND_POINT_COUNT);
}

/** Merges consecutive days that share a goal. Days for which `getGoal` is null have no step. */
export function listGoalSteps(range: DayRange, getGoal: (day: Day) => number | null): GoalStep[] {
  const steps: GoalStep[] = [];
  for (const day of listDays(range)) {
    const value = getGoal(day);
    if (value === null) continue;
    const previous = steps.at(-1);
    if (previous?.value === value && addDays(previous.end, 1) === day) previous.end = day;
    else steps.push({ start: day, end: day, value });
  }
  return steps;
}
