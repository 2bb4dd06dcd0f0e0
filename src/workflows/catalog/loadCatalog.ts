import type { Catalog } from '@/catalog/catalog';
import { openCatalog } from '@/catalog/openCatalog';
import type { UserDatabase } from '@/db/userDatabase';
import type { CatalogAsset, ProgressListener } from '@/services/catalog/catalogAsset';
import type { SqlReader } from '@/sql/connection';

interface CatalogListeners {
  /** Called only if the catalogue has to be installed. */
  onProgress: ProgressListener;
  /** Called once a failed query has caused the file to be deleted. Load the catalogue again. */
  onDamage(): void;
}

async function attachCatalog(
  database: UserDatabase,
  asset: CatalogAsset,
  reader: SqlReader,
): Promise<Catalog> {
  await database.runExclusive((connection) =>
    connection.runStatement('ATTACH DATABASE ? AS catalog', [asset.installedPath]),
  );
  const catalog = await openCatalog(reader);
  if (catalog.info.version !== asset.info.version) {
    throw new Error(`Catalogue version is ${catalog.info.version}, expected ${asset.info.version}`);
  }
  return catalog;
}

/** Detaches and deletes the installed file, so that the next `loadCatalog` installs it again. */
export async function uninstallCatalog(database: UserDatabase, asset: CatalogAsset): Promise<void> {
  await database.runExclusive(async (connection) => {
    const attached = await connection.selectRows<{ name: string }>('PRAGMA database_list');
    if (attached.some(({ name }) => name === 'catalog')) {
      await connection.runScript('DETACH DATABASE catalog');
    }
  });
  await asset.deleteFile();
}

/**
 * Opens the file of an earlier installation. Checking every page would delay each launch by
 * seconds, so the first query that fails on this read-only file is treated as proof of damage.
 */
async function openInstalledCatalog(
  database: UserDatabase,
  asset: CatalogAsset,
  onDamage: () => void,
): Promise<Catalog> {
  let isOpen = false;

  async function handleQueryError(error: unknown): Promise<never> {
    if (isOpen) {
      isOpen = false;
      await uninstallCatalog(database, asset);
      onDamage();
    }
    throw error;
  }

  const catalog = await attachCatalog(database, asset, {
    selectRows: <Row>(...query: Parameters<SqlReader['selectRows']>) =>
      database.selectRows<Row>(...query).catch(handleQueryError),
  });
  isOpen = true;
  return catalog;
}

/** Attaches the catalogue, installing it first if it is missing, damaged or of another version. */
export async function loadCatalog(
  database: UserDatabase,
  asset: CatalogAsset,
  { onProgress, onDamage }: CatalogListeners,
): Promise<Catalog> {
  try {
    return await openInstalledCatalog(database, asset, onDamage);
  } catch {
    await uninstallCatalog(database, asset);
    await asset.installFile(onProgress);
    // A new file never reports damage, so a persistent error cannot cause an installation loop.
    return attachCatalog(database, asset, database);
  }
}
