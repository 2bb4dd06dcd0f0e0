import { createFood, createFoodEntry } from '../support/foods';
import { expirePremium, signInAsPremiumUser } from './support/accounts';
import { createChanges, getCard, getDaysAgo, selectChartNutrient } from './support/charts';
import { expect, seedRecords, test } from './support/fixtures';

const OATS = createFood({ id: 'oats', source: 'bundled', nutrients: { fiberG: 10 } });
const PIE = createFood({ id: 'pie', source: 'bundled' });

test('a fibre minimum shows on its chart and on Day Log @premium', async ({ page }) => {
  await signInAsPremiumUser(page);
  await seedRecords(
    page,
    createChanges('logEntries', [
      createFoodEntry({ food: OATS, date: getDaysAgo(0) }),
      createFoodEntry({ food: OATS, date: getDaysAgo(1) }),
      createFoodEntry({ food: PIE, date: getDaysAgo(1) }),
    ]),
  );
  await page.getByRole('link', { name: 'Charts' }).click();
  await selectChartNutrient(page, 'Fibre');
  await page.getByRole('button', { name: 'Set a goal' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 of 2 of your recent foods');
  await page.getByLabel('Daily amount (g)').fill('30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getCard(page, 'Fibre')).toContainText('Goal 30 g or more');
  await page.getByRole('link', { name: 'Log' }).click();
  await expect(getCard(page, 'Nutrient goals')).toContainText('Fibre10 / 30 g20 g to go');
});

test('nutrient goals leave Day Log when Premium ends @premium', async ({ page }) => {
  await signInAsPremiumUser(page);
  const goal = {
    nutrientKey: 'sodiumMg',
    startDate: getDaysAgo(0),
    dailyTarget: 1500,
    direction: 'limit',
  };
  await seedRecords(page, createChanges('goals', [goal]));
  await expect(getCard(page, 'Nutrient goals')).toContainText('1,500 mg remaining');

  await expirePremium(page);
  await expect(getCard(page, 'Nutrient goals')).toBeHidden();
});
