import { expect } from '@playwright/test';

import { PALETTES } from '@/theme/tokens';

export function getSummary(page) {
  return page.getByRole('region', { name: 'Day summary' });
}

export function getMeal(page, mealName) {
  return page.getByRole('region', { name: mealName, exact: true });
}

/** `scope` is the page or a meal. Usual-food chips, which have an aria-label, do not match. */
export function getEntryRow(scope, name) {
  return scope.locator('button:not([aria-label])').filter({ hasText: name });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Opens Day Log with the browser's clock set to `time`. */
export async function openDayLogAt(openDevice, time, options = {}) {
  const page = await openDevice({ timezoneId: 'UTC', ...options, startPath: null });
  await page.clock.setSystemTime(time);
  await page.goto('/');
  await expect(getSummary(page)).toBeVisible();
  return page;
}

export async function logQuickEntry(page, cholesterolMg) {
  await getButton(page, 'Quick Entry').click();
  await page.getByLabel('Cholesterol (mg)').fill(String(cholesterolMg));
  await getButton(page, 'Add to log').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function swipeLeft(row, distance) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width - 20;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

function formatRgb(hexColor) {
  return `rgb(${hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(', ')})`;
}

/** Checks the cholesterol bar's fill and its rendered colour, given as a palette name. */
export async function expectBar(page, { percent, color }) {
  const bar = getSummary(page).getByRole('progressbar', { name: 'Cholesterol' });
  await expect(bar).toHaveAttribute('aria-valuenow', String(percent));
  await expect(bar.locator('div')).toHaveCSS('background-color', formatRgb(PALETTES.dark[color]));
}
