import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

/** The cache directory is excluded from cloud backups. If the system purges it, the app reinstalls. */
const installedFile = new File(Paths.cache, 'catalog.db');

export const CATALOG_PATH = decodeURI(installedFile.uri.replace('file://', ''));

export async function copyCatalogFile(
  assetModule: number | string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Catalogue asset ${assetModule} has no localUri`);
  onProgress(0.5);
  await new File(localUri).copy(installedFile, { overwrite: true });
}
