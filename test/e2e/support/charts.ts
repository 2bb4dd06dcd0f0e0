import { addDays, getLocalDay } from '@/domain/days';

export function getDaysAgo(dayCount) {
  return addDays(getLocalDay(new Date()), -dayCount);
}

export function createChanges(table, records) {
  return records.map((data, index) => ({ table, id: `${table}-${index}`, data }));
}

export function getCard(page, name) {
  return page.getByRole('region', { name, exact: true });
}

export async function selectChartNutrient(page, name) {
  await page.getByRole('button', { name: 'Change nutrient' }).click();
  await page.getByRole('radio', { name, exact: true }).click();
}
