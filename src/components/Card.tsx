import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Heading } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** A control shown at the end of the title's row. */
  action?: ReactNode;
}

export function Card({ title, action, className = '', children, ...props }: CardProps): ReactNode {
  return (
    <View
      role={title ? 'region' : undefined}
      aria-label={title}
      className={`gap-3 rounded-card border border-hairline bg-card p-5 ${className}`}
      {...props}
    >
      {title && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading className="shrink">{title}</Heading>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}
