import type { ReactNode } from 'react';

import { useHasLaunched } from '@/hooks/app/useHasLaunched';

import { SwipeableRow, type SwipeableRowProps } from './SwipeableRow';

/**
 * Deletes a row that is swiped left. The rows shown at launch gain their gesture after the first
 * paint, because the first gesture initialises Reanimated and Gesture Handler.
 */
export function SwipeToDelete(props: SwipeableRowProps): ReactNode {
  const isSwipeable = useHasLaunched();
  return isSwipeable ? <SwipeableRow {...props} /> : props.children(false);
}
