import type { Page } from '@playwright/test';

import { seedRecords } from '../seedBrowser';
import { assertSearchWorks, submitQuickEntry, submitRestore, waitForDatabase } from './appActions';
import { createBackupFile, createEntryChanges } from './sampleData';

/** Few enough that no index page splits, so random ids do not change the number of file writes. */
const INITIAL_ENTRY_COUNT = 30;
const LOGGED_ENTRY_COUNT = 3;
const BACKUP_ENTRY_COUNT = 1000;

/** Reverses migration 2, so that the next launch applies it to a database that has entries. */
const SCHEMA_DOWNGRADE = `
  CREATE TABLE transfer_records AS
    SELECT table_name, id AS record_id, transfer_id, updated_at, previous_data
    FROM records WHERE transfer_id IS NOT NULL;
  DROP INDEX records_by_transfer;
  ALTER TABLE records DROP COLUMN transfer_id;
  ALTER TABLE records DROP COLUMN previous_data;
  PRAGMA user_version = 1;
`;

export interface KillScenario {
  name: string;
  /** Stores what the profile holds before the operation. */
  prepareProfile?(page: Page): Promise<void>;
  /** Launches the app and runs the operation. Calls `onConfirm` when the app confirms a change. */
  runOperation(page: Page, onConfirm: () => void): Promise<void>;
  /** How many records each change adds, all or none. */
  recordsPerChange: number;
}

/** Launches the app with a catalogue download that never completes. */
async function launchWithoutCatalog(page: Page): Promise<void> {
  await page.route('**/catalog.db', () => undefined);
  // The request follows the launch's last file write, so every run counts the same writes.
  await Promise.all([page.waitForRequest('**/catalog.db'), page.goto('/')]);
  await waitForDatabase(page);
}

async function launchWithCatalog(page: Page): Promise<void> {
  await page.goto('/');
  await assertSearchWorks(page);
}

async function prepareReturningUser(page: Page): Promise<void> {
  await launchWithCatalog(page);
  await seedRecords(page, createEntryChanges(INITIAL_ENTRY_COUNT));
}

/** One backup for all runs, so that each performs the same file writes. */
let backupFile: ReturnType<typeof createBackupFile> | undefined;

async function restoreBackupFile(page: Page): Promise<void> {
  backupFile ??= createBackupFile(BACKUP_ENTRY_COUNT);
  await page.goto('/restore');
  await submitRestore(page, await backupFile);
  await page.getByText('records were restored').waitFor();
}

/** In each scenario, every file write of `runOperation` belongs to the named operation. */
export const KILL_SCENARIOS: readonly KillScenario[] = [
  {
    name: 'write',
    prepareProfile: prepareReturningUser,
    async runOperation(page, onConfirm) {
      await page.goto('/');
      for (let index = 0; index < LOGGED_ENTRY_COUNT; index++) {
        await submitQuickEntry(page);
        await page.getByRole('dialog').waitFor({ state: 'hidden' });
        onConfirm();
      }
    },
    recordsPerChange: 1,
  },
  { name: 'firstLaunch', runOperation: launchWithoutCatalog, recordsPerChange: 0 },
  {
    name: 'migration',
    async prepareProfile(page) {
      await prepareReturningUser(page);
      await restoreBackupFile(page);
      await page.evaluate(
        (sql) =>
          globalThis.lipidaryDatabase?.runExclusive((connection) => connection.runScript(sql)),
        SCHEMA_DOWNGRADE,
      );
    },
    runOperation: launchWithCatalog,
    recordsPerChange: 0,
  },
  {
    name: 'restore',
    prepareProfile: prepareReturningUser,
    async runOperation(page, onConfirm) {
      await restoreBackupFile(page);
      onConfirm();
    },
    recordsPerChange: BACKUP_ENTRY_COUNT,
  },
  {
    name: 'catalogImport',
    async prepareProfile(page) {
      await launchWithoutCatalog(page);
      await seedRecords(page, createEntryChanges(INITIAL_ENTRY_COUNT));
    },
    runOperation: launchWithCatalog,
    recordsPerChange: 0,
  },
];
