import { getButton, getEntryRow, getMeal, getSummary } from './support/dayLog';
import { expect, test } from './support/fixtures';
import { EGG_NAME, getAddFoodSheet, getFoodRows, openFoodDetail } from './support/foods';

const MAX_TAB_COUNT = 40;

/** Presses Tab until `control` has focus, and checks that it shows a focus ring. */
async function tabToControl(control) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

/** Types in Quick Entry, presses Escape, and answers the prompt with `buttonName`. */
async function answerDiscardPrompt(page, buttonName) {
  await getButton(page, 'Quick Entry').press('Enter');
  await page.getByLabel('Cholesterol (mg)').fill('50');
  await page.keyboard.press('Escape');
  await getButton(page.getByRole('alertdialog'), buttonName).press('Enter');
}

test('a food can be logged by keyboard alone, with visible focus @a11y', async ({ page }) => {
  await tabToControl(page.getByRole('button', { name: 'Add to Breakfast' }));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.insertText(EGG_NAME);
  await tabToControl(getFoodRows(getAddFoodSheet(page), EGG_NAME).first());
  await page.keyboard.press('Enter');

  const detail = page.getByRole('dialog', { name: EGG_NAME });
  await tabToControl(detail.getByRole('radio', { name: 'Lunch' }));
  await page.keyboard.press('Space');
  await tabToControl(detail.getByRole('button', { name: 'Add to log' }));
  await page.keyboard.press('Enter');

  await expect(getEntryRow(getMeal(page, 'Lunch'), EGG_NAME)).toBeVisible();
  await expect(getSummary(page)).toContainText('114 mg remaining');
});

test('Enter on a tab opens it @a11y', async ({ page }) => {
  await page.getByRole('link', { name: 'Charts' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Charts' })).toBeVisible();
});

test('Escape closes a sheet and returns focus to its opener @a11y', async ({ page }) => {
  const opener = page.getByRole('button', { name: 'Add to Breakfast' });
  await opener.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('"Keep editing" returns focus to the field @a11y', async ({ page }) => {
  await answerDiscardPrompt(page, 'Keep editing');
  await expect(page.getByLabel('Cholesterol (mg)')).toBeFocused();
});

test('"Discard" returns focus to the opener of the sheet @a11y', async ({ page }) => {
  await answerDiscardPrompt(page, 'Discard');
  await expect(getButton(page, 'Quick Entry')).toBeFocused();
});

test("a sheet's main button stays in view as a keyboard resizes it @a11y", async ({ page }) => {
  const addButton = (await openFoodDetail(page)).getByRole('button', { name: 'Add to log' });
  for (const height of [844, 500, 844]) {
    await page.setViewportSize({ width: 390, height });
    await expect.poll(async () => (await addButton.boundingBox()).y).toBeGreaterThan(height - 100);
    await addButton.click({ trial: true });
    await expect(addButton).toBeInViewport({ ratio: 1 });
  }
});
