import { getButton, getEntryRow, getSummary, openDayLogAt } from './support/dayLog';
import { expect, test } from './support/fixtures';
import { EGG_NAME, logFood, openAddFood } from './support/foods';

test('a double tap on a button that opens a sheet leaves the sheet open', async ({ page }) => {
  await getButton(page, 'Quick Entry').dblclick();
  await page.getByLabel('Cholesterol (mg)').fill('150');
  await getButton(page, 'Add to log').click();
  await expect(getSummary(page)).toContainText('150 / 300 mg');
});

test('a double tap on "Add to log" logs once and presses nothing beneath it', async ({ page }) => {
  await getButton(page, 'Quick Entry').click();
  await page.getByLabel('Cholesterol (mg)').fill('150');
  await getButton(page, 'Add to log').dblclick({ delay: 50 });
  await expect(getSummary(page)).toContainText('150 / 300 mg');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('logging a food from another tab shows Day Log', async ({ page }) => {
  await expect(getSummary(page)).toBeVisible();
  await page.getByRole('link', { name: 'Charts' }).click();
  await logFood(page);
  await expect(getSummary(page).getByText('114 mg remaining')).toBeVisible();
});

test("an entry's editor offers no Undo of the write that it loaded", async ({ page }) => {
  await logFood(page);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await getEntryRow(page, EGG_NAME).click();
  await getButton(page, 'Save').click({ trial: true });
  // A retrying assertion would also pass once the toast has timed out.
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('Escape closes a sheet after its focused button has unmounted', async ({ page }) => {
  const sheet = await openAddFood(page, 'Browse');
  await sheet.getByRole('button', { name: /^Fruit/ }).click();
  await expect(getButton(sheet, 'Back')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
});

test('the week starts on Sunday in the US', async ({ openDevice }) => {
  const page = await openDayLogAt(openDevice, '2027-01-04T12:00:00Z', { locale: 'en-US' });
  const days = page.getByRole('group', { name: 'Week' }).getByRole('button');
  await expect(days.first()).toHaveAccessibleName(/^Sunday 3 January/);
});

test('the browser tab is named after the focused route', async ({ page }) => {
  await getButton(page, 'Quick Entry').click();
  await expect(page).toHaveTitle('Quick Entry · Lipidary');
  await getButton(page, 'Close').click();
  await expect(page).toHaveTitle('Log · Lipidary');
});
