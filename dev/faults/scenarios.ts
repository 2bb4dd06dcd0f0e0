import type { Page } from '@playwright/test';

import { seedRecords } from '../seedBrowser';
import { assertSearchWorks, submitQuickEntry, submitRestore, waitForDatabase } from './appActions';
import { createBackupFile, createEntryChanges } from './sampleData';

/** Few enough that no index page splits, so random ids do not change the number of file writes. */
const INITIAL_ENTRY_COUNT = 30;
const LOGGED_ENTRY_COUNT = 3;
const BACKUP_ENTRY_COUNT = 1000;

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
  // The only migration so far is the initial one, which runs on an empty profile.
  { name: 'migration', runOperation: launchWithoutCatalog, recordsPerChange: 0 },
  {
    name: 'restore',
    prepareProfile: prepareReturningUser,
    async runOperation(page, onConfirm) {
      backupFile ??= createBackupFile(BACKUP_ENTRY_COUNT);
      await page.goto('/restore');
      await submitRestore(page, await backupFile);
      await page.getByText('records were restored').waitFor();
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
