import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/ui/useLayout';
import type { ColorName } from '@/theme/tokens';

import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string;
  note?: string | null;
  labelColor?: ColorName;
}

/** A labelled figure, for use inside `StatisticGrid`. */
export function Statistic({
  label,
  value,
  note,
  labelColor = 'textSecondary',
}: StatisticProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View accessible className={`gap-0.5 pr-2 ${isCompact ? 'w-full' : 'w-1/2'}`}>
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
      {note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function StatisticGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-y-3">{children}</View>;
}
