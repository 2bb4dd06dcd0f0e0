import { createFoodEntry, createQuickEntry, EGG } from '../support/foods';
import { createChanges, getCard, getDaysAgo, selectChartNutrient } from './support/charts';
import { expect, seedRecords, test } from './support/fixtures';

test.use({ deviceOptions: { startPath: '/charts', hasTouch: true } });

const TWO_DAYS = createChanges('logEntries', [
  createQuickEntry(128, { date: getDaysAgo(6) }),
  createFoodEntry({ food: EGG, date: getDaysAgo(0) }),
]);

function logToday(page, nutrients) {
  return seedRecords(
    page,
    createChanges('logEntries', [createFoodEntry({ nutrients, date: getDaysAgo(0) })]),
  );
}

/** Drags a finger from the centre of `locator` by the given distances. */
async function dragByTouch(page, locator, distanceX, distanceY) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + (distanceX * step) / 10, y: y + height / 2 + (distanceY * step) / 10 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 10: 1 g of each macronutrient shows 23.5 / 23.5 / 52.9 beside 40:30:30', async ({
  page,
}) => {
  const card = getCard(page, 'Macronutrients');
  await expect(card).toContainText('Nothing logged');
  await logToday(page, { proteinG: 1, carbG: 1, fatG: 1 });

  await expect(card.getByRole('listitem')).toHaveText([
    /Carbohydrate23\.5%/,
    /Protein23\.5%/,
    /fat52\.9%/,
  ]);
  await expect(card).toContainText('40:30:30');
  await expect(card.getByRole('img')).toHaveCount(2);
});

test('a longer range turns the empty state into a trend @health', async ({ page }) => {
  await seedRecords(
    page,
    createChanges(
      'logEntries',
      [0, 20].map((age) => createQuickEntry(310, { date: getDaysAgo(age) })),
    ),
  );
  const card = getCard(page, 'Cholesterol');
  await expect(card).toContainText(/Over 1 logged day.*Log more days to see a trend/s);

  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(card).toContainText('Days over goal2 of 2');
  await expect(card.getByRole('img')).toHaveAccessibleName(/310 mg on .*Goal 300 mg/);
});

test('tapping a point toggles its tooltip @health', async ({ page }) => {
  await seedRecords(page, TWO_DAYS);
  const chart = getCard(page, 'Cholesterol').getByRole('img');
  await chart.locator('svg').waitFor();
  await chart.tap({ position: { x: 50, y: 100 } });
  await expect(page.getByTestId('chart-tooltip')).toContainText('128 mg');
  await chart.tap({ position: { x: 50, y: 100 } });
  await expect(page.getByTestId('chart-tooltip')).toBeHidden();
});

test('dragging across a chart shows the nearest day @health', async ({ page }) => {
  await seedRecords(page, TWO_DAYS);
  await dragByTouch(page, getCard(page, 'Cholesterol').getByRole('img').locator('svg'), 120, 0);
  await expect(page.getByTestId('chart-tooltip')).toContainText('372 mg');
});

test('dragging up a chart scrolls the screen @health', async ({ page }) => {
  await seedRecords(page, TWO_DAYS);
  await dragByTouch(page, getCard(page, 'Cholesterol').getByRole('img').locator('svg'), 0, -250);
  await expect(page.getByRole('radiogroup', { name: 'Date range' })).not.toBeInViewport();
  await expect(page.getByTestId('chart-tooltip')).toBeHidden();
});

test('top sources follow the chosen nutrient @health', async ({ page }) => {
  await seedRecords(page, TWO_DAYS);
  const card = getCard(page, 'Top sources');
  await expect(card).toContainText(/Egg, whole, raw, fresh74%.*Quick entry26%/);

  await selectChartNutrient(page, 'Sodium');
  await expect(card).toContainText('Egg, whole, raw, fresh100%142 mg');
});

test('the chosen saturated fat guide shows on Day Log @health', async ({ page }) => {
  await logToday(page, { satFatG: 8, kcal: 900 });
  const guide = page.getByRole('radio', { name: /American Heart Association/ });
  await expect(guide).toContainText('Over');
  await guide.click();

  await page.getByRole('link', { name: 'Log' }).click();
  await expect(getCard(page, 'Day summary')).toContainText('8 of 13 g');
});

test('setting sex and age replaces the estimated reference intakes @health', async ({ page }) => {
  await logToday(page, { ironMg: 9 });
  const card = getCard(page, 'Vitamins and minerals');
  await expect(card).toContainText(/estimated.*Iron50%/s);

  await card.getByRole('button', { name: 'Set sex and age' }).click();
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByLabel('Age (years)').fill('60');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(card).toContainText('Iron113%');
  await expect(card).not.toContainText('estimated');
});

test('Charts is not updated while hidden, and catches up when shown @health', async ({ page }) => {
  const card = page.locator('[role=region][aria-label=Cholesterol]');
  await expect(card).toContainText('Nothing logged');
  await page.getByRole('link', { name: 'Log' }).click();
  await logToday(page, { cholesterolMg: 186 });
  await expect(getCard(page, 'Day summary')).toContainText('186');
  await expect(card).toContainText('Nothing logged');

  await page.getByRole('link', { name: 'Charts' }).click();
  await expect(card).toContainText('186 mg');
});

test('one tap loads a demo diary with lipid results and a medicine on their graph @health', async ({
  openDevice,
}) => {
  const page = await openDevice({ settings: { isOnboarded: false } });
  await page.getByRole('button', { name: 'Load demo diary' }).click();
  await page.getByRole('link', { name: 'Charts' }).click();
  await expect(getCard(page, 'Blood lipids').getByRole('img')).toHaveAccessibleName(
    /LDL: 172 mg\/dL .*LDL target ≤ 100 mg\/dL\. Started Atorvastatin/,
  );
});
