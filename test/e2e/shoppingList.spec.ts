import { createRecipeChanges } from '@/db/recipes';

import { createFoodEntry, EGG } from '../support/foods';
import {
  createEggItem,
  createPlanRecords,
  createServings,
  createShoppingRangeRecord,
} from '../support/plans';
import { createRecipe } from '../support/recipes';
import { getButton } from './support/dayLog';
import { expect, test } from './support/fixtures';
import { openPlanningScreen } from './support/planning';

const METRIC_SETTINGS = { unitSystem: 'metric' };

function getItem(scope, name) {
  return scope.getByRole('checkbox', { name });
}

/** The list covers Monday's 2 eggs. Another egg is planned for Tuesday. */
function openMondayList(openDevice, options = {}) {
  const items = [createEggItem(2), createEggItem(1, { date: '2027-01-05' })];
  return openPlanningScreen(openDevice, 'Shopping List', {
    records: [...createPlanRecords(items), createShoppingRangeRecord('2027-01-04')],
    settings: METRIC_SETTINGS,
    ...options,
  });
}

test('a planned week becomes scaled and summed ingredients @premium', async ({ openDevice }) => {
  const extraLines = [{ status: 'unmatched', text: '2 sprigs lovage' }];
  const recipe = createRecipe({ id: 'omelette', extraLines });
  const items = [createEggItem(2), createFoodEntry(createServings(recipe, 3))];
  const page = await openPlanningScreen(openDevice, 'Meal Planner', {
    records: [...createRecipeChanges(recipe.id, recipe), ...createPlanRecords(items)],
    settings: METRIC_SETTINGS,
  });
  await getButton(page, 'Make shopping list').click();
  await getButton(page, 'Make list').click();

  const dairySection = page.getByRole('region', { name: 'Dairy and eggs' });
  await expect(getItem(dairySection, EGG.name)).toContainText('2 large + 150 g · 250 g in all');
  await expect(getItem(page, '2 sprigs lovage')).toContainText('1.5 × this amount');
});

test('making the list again keeps check marks and own items @premium', async ({ openDevice }) => {
  const page = await openMondayList(openDevice);
  await getItem(page, EGG.name).click();
  await page.getByLabel('Add your own item').fill('Kitchen foil');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Change days' }).click();
  await page.getByRole('radio', { name: 'Next 7 days' }).click();
  await getButton(page, 'Make list').click();

  await expect(getItem(page, EGG.name)).toContainText('3 large · 150 g');
  await expect(getItem(page, EGG.name)).toBeChecked();
  await expect(getItem(page, 'Kitchen foil')).not.toBeChecked();
});

test('a browser without a share sheet copies the list @premium', async ({ openDevice }) => {
  const page = await openMondayList(openDevice, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.evaluate(() => delete Navigator.prototype.share);
  await getButton(page, 'Share list').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Dairy and eggs\n- ${EGG.name}: 2 large · 100 g`);
});
