import { createRecipeChanges } from '@/db/recipes';

import { createRecipe } from '../support/recipes';
import { expirePremium, signInAsFreeUser, signInAsPremiumUser } from './support/accounts';
import { getButton, getSummary } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';
import { getFoodRows, logFood } from './support/foods';

async function openRecipes(page) {
  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name: /Recipe Builder/ }).click();
}

async function startRecipe(page, ingredientLines) {
  await signInAsPremiumUser(page);
  await openRecipes(page);
  await getButton(page, 'New recipe').click();
  await page.getByLabel('Name').fill('Baked custard');
  await page.getByLabel('Servings').fill('2');
  await page.getByLabel('Ingredient lines').fill(ingredientLines.join('\n'));
  await getButton(page, 'Add ingredients').click();
}

async function openStoredRecipe(page) {
  await seedRecords(page, createRecipeChanges('omelette', createRecipe()));
  await openRecipes(page);
  await getFoodRows(page, 'Omelette').click();
}

function getTotals(page) {
  return page.getByRole('region', { name: 'Per serving' });
}

test('acceptance 11: a free user who opens Recipe Builder sees the upgrade sheet @premium', async ({
  page,
}) => {
  await signInAsFreeUser(page);
  await openRecipes(page);
  await expect(page.getByRole('dialog', { name: 'Lipidary Premium' })).toBeVisible();
});

test('pasted lines become a food that can be searched and logged @premium', async ({ page }) => {
  await startRecipe(page, [
    'For the custard:',
    '• 2 large eggs',
    '1½ cups skim milk',
    'salt to taste',
  ]);
  await expect(getTotals(page).getByLabel('Cholesterol 190 mg')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getFoodRows(page, 'Baked custard')).toBeVisible();

  await page.goto('/');
  await logFood(page, { name: 'Baked custard', query: 'custard' });
  await expect(getSummary(page)).toContainText('190 / 300 mg');
});

test('an unmatched line makes the totals partial until it is corrected @premium', async ({
  page,
}) => {
  await startRecipe(page, ['2 large eggs', '2 tbsp xqzzyv']);
  await expect(getTotals(page).getByLabel('Cholesterol at least 186 mg')).toBeVisible();
  await expect(getTotals(page)).toContainText('Not counted: “2 tbsp xqzzyv”');

  await page.getByRole('button', { name: /choose a food/ }).click();
  await page.getByRole('searchbox').fill('butter salted');
  await getFoodRows(page, 'Butter, salted').click();
  await getButton(page, 'Done').click();
  await expect(getTotals(page).getByLabel('Cholesterol 217 mg')).toBeVisible();
});

test('a deleted recipe returns with undo @premium', async ({ page }) => {
  await signInAsPremiumUser(page);
  await openStoredRecipe(page);
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No recipes yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getFoodRows(page, 'Omelette')).toBeVisible();
});

test('a recipe is readable but read-only after Premium expires @premium', async ({ page }) => {
  await signInAsPremiumUser(page);
  await expirePremium(page);
  await openStoredRecipe(page);
  const ingredients = page.getByRole('region', { name: 'Ingredients' });
  await expect(ingredients).toContainText('100 g Egg');
  await expect(ingredients.getByRole('button')).toHaveCount(0);
  await expect(getButton(page, 'Save')).toHaveCount(0);
});
