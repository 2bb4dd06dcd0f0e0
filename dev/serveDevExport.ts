import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { DEV_EXPORT_DIRECTORY } from '../scripts/build/expo';
import { getCatalogPath } from '../scripts/catalog/catalogDirectory';
import { ensureCatalog } from '../scripts/catalog/ensureCatalog';
import { createDevBackend, type DevBackendOptions } from './backend/createDevBackend';

export interface DevExportServer {
  url: string;
  /** The value for `globalThis.lipidaryCatalog` that selects the served catalogue. */
  catalog: typeof globalThis.lipidaryCatalog;
  close(): Promise<void>;
}

/** Serves the exported dev entry, a backend and the catalogue in `catalogDirectory` on a free port. */
export async function serveDevExport(
  catalogDirectory: string,
  options: DevBackendOptions = {},
): Promise<DevExportServer> {
  const info = await ensureCatalog(catalogDirectory);
  const catalogPath = getCatalogPath(catalogDirectory);
  const { app } = await createDevBackend({
    webDirectory: DEV_EXPORT_DIRECTORY,
    printLine: () => undefined,
    ...options,
  });
  app.get('/dev/catalog.db', async (_, reply) => {
    const { size } = await stat(catalogPath);
    return reply.header('content-length', size).send(createReadStream(catalogPath));
  });

  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  const url = `http://localhost:${port}`;
  return { url, catalog: { info, url: `${url}/dev/catalog.db` }, close: () => app.close() };
}
