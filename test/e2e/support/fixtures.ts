import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { seedCatalog, seedRecords, seedSettings } from '../../../dev/seedBrowser';
import { launchChromium } from '../../../scripts/chromium';

const LOCAL_URL = /^(data:|about:|(blob:)?http:\/\/(localhost|127\.0\.0\.1)[:/])/;

function recordProblems(context, problems) {
  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('request', (request) => {
    if (!LOCAL_URL.test(request.url())) problems.push(`External request: ${request.url()}`);
  });
}

export const test = base.extend({
  /** Options for the device behind `page`; see `openDevice`. */
  deviceOptions: [{}, { option: true }],

  /** Matches console errors that the test provokes, such as Chromium's line for a 404 reply. */
  expectedError: [null, { option: true }],

  /**
   * Launches the app in its own browser profile and returns its page. Other options go to
   * Playwright. A console error or a request that leaves localhost fails the test.
   */
  openDevice: async ({ expectedError }, use) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'lipidary-profiles-'));
    const contexts = [];
    const problems = [];

    await use(
      async ({
        server = JSON.parse(process.env.APP_SERVER),
        settings = {},
        profileName = `device-${contexts.length}`,
        startPath = '/',
        ...options
      } = {}) => {
        const context = await launchChromium(path.join(directory, profileName), {
          baseURL: server.url,
          ...options,
        });
        contexts.push(context);
        recordProblems(context, problems);
        await seedSettings(context, { isOnboarded: true, ...settings });
        await seedCatalog(context, server.catalog);

        const [page] = context.pages();
        if (startPath) await page.goto(startPath);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    expect(problems.filter((problem) => !expectedError?.test(problem))).toEqual([]);
  },

  page: async ({ openDevice, deviceOptions }, use) => {
    await use(await openDevice(deviceOptions));
  },
});

export { expect, seedRecords };
