import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/ui/useLayout';

interface ColumnsProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two columns in a 3:2 split on a wide window, and one above the other elsewhere. */
export function Columns({ primary, secondary }: ColumnsProps): ReactNode {
  const { hasTwoColumns } = useLayout();
  return (
    <View className={hasTwoColumns ? 'flex-row items-start gap-5' : 'gap-4'}>
      <View className={`gap-4 ${hasTwoColumns ? 'flex-[3]' : ''}`}>{primary}</View>
      <View className={`gap-4 ${hasTwoColumns ? 'flex-[2]' : ''}`}>{secondary}</View>
    </View>
  );
}
