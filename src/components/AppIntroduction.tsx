import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/ui/useLayout';

import { AppLogo } from './AppLogo';
import { Text } from './Text';

/** The logo beside `message`. Large text takes the logo's space. */
export function AppIntroduction({ message }: { message: string }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className="flex-row items-center gap-3">
      {!isCompact && <AppLogo />}
      <Text variant={isCompact ? 'body' : 'item'} color="textSecondary" className="min-w-0 flex-1">
        {message}
      </Text>
    </View>
  );
}
