import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CatalogInfo } from '@/catalog/catalog';

import { readDictionaryWords } from './readers/dictionary';
import type { SourceFood } from './sourceFood';
import { writeCatalog } from './writer/writeCatalog';

/** Where the app's bundle takes the catalogue from. */
export const CATALOG_DIRECTORY = path.resolve(__dirname, '../../assets/catalog');

/** The fewest foods that a release may ship. */
export const MIN_RELEASE_FOOD_COUNT = 600_000;

export function getCatalogPath(directory = CATALOG_DIRECTORY): string {
  return path.join(directory, 'catalog.db');
}

/** Writes `manifest.json` atomically. An unchanged file is left alone, so the bundler does not reload. */
export async function writeManifest(info: CatalogInfo, directory: string): Promise<void> {
  const manifestPath = path.join(directory, 'manifest.json');
  const json = `${JSON.stringify(info, null, 2)}\n`;
  if (existsSync(manifestPath) && (await readFile(manifestPath, 'utf8')) === json) return;
  const temporaryPath = `${manifestPath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, json);
  await rename(temporaryPath, manifestPath);
}

export async function writeCatalogDirectory(
  foods: AsyncIterable<SourceFood>,
  directory: string,
): Promise<CatalogInfo> {
  const info = await writeCatalog(foods, getCatalogPath(directory), await readDictionaryWords());
  await writeManifest(info, directory);
  return info;
}
