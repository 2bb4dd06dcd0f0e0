import { createQuickEntry } from '../support/foods';
import { createEntryRecords } from '../support/logEntries';
import { getButton, getSummary, logQuickEntry, openDayLogAt } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';
import { logFood } from './support/foods';

test('an entry logged on 2 May in Berlin stays on 2 May in Los Angeles', async ({ openDevice }) => {
  const time = '2027-05-02T00:30:00+02:00';
  const profileName = 'traveler';
  const berlin = await openDayLogAt(openDevice, time, { profileName, timezoneId: 'Europe/Berlin' });
  await logQuickEntry(berlin, 150);
  await berlin.context().close();

  const losAngeles = await openDayLogAt(openDevice, time, {
    profileName,
    timezoneId: 'America/Los_Angeles',
  });
  await getButton(losAngeles, 'Next day').click();
  await expect(losAngeles.getByText('Sun 2 May')).toBeVisible();
  await expect(getSummary(losAngeles)).toContainText('150 / 300 mg');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`tapping 26 July opens 26 July in ${timezoneId}`, async ({ openDevice }) => {
    const page = await openDayLogAt(openDevice, '2027-07-15T12:00:00Z', { timezoneId });
    const entries = [25, 26, 27].map((dayOfMonth) =>
      createQuickEntry(dayOfMonth, { date: `2027-07-${dayOfMonth}` }),
    );
    await seedRecords(page, createEntryRecords(entries));
    await getButton(page, 'Calendar').click();
    await getButton(page, /26 July 2027/).click();
    await expect(getSummary(page)).toContainText('26 / 300 mg');
  });
}

test('resuming after midnight shows the new day', async ({ openDevice }) => {
  const page = await openDayLogAt(openDevice, '2027-01-04T23:59:00Z');
  await seedRecords(page, createEntryRecords([createQuickEntry(186, { date: '2027-01-04' })]));
  await expect(getSummary(page)).toContainText('186 / 300 mg');

  await page.clock.setSystemTime('2027-01-05T00:01:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Tue 5 Jan')).toBeVisible();
  await expect(page.getByText('0 / 300 mg', { exact: true })).toBeVisible();
});

test('the last selectable day is one year ahead', async ({ openDevice }) => {
  const page = await openDayLogAt(openDevice, '2027-01-04T12:00:00Z', {
    viewport: { width: 1280, height: 800 },
  });
  const calendar = page.getByRole('region', { name: 'Calendar' });
  for (let month = 0; month < 12; month += 1) await getButton(calendar, 'Next month').click();
  await getButton(calendar, /^Tuesday 4 January 2028/).click();

  await expect(getButton(page, 'Next day')).toBeDisabled();
  await expect(getButton(calendar, 'Next month')).toBeDisabled();
  await expect(getButton(calendar, /^Wednesday 5 January 2028/)).toBeDisabled();
});

test("a day's figures never appear under another day's date", async ({ openDevice }) => {
  // 2 January 2027 is a Saturday, so stepping back to it reaches a week that has to be loaded.
  const page = await openDayLogAt(openDevice, '2027-01-04T12:00:00Z');
  const entries = [2, 3, 4].map((dayOfMonth) =>
    createQuickEntry(dayOfMonth, { date: `2027-01-0${dayOfMonth}` }),
  );
  await seedRecords(page, createEntryRecords(entries));
  await expect(getSummary(page)).toContainText('4 / 300 mg');

  const renderedStates = await page.getByRole('main').evaluateHandle((main) => {
    const states = new Set();
    new MutationObserver(() => {
      states.add(`${main.textContent.match(/\d Jan/)}: ${main.textContent.match(/\d+ \/ 300/)}`);
    }).observe(main, { subtree: true, childList: true, characterData: true });
    return states;
  });
  await getButton(page, 'Previous day').dblclick();
  await expect(getSummary(page)).toContainText('2 / 300 mg');

  const states = await renderedStates.evaluate((set) => [...set]);
  expect(states).toContain('2 Jan: 2 / 300');
  for (const state of states) expect(state).toMatch(/^(\d) Jan: \1 /);
});

test('search, scan and Quick Entry all log to the selected day', async ({ page }) => {
  await getButton(page, 'Previous day').click();
  await logFood(page);
  await getButton(page, 'Scan').click();
  await page.getByLabel('Or type the barcode').fill('084938029616');
  await getButton(page, 'Look up').click();
  await getButton(page, 'Add to log').click();
  await logQuickEntry(page, 50);

  // The scanned product has no cholesterol figure, which makes the total a lower bound.
  await expect(getSummary(page)).toContainText('at least 236 / 300 mg');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});
