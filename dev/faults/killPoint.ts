import type { BrowserContext, Page } from '@playwright/test';

const WORKER_SCRIPT_URL = /\/worker-\w+\.js$/;
const SUSPENSION_MESSAGE = 'SQLite worker suspended';

/** Counts the worker's file writes, and blocks the worker forever after `writeLimit` of them. */
function createWriteCounterSource(writeLimit: number): string {
  return `{
    self.fileWriteCount = 0;
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (...parameters) {
      if (self.fileWriteCount++ === ${writeLimit}) {
        console.info('${SUSPENSION_MESSAGE}');
        while (true);
      }
      return write.apply(this, parameters);
    };
  }\n`;
}

/** Instruments SQLite's worker. Call it before the app loads in `context`. */
export async function countFileWrites(
  context: BrowserContext,
  writeLimit = Infinity,
): Promise<void> {
  await context.route(WORKER_SCRIPT_URL, async (route) => {
    const response = await route.fetch();
    const body = createWriteCounterSource(writeLimit) + (await response.text());
    await route.fulfill({ response, body });
  });
}

export function getFileWriteCount(page: Page): Promise<number> {
  const [worker] = page.workers();
  if (!worker) throw new Error(`Page ${page.url()} has no SQLite worker`);
  return worker.evaluate('self.fileWriteCount');
}

/** Resolves once the worker has reached the `writeLimit` of `countFileWrites`. */
export function waitForSuspension(page: Page): Promise<void> {
  return new Promise((resolve) => {
    page.on('console', (message) => message.text() === SUSPENSION_MESSAGE && resolve());
  });
}

/** Sends SIGKILL to the processes that the Chromium of `context` reports as its own. */
export async function killChromium(context: BrowserContext): Promise<void> {
  const session = await context.browser()?.newBrowserCDPSession();
  if (!session) throw new Error('context has no browser');
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');

  const closeEvent = context.waitForEvent('close');
  // An id of 0 would signal this process's own group.
  for (const { id } of processInfo.filter(({ id }) => id > 0)) {
    try {
      process.kill(id, 'SIGKILL');
    } catch (error) {
      // A child process may already have exited with its parent.
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
    }
  }
  await closeEvent;
}
