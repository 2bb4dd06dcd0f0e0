import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createPiePaths } from '@/domain/charts/pieGeometry';
import { usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

import { Text } from '../Text';

const RADIUS = 56;
const DIAMETER = 2 * RADIUS;
const VIEW_BOX = [-RADIUS, -RADIUS, DIAMETER, DIAMETER].join(' ');

interface PieChartProps {
  /** One word, shown in the centre. */
  title: string;
  /** Each `description` is read by screen readers. */
  slices: readonly { value: number; color: ColorName; description: string }[];
}

export function PieChart({ title, slices }: PieChartProps): ReactNode {
  const palette = usePalette();
  const paths = createPiePaths(
    slices.map(({ value }) => value),
    RADIUS,
  );
  const descriptions = slices.map(({ description }) => description).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${descriptions}`}
      className="items-center justify-center"
    >
      <Svg aria-hidden width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
        {slices.map(({ color }, index) => (
          <Path key={color} d={paths[index]} fill={palette[color]} />
        ))}
      </Svg>
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.3}
        className="absolute web:text-[length:min(0.875rem,18px)]"
      >
        {title}
      </Text>
    </View>
  );
}
