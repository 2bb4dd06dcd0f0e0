import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { createMarkerPath, GOAL_DASH_PATTERN } from '@/domain/charts/paths';
import type { TimeSeries } from '@/domain/charts/timeSeries';
import { formatChartEvent } from '@/locales/formatChart';
import { usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

import { Text } from '../Text';

const SWATCH_SIZE = 14;
const GOAL_SWATCH_PATH = `M0,${SWATCH_SIZE / 2}h${SWATCH_SIZE}`;

function createSwatchPath(seriesIndex: number): string {
  return createMarkerPath([[SWATCH_SIZE / 2, SWATCH_SIZE / 2]], seriesIndex, 3.5);
}

function LegendItem({ label, ...path }: PathProps & { label: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <Path strokeWidth={1.25} fill="none" {...path} />
      </Svg>
      <Text variant="caption" color="textSecondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function ChartLegend({ chart }: { chart: TimeSeries<ColorName> }): ReactNode {
  const palette = usePalette();
  const { series, goals = [], events = [], inexactLabel } = chart;
  const inexactIndex = series.findIndex(({ points }) => points.some((point) => point.isInexact));
  const inexactSeries = series[inexactIndex];

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {series.map(({ label, color }, index) => (
          <LegendItem
            key={label}
            label={label}
            d={createSwatchPath(index)}
            fill={palette[color]}
            stroke={palette[color]}
          />
        ))}
        {goals.map(({ label, color }) => (
          <LegendItem
            key={label}
            label={label}
            d={GOAL_SWATCH_PATH}
            stroke={palette[color]}
            strokeDasharray={GOAL_DASH_PATTERN}
          />
        ))}
        {inexactSeries && inexactLabel ? (
          <LegendItem
            label={inexactLabel}
            d={createSwatchPath(inexactIndex)}
            stroke={palette[inexactSeries.color]}
          />
        ) : null}
      </View>
      {events.map((event, index) => (
        <View key={index} className="flex-row gap-1.5">
          <Text variant="label" color="textSecondary" className="min-w-3.5 text-center">
            {index + 1}
          </Text>
          <Text variant="caption" color="textSecondary" className="flex-1">
            {formatChartEvent(event)}
          </Text>
        </View>
      ))}
    </View>
  );
}
