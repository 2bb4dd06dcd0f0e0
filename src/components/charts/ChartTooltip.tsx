import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlotArea } from '@/domain/charts/plotArea';
import type { TimeSeries } from '@/domain/charts/timeSeries';
import type { Day } from '@/domain/days';
import { formatPointValue } from '@/locales/formatChart';
import { formatDay } from '@/locales/formatDay';
import type { ColorName } from '@/theme/tokens';

import { Text } from '../Text';

const RING_RADIUS = 8;
const POINT_GAP = 12;

interface ChartTooltipProps {
  chart: TimeSeries<ColorName>;
  plot: PlotArea;
  date: Day;
}

/** Rings the points of `date`, and shows their values above them, clear of the finger. */
export function ChartTooltip({ chart, plot, date }: ChartTooltipProps): ReactNode {
  const x = plot.getX(date);
  const rows = chart.series.flatMap(({ points, label, color }) =>
    points.filter((point) => point.date === date).map((point) => ({ point, label, color })),
  );
  if (rows.length === 0) return null;

  const highestY = Math.min(...rows.map(({ point }) => plot.getY(point.value)));

  return (
    <>
      {rows.map(({ point }, index) => (
        <View
          key={index}
          className="absolute rounded-full border-2 border-action"
          style={{
            left: x - RING_RADIUS,
            top: plot.getY(point.value) - RING_RADIUS,
            width: 2 * RING_RADIUS,
            height: 2 * RING_RADIUS,
          }}
        />
      ))}
      {/* The spacers share the spare width in proportion to `x`, which keeps the tooltip inside. */}
      <View
        className="absolute inset-x-0 flex-row"
        style={{ bottom: plot.height - highestY + POINT_GAP }}
      >
        <View style={{ flexGrow: x }} />
        <View
          testID="chart-tooltip"
          className="shrink rounded-field border border-outline bg-raised px-3 py-2"
        >
          <Text variant="caption" color="textSecondary">
            {formatDay(date)}
          </Text>
          {rows.map(({ point, label, color }, index) => (
            <Text key={index} variant="label" color={color}>
              {chart.series.length > 1 && `${label} `}
              {formatPointValue(chart, point)}
            </Text>
          ))}
        </View>
        <View style={{ flexGrow: plot.width - x }} />
      </View>
    </>
  );
}
