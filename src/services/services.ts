import type { UserDatabase } from '@/db/userDatabase';

import { BUNDLED_CATALOG } from './catalog/bundledCatalog';
import type { CatalogAsset } from './catalog/catalogAsset';
import { openDeviceDatabase } from './database/openDeviceDatabase';
import { deviceHaptics, type Haptics } from './haptics';

/** The app's access to the outside world. An entry point builds it and passes it to `App`. */
export interface Services {
  /** Calls `onBlocked` if it has to wait for another browser tab to release the database. */
  openDatabase(onBlocked: () => void): Promise<UserDatabase>;
  catalogAsset: CatalogAsset;
  haptics: Haptics;
}

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    catalogAsset: BUNDLED_CATALOG,
    haptics: deviceHaptics,
  };
}
