import { serveDevExport } from '../../../dev/serveDevExport';
import { exportDevEntry } from '../../../scripts/build/expo';
import { ensureCatalog } from '../../../scripts/catalog/ensureCatalog';
import { TEST_CATALOG_DIRECTORY, writeBrowserCatalog } from './catalog';

/** Set SKIP_EXPORT=1 to reuse the previous export when only tests have changed. */
export default async function startAppServer() {
  await ensureCatalog();
  await writeBrowserCatalog();
  if (!process.env.SKIP_EXPORT) await exportDevEntry();

  const { url, catalog, close } = await serveDevExport(TEST_CATALOG_DIRECTORY);
  process.env.APP_SERVER = JSON.stringify({ url, catalog });
  return close;
}
