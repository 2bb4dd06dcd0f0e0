import { listDays } from '@/domain/days';

import { createFoodEntry } from '../support/foods';
import {
  createChanges,
  createMedicine,
  createPanel,
  createWeighIn,
} from '../support/healthRecords';
import { expect, seedRecords, test } from './support/fixtures';

test.use({ deviceOptions: { startPath: '/health', settings: { unitSystem: 'us' } } });

function getLatestPanel(page) {
  return page.getByRole('region', { name: 'Latest lipid panel' });
}

async function submitPanel(page, textsByLabel) {
  await page.getByRole('button', { name: 'Add lipid panel' }).click();
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name: label }).fill(text);
  }
  await page.getByRole('button', { name: 'Save' }).click();
}

function createDiet(range, nutrients) {
  return listDays(range).map((date) => createFoodEntry({ date, nutrients }));
}

test('acceptance 9: 200 and 130 mg/dL show as 5.17 and 3.36 mmol/L in metric @health', async ({
  page,
}) => {
  await submitPanel(page, { 'Total cholesterol': '200', LDL: '130' });
  await expect(getLatestPanel(page)).toContainText('Total cholesterol200 mg/dL');

  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('link', { name: 'Health' }).click();

  await expect(getLatestPanel(page)).toContainText('Total cholesterol5.17 mmol/L');
  await expect(getLatestPanel(page)).toContainText('LDL3.36 mmol/L');
});

test('a total of 5,2 in mg/dL is queried, and reopens in the corrected unit @health', async ({
  page,
}) => {
  await submitPanel(page, { 'Total cholesterol': '5,2' });
  await expect(page.getByRole('alert')).toContainText('5,2 looks like mmol/L');
  await page.getByRole('button', { name: 'Use mmol/L' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getLatestPanel(page)).toContainText('201 mg/dL');

  await page.getByRole('button', { name: 'Edit lipid panel' }).click();
  await expect(page.getByLabel('Total cholesterol (mmol/L)')).toHaveValue('5.2');
});

test('Undo restores a deleted earlier panel @health', async ({ page }) => {
  const lipidResults = [
    createPanel({ date: '2026-01-05', ldlMgDl: 171 }),
    createPanel({ ldlMgDl: 140 }),
  ];
  await seedRecords(page, createChanges({ lipidResults }));
  const row = page.getByRole('button', { name: /^5 Jan 2026/ });
  await row.click();
  await page.getByRole('dialog').getByRole('button', { name: 'Edit lipid panel' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(getLatestPanel(page)).toBeVisible();
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toContainText('171');
});

test('a weigh-in typed as 93,5 kg is listed in pounds @health', async ({ page }) => {
  await page.getByRole('button', { name: 'Add weigh-in' }).click();
  await page.getByRole('radio', { name: 'kg' }).click();
  await page.getByLabel('Weight (kg)').fill('93,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('region', { name: 'Weight' })).toContainText('206.1 lb');
});

test('a medicine is saved with its start and stop dates @health', async ({ page }) => {
  await page.getByRole('button', { name: 'Add medicine or supplement' }).click();
  await page.getByLabel('Name').fill('Ezetimibe');
  await page.getByLabel('Dose').fill('10 mg');
  await page.getByLabel('Started on').fill('2026-02-01');
  await page.getByRole('radio', { name: 'Stopped' }).click();
  await page.getByLabel('Stopped on').fill('2026-03-01');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Ezetimibe, 10 mg' })).toContainText(
    '1 Feb 2026 to 1 Mar 2026',
  );
});

test('two panels are compared beside diet, weight and medicines @health', async ({ page }) => {
  await seedRecords(
    page,
    createChanges({
      lipidResults: [
        createPanel({ date: '2026-02-01', ldlMgDl: 170 }),
        createPanel({ date: '2026-06-01', ldlMgDl: 120 }),
      ],
      logEntries: [
        ...createDiet({ start: '2026-01-20', end: '2026-01-29' }, { cholesterolMg: 350 }),
        ...createDiet({ start: '2026-05-20', end: '2026-05-27' }, { cholesterolMg: 200 }),
      ],
      weightEntries: [createWeighIn({ date: '2026-01-30', kg: 90 }), createWeighIn({ kg: 88 })],
      medicines: [createMedicine({ startDate: '2026-03-01' })],
    }),
  );
  await page.getByRole('button', { name: 'Between two panels' }).click();

  await expect(page.getByRole('region', { name: 'Blood lipids' })).toContainText('−50 mg/dL');
  const diet = page.getByRole('region', { name: 'The 4 weeks before each' });
  await expect(diet).toContainText('10 of 28 → 8 of 28');
  await expect(diet).toContainText('350 mg → 200 mg−150 mg');
  await expect(diet).toContainText('−4.4 lb');
  await expect(page.getByText('Started Atorvastatin, 20 mg')).toBeVisible();
});
