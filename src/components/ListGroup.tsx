import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from './Text';

interface ListGroupProps {
  title?: string;
  /** `ListRow`s, or other rows that draw their own top hairline. */
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  return (
    <View role={title ? 'region' : undefined} aria-label={title} className="gap-2">
      {title && (
        <Heading variant="overline" color="textMuted" className="mt-2 px-1">
          {title}
        </Heading>
      )}
      <View className="overflow-hidden rounded-card border border-hairline bg-card">
        {/* The negative margin clips the first row's hairline. */}
        <View className="-mt-px">{children}</View>
      </View>
    </View>
  );
}
