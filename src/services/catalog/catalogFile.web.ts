import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';

export const CATALOG_PATH = 'catalog.db';

export async function copyCatalogFile(
  assetModule: number | string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await deleteDatabaseAsync(CATALOG_PATH);
  onProgress(0.5);
  await importDatabaseFromAssetAsync(CATALOG_PATH, { assetId: assetModule as number });
}
