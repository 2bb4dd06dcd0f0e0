import assert from 'node:assert/strict';

import type { Page } from '@playwright/test';

import type { UploadFile } from './sampleData';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function waitForDatabase(page: Page): Promise<void> {
  await page.waitForFunction(() => Boolean(globalThis.lipidaryDatabase));
}

/** Runs `sql` on the app's own connection. */
async function selectRows(page: Page, sql: string): Promise<unknown[]> {
  await waitForDatabase(page);
  return page.evaluate((text) => globalThis.lipidaryDatabase?.selectRows(text) ?? [], sql);
}

/** Returns the stored records in the order of their insertion. */
export function listRecordRows(page: Page): Promise<unknown[]> {
  return selectRows(page, 'SELECT id, data FROM records ORDER BY rowid');
}

/** Starts on Day Log. Does not wait for the result. */
export async function submitQuickEntry(page: Page): Promise<void> {
  await pressButton(page, 'Quick Entry');
  await page.getByLabel('Cholesterol (mg)').fill('25');
  await pressButton(page, 'Add to log');
}

/** Starts on Restore. Does not wait for the result. */
export async function submitRestore(page: Page, backup: UploadFile): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose .* file$/);
  await (await chooserEvent).setFiles(backup);
  await pressButton(page, 'Restore these records');
}

/** Waits for the catalogue, if it is still being installed. */
export async function assertSearchWorks(page: Page): Promise<void> {
  await waitForDatabase(page);
  const foodName = await page.evaluate(async () => {
    const catalog = await globalThis.lipidaryWaitForCatalog?.();
    return (await catalog?.searchFoods('egg'))?.foods[0]?.name;
  });
  assert.match(foodName ?? 'no result', /^egg/i);
}

/** Checks the user's file and the catalogue, and that each record has its SyncQueue row. */
export async function assertIntegrity(page: Page): Promise<void> {
  assert.deepEqual(await selectRows(page, 'PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
  assert.deepEqual(
    await selectRows(page, 'SELECT record_id AS id FROM sync_queue ORDER BY 1'),
    await selectRows(page, 'SELECT id FROM records ORDER BY 1'),
  );
}
