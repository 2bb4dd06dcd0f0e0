import { createFoodEntry, EGG } from '../support/foods';
import { createEntryRecords } from '../support/logEntries';
import {
  expectBar,
  getButton,
  getEntryRow,
  getMeal,
  getSummary,
  logQuickEntry,
  openDayLogAt,
  swipeLeft,
} from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';
import { EGG_NAME, logFood } from './support/foods';

const NOON = '2027-01-04T12:00:00Z';

async function openWithEggLogged(openDevice) {
  const page = await openDayLogAt(openDevice, NOON);
  await seedRecords(page, createEntryRecords([createFoodEntry({ food: EGG, date: '2027-01-04' })]));
  return page;
}

/** Today's entry is in the row that has just shown the previous day's. */
async function openWithReusedRow(openDevice) {
  const page = await openDayLogAt(openDevice, NOON);
  const entries = ['2027-01-03', '2027-01-04'].map((date) => createFoodEntry({ food: EGG, date }));
  await seedRecords(page, createEntryRecords(entries));
  await expect(getEntryRow(page, EGG_NAME)).toBeVisible();
  await getButton(page, 'Previous day').click();
  await getButton(page, 'Go to Today').click();
  return page;
}

async function expectSummaryTexts(page, texts) {
  for (const text of texts)
    await expect(getSummary(page).getByText(text, { exact: true })).toBeVisible();
}

test('acceptance 1: onboarding with defaults shows 0 / 300 mg and an empty green bar', async ({
  openDevice,
}) => {
  const page = await openDevice({ settings: { isOnboarded: false } });
  await getButton(page, 'Start logging').click();
  await expectSummaryTexts(page, ['0 / 300 mg']);
  await expectBar(page, { percent: 0, color: 'withinGoal' });
  await expect(page.getByText('Tap + to log your first food')).toBeVisible();
});

test('acceptance 2: a 186 mg food leaves 114 mg remaining', async ({ page }) => {
  await logFood(page);
  await expectSummaryTexts(page, ['186 / 300 mg', '114 mg remaining']);
  await expectBar(page, { percent: 62, color: 'withinGoal' });
});

test('acceptance 3: a further quick entry of 150 mg turns the bar red, over by 36 mg', async ({
  page,
}) => {
  await logFood(page);
  await logQuickEntry(page, 150);
  await expectSummaryTexts(page, ['336 / 300 mg', 'over by 36 mg']);
  await expectBar(page, { percent: 100, color: 'overGoal' });
});

test('acceptance 6: editing 100 g to 50 g halves every total', async ({ page }) => {
  await logFood(page, { unit: 'g', quantity: 100 });
  await expectSummaryTexts(page, [
    '372 / 300 mg',
    '3.1 of 22 g',
    '1.9 g',
    '3.7 g',
    '143 of 2,000 kcal',
  ]);

  await getEntryRow(page, EGG_NAME).click();
  await page.getByLabel('Quantity', { exact: true }).fill('50');
  await getButton(page, 'Save').click();
  await expectSummaryTexts(page, [
    '186 / 300 mg',
    '1.6 of 22 g',
    '1 g',
    '1.8 g',
    '72 of 2,000 kcal',
  ]);
});

test('acceptance 7: undo restores an entry deleted by a swipe', async ({ page }) => {
  await logFood(page, { meal: 'Breakfast' });
  await swipeLeft(getEntryRow(page, EGG_NAME), 200);
  await expectSummaryTexts(page, ['0 / 300 mg']);

  await getButton(page, 'Undo').click();
  await expect(getEntryRow(page, EGG_NAME)).toContainText('1 large · 50 g');
  await expectSummaryTexts(page, ['186 / 300 mg']);
});

test('acceptance 8: Calendar marks a day logged 3 days ahead and opens it', async ({
  openDevice,
}) => {
  const page = await openDayLogAt(openDevice, NOON);
  for (let step = 0; step < 3; step += 1) await getButton(page, 'Next day').click();
  await logFood(page);
  await getButton(page, 'Go to Today').click();
  await expectSummaryTexts(page, ['0 / 300 mg']);

  await getButton(page, 'Calendar').click();
  const calendar = page.getByRole('region', { name: 'Calendar' });
  await getButton(calendar, 'Thursday 7 January 2027, Under goal, 186 mg').click();
  await expect(getEntryRow(page, EGG_NAME)).toBeVisible();
});

test('a short swipe neither deletes nor opens an entry', async ({ openDevice }) => {
  const page = await openWithEggLogged(openDevice);
  await swipeLeft(getEntryRow(page, EGG_NAME), 50);
  await expect(getEntryRow(page, EGG_NAME)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test("a swipe after a change of day deletes that day's entry", async ({ openDevice }) => {
  const page = await openWithReusedRow(openDevice);

  await swipeLeft(getEntryRow(page, EGG_NAME), 200);

  await expectSummaryTexts(page, ['0 / 300 mg']);
});

test("a pending swipe deletion does not hide another day's entry", async ({ openDevice }) => {
  const page = await openWithReusedRow(openDevice);
  await page.evaluate(() => {
    void globalThis.lipidaryDatabase.runTransaction(() => new Promise(() => undefined));
  });
  await swipeLeft(getEntryRow(page, EGG_NAME), 200);
  await expect(getEntryRow(page, EGG_NAME)).not.toBeInViewport();

  await getButton(page, 'Previous day').click();

  await expect(getEntryRow(page, EGG_NAME)).toBeInViewport({ ratio: 1 });
});

test('Entry Edit moves an entry to another meal and date', async ({ openDevice }) => {
  const page = await openWithEggLogged(openDevice);
  await getEntryRow(page, EGG_NAME).click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-03');
  await getButton(page, 'Save').click();
  await expectSummaryTexts(page, ['0 / 300 mg']);

  await getButton(page, 'Previous day').click();
  await expect(getEntryRow(getMeal(page, 'Dinner'), EGG_NAME)).toBeVisible();
});
