import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View className="gap-3 rounded-row bg-field p-4">
      <Text variant="strong">{label}</Text>
      <ProgressBar label={label} fill={fraction} />
    </View>
  );
}
