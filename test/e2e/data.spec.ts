import { getLocalDay } from '@/domain/days';

import { createFoodEntry, createQuickEntry, EGG } from '../support/foods';
import { createChanges, createVitalReading } from '../support/healthRecords';
import { expirePremium, signInAsFreeUser, signInAsPremiumUser } from './support/accounts';
import { signIn, signOut, waitForSync } from './support/accountScreens';
import { chooseFile, createFile, downloadFile } from './support/dataScreens';
import { getButton, getSummary } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';

const date = getLocalDay(new Date());

/** 186 mg + 14 mg, today. */
const ENTRIES = createChanges({
  logEntries: [
    createFoodEntry({ date, food: EGG, amount: { quantity: 1, unit: EGG.portions[0] } }),
    createQuickEntry(14, { date, label: 'Crème brûlée' }),
  ],
});

test.use({ deviceOptions: { startPath: '/settings' } });

function openDataScreen(page, title) {
  const section = page.getByRole('region', { name: 'Your data' });
  return getButton(section, new RegExp(`^${title}`)).click();
}

function confirmDialog(page, buttonName) {
  return getButton(page.getByRole('alertdialog'), buttonName).click();
}

/** Starts on Delete all data, and ends on Settings. */
async function deleteAllData(page) {
  await getButton(page, 'Delete all data').click();
  await confirmDialog(page, 'Delete from this device');
  await getButton(page, /^Skip/).click();
  await expect(getSummary(page)).toContainText('300 mg remaining');
  await page.goto('/settings');
}

test("an export imported on another device gives the same day's total @data", async ({
  page,
  openDevice,
}) => {
  await seedRecords(page, ENTRIES);
  await openDataScreen(page, 'Export');
  const file = await downloadFile(page, 'Download CSV');
  await expect(page.getByRole('status')).toContainText(`lipidary-${date}-to-${date}.csv`);

  const otherPage = await openDevice({ startPath: '/import' });
  await chooseFile(otherPage, file);
  await getButton(otherPage, 'Import 2 records').click();
  await getButton(otherPage, 'Open your log').click();

  await expect(getSummary(otherPage)).toContainText('100 mg remaining');
  await expect(otherPage.getByText('Crème brûlée')).toBeVisible();
});

test('vitals still export after Premium has expired @data', async ({ page }) => {
  await signInAsPremiumUser(page);
  const vitalReadings = [createVitalReading('bloodPressure', 128, 'mmHg', { date, diastolic: 82 })];
  await seedRecords(page, createChanges({ vitalReadings }));
  await expirePremium(page);

  await openDataScreen(page, 'Export');
  const { buffer } = await downloadFile(page, 'Download CSV');

  expect(buffer.toString()).toContain(`${date},128,82,`);
});

test('a backup made before deleting all data brings the diary back @data', async ({ page }) => {
  await seedRecords(page, ENTRIES);
  await openDataScreen(page, 'Delete all data');
  const file = await downloadFile(page, 'Back up first');
  await deleteAllData(page);

  await openDataScreen(page, 'Restore');
  await chooseFile(page, file);
  await expect(page.getByRole('region', { name: /^Backup of/ })).toContainText('Food entries2');
  await getButton(page, 'Restore these records').click();
  await expect(page.getByText('2 records were restored.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Safety copies' })).toContainText(file.name);
  await getButton(page, 'Open your log').click();

  await expect(getSummary(page)).toContainText('100 mg remaining');
});

test('a cut-off backup is refused with its cause @data', async ({ page }) => {
  await seedRecords(page, ENTRIES);
  await openDataScreen(page, 'Back up');
  const { name, buffer } = await downloadFile(page, 'Download backup');
  await page.goBack();

  await openDataScreen(page, 'Restore');
  await chooseFile(page, createFile(name, buffer.subarray(0, -20)));

  await expect(page.getByRole('alert')).toContainText('This backup is cut off');
  await expect(getButton(page, 'Restore these records')).toBeHidden();
});

test("deleting all data keeps the server's copy, as the screen says @data", async ({ page }) => {
  await seedRecords(page, ENTRIES);
  const credentials = await signInAsFreeUser(page);
  await waitForSync(page);

  await openDataScreen(page, 'Delete all data');
  await expect(page.getByText(`account ${credentials.username} is not deleted`)).toBeVisible();
  await deleteAllData(page);
  await signIn(page, credentials);
  await waitForSync(page);

  await page.goto('/');
  await expect(getSummary(page)).toContainText('100 mg remaining');
});

test("starting clean offers a backup of the other account's diary @data", async ({ page }) => {
  await seedRecords(page, ENTRIES);
  await signInAsFreeUser(page);
  await waitForSync(page);
  await signOut(page);
  await signInAsFreeUser(page);

  const { buffer } = await downloadFile(page, 'Back up first');

  expect(buffer.toString()).toContain('Crème brûlée');
});

test('an import previews its skipped rows and can be undone after a restart @data', async ({
  page,
}) => {
  await openDataScreen(page, 'Import');
  await chooseFile(page, 'test/formats/imports/loseit-food-logs.csv');
  await expect(page.getByRole('region', { name: 'Lose It!' })).toContainText(
    '4 Mar 2024 to 5 Mar 2024',
  );
  await expect(page.getByText('It was deleted in Lose It!')).toBeVisible();
  await getButton(page, 'Import 4 records').click();
  await expect(page.getByText('4 records were added.')).toBeVisible();

  await page.reload();
  await getButton(page, 'Undo the import of loseit-food-logs.csv').click();
  await confirmDialog(page, 'Undo import');

  await expect(page.getByText('Import undone: 4 records removed')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Your imports' })).toBeHidden();
});

test('an import asks for the unit and the date order that the file lacks @data', async ({
  page,
}) => {
  await openDataScreen(page, 'Import');
  await chooseFile(page, createFile('weights.csv', 'Date;Weight\n04/03/2024;93,5\n'));
  await page.getByRole('radio', { name: '4 Mar 2024' }).click();
  await expect(page.getByRole('radio', { name: '4 Mar 2024' })).toBeChecked();
  await expect(getButton(page, 'Import 1 record')).toBeHidden();

  await page.getByRole('radio', { name: 'kg', exact: true }).click();
  await getButton(page, 'Import 1 record').click();
  await expect(page.getByText('1 record was added.')).toBeVisible();

  await page.goto('/weigh-ins');
  await expect(getButton(page, /206\.1 lb/)).toContainText('4 Mar 2024');
});
