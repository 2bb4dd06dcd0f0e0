import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { getLocalDay } from '@/domain/days';

import { buildApp } from '../../scripts/build/buildApp';
import { buildServer } from '../../scripts/build/buildServer';
import { startServerProcess } from '../../scripts/server/serverProcess';
import { createTemporaryDatabase } from '../../scripts/server/temporaryDatabase';
import { createQuickEntry } from '../support/foods';
import { createCredentials } from './support/accounts';
import { signOut, submitCredentials, waitForSync } from './support/accountScreens';
import { expectNoViolations } from './support/axe';
import { getButton } from './support/dayLog';
import { expect, test } from './support/fixtures';
import { logFood } from './support/foods';
import { printReport } from './support/report';

const BUILD_TIMEOUT_MS = 600_000;

// One worker runs this file, so the production build is made once.
test.describe.configure({ mode: 'serial' });

let database;
let serverPath;
let server;

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  database = await createTemporaryDatabase();
  if (!process.env.SKIP_EXPORT) await buildApp('web');
  serverPath = await buildServer();
  server = await startServerProcess(serverPath, { DATABASE_URL: database.url });
});

test.afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

function openWebAccess(openDevice, { startPath, appearance = 'dark' } = {}) {
  return openDevice({
    server,
    startPath,
    settings: { appearance, isOnboarded: false },
    viewport: { width: 1280, height: 800 },
  });
}

/** Registers as a phone would, and pushes one entry for today. */
async function createPhoneAccount(page, cholesterolMg) {
  const credentials = createCredentials();
  const response = await page.request.post('/auth/register', { data: credentials });
  const { token, account } = await response.json();
  const data = createQuickEntry(cholesterolMg, { date: getLocalDay(new Date()) });
  const record = { table: 'logEntries', id: account.userId, updatedAt: new Date(), data };
  await page.request.post('/sync/push', {
    headers: { authorization: `Bearer ${token}` },
    data: { userId: account.userId, timeZone: 'UTC', records: [record] },
  });
  return credentials;
}

function grantPremium({ username }) {
  execFileSync(process.execPath, [serverPath, 'grant-premium', username, '2099-01-01'], {
    env: { ...process.env, DATABASE_URL: database.url },
  });
}

async function signInWithPremium(page, cholesterolMg) {
  const credentials = await createPhoneAccount(page, cholesterolMg);
  grantPremium(credentials);
  await submitCredentials(page, 'Sign in', credentials);
  await expect(page.getByText(`${300 - cholesterolMg} mg remaining`)).toBeVisible();
}

test('web access explains that it needs Premium, and opens once that is granted @premium', async ({
  openDevice,
}) => {
  const page = await openWebAccess(openDevice);
  const credentials = await createPhoneAccount(page, 120);

  await submitCredentials(page, 'Sign in', credentials);
  await expect(page.getByText('Web access needs Premium')).toBeVisible();
  grantPremium(credentials);
  await getButton(page, 'Check again').click();

  await expect(page.getByText('180 mg remaining')).toBeVisible();
});

test('web access shows the requested address after sign-in @premium', async ({ openDevice }) => {
  const page = await openWebAccess(openDevice, { startPath: '/vitals/bloodPressure' });
  const credentials = await createPhoneAccount(page, 120);
  grantPremium(credentials);

  await submitCredentials(page, 'Sign in', credentials);

  await expect(page.getByRole('heading', { name: 'Blood pressure' })).toBeVisible();
  await expect(page).toHaveURL('/vitals/bloodPressure');
});

for (const appearance of ['dark', 'light']) {
  test(`axe passes the web access screens, ${appearance} @a11y`, async ({ openDevice }) => {
    const page = await openWebAccess(openDevice, { appearance });
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await expectNoViolations(page, 'WebSignIn');

    await submitCredentials(page, 'Sign in', await createPhoneAccount(page, 120));
    await expect(page.getByText('Web access needs Premium')).toBeVisible();
    await expectNoViolations(page, 'WebAccessRefused');
  });
}

test('web access logs a food without violating the content security policy @premium', async ({
  openDevice,
}) => {
  const page = await openWebAccess(openDevice);
  await page.addInitScript(`
    globalThis.violations = [];
    addEventListener('securitypolicyviolation', (event) => violations.push(event.blockedURI));
  `);
  await page.reload();
  await signInWithPremium(page, 100);

  await logFood(page);

  await expect(page.getByRole('region', { name: 'Day summary' })).toContainText('14 mg remaining');
  expect(await page.evaluate('violations')).toEqual([]);
});

test('web access downloads the export @premium', async ({ openDevice }) => {
  const page = await openWebAccess(openDevice);
  await signInWithPremium(page, 123);
  await page.goto('/export');

  const download = page.waitForEvent('download');
  await getButton(page, /^Download/).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(',123,');
});

test('web access prints the report @premium', async ({ openDevice }) => {
  const page = await openWebAccess(openDevice);
  await signInWithPremium(page, 123);
  await page.goto('/report');

  expect(await printReport(page)).toContain('123 mg');
});

test("signing out of web access clears the browser's copy @premium", async ({ openDevice }) => {
  const page = await openWebAccess(openDevice);
  await signInWithPremium(page, 120);
  await page.goto('/settings');
  await waitForSync(page);

  await signOut(page);

  // A remaining copy would raise the question of whose diary it is.
  await signInWithPremium(page, 50);
});
