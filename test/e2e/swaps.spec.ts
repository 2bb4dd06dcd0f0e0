import { createFoodEntry, EGG } from '../support/foods';
import { createEntryRecords } from '../support/logEntries';
import { getCard, getDaysAgo } from './support/charts';
import { expect, seedRecords, test } from './support/fixtures';
import { openFoodDetail } from './support/foods';

test('whole milk leads to as much skim milk in one tap @quick', async ({ page }) => {
  const detail = await openFoodDetail(page, { name: 'Milk, whole', query: 'whole milk' });
  await detail.getByLabel('Quantity').fill('2');
  await detail.getByRole('radio', { name: 'Lunch' }).click();
  const swap = getCard(detail, 'A better choice').getByRole('button', { name: /^Milk, nonfat/ });
  await expect(swap).toContainText('8.8 g less saturated fat');
  await expect(swap).toContainText('39 mg less cholesterol');

  await swap.click();
  const swapDetail = page.getByRole('dialog', { name: /^Milk, nonfat/ });
  await swapDetail.getByRole('button', { name: 'Add to log' }).click();
  await expect(getCard(page, 'Lunch').getByRole('button', { name: /^Milk, nonfat/ })).toContainText(
    '2 cups',
  );
});

test.describe('Charts', () => {
  test.use({ deviceOptions: { startPath: '/charts' } });

  test('a top source leads to its swap in the logged weight @quick', async ({ page }) => {
    await seedRecords(
      page,
      createEntryRecords([createFoodEntry({ food: EGG, date: getDaysAgo(0) })]),
    );
    const swap = getCard(page, 'Top sources').getByRole('button', { name: /^Egg, white/ });
    await expect(swap).toContainText('372 mg less cholesterol');

    await swap.click();
    await expect(
      page.getByRole('dialog', { name: /^Egg, white/ }).getByLabel('Quantity'),
    ).toHaveValue('100');
  });
});
