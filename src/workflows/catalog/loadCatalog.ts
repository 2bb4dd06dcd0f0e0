import type { Catalog } from '@/catalog/catalog';
import { openCatalog } from '@/catalog/openCatalog';
import type { UserDatabase } from '@/db/userDatabase';
import type { CatalogAsset } from '@/services/catalog/catalogAsset';

async function attachCatalog(database: UserDatabase, asset: CatalogAsset): Promise<Catalog> {
  await database.runExclusive((connection) =>
    connection.runStatement('ATTACH DATABASE ? AS catalog', [asset.installedPath]),
  );
  try {
    const catalog = await openCatalog(database);
    if (catalog.info.version !== asset.info.version) {
      throw new Error(
        `Catalogue version is ${catalog.info.version}, expected ${asset.info.version}`,
      );
    }
    return catalog;
  } catch (error) {
    await database.runExclusive((connection) => connection.runScript('DETACH DATABASE catalog'));
    throw error;
  }
}

/** Attaches the catalogue, installing it first if it is missing, damaged or of another version. */
export async function loadCatalog(
  database: UserDatabase,
  asset: CatalogAsset,
  onProgress: (fraction: number) => void,
): Promise<Catalog> {
  try {
    return await attachCatalog(database, asset);
  } catch {
    await asset.install(onProgress);
    return attachCatalog(database, asset);
  }
}
