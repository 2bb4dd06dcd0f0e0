import type { CatalogInfo } from '@/catalog/catalog';

import { createBuildReport } from './buildReport';
import { writeCatalogDirectory } from './catalogDirectory';
import { selectCatalogFoods } from './selectFoods';
import type { SourceFood } from './sourceFood';
import type { SourceFile } from './sources';

interface BuildOptions {
  files: readonly SourceFile[];
  outputDirectory: string;
  minimumFoodCount?: number;
}

interface BuildResult {
  info: CatalogInfo;
  /** What was kept, dropped and corrected in each source. */
  summary: string;
}

/** Builds a catalogue from SR28 and `files`. On any failure the previous catalogue stays in place. */
export async function buildCatalog({
  files,
  outputDirectory,
  minimumFoodCount = 0,
}: BuildOptions): Promise<BuildResult> {
  const report = createBuildReport();

  async function* readEnoughFoods(): AsyncGenerator<SourceFood> {
    let foodCount = 0;
    for await (const food of selectCatalogFoods(files, report)) {
      foodCount += 1;
      yield food;
    }
    if (foodCount < minimumFoodCount) {
      throw new Error(`The sources gave ${foodCount} foods; expected at least ${minimumFoodCount}`);
    }
  }

  const info = await writeCatalogDirectory(readEnoughFoods(), outputDirectory);
  return { info, summary: report.formatSummary(info.sources) };
}
