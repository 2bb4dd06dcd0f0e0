import { existsSync } from 'node:fs';

import type { CatalogInfo } from '@/catalog/catalog';
import { openCatalog } from '@/catalog/openCatalog';

import { openNodeConnection } from '../sqlite/nodeConnection';
import {
  CATALOG_DIRECTORY,
  getCatalogPath,
  writeCatalogDirectory,
  writeManifest,
} from './catalogDirectory';
import { readSr28Foods } from './readers/sr28';

async function readUsableInfo(catalogPath: string): Promise<CatalogInfo | null> {
  if (!existsSync(catalogPath)) return null;
  const connection = openNodeConnection(catalogPath, { readonly: true });
  try {
    return (await openCatalog(connection)).info;
  } catch (error) {
    console.warn(`Replacing ${catalogPath} with the starter catalogue. ${String(error)}`);
    return null;
  } finally {
    await connection.close();
  }
}

/**
 * Returns the info of the catalogue in `directory`. If it is missing, damaged or in another format,
 * builds the starter catalogue (SR28, which needs no network) first.
 */
export async function ensureCatalog(directory = CATALOG_DIRECTORY): Promise<CatalogInfo> {
  const info = await readUsableInfo(getCatalogPath(directory));
  if (!info) return writeCatalogDirectory(readSr28Foods(), directory);
  await writeManifest(info, directory);
  return info;
}
