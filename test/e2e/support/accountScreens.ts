import { getButton } from './dayLog';
import { expect } from './fixtures';

export function fillField(container, label, text) {
  return container.getByLabel(label, { exact: true }).and(container.locator('input')).fill(text);
}

/** Fills in and submits the open sign-in or registration form. */
export async function submitCredentials(page, buttonName, { username, password }) {
  await fillField(page, 'Username', username);
  await fillField(page, 'Password', password);
  await getButton(page, buttonName).click();
}

/** Starts on Settings. */
export async function register(page, credentials) {
  await getButton(page, /^Create account/).click();
  await submitCredentials(page, 'Create account', credentials);
  await waitForSync(page);
}

/** Starts on Settings. */
export async function signIn(page, credentials) {
  await getButton(page, /^Sign in/).click();
  await submitCredentials(page, 'Sign in', credentials);
}

/** Starts on Settings. */
export async function signOut(page) {
  await getButton(page, /^Account/).click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(getButton(page, /^Sign in/)).toBeVisible();
}

/** Waits on Settings until the queue is empty. */
export async function waitForSync(page) {
  await expect(page.getByText(/Last synced: Today, \d\d:\d\d\s+Nothing waiting$/)).toBeVisible();
}

export async function readCode(page, address) {
  const response = await page.request.get('/dev/mailbox.json', { params: { address } });
  const [{ code }] = await response.json();
  return code;
}
