import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Heading, Text } from './Text';
import type { PressHandler } from './Touchable';

interface ListCardProps {
  title: string;
  subtitle?: string | null;
  /** A control shown before the "+" button. */
  action?: ReactNode;
  /** Names the "+" button for screen readers. */
  addLabel: string;
  onAdd: PressHandler;
  /** `ListRow`s, or other content that sets its own padding. */
  children?: ReactNode;
}

/** A card of full-width rows under a heading with a "+" button. */
export function ListCard({
  title,
  subtitle,
  action,
  addLabel,
  onAdd,
  children,
}: ListCardProps): ReactNode {
  return (
    <View
      role="region"
      aria-label={title}
      className="overflow-hidden rounded-card border border-hairline bg-card"
    >
      <View className="min-h-16 flex-row items-center py-2 pl-5 pr-2">
        <View className="flex-1">
          <Heading>{title}</Heading>
          {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
        </View>
        {action}
        <IconButton isFilled icon="plus" label={addLabel} onPress={onAdd} />
      </View>
      {children}
    </View>
  );
}
