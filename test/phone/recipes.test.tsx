import { screen } from '@testing-library/react-native';

import { createRecipeChanges } from '@/db/recipes';
import { listRecords } from '@/db/recordQueries';

import { PREMIUM_ACCOUNT } from '../support/accounts';
import { createRecipe } from '../support/recipes';
import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

const records = createRecipeChanges('omelette', createRecipe());

test('Recipes lists a recipe with the figures of one serving', async () => {
  await renderApp('recipes', { records });
  expect(
    await screen.findByLabelText(/^Omelette, 1 serving, Cholesterol 186 mg/),
  ).toBeOnTheScreen();
});

test('a link to Recipe Builder does not open the form without Premium', async () => {
  await renderApp('recipe-builder');
  expect(await screen.findByText('This is part of Premium')).toBeOnTheScreen();
});

test('a recipe without a weighed ingredient is not saved', async () => {
  await renderApp('recipe-builder', { account: PREMIUM_ACCOUNT });
  await typeText('Name', 'Soup');
  await pressControl('Save');
  expect(await screen.findByText('Add at least one ingredient with an amount')).toBeOnTheScreen();
});

test('too many lines are refused and stay in the field', async () => {
  const text = '1 egg\n'.repeat(81);
  await renderApp('recipe-builder', { account: PREMIUM_ACCOUNT });
  await typeText('Ingredient lines', text);
  await pressControl('Add ingredients');
  expect(await screen.findByText('A recipe can have up to 80 lines')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ingredient lines').props.value).toBe(text);
});

test("a corrected amount changes the recipe's food", async () => {
  const { database } = await renderApp('recipe-builder?id=omelette', {
    records,
    account: PREMIUM_ACCOUNT,
  });
  await pressControl(/^“100 g Egg/);
  await typeText('Quantity', '200');
  await pressControl('Done');
  await pressControl('Save');
  await screen.findByText('Saved Omelette');
  const [food] = await listRecords(database, 'foods');
  expect(food.nutrients.cholesterolMg).toBe(372);
});

test("a typed meal's button says when a food is left out", async () => {
  await renderApp('add-food');
  await typeText('Search foods', '2 eggs and 1 xqzzyv');
  expect(await screen.findByRole('button', { name: 'Log 1 of 2 foods' })).toBeOnTheScreen();
});
