import { createEggItem, createPlanRecords } from '../support/plans';
import { getButton, getEntryRow, getMeal, getSummary } from './support/dayLog';
import { expect, test } from './support/fixtures';
import { EGG_NAME, getFoodRows } from './support/foods';
import { openPlanningScreen } from './support/planning';

const WIDE_VIEWPORT = { width: 1280, height: 900 };

function getPlanDay(page, name) {
  return page.getByRole('region', { name, exact: true });
}

test('a food is planned, then logged in one tap @premium', async ({ openDevice }) => {
  const page = await openPlanningScreen(openDevice, 'Meal Planner');
  await getButton(page, 'Add to Breakfast, Mon 4 Jan').click();
  const sheet = page.getByRole('dialog', { name: 'Add to plan' });
  await sheet.getByRole('searchbox').fill(EGG_NAME);
  await getFoodRows(sheet, EGG_NAME).first().click();
  await sheet.getByLabel('Quantity').fill('2');
  await getButton(sheet, 'Add to plan').click();
  await expect(getPlanDay(page, 'Mon 4 Jan')).toContainText('372 mg of 300 mg');

  await getButton(page, 'Log Breakfast, Mon 4 Jan').click();
  await expect(getMeal(page, 'Breakfast')).toContainText('Logged');
  await page.goto('/');
  await expect(getSummary(page)).toContainText('372 / 300 mg');
});

test('an item is moved to another cell of the wide grid @premium', async ({ openDevice }) => {
  const page = await openPlanningScreen(openDevice, 'Meal Planner', {
    records: createPlanRecords([createEggItem(1)]),
    viewport: WIDE_VIEWPORT,
  });
  await getEntryRow(page, EGG_NAME).click();
  const sheet = page.getByRole('dialog', { name: EGG_NAME });
  await sheet.getByRole('radio', { name: 'Dinner' }).click();
  await sheet.getByLabel('Date').fill('2027-01-06');
  await getButton(sheet, 'Save').click();

  await expect(page.getByRole('cell', { name: 'Dinner, Wed 6 Jan' })).toContainText(EGG_NAME);
  await expect(getPlanDay(page, 'Mon 4 Jan')).toContainText('Nothing planned');
});

test('one undo reverts a day copied to two days @premium', async ({ openDevice }) => {
  const page = await openPlanningScreen(openDevice, 'Meal Planner', {
    records: createPlanRecords([createEggItem(1), createEggItem(1, { meal: 'lunch' })]),
    viewport: WIDE_VIEWPORT,
  });
  await getButton(page, 'Copy day, Mon 4 Jan').click();
  await page.getByRole('checkbox', { name: 'Tue 5 Jan' }).click();
  await page.getByRole('checkbox', { name: 'Thu 7 Jan' }).click();
  await getButton(page, 'Copy to 2 days').click();
  await expect(getEntryRow(page, EGG_NAME)).toHaveCount(6);

  await getButton(page, 'Undo').click();
  await expect(getEntryRow(page, EGG_NAME)).toHaveCount(2);
});
