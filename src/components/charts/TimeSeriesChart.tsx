import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { hasTrend, type TimeSeries } from '@/domain/charts/timeSeries';
import {
  calculateTimeSeriesGeometry,
  findNearestDate,
  type TimeSeriesGeometry,
} from '@/domain/charts/timeSeriesGeometry';
import type { Day } from '@/domain/days';
import { useLayout } from '@/hooks/ui/useLayout';
import { describeChart, formatAxisDate } from '@/locales/formatChart';
import { TYPE_SCALE, type ColorName } from '@/theme/tokens';

import { EmptyState } from '../EmptyState';
import { ChartCanvas } from './ChartCanvas';
import { ChartLegend } from './ChartLegend';
import { ChartTooltip } from './ChartTooltip';

const CHART_HEIGHT = 200;
/** Larger axis labels would leave no space for the plot. The legend and tooltip scale fully. */
const MAX_LABEL_SCALE = 1.4;
/** A drag belongs to the chart or to the scroll view, by the axis on which it first moves this far. */
const DRAG_THRESHOLD = 8;

interface TimeSeriesChartProps {
  chart: TimeSeries<ColorName>;
}

function InteractivePlot({
  chart,
  geometry,
}: TimeSeriesChartProps & { geometry: TimeSeriesGeometry<ColorName> }): ReactNode {
  const [selectedDate, setSelectedDate] = useState<Day | null>(null);

  // Resets the selection without a `key`, which would also remount the gestures and the canvas.
  const chartId = chart.title + chart.range.start;
  const [previousChartId, setPreviousChartId] = useState(chartId);
  if (chartId !== previousChartId) {
    setPreviousChartId(chartId);
    setSelectedDate(null);
  }

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setSelectedDate(findNearestDate(chart, geometry.plot, x)));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x }) => {
        const date = findNearestDate(chart, geometry.plot, x);
        setSelectedDate((previousDate) => (previousDate === date ? null : date));
      });
    return Gesture.Race(drag, tap);
  }, [chart, geometry]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} pointerEvents="box-only" className="flex-1">
        <ChartCanvas geometry={geometry} />
        {selectedDate !== null && (
          <ChartTooltip chart={chart} plot={geometry.plot} date={selectedDate} />
        )}
      </View>
    </GestureDetector>
  );
}

/** A line chart with its legend, for use on a card. Without a trend it shows the empty state. */
export function TimeSeriesChart({ chart }: TimeSeriesChartProps): ReactNode {
  const { t } = useTranslation();
  const labelScale = Math.min(useLayout().textScale, MAX_LABEL_SCALE);
  const height = CHART_HEIGHT * labelScale;
  const fontSize = TYPE_SCALE.caption.size * labelScale;
  const [width, setWidth] = useState(0);

  if (!hasTrend(chart)) return <EmptyState icon="chart-line" title={t('chart.needsMorePoints')} />;
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={describeChart(chart)}
        style={{ height }}
        // A hidden tab measures 0 in a browser; keeping the last width avoids a redraw on return.
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      >
        {width > 0 && (
          <InteractivePlot
            chart={chart}
            geometry={calculateTimeSeriesGeometry(chart, { width, height, fontSize }, (day) =>
              formatAxisDate(day, chart.range),
            )}
          />
        )}
      </View>
      <ChartLegend chart={chart} />
    </View>
  );
}
