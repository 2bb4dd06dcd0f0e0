import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/ui/useLayout';

import { Text } from '../Text';

interface TitleProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
}

/** The props that `Screen` and `Sheet` share. */
export interface FrameProps extends TitleProps {
  /** The main button, kept above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is its own scrolling list. */
  isScrollable?: boolean;
  /** Asks before closing. After a save, close with `useCloseScreen`, which does not ask. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

interface TitleBarProps extends TitleProps {
  leading?: ReactNode;
  variant?: 'heading' | 'figure';
}

export function TitleBar({
  title,
  subtitle,
  leading,
  actions,
  variant = 'heading',
}: TitleBarProps): ReactNode {
  const { isCompact } = useLayout();
  const isTitleNarrow = Boolean(leading || (isCompact && actions));

  return (
    <View className="min-h-16 flex-row items-center gap-1 py-2">
      {leading ? <View className="-ml-2">{leading}</View> : null}
      <View className="flex-1">
        <Text role="heading" variant={isTitleNarrow ? 'figure' : variant} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
