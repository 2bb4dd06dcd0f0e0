import { createActionCounter } from './support/actionCounter';
import { getButton, getEntryRow, getMeal, logQuickEntry } from './support/dayLog';
import { expect, test } from './support/fixtures';
import { getFoodRows, openAddFood } from './support/foods';

async function typeMeal(page, text) {
  const sheet = await openAddFood(page);
  await sheet.getByRole('searchbox').fill(text);
  return sheet.getByRole('region', { name: 'Your meal' });
}

test('two new foods, each with its own unit and amount, take 3 actions @quick', async ({
  page,
}) => {
  const actions = createActionCounter(page);
  await actions.tap(getButton(page, 'Add to Breakfast'));
  await actions.type('170 g greek yogurt, 2 tsp honey');
  await actions.tap(getButton(page, 'Log 2 foods'));

  await expect(page.getByRole('dialog')).toBeHidden();
  const breakfast = getMeal(page, 'Breakfast');
  await expect(getEntryRow(breakfast, 'Yogurt, Greek')).toContainText('170 g');
  await expect(getEntryRow(breakfast, 'Honey')).toContainText('2 tsp · 14 g');
  expect(actions.count).toBe(3);
});

test('one undo reverts a typed meal', async ({ page }) => {
  await typeMeal(page, '2 eggs and a banana');
  await getButton(page, 'Log 2 foods').click();
  await expect(getEntryRow(page, 'Bananas')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Tap + to log your first food')).toBeVisible();
});

test('a typed meal is in view on a small phone with 200% text @a11y', async ({ openDevice }) => {
  const page = await openDevice({
    viewport: { width: 320, height: 568 },
    args: ['--blink-settings=defaultFontSize=32'],
  });
  await logQuickEntry(page, 150);
  const meal = await typeMeal(page, '2 eggs and a banana');
  await expect(meal.getByRole('button', { name: /2 eggs/ })).toBeInViewport({ ratio: 0.4 });
});

test('a corrected match is remembered for the next meal', async ({ page }) => {
  const meal = await typeMeal(page, '2 eggs and a banana');
  await meal.getByRole('button', { name: /2 eggs/ }).click();
  await getButton(page, /Change food$/).click();
  await getFoodRows(
    page.getByRole('dialog', { name: 'Choose a food' }),
    'Egg, white, raw, fresh',
  ).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Log 2 foods').click();
  await expect(getEntryRow(page, 'Egg, white')).toContainText('2 large · 66 g');

  await expect(await typeMeal(page, 'three eggs')).toContainText('3 large · 99 g');
});
