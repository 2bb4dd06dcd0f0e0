import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface BarRowProps {
  title: string;
  value: string;
  /** From 0 to 1. null omits the bar, since an empty one would read as 0. */
  fill: number | null;
  color: ColorName;
  note: string;
}

/** A list item: a name and a figure above a bar and a note. */
export function BarRow({ title, value, fill, color, note }: BarRowProps): ReactNode {
  return (
    <View accessible role="listitem" className="gap-1">
      <View className="flex-row items-end gap-3">
        <Text className="flex-1">{title}</Text>
        <Text
          variant="strong"
          color={fill === null ? 'textMuted' : 'text'}
          className="max-w-[55%] text-right"
        >
          {value}
        </Text>
      </View>
      {fill !== null && <ProgressBar fill={fill} color={color} height={4} />}
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </View>
  );
}
