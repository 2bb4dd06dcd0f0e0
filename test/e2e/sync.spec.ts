import { getLocalDay } from '@/domain/days';

import { serveDevExport } from '../../dev/serveDevExport';
import { createTemporaryDatabase } from '../../scripts/server/temporaryDatabase';
import { createCredentials, signInAsFreeUser } from './support/accounts';
import { register, signIn, waitForSync } from './support/accountScreens';
import { TEST_CATALOG_DIRECTORY } from './support/catalog';
import { getButton } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';
import { EGG_NAME, logFood } from './support/foods';

const postgresTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
  postgresServer: async ({}, use) => {
    const database = await createTemporaryDatabase();
    const server = await serveDevExport(TEST_CATALOG_DIRECTORY, { databaseUrl: database.url });
    await use(server);
    await server.close();
    await database.drop();
  },
});

function writeNote(page, text) {
  const date = getLocalDay(new Date());
  return seedRecords(page, [{ table: 'dayNotes', id: date, data: { date, text } }]);
}

postgresTest(
  'acceptance 12: an entry logged on device A appears on device B after sync @sync',
  async ({ postgresServer: server, openDevice }) => {
    const credentials = createCredentials();
    const deviceA = await openDevice({ server, startPath: '/settings' });
    await register(deviceA, credentials);
    await getButton(deviceA, 'Back').click();
    const push = deviceA.waitForResponse('**/sync/push');
    await logFood(deviceA, { meal: 'Lunch' });
    await push;

    const deviceB = await openDevice({ server, startPath: '/settings' });
    await signIn(deviceB, credentials);
    await waitForSync(deviceB);
    await getButton(deviceB, 'Back').click();

    await expect(deviceB.getByRole('region', { name: 'Lunch' })).toContainText(EGG_NAME);
    await expect(deviceB.getByText('114 mg remaining')).toBeVisible();
  },
);

test.describe('offline', () => {
  test.use({
    deviceOptions: { startPath: '/settings' },
    expectedError: /ERR_INTERNET_DISCONNECTED/,
  });

  test('a change made offline waits, and is sent on reconnect @sync', async ({ page }) => {
    await signInAsFreeUser(page);
    await waitForSync(page);

    await page.context().setOffline(true);
    await writeNote(page, 'Written offline');
    await expect(page.getByText("1 change waiting You're offline – try again later")).toBeVisible();
    await page.context().setOffline(false);

    await waitForSync(page);
  });

  test('note text that lost to another device can be recovered @sync', async ({
    page,
    openDevice,
  }) => {
    await writeNote(page, 'Ask about the dose');
    const otherDevice = await openDevice({ startPath: '/settings' });
    await writeNote(otherDevice, 'Walked to work');
    const credentials = await signInAsFreeUser(otherDevice);
    await waitForSync(otherDevice);
    await signIn(page, credentials);
    await waitForSync(page);

    await getButton(page, 'Back').click();
    await getButton(page, 'Review').click();
    await getButton(page, 'Add to note').click();
    await getButton(page, 'Save').click();

    await expect(getButton(page, /Walked to work\s+Ask about the dose/)).toBeVisible();
    await expect(getButton(page, 'Review')).toBeHidden();
  });
});
