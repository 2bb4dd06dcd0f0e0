import { create as createHttpClient } from 'axios';
import { Asset } from 'expo-asset';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';

import type { ProgressListener } from './catalogAsset';

export const CATALOG_PATH = 'catalog.db';

export function deleteCatalogFile(): Promise<void> {
  return deleteDatabaseAsync(CATALOG_PATH);
}

/** Downloads the asset itself, because expo-sqlite's own download reports no progress. */
export async function copyCatalogFile(
  assetModule: number | string,
  onProgress: ProgressListener,
): Promise<void> {
  onProgress(null);
  const response = await createHttpClient().get<Blob>(Asset.fromModule(assetModule).uri, {
    responseType: 'blob',
    onDownloadProgress: ({ progress }) => onProgress(progress ?? null),
  });

  const blobUrl = URL.createObjectURL(response.data);
  try {
    // `assetId` is declared as a number, but on the web an asset is identified by its URL.
    await importDatabaseFromAssetAsync(CATALOG_PATH, { assetId: blobUrl as unknown as number });
  } finally {
    URL.revokeObjectURL(blobUrl);
  }
}
