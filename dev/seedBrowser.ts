import type { BrowserContext, Page } from '@playwright/test';

import type { RecordChange } from '@/domain/records/tables';
import type { Settings } from '@/hooks/app/useSettings';
import { splitIntoBatches } from '@/sql/batches';

const RECORDS_PER_TRANSACTION = 5000;

/** Stores the app's `settings` before its first launch in `context`. */
export async function seedSettings(
  context: BrowserContext,
  settings: Partial<Settings>,
): Promise<void> {
  await context.addInitScript(
    (json) => {
      const isFirstLaunch = location.protocol === 'http:' && !localStorage.getItem('settings');
      if (isFirstLaunch) localStorage.setItem('settings', json);
    },
    JSON.stringify({ state: settings, version: 0 }),
  );
}

/** Makes the dev entry use `catalog` instead of the bundled one. */
export async function seedCatalog(
  context: BrowserContext,
  catalog: typeof globalThis.lipidaryCatalog,
): Promise<void> {
  await context.addInitScript((value) => (globalThis.lipidaryCatalog = value), catalog);
}

/** Writes `changes` to the database of the dev entry that is open in `page`. */
export async function seedRecords(page: Page, changes: readonly RecordChange[]): Promise<void> {
  await page.waitForFunction(() => Boolean(globalThis.lipidaryDatabase));
  for (const batch of splitIntoBatches(changes, RECORDS_PER_TRANSACTION)) {
    await page.evaluate(async (json) => {
      await globalThis.lipidaryDatabase?.runTransaction((transaction) =>
        transaction.applyChanges(JSON.parse(json)),
      );
    }, JSON.stringify(batch));
  }
}
