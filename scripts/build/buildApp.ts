import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { compressWebBuild } from './compressWebBuild';
import { runExpo } from './expo';
import { findStandIns } from './standIns';

export const PLATFORMS = ['android', 'ios', 'web'] as const;
type Platform = (typeof PLATFORMS)[number];

async function listFiles(directory: string, pattern: RegExp): Promise<string[]> {
  const names = await readdir(directory, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => path.join(directory, name));
}

/** Throws if a bundle in `directory` contains a stand-in. Deletes the source maps that it reads. */
async function rejectStandIns(directory: string): Promise<void> {
  const sourceMapPaths = await listFiles(directory, /\.map$/);
  if (sourceMapPaths.length === 0) throw new Error(`No source maps to check in ${directory}`);
  for (const sourceMapPath of sourceMapPaths) {
    const standIns = await findStandIns(sourceMapPath);
    if (standIns.length > 0)
      throw new Error(`The production bundle contains ${standIns.join(', ')}`);
    await rm(sourceMapPath);
  }
}

/** Exports the production entry to `dist/<platform>` and returns that directory. */
export async function buildApp(platform: Platform): Promise<string> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  // The Hermes compiler has no Linux build for Arm.
  const lacksHermesCompiler = process.platform === 'linux' && process.arch !== 'x64';
  await runExpo([
    'export',
    ...['--platform', platform, '--output-dir', outputDirectory, '--source-maps'],
    ...(lacksHermesCompiler ? ['--no-bytecode'] : []),
  ]);
  await rejectStandIns(outputDirectory);
  if (platform === 'web') await compressWebBuild(outputDirectory);
  return outputDirectory;
}
