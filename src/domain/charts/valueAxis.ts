import { nice, ticks } from 'd3-array';

import type { ChartPoint, TimeSeries } from './timeSeries';

const TICK_COUNT_HINT = 3;
const OUTLIER_RATIO = 3;
const MIN_POINT_COUNT_FOR_OUTLIER = 5;
/** The least span of a measurement axis, relative to its values, so that noise looks small. */
const MIN_RELATIVE_SPAN = 0.04;

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
  /** A daily total above `max`. It is drawn at the top edge with its value. */
  outlier: ChartPoint | null;
}

/** Finds a single point so far above all others that scaling to it would flatten them. */
function findOutlier(points: ChartPoint[], goalValues: number[]): ChartPoint | null {
  const [highest, second] = [...points].sort((left, right) => right.value - left.value);
  if (!highest || !second || points.length < MIN_POINT_COUNT_FOR_OUTLIER) return null;
  const nextValue = Math.max(second.value, ...goalValues);
  return nextValue > 0 && highest.value > nextValue * OUTLIER_RATIO ? highest : null;
}

function getDomain(values: number[], startsAtZero: boolean): [number, number] {
  const max = values.reduce((left, right) => Math.max(left, right), 0);
  if (startsAtZero || max === 0) return [0, max || 1];

  const min = values.reduce((left, right) => Math.min(left, right));
  const padding = Math.max(max * MIN_RELATIVE_SPAN - (max - min), 0) / 2;
  return [min - padding, max + padding];
}

export function calculateValueAxis({ series, goals = [], isDaily = false }: TimeSeries): ValueAxis {
  const points = series.flatMap((line) => line.points);
  const goalValues = goals.flatMap(({ steps }) => steps.map(({ value }) => value));
  const outlier = isDaily ? findOutlier(points, goalValues) : null;
  const values = points.filter((point) => point !== outlier).map(({ value }) => value);

  const [min, max] = nice(...getDomain([...values, ...goalValues], isDaily), TICK_COUNT_HINT);
  return { min, max, ticks: ticks(min, max, TICK_COUNT_HINT), outlier };
}
