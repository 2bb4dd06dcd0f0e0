import {
  assertIntegrity,
  assertSearchWorks,
  listRecordRows,
  pressButton,
  submitQuickEntry,
  submitRestore,
  waitForDatabase,
} from '../../dev/faults/appActions';
import { createBackupFile, createEntryChanges } from '../../dev/faults/sampleData';
import { getSummary } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';
import { openAddFood } from './support/foods';

/** A page of the app's origin that does not open the database, so its files are not locked. */
const NON_APP_PATH = '/dev/mailbox.json';
/** expo-sqlite stores each database after a header of this size, which starts with its path. */
const POOL_HEADER_BYTES = 4096;

/** Sets Chromium's quota for the app's origin. Returns a function that removes the limit. */
async function limitStorage(page, quotaBytes) {
  const { origin } = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: quotaBytes });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

/** Inverts the first byte of the user's database. A second call repairs the file. */
async function invertDatabaseSignature(page) {
  await page.goto(NON_APP_PATH);
  // The previous page's worker releases its file locks asynchronously.
  await expect(() =>
    page.evaluate(async (offset) => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
        if (!new TextDecoder().decode(bytes.subarray(0, offset)).includes('/lipidary.db\0'))
          continue;
        bytes[offset] ^= 0xff;
        await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
      }
    }, POOL_HEADER_BYTES),
  ).toPass();
}

test('an entry refused by full storage is saved once after space is freed @faults', async ({
  page,
}) => {
  await assertSearchWorks(page);
  const removeLimit = await limitStorage(page, 1);
  // Reloading releases the spare capacity that Chromium reserves for open files.
  await page.reload();

  await submitQuickEntry(page);
  await expect(page.getByText('because storage is full').last()).toBeVisible();
  await removeLimit();
  await pressButton(page, 'Add to log');

  await expect(getSummary(page)).toContainText('275 mg remaining');
  await assertIntegrity(page);
});

test('a restore that fills storage changes nothing and can be repeated @faults', async ({
  openDevice,
}) => {
  const page = await openDevice({ startPath: '/restore' });
  await assertSearchWorks(page);
  await seedRecords(page, createEntryChanges(3));
  await page.reload();
  await assertSearchWorks(page);
  // Enough for the journal, so the failure occurs while the database file is being written.
  const removeLimit = await limitStorage(page, 7_000_000);

  await submitRestore(page, await createBackupFile(3000));
  await expect(page.getByRole('alert')).toContainText('because storage is full');
  expect((await listRecordRows(page)).length).toBe(3);

  await removeLimit();
  await pressButton(page, 'Restore these records');
  await expect(page.getByText('3,000 records were restored')).toBeVisible();
  await assertIntegrity(page);
});

test('a catalogue import that fills storage can be retried @faults', async ({ openDevice }) => {
  const page = await openDevice({ startPath: NON_APP_PATH });
  // Enough for the 1 MiB that Chromium reserves for each of expo-sqlite's six files.
  const removeLimit = await limitStorage(page, 6_800_000);
  await page.goto('/');

  const sheet = await openAddFood(page);
  await expect(sheet.getByRole('alert')).toContainText('because storage is full');
  await removeLimit();
  await pressButton(page, 'Retry');

  await expect(sheet.getByRole('alert')).toBeHidden();
  await assertSearchWorks(page);
  await assertIntegrity(page);
});

test('a corrupt user database offers Retry and is never replaced @faults', async ({ page }) => {
  await seedRecords(page, createEntryChanges(3));
  const expectedRows = await listRecordRows(page);
  await invertDatabaseSignature(page);

  await page.goto('/');
  await Promise.all([page.waitForEvent('load'), pressButton(page, 'Retry')]);
  await expect(page.getByText('Your log could not be opened')).toBeVisible();

  await invertDatabaseSignature(page);
  await page.goto('/');
  expect(await listRecordRows(page)).toEqual(expectedRows);
});

test("a reload opens the log although the previous page's worker is still busy @faults", async ({
  page,
}) => {
  const endlessQuery =
    'WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT count(*) FROM n';
  await waitForDatabase(page);
  await page.evaluate(async (sql) => {
    await lipidaryDatabase.runExclusive(async (connection) => void connection.runScript(sql));
  }, endlessQuery);

  await page.reload();

  await expect(getSummary(page)).toBeVisible();
});
