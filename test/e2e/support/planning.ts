import { signInAsPremiumUser } from './accounts';
import { openDayLogAt } from './dayLog';
import { seedRecords } from './fixtures';

/** Opens the row `rowName` of More as a Premium user, on Monday 4 January 2027. */
export async function openPlanningScreen(openDevice, rowName, { records = [], ...options } = {}) {
  const page = await openDayLogAt(openDevice, '2027-01-04T09:00:00Z', options);
  await signInAsPremiumUser(page);
  await seedRecords(page, records);
  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name: rowName }).click();
  return page;
}
