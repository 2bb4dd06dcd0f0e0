import assert from 'node:assert/strict';
import { cp, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { launchChromium } from '../../scripts/chromium';
import { seedCatalog, seedRecords, seedSettings } from '../seedBrowser';
import type { DevExportServer } from '../serveDevExport';
import { assertIntegrity, assertSearchWorks, listRecordRows } from './appActions';
import { countFileWrites, getFileWriteCount, killChromium, waitForSuspension } from './killPoint';
import { createEntryChanges } from './sampleData';
import type { KillScenario } from './scenarios';

interface TrialSetup {
  scenario: KillScenario;
  server: Pick<DevExportServer, 'url' | 'catalog'>;
  /** Receives the browser profiles. The caller removes it. */
  workingDirectory: string;
}

/**
 * Kills Chromium after `fraction` (from 0, below 1) of the operation's file writes, reopens the
 * profile, and rejects unless the app has recovered.
 */
type KillTrial = (fraction: number) => Promise<void>;

async function withProfile<Result>(
  server: TrialSetup['server'],
  profileDirectory: string,
  task: (page: Page) => Promise<Result>,
): Promise<Result> {
  const context = await launchChromium(profileDirectory, { baseURL: server.url });
  try {
    await seedSettings(context, { isOnboarded: true });
    await seedCatalog(context, server.catalog);
    return await task(context.pages()[0] ?? (await context.newPage()));
  } finally {
    await context.close();
  }
}

/** Returns the number of changes that the app had confirmed before the kill. */
async function runUntilKilled(
  page: Page,
  scenario: KillScenario,
  writeLimit: number,
): Promise<number> {
  let confirmedCount = 0;
  await countFileWrites(page.context(), writeLimit);
  await Promise.race([
    waitForSuspension(page),
    scenario
      .runOperation(page, () => confirmedCount++)
      .then(() => assert.fail(`${scenario.name} finished within ${writeLimit} file writes`)),
  ]);
  await killChromium(page.context());
  return confirmedCount;
}

async function assertRecovery(
  page: Page,
  initialRows: unknown[],
  allowedAddedCounts: number[],
): Promise<void> {
  await page.goto('/');
  await page.getByRole('region', { name: 'Day summary' }).waitFor();

  const rows = await listRecordRows(page);
  assert.deepEqual(rows.slice(0, initialRows.length), initialRows);
  const addedCount = rows.length - initialRows.length;
  assert.ok(
    allowedAddedCounts.includes(addedCount),
    `${addedCount} records were added; expected ${allowedAddedCounts.join(' or ')}`,
  );

  await assertSearchWorks(page);
  await seedRecords(page, createEntryChanges(1));
  await assertIntegrity(page);
}

/** Prepares the scenario's profile, and counts the file writes of one uninterrupted run. */
export async function prepareKillTrial({
  scenario,
  server,
  workingDirectory,
}: TrialSetup): Promise<KillTrial> {
  const templateDirectory = path.join(workingDirectory, scenario.name, 'template');
  const profileDirectory = path.join(workingDirectory, scenario.name, 'profile');
  const { prepareProfile, recordsPerChange } = scenario;

  async function resetProfile(): Promise<void> {
    await rm(profileDirectory, { recursive: true, force: true, maxRetries: 3 });
    await cp(templateDirectory, profileDirectory, { recursive: true });
  }

  await mkdir(templateDirectory, { recursive: true });
  const initialRows = prepareProfile
    ? await withProfile(server, templateDirectory, async (page) => {
        await prepareProfile(page);
        return listRecordRows(page);
      })
    : [];

  await resetProfile();
  const writeCount = await withProfile(server, profileDirectory, async (page) => {
    await countFileWrites(page.context());
    await scenario.runOperation(page, () => undefined);
    return getFileWriteCount(page);
  });

  return async (fraction) => {
    // At least one write has happened and at least one has not.
    const writeLimit = 1 + Math.floor(fraction * (writeCount - 1));
    await resetProfile();
    try {
      const confirmedCount = await withProfile(server, profileDirectory, (page) =>
        runUntilKilled(page, scenario, writeLimit),
      );
      // The interrupted change may have committed without being confirmed.
      const allowedAddedCounts = [confirmedCount, confirmedCount + 1].map(
        (count) => count * recordsPerChange,
      );
      await withProfile(server, profileDirectory, (page) =>
        assertRecovery(page, initialRows, allowedAddedCounts),
      );
    } catch (error) {
      const trialName = `${scenario.name} after file write ${writeLimit} of ${writeCount}`;
      throw new Error(`Kill trial failed: ${trialName}`, { cause: error });
    }
  };
}
