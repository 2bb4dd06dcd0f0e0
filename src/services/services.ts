import { Platform } from 'react-native';

import { API_URL } from '@/config/apiUrl';
import type { UserDatabase } from '@/db/userDatabase';

import type { Api } from './api/api';
import { createApi } from './api/createApi';
import type { Billing } from './billing';
import { BUNDLED_CATALOG } from './catalog/bundledCatalog';
import type { CatalogAsset } from './catalog/catalogAsset';
import { subscribeToConnectivity } from './connectivity';
import { acquireDatabaseLock } from './database/databaseLock';
import { openDeviceDatabase } from './database/openDeviceDatabase';
import { deviceFiles } from './files/deviceFiles';
import type { Files } from './files/files';
import { deviceHaptics, type Haptics } from './haptics';
import { deviceHealthStore } from './health/deviceHealthStore';
import type { HealthStore } from './health/healthStore';
import { devicePrinter } from './printer/devicePrinter';
import type { Printer } from './printer/printer';
import { deviceTokenStore } from './session/deviceTokenStore';
import type { TokenStore } from './session/tokenStore';
import { deviceTextSharer } from './textSharer/deviceTextSharer';
import type { TextSharer } from './textSharer/textSharer';

/** The app's access to the outside world. An entry point builds it and passes it to `App`. */
export interface Services {
  /** Calls `onBlocked` if it has to wait for another browser tab to release the database. */
  acquireDatabaseLock(onBlocked: () => void): Promise<void>;
  openDatabase(): Promise<UserDatabase>;
  catalogAsset: CatalogAsset;
  haptics: Haptics;
  printer: Printer;
  textSharer: TextSharer;
  files: Files;
  /** null in a browser. */
  healthStore: HealthStore | null;
  api: Api;
  tokenStore: TokenStore;
  subscribeToConnectivity: typeof subscribeToConnectivity;
  /** null if this build cannot sell Premium. */
  billing: Billing | null;
  /** Whether the app opens on sign-in and requires Premium, as the production web build does. */
  isWebAccess: boolean;
}

export function createDeviceServices(): Services {
  return {
    acquireDatabaseLock,
    openDatabase: openDeviceDatabase,
    catalogAsset: BUNDLED_CATALOG,
    haptics: deviceHaptics,
    printer: devicePrinter,
    textSharer: deviceTextSharer,
    files: deviceFiles,
    healthStore: deviceHealthStore,
    api: createApi({ baseUrl: API_URL, tokenStore: deviceTokenStore }),
    tokenStore: deviceTokenStore,
    subscribeToConnectivity,
    billing: null,
    isWebAccess: Platform.OS === 'web',
  };
}
