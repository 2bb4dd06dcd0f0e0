import { expect } from './fixtures';

export const EGG_NAME = 'Egg, whole, raw, fresh';

export function getAddFoodSheet(page) {
  return page.getByRole('dialog', { name: 'Add Food' });
}

/** Locates the list rows whose label starts with `name`. The label ends with the row's figures. */
export function getFoodRows(container, name = '') {
  const namePrefix = name ? `[aria-label^=${JSON.stringify(name)}]` : '';
  return container.locator(`button${namePrefix}[aria-label*=", Calories "]`);
}

export async function openAddFood(page, tabName) {
  await page.getByRole('button', { name: 'Add food', exact: true }).click();
  if (tabName) await page.getByRole('tab', { name: tabName }).click();
  return getAddFoodSheet(page);
}

/** Opens Add Food from a tab, searches for `query` and opens the food named `name`. */
export async function openFoodDetail(page, { name = EGG_NAME, query = name } = {}) {
  const sheet = await openAddFood(page);
  await sheet.getByRole('searchbox').fill(query);
  await getFoodRows(sheet, name).first().click();
  return page.getByRole('dialog', { name });
}

/** Logs a food through search and Food Detail; by default 1 large egg, which has 186 mg. */
export async function logFood(page, { unit, quantity, meal, ...food } = {}) {
  const detail = await openFoodDetail(page, food);
  if (unit) await detail.getByRole('radio', { name: unit, exact: true }).click();
  if (quantity) await detail.getByLabel('Quantity').fill(String(quantity));
  if (meal) await detail.getByRole('radio', { name: meal }).click();
  await detail.getByRole('button', { name: 'Add to log' }).click();
  await expect(detail).toBeHidden();
}
