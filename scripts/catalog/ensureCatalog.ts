import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CatalogInfo } from '@/catalog/catalog';
import { openCatalog } from '@/catalog/openCatalog';

import { openNodeConnection } from '../sqlite/nodeConnection';
import { calculateBuilderHash } from './builderHash';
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

function isStarter({ sources }: CatalogInfo): boolean {
  return Object.keys(sources).every((sourceName) => sourceName === 'sr28');
}

function getBuilderHashPath(directory: string): string {
  return path.join(directory, 'starter-builder.sha256');
}

async function isBuilderUnchanged(directory: string): Promise<boolean> {
  const hashPath = getBuilderHashPath(directory);
  if (!existsSync(hashPath)) return false;
  return (await readFile(hashPath, 'utf8')) === (await calculateBuilderHash());
}

async function buildStarter(directory: string): Promise<CatalogInfo> {
  const builderHash = await calculateBuilderHash();
  const info = await writeCatalogDirectory(readSr28Foods(), directory);
  await writeFile(getBuilderHashPath(directory), builderHash);
  return info;
}

/**
 * Returns the info of the catalogue in `directory`. If it is missing, damaged, in another format or a
 * starter from other builder code, builds the starter catalogue (SR28, which needs no network) first.
 */
export async function ensureCatalog(directory = CATALOG_DIRECTORY): Promise<CatalogInfo> {
  const info = await readUsableInfo(getCatalogPath(directory));
  if (!info) return buildStarter(directory);
  if (isStarter(info) && !(await isBuilderUnchanged(directory))) return buildStarter(directory);
  await writeManifest(info, directory);
  return info;
}
