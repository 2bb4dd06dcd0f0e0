import { addDays, countDaysBetween, type Day, type DayRange } from '../days';
import { estimateTextWidth, formatTick, LABEL_GAP, type PlotArea } from './plotArea';
import type { ChartEvent, ChartPoint } from './timeSeries';

const MAX_DATE_INTERVAL_COUNT = 6;
/** Below this, intervals must be whole days, or the labels would look uneven. */
const SHORT_DAY_SPAN = 20;
/** The width that each date label takes, as a multiple of its text's. */
const DATE_LABEL_SPACING = 2;
/** The baseline offset that centres digits vertically, as a fraction of the font size. */
const BASELINE_RATIO = 0.35;

/** `y` is the text's baseline. */
export interface ChartLabel {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export function createValueLabels(ticks: number[], unit: string, plot: PlotArea): ChartLabel[] {
  const tickLabels = ticks.map((tick): ChartLabel => {
    const y = plot.getY(tick) + plot.fontSize * BASELINE_RATIO;
    return { text: formatTick(tick), x: plot.left - LABEL_GAP, y, anchor: 'end' };
  });
  return [{ text: unit, x: 0, y: plot.fontSize, anchor: 'start' }, ...tickLabels];
}

function countDateIntervals(daySpan: number, fittingCount: number): number {
  let intervalCount = Math.min(Math.floor(fittingCount), MAX_DATE_INTERVAL_COUNT, daySpan);
  while (daySpan < SHORT_DAY_SPAN && intervalCount > 1 && daySpan % intervalCount !== 0)
    intervalCount -= 1;
  return intervalCount;
}

/** Labels both ends of `range`, and as many evenly spaced days between them as fit. */
export function createDateLabels(
  { start, end }: DayRange,
  plot: PlotArea,
  formatDate: (day: Day) => string,
): ChartLabel[] {
  const y = plot.bottom + LABEL_GAP + plot.fontSize;
  function createLabel(day: Day): ChartLabel {
    return { text: formatDate(day), x: plot.getX(day), y, anchor: 'middle' };
  }
  if (start === end) return [createLabel(start)];

  const daySpan = countDaysBetween(start, end);
  const textWidths = [start, end].map((day) => estimateTextWidth(formatDate(day), plot.fontSize));
  const fittingCount = (plot.right - plot.left) / (Math.max(...textWidths) * DATE_LABEL_SPACING);
  const intervalCount = countDateIntervals(daySpan, fittingCount);
  const innerDays = Array.from({ length: intervalCount - 1 }, (_, index) =>
    addDays(start, Math.round(((index + 1) * daySpan) / intervalCount)),
  );
  return [
    { ...createLabel(start), x: plot.left, anchor: 'start' },
    ...innerDays.map(createLabel),
    { ...createLabel(end), x: plot.right, anchor: 'end' },
  ];
}

/** Numbers `events` from 1. Events too close to label apart share one label, such as `2–4`. */
export function createEventLabels(events: readonly ChartEvent[], plot: PlotArea): ChartLabel[] {
  const minDistance = estimateTextWidth(`${events.length}–${events.length}`, plot.fontSize);
  const groups: { x: number; first: number; last: number }[] = [];
  for (const [index, { date }] of events.entries()) {
    const x = plot.getX(date);
    const group = groups.at(-1);
    if (group && x - group.x < minDistance) group.last = index + 1;
    else groups.push({ x, first: index + 1, last: index + 1 });
  }
  return groups.map(({ x, first, last }) => ({
    text: first === last ? `${first}` : `${first}–${last}`,
    x,
    y: plot.top - LABEL_GAP,
    anchor: 'middle',
  }));
}

export function createOutlierLabel(outlier: ChartPoint, text: string, plot: PlotArea): ChartLabel {
  const arrowText = `↑ ${text}`;
  const halfWidth = estimateTextWidth(arrowText, plot.fontSize) / 2;
  const x = Math.min(
    Math.max(plot.getX(outlier.date), plot.left + halfWidth),
    plot.right - halfWidth,
  );
  return { text: arrowText, x, y: plot.top - LABEL_GAP, anchor: 'middle' };
}
