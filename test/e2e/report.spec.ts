import { createDemoRecords } from '../support/demoDiary';
import { createQuickEntry } from '../support/foods';
import { signInAsPremiumUser } from './support/accounts';
import { createChanges, getDaysAgo } from './support/charts';
import { expect, seedRecords, test } from './support/fixtures';
import { printReport } from './support/report';

/** The printable area that A4 and Letter share, at the 0.8 pt per CSS pixel that iOS prints with. */
const PRINTABLE_SIZE = { width: 654, height: 900 };

test('PDF Report opens the upgrade sheet without Premium @premium', async ({ page }) => {
  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name: 'PDF Report' }).click();
  await expect(page.getByRole('dialog', { name: 'Lipidary Premium' })).toBeVisible();
});

test('the report prints the food diary of the chosen dates @premium', async ({ page }) => {
  await signInAsPremiumUser(page);
  await seedRecords(
    page,
    createChanges('logEntries', [
      createQuickEntry(150, { date: getDaysAgo(2), label: 'Inside the range' }),
      createQuickEntry(250, { date: getDaysAgo(3), label: 'Before the range' }),
    ]),
  );
  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name: 'PDF Report' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From', { exact: true }).fill(getDaysAgo(2));
  await page.getByRole('switch', { name: 'Food diary' }).click();

  const html = await printReport(page);
  expect(html).toMatch(/Food diary.*Inside the range/s);
  expect(html).not.toContain('Before the range');
});

test('the summary fits one page with many panels and medicines @premium', async ({ page }) => {
  const dates = [10, 20, 30, 40, 50, 60].map(getDaysAgo);
  const panel = {
    totalMgDl: 250,
    ldlMgDl: null,
    hdlMgDl: 44,
    trigMgDl: 200,
    enteredUnit: 'mgDl',
    isFasting: null,
    note: null,
  };
  const medicine = { kind: 'supplement', name: 'Fish oil '.repeat(20), dose: null, stopDate: null };
  await signInAsPremiumUser(page);
  await seedRecords(page, [
    ...(await createDemoRecords()),
    ...createChanges(
      'lipidResults',
      dates.map((date) => ({ ...panel, date })),
    ),
    ...createChanges(
      'medicines',
      dates.map((startDate) => ({ ...medicine, startDate })),
    ),
  ]);
  await page.goto('/report');
  const html = await printReport(page);

  const paper = await page.context().newPage();
  await paper.setViewportSize(PRINTABLE_SIZE);
  await paper.setContent(html);
  await expect(paper.locator('.summary')).toBeInViewport({ ratio: 1 });
});
