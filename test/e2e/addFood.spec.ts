import { createFood } from '../support/foods';
import { getSummary } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';
import { EGG_NAME, getFoodRows, logFood, openAddFood, openFoodDetail } from './support/foods';

const CATALOG_URL = '**/dev/catalog.db';

test('acceptance 4: an egg is found and logged in flight mode', async ({ page }) => {
  // A phone has the catalogue in its bundle; a browser has to finish downloading it first.
  const sheet = await openAddFood(page, 'Browse');
  await expect(sheet.getByRole('button', { name: 'Dairy and eggs' })).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.context().setOffline(true);

  await logFood(page, { query: 'egg', meal: 'Breakfast' });

  await expect(page.getByRole('region', { name: 'Breakfast' })).toContainText(EGG_NAME);
  await expect(getSummary(page)).toContainText('186 / 300 mg');
});

test('"+" logs the usual portion on the day on show and leaves the sheet open', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Previous day' }).click();
  const sheet = await openAddFood(page);
  await sheet.getByRole('searchbox').pressSequentially('eggs raw');

  await sheet.getByRole('button', { name: `Add 1 large of ${EGG_NAME}` }).dblclick();
  await expect(sheet.getByRole('button', { name: 'Undo' })).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(getSummary(page)).toContainText('186 / 300 mg');
});

test("Food Detail previews the portion's effect on the day's bar", async ({ page }) => {
  await logFood(page);
  const detail = await openFoodDetail(page);

  await detail.getByLabel('Quantity').fill('1 ½');

  const preview = detail.getByRole('region', { name: 'Today, with this' });
  await expect(preview).toContainText('over by 165 mg');
});

test('scrolling reaches matches beyond the first page', async ({ page }) => {
  const sheet = await openAddFood(page);
  await sheet.getByRole('searchbox').fill('cheese');
  await getFoodRows(sheet).first().hover();

  const seenRows = new Set();
  await expect
    .poll(
      async () => {
        for (const text of await getFoodRows(sheet).allTextContents()) seenRows.add(text);
        await page.mouse.wheel(0, 600);
        return seenRows.size;
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(60);
});

test('own foods can be found while the catalogue is being imported', async ({ openDevice }) => {
  const page = await openDevice({ startPath: null });
  await page.route(CATALOG_URL, () => undefined);
  await page.goto('/add-food');
  await seedRecords(page, [{ table: 'foods', id: 'bar', data: createFood({ name: 'Oat bar' }) }]);

  await page.getByRole('searchbox').fill('oat');

  await expect(page.getByText('Setting up the food catalogue')).toBeVisible();
  await expect(getFoodRows(page, 'Oat bar')).toBeVisible();
});

test('an import that a reload interrupts is completed afterwards', async ({ openDevice }) => {
  const page = await openDevice({ startPath: null });
  await page.route(CATALOG_URL, () => undefined);
  await page.goto('/add-food');
  await expect(page.getByText('Setting up the food catalogue')).toBeVisible();

  await page.route(CATALOG_URL, (route) => route.continue());
  await page.reload();
  await page.getByRole('searchbox').fill(EGG_NAME);

  await expect(getFoodRows(page, EGG_NAME)).toBeVisible();
});

test('Retry recovers from a truncated catalogue download', async ({ openDevice }) => {
  const page = await openDevice({ startPath: null });
  async function truncateResponse(route) {
    const body = await (await route.fetch()).body();
    await route.fulfill({ body: body.subarray(0, body.length / 2) });
  }
  await page.route(CATALOG_URL, truncateResponse, { times: 1 });
  await page.goto('/add-food');
  await page.getByRole('searchbox').fill(EGG_NAME);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getFoodRows(page, EGG_NAME)).toBeVisible();
});
