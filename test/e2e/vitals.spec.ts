import { createChanges, createPanel, createVitalReading } from '../support/healthRecords';
import { expirePremium, signInAsPremiumUser } from './support/accounts';
import { expect, seedRecords, test } from './support/fixtures';

test.use({ deviceOptions: { startPath: '/health', settings: { unitSystem: 'us' } } });

test.beforeEach(async ({ page }) => {
  await signInAsPremiumUser(page);
  await seedRecords(
    page,
    createChanges({
      lipidResults: [createPanel({ ldlMgDl: 95 })],
      vitalReadings: [createVitalReading('bloodPressure', 142, 'mmHg', { diastolic: 91 })],
    }),
  );
});

test('blood pressure is charted against its target @premium', async ({ page }) => {
  async function submitPressure(buttonName, systolic, diastolic) {
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByLabel('Systolic (mmHg)').fill(systolic);
    await page.getByLabel('Diastolic (mmHg)').fill(diastolic);
    await page.getByRole('button', { name: 'Save' }).click();
  }

  await page.getByRole('button', { name: /^Blood pressure/ }).click();
  await submitPressure('Set target', '130', '80');
  await submitPressure('Add reading', '126', '78');

  await expect(page.getByRole('button', { name: '126/78 mmHg' })).toContainText('Within target');
  await expect(page.getByRole('img', { name: /Blood pressure.*Target 130 mmHg/ })).toBeVisible();
});

test('a personal LDL target replaces the general band @premium', async ({ page }) => {
  const panel = page.getByRole('region', { name: 'Latest lipid panel' });
  await expect(panel).toContainText('Optimal');

  await page.getByRole('button', { name: 'Lipid and weight targets' }).click();
  await page.getByLabel('LDL, at most').fill('70');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(panel).toContainText('Above target');
  await expect(panel).not.toContainText('Optimal');
});

test('after Premium expires, readings stay and adding one offers the upgrade @premium', async ({
  page,
}) => {
  await expirePremium(page);
  await page.getByRole('button', { name: /^Blood pressure/ }).click();
  await expect(page.getByRole('button', { name: /^142\/91 mmHg/ })).toBeVisible();

  await page.getByRole('button', { name: 'Add reading' }).click();
  await expect(page.getByRole('dialog', { name: 'Lipidary Premium' })).toBeVisible();
});
