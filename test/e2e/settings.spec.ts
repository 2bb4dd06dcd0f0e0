import { expect, test } from './support/fixtures';

for (const [locale, expectedUnits] of [
  ['en-US', /^US/],
  ['en-GB', /^Metric/],
]) {
  test(`onboarding preselects the units of ${locale}`, async ({ openDevice }) => {
    const page = await openDevice({ locale, settings: { isOnboarded: false } });
    await expect(page.getByRole('radio', { name: expectedUnits })).toBeChecked();
  });
}

test('an out-of-range goal gets a message and keeps what was typed', async ({ openDevice }) => {
  const page = await openDevice({ settings: { isOnboarded: false } });
  await page.getByLabel('Daily cholesterol goal').fill('20');
  await page.getByRole('button', { name: 'Start logging' }).click();

  await expect(page.getByRole('alert')).toHaveText('Enter a number from 50 to 1,000');
  await expect(page.getByLabel('Daily cholesterol goal')).toHaveValue('20');
});

test('a changed goal survives a restart', async ({ openDevice }) => {
  const page = await openDevice({ startPath: '/settings' });
  await page.getByRole('button', { name: 'Daily goals' }).click();
  await page.getByLabel('Daily calorie goal').fill('1,656');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  // The address changes after the sheet closes, because `history.go` is asynchronous.
  await expect(page).toHaveURL(/\/settings$/);
  await page.reload();

  await expect(page.getByText('300 mg cholesterol · 1,656 kcal')).toBeVisible();
});

test('a second tab explains itself and opens once the first closes', async ({ page }) => {
  await page.getByRole('navigation').waitFor();
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Lipidary is open in another tab')).toBeVisible();

  await page.close();
  await expect(secondTab.getByRole('navigation')).toBeVisible();
});
