import { addDays, countDaysBetween, type Day } from '../days';
import {
  createDateLabels,
  createEventLabels,
  createOutlierLabel,
  createValueLabels,
  type ChartLabel,
} from './labels';
import { createLinePath, createMarkerPath, type Position } from './paths';
import { createPlotArea, type ChartSize, type PlotArea } from './plotArea';
import type { ChartPoint, ChartSeries, GoalStep, TimeSeries } from './timeSeries';
import { calculateValueAxis } from './valueAxis';

const MARKER_RADIUS = 3;
const DENSE_MARKER_RADIUS = 2;
/** With less width than this per point, only isolated and inexact points have markers. */
const MIN_WIDTH_PER_MARKER = 7;

interface SeriesGeometry<Color> {
  color: Color;
  strokeWidth: number;
  linePath: string;
  solidMarkerPath: string;
  hollowMarkerPath: string;
}

/** SVG paths and text positions. The number of paths does not grow with the number of points. */
export interface TimeSeriesGeometry<Color = string> {
  plot: PlotArea;
  gridPath: string;
  eventPath: string;
  goals: { color: Color; path: string }[];
  series: SeriesGeometry<Color>[];
  labels: ChartLabel[];
}

function splitAtGaps<Item>(
  items: readonly Item[],
  isGap: (previous: Item, next: Item) => boolean,
): Item[][] {
  const segments: Item[][] = [];
  for (const [index, item] of items.entries()) {
    const previous = items[index - 1];
    if (previous === undefined || isGap(previous, item)) segments.push([item]);
    else segments.at(-1)?.push(item);
  }
  return segments;
}

function calculateSeriesGeometry<Color>(
  { color, points }: ChartSeries<Color>,
  seriesIndex: number,
  plot: PlotArea,
  isDaily: boolean,
): SeriesGeometry<Color> {
  const getPosition = ({ date, value }: ChartPoint): Position => [
    plot.getX(date),
    plot.getY(value),
  ];
  const segments = splitAtGaps(
    points,
    (previous, next) => isDaily && countDaysBetween(previous.date, next.date) > 1,
  );

  const isDense = points.length * MIN_WIDTH_PER_MARKER > plot.right - plot.left;
  const markedPoints = isDense ? segments.filter(({ length }) => length === 1).flat() : points;
  const solidCenters = markedPoints.filter((point) => !point.isInexact).map(getPosition);
  const hollowCenters = points.filter((point) => point.isInexact).map(getPosition);
  const radius = isDense ? DENSE_MARKER_RADIUS : MARKER_RADIUS;

  return {
    color,
    strokeWidth: isDense ? 1.5 : 2,
    linePath: createLinePath(segments.map((segment) => segment.map(getPosition))),
    solidMarkerPath: createMarkerPath(solidCenters, seriesIndex, radius),
    hollowMarkerPath: createMarkerPath(hollowCenters, seriesIndex, radius),
  };
}

/** Steps change halfway between two days, so each point stands against its own day's goal. */
function createGoalPath(steps: readonly GoalStep[], plot: PlotArea, dayWidth: number): string {
  const segments = splitAtGaps(
    steps,
    (previous, next) => countDaysBetween(previous.end, next.start) > 1,
  );
  const getEnds = ({ start, end, value }: GoalStep): Position[] => [
    [Math.max(plot.getX(start) - dayWidth / 2, plot.left), plot.getY(value)],
    [Math.min(plot.getX(end) + dayWidth / 2, plot.right), plot.getY(value)],
  ];
  return createLinePath(segments.map((segment) => segment.flatMap(getEnds)));
}

export function calculateTimeSeriesGeometry<Color extends string>(
  chart: TimeSeries<Color>,
  size: ChartSize,
  formatDate: (day: Day) => string,
): TimeSeriesGeometry<Color> {
  const { range, goals = [], events = [], isDaily = false } = chart;
  const axis = calculateValueAxis(chart);
  const { ticks, outlier } = axis;
  const plot = createPlotArea(range, axis, size);
  const dayWidth =
    range.start === range.end
      ? size.width
      : plot.getX(addDays(range.start, 1)) - plot.getX(range.start);

  const getGridline = (y: number): Position[] => [[plot.left, y], [plot.right, y]]; // prettier-ignore
  const getEventLine = (x: number): Position[] => [[x, plot.top], [x, plot.bottom]]; // prettier-ignore

  return {
    plot,
    gridPath: createLinePath(ticks.map((tick) => getGridline(plot.getY(tick)))),
    eventPath: createLinePath(events.map(({ date }) => getEventLine(plot.getX(date)))),
    goals: goals.map(({ color, steps }) => ({
      color,
      path: createGoalPath(steps, plot, dayWidth),
    })),
    series: chart.series.map((series, index) =>
      calculateSeriesGeometry(series, index, plot, isDaily),
    ),
    labels: [
      ...createValueLabels(ticks, chart.unit, plot),
      ...createDateLabels(range, plot, formatDate),
      ...createEventLabels(events, plot),
      ...(outlier ? [createOutlierLabel(outlier, chart.formatValue(outlier.value), plot)] : []),
    ],
  };
}

/** Returns the date of the point nearest to `x`, or null for a chart without points. */
export function findNearestDate(chart: TimeSeries, plot: PlotArea, x: number): Day | null {
  let nearestDate: Day | null = null;
  let minDistance = Infinity;
  for (const { date } of chart.series.flatMap(({ points }) => points)) {
    const distance = Math.abs(plot.getX(date) - x);
    if (distance < minDistance) {
      nearestDate = date;
      minDistance = distance;
    }
  }
  return nearestDate;
}
