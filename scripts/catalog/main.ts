import { stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { runCommand } from '../runCommand';
import { buildCatalog } from './buildCatalog';
import { CATALOG_DIRECTORY, getCatalogPath, MIN_RELEASE_FOOD_COUNT } from './catalogDirectory';
import { resolveSourceFiles } from './resolveSourceFiles';
import { SOURCES } from './sources';

const USAGE = `Usage: npm run catalog -- [--from DIRECTORY] [--out DIRECTORY]

  --from  Build from the source files in DIRECTORY instead of downloading them
  --out   Write catalog.db and manifest.json to DIRECTORY (default: assets/catalog)`;

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      from: { type: 'string' },
      out: { type: 'string', default: CATALOG_DIRECTORY },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }

  const files = await resolveSourceFiles(SOURCES, values.from);
  console.log(`Building from sr28, ${files.map(({ source }) => source.name).join(', ')}…`);
  const { info, summary } = await buildCatalog({
    files,
    outputDirectory: values.out,
    minimumFoodCount: values.from === undefined ? MIN_RELEASE_FOOD_COUNT : 0,
  });

  const catalogPath = getCatalogPath(values.out);
  const { size } = await stat(catalogPath);
  console.log(summary);
  console.log(
    `Wrote ${catalogPath}: ${info.foodCount.toLocaleString('en')} foods, ${info.barcodeCount.toLocaleString('en')} barcodes, ${(size / info.foodCount).toFixed(0)} bytes a food`,
  );
  if (info.foodCount < MIN_RELEASE_FOOD_COUNT) {
    console.log(`A release needs at least ${MIN_RELEASE_FOOD_COUNT.toLocaleString('en')} foods.`);
  }
});
