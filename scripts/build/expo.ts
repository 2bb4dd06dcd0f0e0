import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { buildIconFont } from './buildIconFont';

/** The Expo CLI needs none of its hosted services to bundle this app. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const DEV_EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

/**
 * Builds the icon font, which every bundle imports, then runs the Expo CLI until it exits. Its output
 * goes to stderr, leaving stdout to the caller.
 */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await buildIconFont();
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...OFFLINE_ENVIRONMENT, ...environment, ...process.env },
    stdio: ['inherit', process.stderr, 'inherit'],
  });
  const stopChild = (): boolean => child.kill();
  process.once('SIGTERM', stopChild);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGTERM', stopChild);
  const command = `expo ${args.join(' ')}`;
  // The Expo CLI exits with code 0 on SIGTERM, although its output is incomplete.
  if (child.killed) throw new Error(`${command} was terminated by SIGTERM`);
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}`);
}

/** Exports the dev entry for the web in production mode, for browser tests and benchmarks. */
export function exportDevEntry(): Promise<void> {
  return runExpo(['export', '--platform', 'web', '--output-dir', DEV_EXPORT_DIRECTORY, 'dev']);
}
