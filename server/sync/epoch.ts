import { randomUUID } from 'node:crypto';

import type { Store } from '../store/store';

/** Makes every device reset its cursor and push all its records, which a restore requires. */
export function rotateEpoch(store: Store): Promise<void> {
  return store.users.setEpochForAll(randomUUID());
}
