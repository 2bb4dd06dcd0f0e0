import path from 'node:path';

import { build } from 'esbuild';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/**
 * Bundles the server and returns the bundle's path. `outputDirectory` is relative to the project
 * and must be inside it, because the bundle loads its packages from `node_modules`.
 */
export async function buildServer(outputDirectory = 'dist/server'): Promise<string> {
  const outputPath = path.resolve(PROJECT_DIRECTORY, outputDirectory, 'main.js');
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['server/main.ts'],
    outfile: outputPath,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
  });
  return outputPath;
}
