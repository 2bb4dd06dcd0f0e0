import type { Day, DayRange } from '../days';
import { formatNumber } from '../text/formatNumber';
import type { ValueAxis } from './valueAxis';

/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
/** Keeps the first and last markers inside the gridlines. */
const HORIZONTAL_INSET = 8;
const MAX_TICK_DECIMALS = 4;

export const LABEL_GAP = 6;

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

/** A chart's size, the edges of the area inside its axis labels, and the scales into that area. */
export interface PlotArea extends ChartSize {
  left: number;
  right: number;
  top: number;
  bottom: number;
  getX(day: Day): number;
  getY(value: number): number;
}

export function formatTick(value: number): string {
  return formatNumber(value, MAX_TICK_DECIMALS);
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

type Interval = readonly [start: number, end: number];

/** Maps `value` linearly from `domain` to `range`. A zero-width domain maps to the midpoint. */
function scaleValue(value: number, domain: Interval, range: Interval): number {
  const [domainStart, domainEnd] = domain;
  const [rangeStart, rangeEnd] = range;
  const fraction =
    domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
  return rangeStart * (1 - fraction) + rangeEnd * fraction;
}

export function createPlotArea(range: DayRange, axis: ValueAxis, size: ChartSize): PlotArea {
  const { width, height, fontSize } = size;
  const tickWidths = axis.ticks.map((tick) => estimateTextWidth(formatTick(tick), fontSize));
  const left = Math.ceil(Math.max(...tickWidths)) + LABEL_GAP;
  const top = 2 * fontSize + LABEL_GAP;
  const bottom = height - fontSize - 2 * LABEL_GAP;

  const timeDomain: Interval = [Date.parse(range.start), Date.parse(range.end)];
  const xRange: Interval = [left + HORIZONTAL_INSET, width - HORIZONTAL_INSET];
  const { min, max } = axis;
  return {
    ...size,
    left,
    right: width,
    top,
    bottom,
    getX: (day) => scaleValue(Date.parse(day), timeDomain, xRange),
    getY: (value) => scaleValue(Math.min(Math.max(value, min), max), [min, max], [bottom, top]),
  };
}
