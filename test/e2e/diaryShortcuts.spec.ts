import { createFood, createFoodEntry, createQuickEntry, EGG } from '../support/foods';
import { createEntryRecords } from '../support/logEntries';
import { createActionCounter } from './support/actionCounter';
import { getButton, getEntryRow, getMeal, getSummary, openDayLogAt } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';

const BREAKFAST_TIME = '2027-01-05T08:00:00Z';
const YESTERDAY = '2027-01-04';
const YOGURT = createFood({
  name: 'Yogurt without a cholesterol figure',
  nutrients: { satFatG: 2, kcal: 60 },
});

async function openWithYesterdayLogged(openDevice, options) {
  const page = await openDayLogAt(openDevice, BREAKFAST_TIME, options);
  await seedRecords(page, [
    { table: 'foods', id: YOGURT.id, data: YOGURT },
    ...createEntryRecords([
      createFoodEntry({
        date: YESTERDAY,
        food: EGG,
        amount: { quantity: 2, unit: EGG.portions[0] },
      }),
      createFoodEntry({ date: YESTERDAY, food: YOGURT, amount: { quantity: 170, unit: 'g' } }),
      createQuickEntry(40, { date: YESTERDAY, meal: 'dinner' }),
    ]),
  ]);
  return page;
}

test('two foods logged before take 2 actions @quick', async ({ openDevice }) => {
  const page = await openWithYesterdayLogged(openDevice);
  const actions = createActionCounter(page);
  await actions.tap(getButton(page, /^Log Egg/));
  await actions.tap(getButton(page, /^Log Yogurt/));

  const breakfast = getMeal(page, 'Breakfast');
  await expect(getEntryRow(breakfast, 'Egg')).toContainText('2 large · 100 g');
  await expect(getEntryRow(breakfast, 'Yogurt')).toContainText('170 g');
  expect(actions.count).toBe(2);
});

test('a quick cholesterol entry takes 3 actions @quick', async ({ openDevice }) => {
  const page = await openDayLogAt(openDevice, '2027-01-05T19:00:00Z');
  const actions = createActionCounter(page);
  await actions.tap(getButton(page, 'Quick Entry'));
  await actions.type('150');
  await actions.tap(getButton(page, 'Add to log'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getEntryRow(getMeal(page, 'Dinner'), 'Quick entry')).toContainText('150 mg');
  expect(actions.count).toBe(3);
});

test('a usual-food chip does not move when another is logged', async ({ openDevice }) => {
  const page = await openWithYesterdayLogged(openDevice);
  const eggChip = getButton(page, /^Log Egg/);
  const initialBox = await eggChip.boundingBox();
  await getButton(page, /^Log Yogurt/).click();
  await expect(getEntryRow(page, 'Yogurt')).toBeVisible();
  expect(await eggChip.boundingBox()).toEqual(initialBox);
});

test('the toast does not cover usual-food chips at the bottom of the screen', async ({
  openDevice,
}) => {
  const page = await openWithYesterdayLogged(openDevice, { viewport: { width: 390, height: 720 } });
  await getButton(page, /^Log Yogurt/).click();
  await expect(getEntryRow(page, 'Yogurt')).toBeVisible();
  const undoBox = await getButton(page, 'Undo').boundingBox();
  const chipBox = await getButton(page, /^Log Egg/).boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(chipBox.y);
});

test('"Same as yesterday" copies that meal only', async ({ openDevice }) => {
  const page = await openWithYesterdayLogged(openDevice);
  await getButton(getMeal(page, 'Breakfast'), /^Same as yesterday/).click();
  await expect(getSummary(page)).toContainText('at least 372 / 300 mg');
});

test('one undo reverts a copied day', async ({ openDevice }) => {
  const page = await openWithYesterdayLogged(openDevice);
  await getButton(page, 'Previous day').click();
  await getButton(page, 'Copy day').click();
  await page.getByLabel('Copy to').fill('2027-01-20');
  await getButton(page, 'Copy 3 entries').click();
  await expect(page.getByRole('heading', { name: 'Wed 20 Jan' })).toBeVisible();
  await expect(getSummary(page)).toContainText('at least 412 / 300 mg');

  await getButton(page, 'Undo').click();
  await expect(page.getByText('Tap + to log your first food')).toBeVisible();
});
