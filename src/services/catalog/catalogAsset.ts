import type { CatalogInfo } from '@/catalog/catalog';

import { CATALOG_PATH, copyCatalogFile, deleteCatalogFile } from './catalogFile';

/** Receives the completed fraction from 0 to 1, or null while the platform reports none. */
export type ProgressListener = (fraction: number | null) => void;

/** The catalogue that ships with the app, and the means to copy it to where SQLite can open it. */
export interface CatalogAsset {
  info: CatalogInfo;
  installedPath: string;
  /** Writes the file at `installedPath`, which must not exist. */
  installFile(onProgress: ProgressListener): Promise<void>;
  /** Deletes the file at `installedPath`, if it exists. */
  deleteFile(): Promise<void>;
}

export function createCatalogAsset(info: CatalogInfo, asset: number | string): CatalogAsset {
  return {
    info,
    installedPath: CATALOG_PATH,
    installFile: (onProgress) => copyCatalogFile(asset, onProgress),
    deleteFile: deleteCatalogFile,
  };
}
