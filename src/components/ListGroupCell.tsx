import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ListGroupCellProps {
  index: number;
  rowCount: number;
  /** A row that draws its own top hairline. */
  children: ReactNode;
}

/** Wraps each row of a `FlatList`, so that the rows together look like a `ListGroup`. */
export function ListGroupCell({ index, rowCount, children }: ListGroupCellProps): ReactNode {
  const topClasses = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomClasses = index === rowCount - 1 ? 'rounded-b-card border-b' : '';
  return (
    <View
      className={`overflow-hidden border-x border-hairline bg-card ${topClasses} ${bottomClasses}`}
    >
      {/* The negative margin clips the first row's hairline. */}
      <View className={index === 0 ? '-mt-px' : undefined}>{children}</View>
    </View>
  );
}
