import { createHash } from 'node:crypto';
import path from 'node:path';

import { build } from 'esbuild';

const STARTER_MODULE_PATHS = ['catalogDirectory.ts', 'readers/sr28.ts'].map((fileName) =>
  path.join(__dirname, fileName),
);

/** Hashes the code of `modulePaths` and of the project's modules that they import, without comments. */
export async function calculateBuilderHash(modulePaths = STARTER_MODULE_PATHS): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: modulePaths,
    bundle: true,
    platform: 'node',
    packages: 'external',
    minifyWhitespace: true,
    // Several entry points need an `outdir`, although nothing is written to it.
    outdir: 'unused',
    write: false,
  });
  const hash = createHash('sha256');
  for (const { contents } of outputFiles) hash.update(contents);
  return hash.digest('hex');
}
