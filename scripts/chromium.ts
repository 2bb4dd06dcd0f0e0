import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type BrowserContext } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_VIEWPORT = { width: 390, height: 844 };

export type ChromiumOptions = NonNullable<Parameters<typeof chromium.launchPersistentContext>[1]>;

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Launches with a profile on disk: SQLite's storage is ten times slower in a temporary context. */
export function launchChromium(
  profileDirectory: string,
  options: ChromiumOptions = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    ...options,
  });
}
