import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getTint, usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fill: number;
  /** Read by screen readers. Without it the bar is decorative. */
  label?: string;
  color?: ColorName;
  height?: number;
}

export const ProgressBar = memo(function ProgressBar({
  fill,
  label,
  color = 'action',
  height = 6,
}: ProgressBarProps): ReactNode {
  const fillColor = usePalette()[color];
  const percent = Math.min(fill, 1) * 100;
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full"
      style={{ height, backgroundColor: getTint(fillColor) }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: fillColor }}
      />
    </View>
  );
});
