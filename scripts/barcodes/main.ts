import { parseArgs } from 'node:util';

import { loadProducts } from '../../server/barcodes/loadProducts';
import { readConfig } from '../../server/config';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import { PRODUCT_SOURCES, readBarcodedProducts } from '../catalog/barcodedProducts';
import { createBuildReport } from '../catalog/buildReport';
import { resolveSourceFiles } from '../catalog/resolveSourceFiles';
import { runCommand } from '../runCommand';

const USAGE = `Usage: DATABASE_URL=ADDRESS npm run barcodes -- [--from DIRECTORY]

  --from  Load the source files in DIRECTORY instead of downloading them`;

runCommand(async () => {
  const options = { from: { type: 'string' }, help: { type: 'boolean' } } as const;
  const { from, help } = parseArgs({ options }).values;
  if (help) {
    console.log(USAGE);
    return;
  }

  const store = await openPostgresStore(readConfig(process.env).DATABASE_URL);
  try {
    const files = await resolveSourceFiles(PRODUCT_SOURCES, from);
    console.log(`Loading products from ${files.map(({ source }) => source.name).join(', ')}…`);
    const rowCount = await loadProducts(store, readBarcodedProducts(files, createBuildReport()));
    console.log(`Loaded ${rowCount.toLocaleString('en')} products`);
  } finally {
    await store.close();
  }
});
