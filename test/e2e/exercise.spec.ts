import { getLocalDay } from '@/domain/days';

import { createChanges, createExerciseEntry, createWeighIn } from '../support/healthRecords';
import { signInAsPremiumUser } from './support/accounts';
import { expect, seedRecords, test } from './support/fixtures';

function getExerciseSection(page) {
  return page.getByRole('region', { name: 'Exercise' });
}

async function seedWalk(page) {
  const exerciseEntries = [createExerciseEntry({ date: getLocalDay(new Date()) })];
  await seedRecords(page, createChanges({ exerciseEntries }));
}

test('the first exercise asks for a weight, then logs MET × kg × hours @health', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Add exercise' }).click();
  await page.getByRole('searchbox').fill('brisk walk');
  await page.getByRole('button', { name: /^Walking, brisk/ }).click();
  await page.getByRole('radio', { name: 'kg' }).click();
  await page.getByLabel('Weight (kg)').fill('80');
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('button', { name: 'Add to log' }).click();

  await expect(getExerciseSection(page)).toContainText('Walking, brisk45 min · 288 kcal');
});

test('editing the minutes of an entry recalculates its calories @health', async ({ page }) => {
  await seedWalk(page);
  await page.getByRole('button', { name: /^Walking, brisk/ }).click();
  await page.getByLabel('Minutes').fill('15');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getExerciseSection(page)).toContainText('15 min · 96 kcal');
});

test('a search without matches becomes a custom exercise @health', async ({ page }) => {
  await seedRecords(page, createChanges({ weightEntries: [createWeighIn()] }));
  await page.getByRole('button', { name: 'Add exercise' }).click();
  await page.getByRole('searchbox').fill('Pickleball');
  await expect(page.getByText('No exercise matches')).toBeVisible();
  await page.getByRole('button', { name: 'Create custom exercise' }).click();
  await page.getByRole('radio', { name: 'Vigorous' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Pickleball/ }).click();
  await page.getByRole('button', { name: 'Add to log' }).click();

  await expect(getExerciseSection(page)).toContainText('Pickleball30 min · 320 kcal');
});

test('imported activity is updated at launch and shown apart from a logged walk @premium', async ({
  page,
}) => {
  await seedWalk(page);
  await signInAsPremiumUser(page);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Import from Health Connect' }).click();
  await expect(page.getByText('Up to date, with activity on 30 days.')).toBeVisible();

  await page.addInitScript(() => (globalThis.lipidaryActivity = { kcal: 550, minutes: 60 }));
  await page.goto('/');

  const importedRow = getExerciseSection(page).getByRole('button', { name: 'Health Connect' });
  await expect(importedRow).toContainText('60 min · 550 kcal');
  await expect(getExerciseSection(page)).toContainText('30 min · 192 kcal logged by you');
});
