import type { NutrientKey } from '@/domain/nutrients';
import type { SqlReader } from '@/sql/connection';

import type { CatalogInfo } from './catalog';
import { FORMAT_VERSION, type CatalogMetadata } from './format/metadata';

/** A validated catalogue database with the metadata that queries need. */
export interface CatalogFile {
  reader: SqlReader;
  info: CatalogInfo;
  nutrientKeys: readonly NutrientKey[];
  /** Query-independent scores, indexed by food number. */
  staticScores: Uint8Array;
}

function expandStaticScores({ info, staticScoreRuns }: CatalogMetadata): Uint8Array {
  const scores = new Uint8Array(info.foodCount);
  let start = 0;
  for (const [score, foodCount] of staticScoreRuns) {
    scores.fill(score, start, start + foodCount);
    start += foodCount;
  }
  return scores;
}

/** The metadata occupies the file's final pages, so reading it also detects truncation. */
export async function readCatalogFile(reader: SqlReader): Promise<CatalogFile> {
  const [row] = await reader.selectRows<{ formatVersion: number; json: string }>(
    'SELECT format_version AS formatVersion, json FROM catalog_metadata',
  );
  if (row?.formatVersion !== FORMAT_VERSION) {
    throw new Error(`Catalog format version is ${row?.formatVersion}; expected ${FORMAT_VERSION}`);
  }
  const metadata = JSON.parse(row.json) as CatalogMetadata;
  const { info, nutrientKeys } = metadata;
  return { reader, info, nutrientKeys, staticScores: expandStaticScores(metadata) };
}
