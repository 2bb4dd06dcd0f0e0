import type { CatalogInfo } from '@/catalog/catalog';

import { CATALOG_PATH, copyCatalogFile } from './catalogFile';

/** The catalogue that ships with the app, and the means to copy it to where SQLite can open it. */
export interface CatalogAsset {
  info: CatalogInfo;
  installedPath: string;
  /** Replaces the file at `installedPath`. `onProgress` receives a fraction from 0 to 1. */
  install(onProgress: (fraction: number) => void): Promise<void>;
}

export function createCatalogAsset(info: CatalogInfo, asset: number | string): CatalogAsset {
  return {
    info,
    installedPath: CATALOG_PATH,
    install: (onProgress) => copyCatalogFile(asset, onProgress),
  };
}
