import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import type { ProgressListener } from './catalogAsset';

/** The cache directory is excluded from cloud backups. If the system purges it, the app reinstalls. */
const installedFile = new File(Paths.cache, 'catalog.db');

/** On Android, expo-asset extracts the asset from the APK into the cache under such a name. */
const EXTRACTED_ASSET_PATTERN = /^ExponentAsset-\w+\.db$/;

export const CATALOG_PATH = decodeURI(installedFile.uri.replace('file://', ''));

/** Also deletes any extracted asset that an interrupted installation left behind. */
export async function deleteCatalogFile(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (entry.name === installedFile.name || EXTRACTED_ASSET_PATTERN.test(entry.name)) {
      entry.delete();
    }
  }
}

export async function copyCatalogFile(
  assetModule: number | string,
  onProgress: ProgressListener,
): Promise<void> {
  // Neither extracting nor copying a file reports progress.
  onProgress(null);
  // A new Asset, because the shared instance would keep the URI of a file that has been moved.
  const { localUri } = await new Asset(Asset.fromModule(assetModule)).downloadAsync();
  if (!localUri) throw new Error(`Catalogue asset ${assetModule} has no localUri`);

  const sourceFile = new File(localUri);
  if (EXTRACTED_ASSET_PATTERN.test(sourceFile.name)) {
    await sourceFile.move(installedFile);
  } else {
    await sourceFile.copy(installedFile);
  }
}
