import { readFile } from 'node:fs/promises';

import { PROJECT_DIRECTORY } from '../projectDirectory';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\//;

/** Returns the modules from `dev/`, `test/` or `scripts/` in a bundle, given its source map. */
export async function findStandIns(sourceMapPath: string): Promise<string[]> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return sources
    .map((source) => source.replace(PROJECT_DIRECTORY, ''))
    .filter((source) => DEVELOPMENT_SOURCE.test(source));
}
