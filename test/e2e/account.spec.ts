import { getLocalDay } from '@/domain/days';

import { createQuickEntry } from '../support/foods';
import { createCredentials, signInAsFreeUser } from './support/accounts';
import {
  fillField,
  readCode,
  signIn,
  signOut,
  submitCredentials,
  waitForSync,
} from './support/accountScreens';
import { getButton } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';

test.use({ deviceOptions: { startPath: '/settings' }, expectedError: /status of 40[013]/ });

/** Signs in to a new account that has 120 mg logged today. */
async function signInWithEntry(page) {
  const data = createQuickEntry(120, { date: getLocalDay(new Date()) });
  await seedRecords(page, [{ table: 'logEntries', id: 'entry', data }]);
  const credentials = await signInAsFreeUser(page);
  await waitForSync(page);
  return credentials;
}

test('a verified address recovers a forgotten password @sync', async ({ page }) => {
  const { username, password } = await signInAsFreeUser(page);
  const address = `${username}@example.com`;
  await getButton(page, /^Account/).click();
  await getButton(page, /^E-mail address/).click();
  await fillField(page, 'E-mail address', address);
  await fillField(page, 'Password', password);
  await getButton(page, 'Send code').click();
  await expect(page.getByText(/We sent a code/)).toBeVisible();
  await fillField(page, 'Code', await readCode(page, address));
  await getButton(page, 'Verify').click();
  await getButton(page, 'Back').click();
  await signOut(page);

  await getButton(page, /^Sign in/).click();
  await getButton(page, 'I forgot my password').click();
  await fillField(page, 'E-mail address or phone number', address);
  await getButton(page, 'Send code').click();
  await fillField(page, 'New password', 'another password');
  await fillField(page, 'Code', await readCode(page, address));
  await getButton(page, 'Reset password').click();
  await signOut(page);
  await signIn(page, { username, password: 'another password' });

  await expect(page.getByText(`Signed in as ${username}`)).toBeVisible();
});

test('a password change signs another device out and leaves its diary @sync', async ({
  page,
  openDevice,
}) => {
  const credentials = await signInWithEntry(page);
  const otherDevice = await openDevice({ startPath: '/settings' });
  await signIn(otherDevice, credentials);
  await getButton(otherDevice, /^Account/).click();
  await getButton(otherDevice, 'Change password').click();
  await fillField(otherDevice, 'Current password', credentials.password);
  await fillField(otherDevice, 'New password', 'another password');
  await getButton(otherDevice, 'Save').click();
  await expect(otherDevice.getByText('Password changed')).toBeVisible();

  await getButton(page, 'Sync now').click();

  await expect(page.getByText('You were signed out. Sign in to sync again.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('180 mg remaining')).toBeVisible();
});

test('a deleted account can no longer sign in, and its diary stays on the device @sync', async ({
  page,
}) => {
  const credentials = await signInWithEntry(page);

  await getButton(page, /^Account/).click();
  await getButton(page, 'Delete account').click();
  await fillField(page, 'Password', credentials.password);
  await getButton(page.getByRole('dialog'), 'Delete account').click();

  await signIn(page, credentials);
  await expect(page.getByText('The username or password is wrong.')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('180 mg remaining')).toBeVisible();
});

test("a second account can start clean instead of taking the first one's diary @sync", async ({
  page,
}) => {
  const { username } = await signInWithEntry(page);
  await signOut(page);
  await getButton(page, /^Create account/).click();
  await submitCredentials(page, 'Create account', createCredentials());
  await expect(page.getByText(`a diary from the account ${username}`)).toBeVisible();

  await getButton(page, 'Start clean').click();
  await getButton(page.getByRole('alertdialog'), 'Start clean').click();

  await expect(page.getByText('300 mg remaining')).toBeVisible();
});

test('a guest registers, then buys Premium from the upgrade sheet @premium', async ({ page }) => {
  await getButton(page, /^Premium/).click();
  await getButton(page, 'Create account').click();
  await submitCredentials(page, 'Create account', createCredentials());

  await getButton(page, 'Get Premium').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, /^Premium\s*Active until/)).toBeVisible();
});
