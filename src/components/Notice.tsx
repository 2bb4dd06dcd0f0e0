import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: IconName;
  /** Buttons shown beneath the message. */
  children?: ReactNode;
}

/** An inline explanation or error. */
export function Notice({ message, isError = false, icon, children }: NoticeProps): ReactNode {
  useAnnouncement(isError ? message : null);
  const color = isError ? 'error' : 'textSecondary';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-outline';
  return (
    <View
      role={isError ? 'alert' : undefined}
      className={`gap-1 rounded-row p-3 ${isError ? 'bg-errorFill' : 'bg-field'}`}
    >
      <View className="flex-row gap-3">
        <Icon name={icon ?? defaultIcon} color={color} size={20} />
        <Text color={color} className="min-w-0 flex-1">
          {message}
        </Text>
      </View>
      {children ? <View className="flex-row flex-wrap justify-end">{children}</View> : null}
    </View>
  );
}
