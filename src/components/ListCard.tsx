import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/ui/useLayout';

import { IconButton } from './IconButton';
import { Heading, Text } from './Text';
import type { PressHandler } from './Touchable';

export interface ListCardProps {
  title: string;
  subtitle?: string | null;
  /** Further lines beneath the title. */
  details?: ReactNode;
  /** A labelled control beside the title. It wraps beneath the title when the text is large. */
  titleAction?: ReactNode;
  /** An `IconButton` shown before the "+" button. */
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
  details,
  titleAction,
  action,
  addLabel,
  onAdd,
  children,
}: ListCardProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View
      role="region"
      aria-label={title}
      className="overflow-hidden rounded-card border border-hairline bg-card"
    >
      <View className={`min-h-16 flex-row items-center pl-5 pr-2 ${subtitle ? 'py-2' : 'py-1'}`}>
        <View
          className={`flex-1 flex-row items-center justify-between ${isCompact ? 'flex-wrap' : ''}`}
        >
          <View className={details ? 'shrink' : 'max-w-full'}>
            <Heading>{title}</Heading>
            {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
            {details}
          </View>
          {titleAction}
        </View>
        {action}
        <IconButton isFilled icon="plus" label={addLabel} onPress={onAdd} />
      </View>
      {children}
    </View>
  );
}
