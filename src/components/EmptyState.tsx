import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[420px] items-center gap-2 self-center px-4 py-6">
      <IconDisc name={icon} size={56} />
      <Text variant="title" className="mt-1 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
