import { HAM, UNKNOWN_UPC } from '../support/products';
import { createActionCounter } from './support/actionCounter';
import { createCameraOptions } from './support/camera';
import { expect, test } from './support/fixtures';
import { getFoodRows, openAddFood } from './support/foods';

const HAM_UPC = '011110201065';
/** Known only to the dev backend, and without a cholesterol figure. */
const OLIVE_OIL_UPC = '084938029616';

async function lookUpDigits(page, digits) {
  await page.getByRole('button', { name: 'Scan' }).click();
  await page.getByLabel('Or type the barcode').fill(digits);
  await page.getByRole('button', { name: 'Look up' }).click();
}

test('the camera reads a catalogue product, which has 71 mg per 100 g', async ({ openDevice }) => {
  const page = await openDevice(await createCameraOptions(HAM_UPC));
  await page.route('**/barcode/*', (route) => route.abort());

  await page.getByRole('button', { name: 'Scan' }).click();
  const detail = page.getByRole('dialog', { name: HAM.name });
  await detail.getByRole('radio', { name: 'g', exact: true }).click();
  await detail.getByLabel('Quantity').fill('100');

  await expect(detail.getByRole('group', { name: 'Cholesterol 71 mg' })).toBeVisible();
});

test('a barcode with another unit and amount takes 4 actions @quick', async ({ openDevice }) => {
  const page = await openDevice(await createCameraOptions(HAM_UPC));
  const actions = createActionCounter(page);

  await actions.tap(page.getByRole('button', { name: 'Scan' }));
  await actions.tap(page.getByRole('radio', { name: 'oz', exact: true }));
  await actions.type('1.5');
  await actions.tap(page.getByRole('button', { name: 'Add to log' }));

  const entry = page.getByRole('button', { name: new RegExp(`^${HAM.name}`) });
  await expect(entry).toContainText('1.5 oz · 42.5 g');
  await expect(entry).toContainText('30 mg');
  expect(actions.count).toBe(4);
});

test('"Add from the label" makes a copy that the barcode opens from then on', async ({ page }) => {
  await lookUpDigits(page, OLIVE_OIL_UPC);
  await page.getByRole('button', { name: 'Add from the label' }).click();
  await expect(page.getByLabel('Cholesterol (mg)')).toBeFocused();
  await page.keyboard.type('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('group', { name: 'Cholesterol 0 mg' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await lookUpDigits(page, OLIVE_OIL_UPC);

  await expect(page.getByRole('group', { name: 'Cholesterol 0 mg' })).toBeVisible();
});

test.describe('a barcode that is not on the device', () => {
  test.use({ expectedError: /404|ERR_INTERNET_DISCONNECTED/ });

  test('acceptance 5: an unknown barcode becomes a custom food', async ({ openDevice }) => {
    const page = await openDevice(await createCameraOptions(UNKNOWN_UPC));
    await page.getByRole('button', { name: 'Scan' }).click();
    await expect(page.getByText('Product not found – create custom food?')).toBeVisible();
    await page.getByRole('button', { name: 'Create custom food' }).click();
    await expect(page.getByLabel('Barcode (optional)')).toHaveValue(UNKNOWN_UPC);

    await page.getByLabel('Name', { exact: true }).fill('Oat bar');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(getFoodRows(await openAddFood(page, 'Custom'), 'Oat bar')).toBeVisible();
  });

  test('is found by Retry once the connection is back', async ({ page }) => {
    await page.route('**/barcode/*', (route) => route.abort('internetdisconnected'), { times: 1 });
    await lookUpDigits(page, OLIVE_OIL_UPC);
    await expect(page.getByText("You're offline – try again later")).toBeVisible();

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('dialog', { name: 'Olive Oil' })).toBeVisible();
  });
});
